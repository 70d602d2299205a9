import {v7 as uuidv7} from 'uuid';
import {listOverlappingRequests} from '../../../src/domain/leave';
import {addDays, DAY_MS, HOUR_MS, toTimestamp} from '../../../src/domain/time';

// Offsets are in days from today.
const HOLIDAYS = [
  {name: "Founders' Day", offset: -9},
  {name: 'Harbor Festival', offset: 12},
  {name: 'Company Retreat', offset: 47},
];

const APPROVAL = {action: 'approve'};

const REQUESTS = [
  {
    memberKey: 'elena',
    offsets: {created: -8, from: 0, to: 3},
    type: 'casual',
    reason: "My sister's wedding",
    decision: APPROVAL,
  },
  {
    memberKey: 'maya',
    offsets: {created: -5, from: -5, to: -3},
    type: 'sick',
    reason: 'Flu. The doctor says three days of rest.',
    decision: APPROVAL,
  },
  {
    memberKey: 'maya',
    offsets: {created: -13, from: -11, to: -11},
    type: 'casual',
    reason: 'Moving to a new flat',
    decision: {action: 'reject', rejectReason: 'Stock count that day'},
  },
  {
    memberKey: 'maya',
    offsets: {created: -1, from: 16, to: 17},
    type: 'casual',
    reason: 'Visiting my parents',
  },
  {
    memberKey: 'luis',
    offsets: {created: -6, from: 4, to: 6},
    type: 'other',
    reason: 'Course to renew my van licence',
    decision: APPROVAL,
  },
  {
    memberKey: 'priya',
    offsets: {created: 0, from: 5, to: 6},
    type: 'casual',
    reason: "My son's school trip",
  },
  {
    memberKey: 'kenji',
    offsets: {created: -2, from: 9, to: 9},
    type: 'sick',
    reason: 'Dental surgery',
  },
];

async function sendRequest({members, today, nowMs}, request) {
  const {memberKey, offsets, decision, ...fields} = request;
  const member = members[memberKey];
  const id = uuidv7();
  const createdMs = nowMs + offsets.created * DAY_MS - 3 * HOUR_MS;

  await member.sendCommand('leaveRequest', {
    action: 'create',
    id,
    fromDate: addDays(today, offsets.from),
    toDate: addDays(today, offsets.to),
    createdAt: toTimestamp(createdMs),
    ...fields,
  });
  if (decision) {
    await members[member.managerKey].sendCommand('leaveRequest', {
      id,
      decidedAt: toTimestamp(createdMs + HOUR_MS),
      ...decision,
    });
  }
}

/** The seeded managers start no work days, and would otherwise be absent on each. */
function exemptManagersFromAttendance({members}) {
  const managers = Object.values(members).filter(
    ({role}) => role === 'manager',
  );
  return members.daniel.sendCommands(
    managers.map(({id}) => ({
      entity: 'user',
      payload: {action: 'update', id, attendanceRequired: false},
    })),
  );
}

export const leaveSeed = {
  async createRecords(company) {
    await exemptManagersFromAttendance(company);
    for (const {name, offset} of HOLIDAYS) {
      await company.members.daniel.sendCommand('holiday', {
        action: 'create',
        id: uuidv7(),
        date: addDays(company.today, offset),
        name,
      });
    }
    for (const request of REQUESTS) {
      await sendRequest(company, request);
    }
  },
};

/** Whether `date` is a holiday or within the approved leave of `member`. */
export function hasTimeOff({records}, member, date) {
  const {holiday: holidays = [], leaveRequest: requests = []} = records;
  return (
    holidays.some(holiday => holiday.date === date) ||
    listOverlappingRequests(requests, {fromDate: date, toDate: date}).some(
      ({userId, status}) => userId === member.id && status === 'approved',
    )
  );
}
