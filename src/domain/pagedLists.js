export const hasFieldValue = (record, name, value) => record[name] === value;

function truncateAfter(records, lastId) {
  const lastIndex = records.findIndex(record => record.id === lastId);
  return lastIndex < 0 ? records : records.slice(0, lastIndex + 1);
}

/**
 * Picks the rows of one paged list from `records`, which all lists share and
 * which are in the server's order.
 *
 * @param {object} list
 * @param {object} list.filters The field values that a row must have.
 * @param {string[]} [list.loadedIds] The ids in the list's pages, once loaded.
 *   Any other paged record is outdated or lies beyond those pages.
 * @param {boolean} list.endsAtLastPage Leaves out older replica records too,
 *   which would hide the gap before them.
 * @param {typeof hasFieldValue} [list.matchesFilter] For filters that are not
 *   fields of the record.
 */
export function filterListRecords(
  records,
  {filters, loadedIds, endsAtLastPage, matchesFilter = hasFieldValue},
) {
  const loadedIdSet = new Set(loadedIds);
  const filterEntries = Object.entries(filters);
  return truncateAfter(records, endsAtLastPage ? loadedIds?.at(-1) : null)
    .filter(
      record => !loadedIds || !record.isPaged || loadedIdSet.has(record.id),
    )
    .filter(record =>
      filterEntries.every(([name, value]) =>
        matchesFilter(record, name, value),
      ),
    );
}
