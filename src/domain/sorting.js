import {normalizeText} from './search';

/**
 * Returns a copy of `records` in order of `name`, ignoring case and accents.
 * Hermes implements localeCompare with a slow platform call, so keys are compared.
 */
export function sortByName(records) {
  return records
    .map(record => ({
      record,
      key: `${normalizeText(record.name)}\0${record.id}`,
    }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({record}) => record);
}
