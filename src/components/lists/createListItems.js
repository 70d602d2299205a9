function groupConsecutiveRecords(records, getGroupKey) {
  const groups = [];
  for (const record of records) {
    const groupKey = getGroupKey?.(record);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && lastGroup.groupKey === groupKey) {
      lastGroup.groupRecords.push(record);
    } else {
      groups.push({groupKey, groupRecords: [record]});
    }
  }
  return groups;
}

/**
 * Flattens `records` into the items of a virtualized list: a header for each run
 * of records with the same group key, then its rows. A run without a key has no
 * header.
 */
export function createListItems(records, {getKey, getGroupKey}) {
  return groupConsecutiveRecords(records, getGroupKey).flatMap(
    ({groupKey, groupRecords}) => {
      const rows = groupRecords.map((record, index) => ({
        type: 'row',
        key: getKey(record),
        record,
        isFirst: index === 0,
        isLast: index === groupRecords.length - 1,
      }));
      const header = {
        type: 'header',
        key: `header:${rows[0].key}`,
        groupKey,
        groupRecords,
      };
      return groupKey ? [header, ...rows] : rows;
    },
  );
}
