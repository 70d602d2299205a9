import {v7 as uuidv7} from 'uuid';
import {TRACKING_CHECKPOINT_KEY} from '../../constants/entities';
import {toTimestamp} from '../../domain/time';
import {selectDeviceId} from '../selectors/session';
import {
  selectLastPointMs,
  selectTrackingCheckpoint,
} from '../selectors/workDay';
import {enqueueCommand} from './enqueueCommand';
import {saveLocalRecord} from './localRecords';

const createCheckpoint = (workDay, timeMs, reportedCause = null) => ({
  id: TRACKING_CHECKPOINT_KEY,
  value: {workDayId: workDay.id, timeMs, reportedCause},
});

// Points are half of a phone's traffic. Seven decimals of a degree are 1 cm.
const toCompactPosition = ({lat, lng, accuracyM, mocked}) => ({
  lat: Number(lat.toFixed(7)),
  lng: Number(lng.toFixed(7)),
  // Rounding up keeps an accuracy on its side of a threshold in whole metres.
  accuracyM: Math.ceil(accuracyM),
  ...(mocked && {mocked}),
});

/** Queues an interval point and keeps a copy for the user's own timeline. */
export const createLocationPoint = (workDay, fix) => (dispatch, getState) => {
  // Points stay in order when the clock has moved back.
  const earliestMs = selectLastPointMs(getState(), workDay) + 1;
  const recordedAtMs = Math.max(fix.timestampMs, earliestMs);
  const point = {
    id: uuidv7(),
    workDayId: workDay.id,
    deviceId: selectDeviceId(getState()),
    ...toCompactPosition(fix),
    recordedAt: toTimestamp(recordedAtMs),
  };
  const localRecords = [
    {entity: 'locationPoint', record: point},
    {entity: 'userValue', record: createCheckpoint(workDay, recordedAtMs)},
  ];
  return dispatch(
    enqueueCommand(
      'locationPoint',
      {action: 'create', ...point},
      // An item with its point's id is sent in a shorter form.
      {itemId: point.id, localRecords},
    ),
  );
};

export const saveTrackingCheckpoint = (workDay, timeMs, reportedCause) =>
  saveLocalRecord(
    'userValue',
    createCheckpoint(workDay, timeMs, reportedCause),
  );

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
    // The point that ends the gap can have moved the checkpoint already.
    if (toMs > selectLastPointMs(getState(), workDay)) {
      await dispatch(saveTrackingCheckpoint(workDay, toMs, cause));
    }
  };
