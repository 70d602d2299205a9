import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {filterListRecords} from '../domain/pagedLists';
import {usePagedRecords} from './usePagedRecords';

/**
 * Loads the pages of `entity` whose fields equal `filters`, and returns the
 * matching records.
 *
 * @param {(state: object) => object[]} selectRecords In the server's order.
 * @param {object} filters Must be memoized.
 * @param {{isReplicated?: boolean}} [options] Whether the replica holds every recent match.
 */
export function useFilteredRecords(
  entity,
  selectRecords,
  filters,
  {isReplicated = false} = {},
) {
  const allRecords = useSelector(selectRecords);
  const paging = usePagedRecords(entity, filters);
  const {loadedIds} = paging;
  const endsAtLastPage = paging.hasMore && !isReplicated;

  const records = useMemo(
    () => filterListRecords(allRecords, {filters, loadedIds, endsAtLastPage}),
    [allRecords, filters, loadedIds, endsAtLastPage],
  );
  // An empty replicated list prompts for its first record, not for a connection.
  if (isReplicated && records.length === 0 && paging.isOffline) {
    return {records, paging: {...paging, isOffline: false, error: undefined}};
  }
  return {records, paging};
}
