import {v7 as createId} from 'uuid';

const EVENT_TIME = '2027-03-17T09:00:00Z';

/** Resolves to the request's id. */
export async function requestLeave(member, fromDate, toDate) {
  const id = createId();
  await member.sendCommand('leaveRequest', {
    action: 'create',
    id,
    type: 'casual',
    fromDate,
    toDate,
    reason: 'Family visit',
    createdAt: EVENT_TIME,
  });
  return id;
}

export function approveLeave(supervisor, id) {
  return supervisor.sendCommand('leaveRequest', {
    action: 'approve',
    id,
    decidedAt: EVENT_TIME,
  });
}
