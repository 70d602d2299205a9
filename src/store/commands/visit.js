import {getClientDistanceM} from '../../domain/client';
import {CodedError} from '../../domain/codedError';
import {selectRecord} from '../selectors/records';
import {selectOpenVisit} from '../selectors/visit';
import {selectActiveWorkDay, selectEarliestEndMs} from '../selectors/workDay';
import {getDutyPosition} from './dutyPosition';
import {enqueueTimedCommand} from './enqueueTimedCommand';

/**
 * Opens visit `id` at the current position.
 *
 * @param {{id: string, clientId: string, note: string, selfie: import('./photo').CapturedPhoto}} fields
 */
export const checkIn =
  ({id, clientId, selfie, note}) =>
  async (dispatch, getState, {adapters}) => {
    const position = await dispatch(getDutyPosition());
    const state = getState();
    const timeMs = adapters.clock.getTime();
    const workDay = selectActiveWorkDay(state, timeMs);
    if (!workDay) {
      throw new CodedError('checkInOffDuty', 'no work day is on duty');
    }
    if (selectOpenVisit(state, timeMs)) {
      throw new CodedError('visitAlreadyOpen', 'another visit is open');
    }
    if (!position) {
      throw new CodedError('checkInWithoutFix', 'no fix is at most 60 s old');
    }

    const payload = {
      action: 'checkIn',
      id,
      clientId,
      workDayId: workDay.id,
      checkInLat: position.lat,
      checkInLng: position.lng,
      accuracyM: position.accuracyM,
      mocked: position.mocked,
      checkInSelfieId: selfie.id,
      note: note.trim() || null,
    };
    const client = selectRecord(state, 'client', clientId);
    const context = {
      date: workDay.date,
      distanceM: getClientDistanceM(client, position),
    };
    return dispatch(
      enqueueTimedCommand('visit', 'checkInAt', payload, {
        earliestInstant: selectEarliestEndMs(state, workDay),
        photo: selfie,
        context,
      }),
    );
  };

/** Closes `visit` now, with or without a fix. */
export const checkOut = (visit, outcomeNote) => async dispatch => {
  const position = await dispatch(getDutyPosition());
  const payload = {
    action: 'checkOut',
    id: visit.id,
    checkOutLat: position?.lat,
    checkOutLng: position?.lng,
    accuracyM: position?.accuracyM,
    mocked: position?.mocked,
    outcomeNote: outcomeNote.trim() || null,
  };
  return dispatch(
    enqueueTimedCommand('visit', 'checkOutAt', payload, {
      earliestInstant: visit.checkInAt,
    }),
  );
};
