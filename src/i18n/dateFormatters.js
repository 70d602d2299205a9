import {
  addDays,
  countDaysBetween,
  DAY_MS,
  formatDate as formatWithIntl,
  getLocalDate,
  getLocalTime,
  getMonth,
  HOUR_MS,
  MINUTE_MS,
  toTimeMs,
} from '../domain/time';

// Adding an ISO weekday number to a Sunday gives a date with that weekday.
const REFERENCE_SUNDAY = '2023-12-31';

const RELATIVE_DATE_KEYS = new Map([
  [-1, 'dates.yesterday'],
  [0, 'dates.today'],
  [1, 'dates.tomorrow'],
]);

const capitalizeText = text => text.charAt(0).toUpperCase() + text.slice(1);
const getYear = date => date.slice(0, 4);

export function createDateFormatters({t, locale, timeZone, getTime}) {
  const getToday = () => getLocalDate(getTime(), timeZone);
  const formatFields = (date, fields) =>
    capitalizeText(formatWithIntl(date, locale, fields));
  const formatTime = instant => getLocalTime(instant, timeZone);

  function formatDate(date) {
    const isCurrentYear = getYear(date) === getYear(getToday());
    return formatFields(date, {
      day: 'numeric',
      month: 'long',
      ...(!isCurrentYear && {year: 'numeric'}),
    });
  }

  function formatDateWithWeekday(date, weekday) {
    return `${formatFields(date, {weekday})}, ${formatDate(date)}`;
  }

  function formatRelativeDate(date) {
    const key = RELATIVE_DATE_KEYS.get(countDaysBetween(getToday(), date));
    return key ? t(key) : formatDateWithWeekday(date, 'short');
  }

  function formatDateRange(fromDate, toDate) {
    if (fromDate === toDate) {
      return formatDate(fromDate);
    }
    return getMonth(fromDate) === getMonth(toDate)
      ? `${formatFields(fromDate, {day: 'numeric'})}–${formatDate(toDate)}`
      : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  }

  function formatDateTime(instant) {
    const date = getLocalDate(instant, timeZone);
    return `${formatRelativeDate(date)}, ${formatTime(instant)}`;
  }

  function formatTimeRange(fromInstant, toInstant) {
    const [fromTime, toTime] = [fromInstant, toInstant].map(formatTime);
    return fromTime === toTime ? fromTime : `${fromTime}–${toTime}`;
  }

  function formatRecentTime(instant) {
    const isToday = getLocalDate(instant, timeZone) === getToday();
    return isToday ? formatTime(instant) : formatDateTime(instant);
  }

  function formatDuration(durationMs) {
    const elapsedMs = Math.max(durationMs, 0);
    const hours = Math.floor(elapsedMs / HOUR_MS);
    const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
    if (hours === 0) {
      return t('units.minutes', {minutes});
    }
    return minutes === 0
      ? t('units.hours', {hours})
      : t('units.hoursAndMinutes', {hours, minutes});
  }

  function formatAge(instant) {
    const ageMs = getTime() - toTimeMs(instant);
    if (ageMs < MINUTE_MS) {
      return t('ages.justNow');
    }
    return ageMs < DAY_MS
      ? t('ages.duration', {duration: formatDuration(ageMs)})
      : t('ages.days', {count: Math.floor(ageMs / DAY_MS)});
  }

  return {
    formatAge,
    formatDate,
    formatDateRange,
    formatDateTime,
    formatDuration,
    formatFullDate: date =>
      formatFields(date, {day: 'numeric', month: 'long', year: 'numeric'}),
    formatLongDate: date => formatDateWithWeekday(date, 'long'),
    formatMonth: month =>
      formatFields(`${month}-01`, {month: 'long', year: 'numeric'}),
    formatRecentTime,
    formatRelativeDate,
    formatShortMonth: month => formatFields(`${month}-01`, {month: 'short'}),
    formatTime,
    formatTimeRange,
    formatWeekday: (isoWeekday, weekday = 'short') =>
      formatFields(addDays(REFERENCE_SUNDAY, isoWeekday), {weekday}),
  };
}
