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

// Creating a format is slow, and toLocaleDateString does so at every call.
const dateFormats = new Map();

export function toTimeMs(instant) {
  return new Date(instant).getTime();
}

export function toTimestamp(instant) {
  return new Date(instant).toISOString();
}

// Moment's own parser takes several times as long as that of Date.
const toUtcMoment = text => moment.utc(toTimeMs(text));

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
  const fields = toUtcMoment(`${date}T${time}Z`).toArray();
  return moment.tz(fields, timeZone).valueOf();
}

export function isDate(text) {
  return moment.utc(text, DATE_FORMAT, true).isValid();
}

export function addDays(date, dayCount) {
  return toUtcMoment(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Is 0 for equal dates and negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return toUtcMoment(toDate).diff(toUtcMoment(fromDate), 'days');
}

/** Includes both bounds. */
export function listDates(fromDate, toDate) {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({length}, (_, index) => addDays(fromDate, index));
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date) {
  return toUtcMoment(date).isoWeekday();
}

export function getMonth(date) {
  return toUtcMoment(date).format(MONTH_FORMAT);
}

export function addMonths(month, monthCount) {
  return toUtcMoment(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getMonthRange(month) {
  return {
    from: toUtcMoment(month).format(DATE_FORMAT),
    to: toUtcMoment(month).endOf('month').format(DATE_FORMAT),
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
 * Formats a calendar date independently of the phone's zone. Throws a
 * `RangeError` for an invalid `date`.
 *
 * @param {Intl.DateTimeFormatOptions} options
 */
export function formatDate(date, languageTag, options) {
  const key = JSON.stringify([languageTag, options]);
  if (!dateFormats.has(key)) {
    const utcOptions = {...options, timeZone: 'UTC'};
    dateFormats.set(key, new Intl.DateTimeFormat(languageTag, utcOptions));
  }
  return dateFormats.get(key).format(toTimeMs(date));
}
