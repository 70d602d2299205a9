import {addDays, addMonths, getMonth, getMonthRange} from './time';

export const MAX_EXPORT_DAY_COUNT = 366;

export const EXPORT_MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const hasDateRange = dataset => dataset !== 'clients';

/** Returns each `{from, to}` that one tap selects, by name. */
export function getPresetRanges(today) {
  const month = getMonth(today);
  return {
    lastSevenDays: {from: addDays(today, -6), to: today},
    thisMonth: {from: getMonthRange(month).from, to: today},
    lastMonth: getMonthRange(addMonths(month, -1)),
  };
}
