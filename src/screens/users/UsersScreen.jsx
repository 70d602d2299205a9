import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AddButton,
  Avatar,
  EmptyState,
  FilterChips,
  LinkButton,
  ListRow,
  RecordList,
  Screen,
  SearchField,
} from '../../components';
import {ROUTES} from '../../constants/routes';
import {createSearch} from '../../domain/search';
import {getUserStatus} from '../../domain/users';
import {useImportActions} from '../../hooks/useImportActions';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useRecord} from '../../hooks/useRecord';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {selectUsers} from '../../store/selectors/user';
import {UserStatusChip} from './UserStatusChip';

const STATUS_FILTERS = ['all', 'active', 'invited', 'deactivated'];

const searchUsers = createSearch(user => [user.name, user.email]);

function filterByStatus(users, status) {
  return status === 'all'
    ? users
    : users.filter(user => getUserStatus(user) === status);
}

function UserRow({user, onPress}) {
  const {t} = useTranslation('users');
  const manager = useRecord('user', user.managerId);
  const isPending = useIsRecordPending('user', user.id);
  const role = t(`common:roles.${user.role}`);

  return (
    <ListRow
      leading={
        <Avatar name={user.name} tone={user.active ? undefined : 'neutral'} />
      }
      title={user.name}
      subtitle={
        manager ? t('list.roleAndManager', {role, manager: manager.name}) : role
      }
      trailing={<UserStatusChip user={user} />}
      isPending={isPending}
      onPress={onPress}
    />
  );
}

export function UsersScreen({navigation}) {
  const {t} = useTranslation('users');
  const users = useSelector(selectUsers);
  const {refresh} = useSyncRefresh();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const matches = useMemo(() => searchUsers(users, query), [users, query]);
  const importActions = useImportActions(ROUTES.userImport);
  const inviteAction = {
    label: t('invite'),
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate(ROUTES.userForm),
  };

  if (users.length === 1) {
    return (
      <Screen title={t('title')} layout="fill">
        <EmptyState
          icon="account-group-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={inviteAction}
          secondaryAction={importActions.emptyStateAction}
        />
      </Screen>
    );
  }

  const statusOptions = STATUS_FILTERS.map(value => ({
    value,
    label: t(`list.filters.${value}`),
    count: filterByStatus(matches, value).length,
  }));

  return (
    <Screen
      title={t('title')}
      headerAction={<LinkButton {...importActions.headerAction} />}
      layout="fill"
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('list.search')}
          />
          <FilterChips
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      floatingAction={<AddButton {...inviteAction} />}>
      <RecordList
        records={filterByStatus(matches, status)}
        renderRow={user => (
          <UserRow
            user={user}
            onPress={() =>
              navigation.navigate(ROUTES.userDetail, {userId: user.id})
            }
          />
        )}
        isFiltered
        onRefresh={refresh}
      />
    </Screen>
  );
}

export function useUsersCaption() {
  const {t} = useTranslation('users');
  const count = useSelector(
    state => filterByStatus(selectUsers(state), 'active').length,
  );
  return t('memberCount', {count});
}
