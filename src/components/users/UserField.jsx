import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getUserStatus} from '../../domain/users';
import {selectAssignableUsers} from '../../store/selectors/user';
import {Avatar} from '../badges/Avatar';
import {IconDisc} from '../badges/IconDisc';
import {EmptyState} from '../feedback/EmptyState';
import {SheetSelectField} from '../forms/SheetSelectField';

function createUserOption(user, t) {
  const role = t(`common:roles.${user.role}`);
  const status = getUserStatus(user);
  return {
    value: user.id,
    label: user.name,
    description:
      status === 'active' ? role : `${role} · ${t(`statuses.${status}`)}`,
    leading: <Avatar name={user.name} />,
  };
}

/**
 * A searchable form field whose value is a user id, or '' for nobody.
 *
 * @param {object} props Also accepts the props of `SheetSelectField`.
 * @param {import('../../domain/users').User[]} [props.users] Defaults to the
 *   current user and the active users they supervise.
 * @param {string} [props.noneLabel] Adds a first option that selects nobody.
 */
export function UserField({users, noneLabel, ...fieldProps}) {
  const {t} = useTranslation('users');
  const listedUsers = useSelector(
    state => users ?? selectAssignableUsers(state),
  );
  const options = useMemo(() => {
    const userOptions = listedUsers.map(user => createUserOption(user, t));
    const noneOption = {
      value: '',
      label: noneLabel,
      leading: <IconDisc icon="account-off-outline" tone="neutral" />,
    };
    return noneLabel ? [noneOption, ...userOptions] : userOptions;
  }, [listedUsers, noneLabel, t]);

  return (
    <SheetSelectField
      options={options}
      placeholder={t('select.placeholder')}
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('select.emptyTitle')}
          message={t('select.emptyMessage')}
        />
      }
      {...fieldProps}
    />
  );
}
