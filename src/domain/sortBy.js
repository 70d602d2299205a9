/**
 * Returns a copy of `items` in ascending order of a number or string key. It
 * calls `getKey` once per item, not once per comparison.
 */
export function sortBy(items, getKey) {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((first, second) => {
      if (first.key === second.key) {
        return 0;
      }
      return first.key < second.key ? -1 : 1;
    })
    .map(({item}) => item);
}
