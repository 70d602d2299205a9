import {v7 as uuidv7} from 'uuid';
import {enqueueTimedCommand} from './enqueueTimedCommand';

export const requestLeave = ({type, fromDate, toDate, reason}) =>
  enqueueTimedCommand('leaveRequest', 'createdAt', {
    action: 'create',
    id: uuidv7(),
    type,
    fromDate,
    toDate,
    reason: reason.trim(),
  });

export const approveLeave = id =>
  enqueueTimedCommand('leaveRequest', 'decidedAt', {action: 'approve', id});

export const rejectLeave = (id, rejectReason) =>
  enqueueTimedCommand('leaveRequest', 'decidedAt', {
    action: 'reject',
    id,
    rejectReason,
  });

export const cancelLeave = (id, reason) =>
  enqueueTimedCommand('leaveRequest', 'cancelledAt', {
    action: 'cancel',
    id,
    reason: reason || null,
  });
