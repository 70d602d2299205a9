import {CodedError} from '../../domain/codedError';
import {canSubmitOrder} from '../../domain/orders';
import {selectRecord} from '../selectors/records';
import {selectCurrentUser} from '../selectors/session';
import {enqueueCommand} from './enqueueCommand';
import {enqueueTimedCommand, getEventTimestamp} from './enqueueTimedCommand';

// The form supplies the id, so that saving it twice queues one command.
const enqueueNewOrder = payload => (dispatch, getState) => {
  if (selectRecord(getState(), 'order', payload.id)) {
    return payload.id;
  }
  return dispatch(enqueueTimedCommand('order', 'createdAt', payload));
};

// The order can be cancelled, or submitted on another phone, while its form is open.
const enqueueEdit = payload => async (dispatch, getState) => {
  const order = selectRecord(getState(), 'order', payload.id);
  if (order && !canSubmitOrder(order, selectCurrentUser(getState()))) {
    throw new CodedError(
      order.status === 'cancelled' ? 'orderCancelled' : 'orderAlreadySubmitted',
      `cannot ${payload.action} an order with status ${order.status}`,
    );
  }
  return dispatch(enqueueCommand('order', payload));
};

/** @param {'draft' | 'submitted'} status */
export const createOrder = (id, fields, status) =>
  enqueueNewOrder({action: 'create', id, status, ...fields});

export const assignOrder = (id, {clientId, items, note}, userId) =>
  enqueueNewOrder({action: 'assign', id, userId, clientId, items, note});

export const updateDraft = (id, changes) =>
  enqueueEdit({action: 'update', id, ...changes});

export const submitOrder = (id, changes) => dispatch => {
  const submittedAt = dispatch(getEventTimestamp());
  return dispatch(enqueueEdit({action: 'submit', id, submittedAt, ...changes}));
};

export const acknowledgeOrders = ids => async dispatch => {
  for (const id of ids) {
    await dispatch(
      enqueueTimedCommand('order', 'acknowledgedAt', {
        action: 'acknowledge',
        id,
      }),
    );
  }
};

/** @param {string} [reason] Required, except for the user's own draft. */
export const cancelOrder = (id, reason) =>
  enqueueTimedCommand('order', 'cancelledAt', {action: 'cancel', id, reason});
