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

/** Returns the instants that belong to `date` for the owner of `workDays`. */
export function getTimelinePeriod(date, workDays, timeZone) {
  const findWorkDay = workDate => workDays.find(day => day.date === workDate);
  const [startAt, endAt] = [date, addDays(date, 1)].map(periodDate => {
    const previousDay = findWorkDay(addDays(periodDate, -1));
    const startMs = getPeriodStartMs({
      midnight: resolveLocalTime(periodDate, '00:00', timeZone),
      previousDutyEnd: previousDay?.endAt ?? previousDay?.autoEndAt,
      dutyStart: findWorkDay(periodDate)?.startAt,
    });
    return toTimestamp(startMs);
  });
  return {startAt, endAt};
}

/** `endAt` is exclusive. */
export function isInPeriod(instant, {startAt, endAt}) {
  const timeMs = toTimeMs(instant);
  return timeMs >= toTimeMs(startAt) && timeMs < toTimeMs(endAt);
}
