import {v7 as uuidv7} from 'uuid';
import {toTimestamp} from '../../domain/time';
import {selectDeviceId} from '../selectors/session';
import {
  selectLastPointMs,
  selectTrackingCheckpoint,
  TRACKING_CHECKPOINT_KEY,
} from '../selectors/workDay';
import {enqueueCommand} from './enqueueCommand';
import {saveUserValue} from './localRecords';

/** Queues an interval point and keeps a copy for the user's own timeline. */
export const createLocationPoint = (workDay, fix) => (dispatch, getState) => {
  const {timestampMs, ...position} = fix;
  // Points stay in order when the clock has moved back.
  const earliestMs = selectLastPointMs(getState(), workDay) + 1;
  const point = {
    id: uuidv7(),
    workDayId: workDay.id,
    deviceId: selectDeviceId(getState()),
    ...position,
    recordedAt: toTimestamp(Math.max(timestampMs, earliestMs)),
    source: 'interval',
  };
  return dispatch(
    enqueueCommand(
      'locationPoint',
      {action: 'create', ...point},
      {localRecords: [{entity: 'locationPoint', record: point}]},
    ),
  );
};

export const saveTrackingCheckpoint = (workDay, timeMs, reportedCause = null) =>
  saveUserValue(TRACKING_CHECKPOINT_KEY, {
    workDayId: workDay.id,
    timeMs,
    reportedCause,
  });

/**
 * Records that the deadlines from `fromMs` to `toMs` have no point. Each cause
 * is reported once per gap.
 */
export const recordMissedDeadlines =
  (workDay, {cause, fromMs, toMs}) =>
  async (dispatch, getState) => {
    const {reportedCause} = selectTrackingCheckpoint(getState(), workDay);
    if (cause !== reportedCause) {
      await dispatch(
        enqueueCommand('workDay', {
          action: 'reportInterruption',
          id: workDay.id,
          cause,
          occurredAt: toTimestamp(fromMs),
        }),
      );
    }
    await dispatch(saveTrackingCheckpoint(workDay, toMs, cause));
  };
