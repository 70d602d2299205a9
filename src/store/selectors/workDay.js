import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {TRACKING_CHECKPOINT_KEY} from '../../constants/entities';
import {sortBy} from '../../domain/sorting';
import {getLocalDate, toTimeMs} from '../../domain/time';
import {getDutyState, getEarliestEndMs, isOnDuty} from '../../domain/workDay';
import {findWorkDate} from '../../domain/workWindow';
import {selectRecordList, selectUserValue} from './records';
import {
  selectCurrentSchedule,
  selectDeviceId,
  selectScheduleAt,
  selectUserId,
} from './session';

// The default would keep the result for every timeMs.
const TIME_SELECTOR_OPTIONS = {memoize: lruMemoize};

/** Returns the user's days, newest first, without the derived auto-end. */
export const selectOwnWorkDays = createSelector(
  [state => selectRecordList(state, 'workDay'), selectUserId],
  (workDays, userId) =>
    sortBy(
      workDays.filter(workDay => workDay.userId === userId),
      workDay => workDay.date,
    ).reverse(),
);

export function selectActiveWorkDay(state, timeMs) {
  return (
    selectOwnWorkDays(state).find(workDay => isOnDuty(workDay, timeMs)) ?? null
  );
}

/** Returns the result of `getDutyState`, with its `timeMs`. */
export const selectDutyState = createSelector(
  [selectOwnWorkDays, selectScheduleAt, (_state, timeMs) => timeMs],
  (workDays, schedule, timeMs) => ({
    ...getDutyState(workDays, schedule, timeMs),
    timeMs,
  }),
  TIME_SELECTOR_OPTIONS,
);

export const selectWorkDate = createSelector(
  [selectCurrentSchedule, (_state, timeMs) => timeMs],
  (schedule, timeMs) =>
    findWorkDate(schedule, timeMs) ?? getLocalDate(timeMs, schedule.timeZone),
  TIME_SELECTOR_OPTIONS,
);

/** Returns the active day when this phone is its tracking device. */
export function selectTrackedWorkDay(state, timeMs) {
  const workDay = selectActiveWorkDay(state, timeMs);
  return workDay?.trackingDeviceId === selectDeviceId(state) ? workDay : null;
}

export function selectEarliestEndMs(state, workDay) {
  return getEarliestEndMs(workDay, selectRecordList(state, 'visit'));
}

/** Returns the interval points that this phone recorded, oldest first. */
export const selectWorkDayPoints = createSelector(
  [
    state => selectRecordList(state, 'locationPoint'),
    (state, workDayId) => workDayId,
  ],
  (points, workDayId) =>
    sortBy(
      points.filter(point => point.workDayId === workDayId),
      point => toTimeMs(point.recordedAt),
    ),
);

/** Returns the time of the day's last point on this phone, or of its start. */
export function selectLastPointMs(state, workDay) {
  const points = selectWorkDayPoints(state, workDay.id);
  return toTimeMs(points[points.length - 1]?.recordedAt ?? workDay.startAt);
}

/**
 * Returns the time up to which this phone has handled the day's deadlines, and
 * the cause already reported for the current gap, if there is one.
 *
 * @returns {{timeMs: number, reportedCause: string | null}}
 */
export function selectTrackingCheckpoint(state, workDay) {
  const lastPointMs = selectLastPointMs(state, workDay);
  const checkpoint = selectUserValue(state, TRACKING_CHECKPOINT_KEY);
  return checkpoint?.workDayId === workDay.id && checkpoint.timeMs > lastPointMs
    ? checkpoint
    : {timeMs: lastPointMs, reportedCause: null};
}
