import {addDays, resolveLocalTime, toTimeMs, toTimestamp} from './time';

/**
 * A period starts at midnight, unless that would split the previous date's duty
 * or its own. The server has the same rule.
 */
export function getPeriodStartMs({midnight, previousDutyEnd, dutyStart}) {
  const earliestMs = previousDutyEnd
    ? toTimeMs(previousDutyEnd) + 1
    : -Infinity;
  const latestMs = dutyStart ? toTimeMs(dutyStart) : Infinity;
  return Math.min(Math.max(toTimeMs(midnight), earliestMs), latestMs);
}

/**
 * Returns the first instant of `date`, in the zone that the company had then.
 *
 * @param {object[]} schedules Oldest first.
 */
export function getDateStartMs([firstSchedule, ...successors], date) {
  const getMidnightMs = ({timeZone}) =>
    resolveLocalTime(date, '00:00', timeZone);
  return successors.reduce((startMs, schedule) => {
    const changeMs = toTimeMs(schedule.effectiveFrom);
    return changeMs <= startMs
      ? Math.max(changeMs, getMidnightMs(schedule))
      : startMs;
  }, getMidnightMs(firstSchedule));
}

/** Returns the instants that belong to `date` for the owner of `workDays`. */
export function getTimelinePeriod(date, workDays, schedules) {
  const findWorkDay = workDate => workDays.find(day => day.date === workDate);
  const [startAt, endAt] = [date, addDays(date, 1)].map(periodDate => {
    const previousDay = findWorkDay(addDays(periodDate, -1));
    const startMs = getPeriodStartMs({
      midnight: getDateStartMs(schedules, periodDate),
      previousDutyEnd: previousDay?.endAt ?? previousDay?.autoEndAt,
      dutyStart: findWorkDay(periodDate)?.startAt,
    });
    return toTimestamp(startMs);
  });
  return {startAt, endAt};
}

/** Returns a predicate for the instants from `startAt` to the exclusive `endAt`. */
export function createPeriodPredicate({startAt, endAt}) {
  const [startMs, endMs] = [startAt, endAt].map(toTimeMs);
  return instant => {
    const timeMs = toTimeMs(instant);
    return timeMs >= startMs && timeMs < endMs;
  };
}
