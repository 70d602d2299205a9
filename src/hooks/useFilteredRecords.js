import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePagedRecords} from './usePagedRecords';

function truncateAfter(records, lastId) {
  const lastIndex = records.findIndex(record => record.id === lastId);
  return lastIndex < 0 ? records : records.slice(0, lastIndex + 1);
}

/**
 * Loads the pages of `entity` whose fields equal `filters`, and returns the
 * matching records. The list ends with the last loaded page: older records that
 * other screens loaded would hide the gap before them.
 *
 * @param {(state: object) => object[]} selectRecords In the server's order.
 * @param {object} filters Must be memoized.
 * @param {{isReplicated?: boolean}} [options] A replicated list has no such gap.
 */
export function useFilteredRecords(
  entity,
  selectRecords,
  filters,
  {isReplicated = false} = {},
) {
  const allRecords = useSelector(selectRecords);
  const paging = usePagedRecords(entity, filters);
  const lastId = paging.hasMore && !isReplicated ? paging.lastRecordId : null;

  const records = useMemo(() => {
    const entries = Object.entries(filters);
    return truncateAfter(allRecords, lastId).filter(record =>
      entries.every(([name, value]) => record[name] === value),
    );
  }, [allRecords, filters, lastId]);

  return {records, paging};
}
