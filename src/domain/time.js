import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

/**
 * Dates are `YYYY-MM-DD`, months `YYYY-MM` and local times `HH:mm`. Zone rules
 * come from bundled data, because Hermes' Intl rejects some valid zones.
 *
 * @typedef {number | string} Instant Epoch milliseconds or an RFC 3339 string.
 */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const TIME_FORMAT = 'HH:mm';

export function toTimeMs(instant) {
  return new Date(instant).getTime();
}

export function toTimestamp(instant) {
  return new Date(instant).toISOString();
}

export function getLocalDate(instant, timeZone) {
  return moment.tz(toTimeMs(instant), timeZone).format(DATE_FORMAT);
}

export function getLocalTime(instant, timeZone) {
  return moment.tz(toTimeMs(instant), timeZone).format(TIME_FORMAT);
}

/**
 * Returns epoch milliseconds. A nonexistent local time moves forward by the
 * gap; an ambiguous one takes its first occurrence.
 */
export function resolveLocalTime(date, time, timeZone) {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function isDate(text) {
  return moment.utc(text, DATE_FORMAT, true).isValid();
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Is 0 for equal dates and negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

/** Includes both bounds. */
export function listDates(fromDate, toDate) {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({length}, (_, index) => addDays(fromDate, index));
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date) {
  return moment.utc(date).isoWeekday();
}

export function getMonth(date) {
  return moment.utc(date).format(MONTH_FORMAT);
}

export function addMonths(month, monthCount) {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getMonthRange(month) {
  return {
    from: moment.utc(month).format(DATE_FORMAT),
    to: moment.utc(month).endOf('month').format(DATE_FORMAT),
  };
}

/** Lists UTC and the zones that countries use, without legacy aliases. */
export function listTimeZones() {
  const countryZones = moment.tz
    .countries()
    .flatMap(countryCode => moment.tz.zonesForCountry(countryCode));
  return [...new Set([...countryZones, 'UTC'])].sort();
}

export function isTimeZone(name) {
  return moment.tz.zone(name) !== null;
}

export function formatUtcOffset(timeZone, instant) {
  return moment.tz(toTimeMs(instant), timeZone).format('[UTC]Z');
}

/**
 * Formats a calendar date independently of the phone's zone.
 *
 * @param {Intl.DateTimeFormatOptions} options
 */
export function formatDate(date, languageTag, options) {
  return new Date(date).toLocaleDateString(languageTag, {
    ...options,
    timeZone: 'UTC',
  });
}
