import {getIsoWeekday, getLocalDate, listDates} from './time';
import {getWorkWindow} from './workWindow';

/**
 * @typedef {object} WorkCalendar
 * @property {object[]} schedules Oldest first, each with the `firstDate` that it governs.
 * @property {Set<string>} holidayDates
 */

/** A date that had ended at the change, in either zone, keeps the previous schedule. */
function getFirstDate({effectiveFrom, timeZone}, previousSchedule) {
  const date = getLocalDate(effectiveFrom, timeZone);
  const previousDate = getLocalDate(effectiveFrom, previousSchedule.timeZone);
  return date > previousDate ? date : previousDate;
}

/**
 * @param {object[]} schedules Oldest first. The first also covers all earlier dates.
 * @returns {WorkCalendar}
 */
export function createWorkCalendar(schedules, holidayDates) {
  return {
    schedules: schedules.map((schedule, index) => ({
      ...schedule,
      firstDate:
        index === 0 ? '' : getFirstDate(schedule, schedules[index - 1]),
    })),
    holidayDates: new Set(holidayDates),
  };
}

function getSchedule({schedules}, date) {
  return schedules.filter(({firstDate}) => firstDate <= date).at(-1);
}

/** A working weekday of the date's schedule that is not a holiday. */
export function isWorkingDay(calendar, date) {
  return (
    !calendar.holidayDates.has(date) &&
    getSchedule(calendar, date).workingDays.includes(getIsoWeekday(date))
  );
}

export function countWorkingDays(calendar, {fromDate, toDate}) {
  const dates = listDates(fromDate, toDate);
  return dates.filter(date => isWorkingDay(calendar, date)).length;
}

/** The date is before today, and its shift, if overnight, can no longer be started. */
export function isPastDate(calendar, date, timeMs) {
  const today = getLocalDate(timeMs, calendar.schedules.at(-1).timeZone);
  const {latestStartMs} = getWorkWindow(getSchedule(calendar, date), date);
  return date < today && latestStartMs < timeMs;
}
