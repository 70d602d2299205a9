import {v7 as uuidv7} from 'uuid';
import {enqueueCommand} from './enqueueCommand';
import {getEventTimestamp} from './workDay';

/** Queues `payload` with the current time as its `timeField`. */
const enqueueLeaveCommand = (timeField, payload) => dispatch =>
  dispatch(
    enqueueCommand('leaveRequest', {
      ...payload,
      [timeField]: dispatch(getEventTimestamp()),
    }),
  );

export const requestLeave = ({type, fromDate, toDate, reason}) =>
  enqueueLeaveCommand('createdAt', {
    action: 'create',
    id: uuidv7(),
    type,
    fromDate,
    toDate,
    reason: reason.trim(),
  });

export const approveLeave = id =>
  enqueueLeaveCommand('decidedAt', {action: 'approve', id});

export const rejectLeave = (id, rejectReason) =>
  enqueueLeaveCommand('decidedAt', {action: 'reject', id, rejectReason});

export const cancelLeave = (id, reason) =>
  enqueueLeaveCommand('cancelledAt', {
    action: 'cancel',
    id,
    reason: reason || null,
  });
