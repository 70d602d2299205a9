import {addDays, addMonths, countDaysBetween, getMonthRange} from './time';

export const PERIOD_TYPES = ['today', 'week', 'month', 'custom'];
const MAX_PERIOD_DAYS = 366;
const WEEK_DAYS = 7;

const getEarlierDate = (first, second) => (first < second ? first : second);
const getLaterDate = (first, second) => (first > second ? first : second);
const clampDate = (date, minimum, maximum) =>
  getEarlierDate(getLaterDate(date, minimum), maximum);

export const countPeriodDays = ({from, to}) => countDaysBetween(from, to) + 1;

function resolveRange({from, to}) {
  return {
    from,
    to,
    previousFrom: addDays(from, -countPeriodDays({from, to})),
    previousTo: addDays(from, -1),
  };
}

/** An unfinished month is compared with the same days of the month before. */
function resolveMonth(month, today) {
  const {from, to} = getMonthRange(month);
  const previous = getMonthRange(addMonths(month, -1));
  if (to <= today) {
    return {from, to, previousFrom: previous.from, previousTo: previous.to};
  }
  const sameDate = addDays(previous.from, countDaysBetween(from, today));
  return {
    from,
    to: today,
    previousFrom: previous.from,
    previousTo: getEarlierDate(sameDate, previous.to),
  };
}

/**
 * Returns the inclusive dates of a period and of the one that it is compared with.
 *
 * @param {{type: string, month: string, range: {from: string, to: string}}} selection
 */
export function resolvePeriod({type, month, range}, today) {
  switch (type) {
    case 'today':
      return resolveRange({from: today, to: today});
    case 'week':
      return resolveRange({from: addDays(today, 1 - WEEK_DAYS), to: today});
    case 'month':
      return resolveMonth(month, today);
    default:
      return resolveRange(range);
  }
}

/** Also moves the end, if the range would be reversed or too long. */
export function setRangeStart({to}, from) {
  return {from, to: clampDate(to, from, addDays(from, MAX_PERIOD_DAYS - 1))};
}

/** Also moves the start, if the range would be reversed or too long. */
export function setRangeEnd({from}, to) {
  return {from: clampDate(from, addDays(to, 1 - MAX_PERIOD_DAYS), to), to};
}
