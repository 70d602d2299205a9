import {getClientDistanceM} from '../../domain/client';
import {selectRecord} from '../selectors/records';
import {getDutyPosition} from './dutyPosition';
import {enqueueTimedCommand} from './enqueueTimedCommand';

export const createDispatch = ({id, assigneeId, date, clientIds, note}) =>
  enqueueTimedCommand('dispatch', 'createdAt', {
    action: 'create',
    id,
    assigneeId,
    date,
    stops: clientIds.map(clientId => ({clientId})),
    note: note.trim() || null,
  });

export const cancelDispatch = (id, reason) =>
  enqueueTimedCommand('dispatch', 'cancelledAt', {
    action: 'cancel',
    id,
    reason: reason || null,
  });

const markStop = (stop, timeField, fields) => async (dispatch, getState) => {
  const position = await dispatch(getDutyPosition());
  const client = selectRecord(getState(), 'client', stop.clientId);
  const payload = {...fields, ...position, seq: stop.seq};
  const context = {
    clientId: stop.clientId,
    distanceM: position && client && getClientDistanceM(client, position),
  };
  return dispatch(
    enqueueTimedCommand('dispatch', timeField, payload, {
      earliestInstant: stop.arrivedAt,
      context,
    }),
  );
};

export const arriveAtStop = (id, stop) =>
  markStop(stop, 'arrivedAt', {action: 'arrive', id});

export const deliverStop = (id, stop) =>
  markStop(stop, 'deliveredAt', {action: 'deliver', id});

export const skipStop = (id, stop, reason) =>
  markStop(stop, 'skippedAt', {action: 'skip', id, reason});

export const reopenStop = (id, {seq, clientId, skippedAt}) =>
  enqueueTimedCommand(
    'dispatch',
    'reopenedAt',
    {action: 'reopenStop', id, seq},
    {earliestInstant: skippedAt, context: {clientId}},
  );
