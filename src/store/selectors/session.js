import {createSelector} from '@reduxjs/toolkit';
import {toTimeMs} from '../../domain/time';
import {selectRecord, selectRecordList} from './records';
import {MAX_CLOCK_OFFSET_MS} from './syncStatus';

export const selectUserId = state => state.session.userId;

export const selectDeviceId = state => state.session.deviceId;

// The records below are undefined until the initial download completes.

export const selectCurrentUser = state =>
  selectRecord(state, 'user', selectUserId(state));

export const selectCompany = state => selectRecordList(state, 'company')[0];

/** Oldest first. */
export const selectSchedules = createSelector(
  [state => selectRecordList(state, 'workSchedule')],
  schedules =>
    [...schedules].sort(
      (left, right) =>
        toTimeMs(left.effectiveFrom) - toTimeMs(right.effectiveFrom) ||
        left.version - right.version,
    ),
);

export const selectCurrentSchedule = state => selectSchedules(state).at(-1);

/**
 * The schedule that the server accepts for a start at `timeMs`. On a phone whose
 * clock is behind, the current schedule may not be in effect yet.
 */
export function selectScheduleAt(state, timeMs) {
  const [firstSchedule, ...laterSchedules] = selectSchedules(state);
  const isInEffect = ({effectiveFrom}) =>
    toTimeMs(effectiveFrom) <= timeMs + MAX_CLOCK_OFFSET_MS;
  return laterSchedules.filter(isInEffect).at(-1) ?? firstSchedule;
}

export const selectTimeZone = state => selectCurrentSchedule(state)?.timeZone;
