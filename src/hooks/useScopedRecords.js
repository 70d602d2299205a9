import {useNavigation, useRoute} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {hasFieldValue} from '../domain/pagedLists';
import {selectUserId} from '../store/selectors/session';
import {useFilteredRecords} from './useFilteredRecords';
import {useScope} from './useScope';

/**
 * The state of a paged list with Mine and Team tabs. The scope and the filters
 * are the route's params, so that another screen or a link can set them.
 *
 * @param {object[]} allRecords Those on this phone, in the server's order.
 * @param {string[]} filterNames The record fields to filter by; a constant.
 */
export function useScopedRecords(
  entity,
  allRecords,
  filterNames,
  {matchesFilter = hasFieldValue} = {},
) {
  const navigation = useNavigation();
  const {params} = useRoute();
  const userId = useSelector(selectUserId);
  const {scope, setScope} = useScope();
  const isTeam = scope === 'team';

  const filters = useMemo(() => {
    const values = {...params, ...(!isTeam && {userId})};
    return Object.fromEntries(
      filterNames
        .filter(name => values[name])
        .map(name => [name, values[name]]),
    );
  }, [params, filterNames, isTeam, userId]);

  const {records, paging} = useFilteredRecords(entity, allRecords, filters, {
    isReplicated: !isTeam,
    matchesFilter,
  });
  const scopedRecords = useMemo(
    () =>
      records.filter(
        record => !isTeam || !matchesFilter(record, 'userId', userId),
      ),
    [records, isTeam, userId, matchesFilter],
  );

  const isFiltered = Object.keys(filters).some(
    name => isTeam || name !== 'userId',
  );
  const isComplete = !paging.isLoading && !paging.error && !paging.hasMore;

  return {
    records: scopedRecords,
    paging,
    scope,
    filters,
    isFiltered,
    showsEmptyState: scopedRecords.length === 0 && isComplete && !isFiltered,
    setScope,
    setFilters: navigation.setParams,
  };
}
