import {useMemo} from 'react';
import {filterListRecords} from '../domain/pagedLists';
import {usePagedRecords} from './usePagedRecords';

/**
 * Loads the pages of `entity` whose fields equal `filters`, and returns the
 * matching records.
 *
 * @param {object[]} allRecords Those on this phone, in the server's order.
 * @param {object} filters Must be memoized.
 * @param {object} [options]
 * @param {Function} [options.matchesFilter] See `filterListRecords`.
 * @param {boolean} [options.isReplicated] Whether the replica holds every recent match.
 */
export function useFilteredRecords(
  entity,
  allRecords,
  filters,
  {isReplicated = false, matchesFilter} = {},
) {
  const paging = usePagedRecords(entity, filters);
  const {loadedIds} = paging;
  const endsAtLastPage = paging.hasMore && !isReplicated;

  const records = useMemo(
    () =>
      filterListRecords(allRecords, {
        filters,
        loadedIds,
        endsAtLastPage,
        matchesFilter,
      }),
    [allRecords, filters, loadedIds, endsAtLastPage, matchesFilter],
  );
  // An empty replicated list prompts for its first record, not for a connection.
  if (isReplicated && records.length === 0 && paging.isOffline) {
    return {records, paging: {...paging, isOffline: false, error: undefined}};
  }
  const mayLackRecentRecords = !isReplicated && Boolean(paging.error);
  return {records, paging: {...paging, mayLackRecentRecords}};
}
