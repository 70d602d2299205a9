import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectClients} from '../../store/selectors/client';
import {selectUserId} from '../../store/selectors/session';
import {selectTeamUsers} from '../../store/selectors/user';
import {FilterMenus} from './FilterMenus';
import {ScopeTabs} from './ScopeTabs';

const toOption = ({id, name, addressLine}) => ({
  value: id,
  label: name,
  description: addressLine,
});

/**
 * The tabs and filters of `list`, the result of useScopedRecords. The client and
 * team member filters follow `menus`.
 */
export function ScopedListToolbar({list, menus = []}) {
  const {t} = useTranslation();
  const userId = useSelector(selectUserId);
  const clients = useSelector(selectClients);
  const users = useSelector(selectTeamUsers);
  const clientOptions = useMemo(() => clients.map(toOption), [clients]);
  const userOptions = useMemo(
    () => users.filter(({id}) => id !== userId).map(toOption),
    [users, userId],
  );

  const clientMenu = {
    name: 'clientId',
    label: t('clients:client'),
    options: clientOptions,
  };
  const userMenu = {
    name: 'userId',
    label: t('teamMember'),
    options: userOptions,
  };
  const scopeMenus =
    list.scope === 'team' ? [clientMenu, userMenu] : [clientMenu];
  return (
    <>
      <ScopeTabs value={list.scope} onChange={list.setScope} />
      {!list.showsEmptyState && (
        <FilterMenus
          menus={[...menus, ...scopeMenus]}
          values={list.filters}
          onChange={list.setFilters}
        />
      )}
    </>
  );
}
