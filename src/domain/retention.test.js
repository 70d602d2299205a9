import {isOwnDateRetained, isRecordExpired} from './retention';
import {DAY_MS} from './time';

const TIME_MS = Date.parse('2027-03-10T10:00:00Z');

it.each([
  ['visit', {userId: 'self', status: 'closed'}, 62, false],
  ['visit', {userId: 'self', status: 'closed'}, 63, true],
  ['order', {userId: 'self', status: 'assigned'}, 400, false],
  ['order', {userId: 'self', status: 'submitted'}, 400, true],
  ['payment', {userId: 'self'}, 63, true],
  ['task', {assigneeId: 'self', status: 'done'}, 3, false],
  ['task', {assigneeId: 'other', status: 'done'}, 3, true],
  ['leaveRequest', {userId: 'self', status: 'approved'}, 400, false],
  ['leaveRequest', {userId: 'other', status: 'rejected'}, 3, true],
])('%s %j at %i days has expired: %s', (entity, fields, ageDays, expected) => {
  const record = {...fields, updatedAt: TIME_MS - ageDays * DAY_MS};

  expect(
    isRecordExpired(entity, record, {userId: 'self', timeMs: TIME_MS}),
  ).toBe(expected);
});

it.each([
  ['2027-03-09', false],
  ['2027-03-08', true],
])("the team's approved leave until %s has expired: %s", (toDate, expected) => {
  const request = {userId: 'other', status: 'approved', toDate, updatedAt: 0};

  expect(
    isRecordExpired('leaveRequest', request, {userId: 'self', timeMs: TIME_MS}),
  ).toBe(expected);
});

it.each([
  ['2027-07-01', true],
  ['2027-06-30', false],
])('on 31 August, own records of %s are retained: %s', (date, expected) => {
  expect(isOwnDateRetained(date, '2027-08-31')).toBe(expected);
});
