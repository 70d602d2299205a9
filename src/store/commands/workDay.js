import {CodedError} from '../../domain/codedError';
import {toTimeMs, toTimestamp} from '../../domain/time';
import {createWorkDayId} from '../../domain/workDay';
import {
  selectDeviceId,
  selectScheduleAt,
  selectUserId,
} from '../selectors/session';
import {
  selectActiveWorkDay,
  selectDutyState,
  selectEarliestEndMs,
  selectWorkDayPoints,
} from '../selectors/workDay';
import {getDutyPosition} from './dutyPosition';
import {enqueueCommand} from './enqueueCommand';
import {getEventTimestamp} from './enqueueTimedCommand';
import {removeLocalRecords} from './localRecords';
import {enqueueCommandWithPhoto} from './photo';
import {saveTrackingCheckpoint} from './tracking';

export const startWorkDay =
  ({fix, selfie = null}) =>
  async (dispatch, getState, {adapters}) => {
    const state = getState();
    const timeMs = adapters.clock.getTime();
    const schedule = selectScheduleAt(state, timeMs);
    const {status, workWindow} = selectDutyState(state, timeMs);
    if (status !== 'notStarted') {
      throw new CodedError(
        status === 'outsideWorkHours' ? status : 'workDayExists',
        `duty status must be notStarted, got ${status}`,
      );
    }
    const payload = {
      action: 'start',
      id: createWorkDayId(selectUserId(state), workWindow.date),
      date: workWindow.date,
      workScheduleId: schedule.id,
      trackingDeviceId: selectDeviceId(state),
      startAt: toTimestamp(timeMs),
      startLat: fix.lat,
      startLng: fix.lng,
      accuracyM: fix.accuracyM,
      mocked: fix.mocked,
      startSelfieId: selfie?.id,
    };
    const context = {autoEndAt: toTimestamp(workWindow.autoEndMs)};
    return dispatch(
      enqueueCommandWithPhoto('workDay', payload, {photo: selfie, context}),
    );
  };

/** Ends the active day now, with or without a fix. */
export const endWorkDay =
  () =>
  async (dispatch, getState, {adapters}) => {
    const workDay = selectActiveWorkDay(getState(), adapters.clock.getTime());
    if (!workDay) {
      return;
    }
    const position = await dispatch(getDutyPosition());
    const earliestEndMs = selectEarliestEndMs(getState(), workDay);
    const endMs = toTimeMs(dispatch(getEventTimestamp(earliestEndMs)));
    await dispatch(
      enqueueCommand('workDay', {
        action: 'end',
        id: workDay.id,
        endAt: toTimestamp(Math.min(endMs, toTimeMs(workDay.autoEndAt))),
        endLat: position?.lat,
        endLng: position?.lng,
        accuracyM: position?.accuracyM,
        mocked: position?.mocked,
      }),
    );
  };

/** States the real end of an auto-ended day and erases the later points. */
export const correctWorkDayEnd =
  (workDayId, endAt) => async (dispatch, getState) => {
    await dispatch(
      enqueueCommand('workDay', {
        action: 'end',
        id: workDayId,
        endAt: toTimestamp(endAt),
      }),
    );
    const laterPointIds = selectWorkDayPoints(getState(), workDayId)
      .filter(point => toTimeMs(point.recordedAt) > toTimeMs(endAt))
      .map(point => point.id);
    await dispatch(removeLocalRecords('locationPoint', laterPointIds));
  };

/** Makes this phone the active day's tracking device, if it is not already. */
export const transferTracking =
  () =>
  async (dispatch, getState, {adapters}) => {
    const workDay = selectActiveWorkDay(getState(), adapters.clock.getTime());
    const trackingDeviceId = selectDeviceId(getState());
    if (!workDay || workDay.trackingDeviceId === trackingDeviceId) {
      return;
    }
    const transferredAt = dispatch(getEventTimestamp());
    // Earlier deadlines belonged to the other phone, so they are not missed.
    await dispatch(saveTrackingCheckpoint(workDay, toTimeMs(transferredAt)));
    await dispatch(
      enqueueCommand('workDay', {
        action: 'transferTracking',
        id: workDay.id,
        trackingDeviceId,
        transferredAt,
      }),
    );
  };
