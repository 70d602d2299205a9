import {getClientDistanceM} from '../../domain/client';
import {selectRecord} from '../selectors/records';
import {enqueueCommand} from './enqueueCommand';
import {getDutyPosition, getEventTimestamp} from './workDay';

export const createDispatch =
  ({id, assigneeId, date, clientIds, note}) =>
  dispatch =>
    dispatch(
      enqueueCommand('dispatch', {
        action: 'create',
        id,
        assigneeId,
        date,
        stops: clientIds.map(clientId => ({clientId})),
        note: note.trim() || null,
        createdAt: dispatch(getEventTimestamp()),
      }),
    );

export const cancelDispatch = (dispatchId, reason) => dispatch =>
  dispatch(
    enqueueCommand('dispatch', {
      action: 'cancel',
      id: dispatchId,
      cancelledAt: dispatch(getEventTimestamp()),
      reason: reason || null,
    }),
  );

/** Marks `stop` now, in the field `timeField`. Only on duty does it read a position. */
const markStop =
  (dispatchId, stop, {timeField, ...fields}) =>
  async (dispatch, getState) => {
    const position = await dispatch(getDutyPosition());
    const client = selectRecord(getState(), 'client', stop.clientId);
    const payload = {
      ...fields,
      ...position,
      id: dispatchId,
      seq: stop.seq,
      [timeField]: dispatch(getEventTimestamp(stop.arrivedAt ?? 0)),
    };
    const context = {
      clientId: stop.clientId,
      distanceM: position && client && getClientDistanceM(client, position),
    };
    return dispatch(enqueueCommand('dispatch', payload, {context}));
  };

export const arriveAtStop = (dispatchId, stop) =>
  markStop(dispatchId, stop, {action: 'arrive', timeField: 'arrivedAt'});

export const deliverStop = (dispatchId, stop) =>
  markStop(dispatchId, stop, {action: 'deliver', timeField: 'deliveredAt'});

export const skipStop = (dispatchId, stop, reason) =>
  markStop(dispatchId, stop, {action: 'skip', timeField: 'skippedAt', reason});

export const reopenStop =
  (dispatchId, {seq, clientId}) =>
  dispatch => {
    const reopenedAt = dispatch(getEventTimestamp());
    const payload = {action: 'reopenStop', id: dispatchId, seq, reopenedAt};
    return dispatch(enqueueCommand('dispatch', payload, {context: {clientId}}));
  };
