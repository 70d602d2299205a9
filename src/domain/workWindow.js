import {
  addDays,
  getLocalDate,
  MINUTE_MS,
  resolveLocalTime,
  toTimeMs,
} from './time';

const START_GRACE_MS = 15 * MINUTE_MS;
const AUTO_END_DELAY_MS = 30 * MINUTE_MS;
const MINUTES_PER_DAY = 24 * 60;

export const MAX_SHIFT_MINUTES = 23 * 60;

function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the wall-clock length; equal times are a 24-hour shift. */
export function getShiftMinutes({workStart, workEnd}) {
  const minutes = toMinuteOfDay(workEnd) - toMinuteOfDay(workStart);
  return minutes > 0 ? minutes : minutes + MINUTES_PER_DAY;
}

/**
 * Returns the bounds of the shift on `date`. An overnight shift is dated by its
 * start. `earliestStartMs` and `latestStartMs` are inclusive.
 */
export function getWorkWindow({workStart, workEnd, timeZone}, date) {
  const endDate = workEnd < workStart ? addDays(date, 1) : date;
  const shiftStartMs = resolveLocalTime(date, workStart, timeZone);
  const shiftEndMs = resolveLocalTime(endDate, workEnd, timeZone);
  return {
    date,
    shiftStartMs,
    shiftEndMs,
    earliestStartMs: shiftStartMs - START_GRACE_MS,
    latestStartMs: shiftEndMs + START_GRACE_MS,
    autoEndMs: shiftEndMs + AUTO_END_DELAY_MS,
  };
}

/** Returns the window that is open at `instant`, or else the next to open. */
export function getNextWorkWindow(schedule, instant) {
  const localDate = getLocalDate(instant, schedule.timeZone);
  return [-1, 0, 1]
    .map(dayOffset => getWorkWindow(schedule, addDays(localDate, dayOffset)))
    .find(({latestStartMs}) => toTimeMs(instant) <= latestStartMs);
}

/** Returns the date of a day started at `instant`; null outside work hours. */
export function findWorkDate(schedule, instant) {
  const {date, earliestStartMs} = getNextWorkWindow(schedule, instant);
  return toTimeMs(instant) >= earliestStartMs ? date : null;
}

/** A started day keeps its shift when the schedule changes. */
export function getShiftEndMs({autoEndAt}) {
  return toTimeMs(autoEndAt) - AUTO_END_DELAY_MS;
}

export function isLateStart(schedule, {date, startAt}) {
  const {shiftStartMs} = getWorkWindow(schedule, date);
  return toTimeMs(startAt) > shiftStartMs + START_GRACE_MS;
}
