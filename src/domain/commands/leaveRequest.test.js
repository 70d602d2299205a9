import {createLeaveRecord} from '../../../dev/testing/leaveRecords';
import {applyLeaveRequestCommand} from './leaveRequest';

const CONTEXT = {userId: 'manager'};

it('stores who rejected a request and why', () => {
  const payload = {action: 'reject', rejectReason: 'Stock count'};

  expect(
    applyLeaveRequestCommand(createLeaveRecord(), payload, CONTEXT),
  ).toMatchObject({
    status: 'rejected',
    decidedBy: 'manager',
    rejectReason: 'Stock count',
  });
});

it('keeps the approval of a cancelled request', () => {
  const request = createLeaveRecord({status: 'approved', decidedBy: 'admin'});

  expect(
    applyLeaveRequestCommand(request, {action: 'cancel'}, CONTEXT),
  ).toMatchObject({
    status: 'cancelled',
    decidedBy: 'admin',
    cancelledById: 'manager',
  });
});

it.each([
  ['create', 'approved'],
  ['approve', 'rejected'],
  ['approve', 'cancelled'],
  ['reject', 'approved'],
  ['cancel', 'rejected'],
])('%s does not change a request that is %s', (action, status) => {
  const request = createLeaveRecord({status});

  expect(applyLeaveRequestCommand(request, {action}, CONTEXT)).toBe(request);
});
