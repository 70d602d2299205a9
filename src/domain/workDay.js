import {v5 as uuidv5} from 'uuid';
import {
  DAY_MS,
  getLocalDate,
  MINUTE_MS,
  resolveLocalTime,
  toTimeMs,
} from './time';
import {getNextWorkWindow, getShiftEndMs} from './workWindow';

const AUTO_END_WARNING_MS = 15 * MINUTE_MS;
const END_CORRECTION_PROMPT_MS = 7 * DAY_MS;

/** Is deterministic, so that two phones of one user name the same day. */
export function createWorkDayId(userId, date) {
  return uuidv5(date, userId);
}

export function isOnDuty(workDay, timeMs) {
  return workDay.status === 'onDuty' && timeMs < toTimeMs(workDay.autoEndAt);
}

/** Derives the auto-end that the server stores, which needs no command. */
export function applyAutoEnd(workDay, timeMs) {
  return workDay.status === 'onDuty' && !isOnDuty(workDay, timeMs)
    ? {...workDay, status: 'autoEnded', endAt: workDay.autoEndAt}
    : workDay;
}

export function getDutyDurationMs({startAt, endAt}, timeMs) {
  return Math.max(toTimeMs(endAt ?? timeMs) - toTimeMs(startAt), 0);
}

/** Returns the elapsed share, from 0 to 1, of the time from start to shift end. */
export function getShiftProgress(workDay, timeMs) {
  const plannedMs = getShiftEndMs(workDay) - toTimeMs(workDay.startAt);
  const elapsedMs = getDutyDurationMs(workDay, timeMs);
  return elapsedMs >= plannedMs ? 1 : elapsedMs / plannedMs;
}

export function isAutoEndNear(workDay, timeMs) {
  return toTimeMs(workDay.autoEndAt) - timeMs <= AUTO_END_WARNING_MS;
}

/**
 * Describes one user's day at `timeMs`. `workWindow` is the window that is
 * open, or else the next to open.
 *
 * @param {object[]} workDays The user's days, newest first.
 * @returns {{status: 'onDuty' | 'ended' | 'autoEnded' | 'notStarted' | 'outsideWorkHours', workDay: object | null, workWindow: object}}
 */
export function getDutyState(workDays, schedule, timeMs) {
  const workWindow = getNextWorkWindow(schedule, timeMs);
  const isWindowOpen = timeMs >= workWindow.earliestStartMs;
  const today = getLocalDate(timeMs, schedule.timeZone);
  const isToday = instant => getLocalDate(instant, schedule.timeZone) === today;
  const storedWorkDay =
    workDays.find(workDay => isOnDuty(workDay, timeMs)) ??
    workDays.find(({date, autoEndAt}) =>
      isWindowOpen ? date === workWindow.date : isToday(autoEndAt),
    );

  if (!storedWorkDay) {
    const status = isWindowOpen ? 'notStarted' : 'outsideWorkHours';
    return {status, workDay: null, workWindow};
  }
  const workDay = applyAutoEnd(storedWorkDay, timeMs);
  return {status: workDay.status, workDay, workWindow};
}

/** Returns the first recently auto-ended day, whose real end is unknown. */
export function findUnconfirmedWorkDay(workDays, timeMs) {
  return workDays.find(
    workDay =>
      applyAutoEnd(workDay, timeMs).status === 'autoEnded' &&
      timeMs - toTimeMs(workDay.autoEndAt) < END_CORRECTION_PROMPT_MS,
  );
}

/** A day cannot end before its start, a check-in or a manual check-out. */
export function getEarliestEndMs(workDay, visits) {
  const visitInstants = visits
    .filter(visit => visit.workDayId === workDay.id)
    .map(({checkInAt, checkOutAt, autoClosed}) =>
      checkOutAt && !autoClosed ? checkOutAt : checkInAt,
    );
  return Math.max(...[workDay.startAt, ...visitInstants].map(toTimeMs));
}

/**
 * Returns the instant within the bounds at which the local time is `time`, or
 * null. The minute that contains `earliestMs` resolves to `earliestMs`.
 */
export function resolveEndTimeMs(time, {earliestMs, latestMs, timeZone}) {
  const endMs = [earliestMs, latestMs]
    .map(boundMs => getLocalDate(boundMs, timeZone))
    .map(date => resolveLocalTime(date, time, timeZone))
    .find(timeMs => timeMs > earliestMs - MINUTE_MS && timeMs <= latestMs);
  return endMs === undefined ? null : Math.max(endMs, earliestMs);
}
