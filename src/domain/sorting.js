import {normalizeText} from './search';
import {toTimestamp} from './time';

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

/**
 * Returns a copy of `records` in order of `name`, ignoring case and accents.
 * Hermes implements localeCompare with a slow platform call, so keys are compared.
 */
export function sortByName(records) {
  return sortBy(
    records,
    record => `${normalizeText(record.name)}\0${record.id}`,
  );
}

/** Returns a copy of `records` in the order of the server's lists: by instant, then id, descending. */
export function sortLatestFirst(records, getInstant) {
  return sortBy(
    records,
    record => toTimestamp(getInstant(record)) + record.id,
  ).reverse();
}
