import {createUser} from '../../dev/testing/companyRecords';
import {createLeaveRecord} from '../../dev/testing/leaveRecords';
import {
  canCancelLeaveAsOwner,
  canCancelLeaveAsSupervisor,
  canDecideLeave,
} from './leave';

const EMPLOYEE = createUser({id: 'employee'});
const MANAGER = createUser({id: 'manager', role: 'manager'});
const ADMIN = createUser({id: 'admin', role: 'admin'});
const USERS = [EMPLOYEE, MANAGER, ADMIN];

describe('canDecideLeave', () => {
  it("lets a manager decide a report's request", () => {
    expect(canDecideLeave(createLeaveRecord(), MANAGER, USERS)).toBe(true);
  });

  it('refuses a second decision', () => {
    const request = createLeaveRecord({status: 'approved'});

    expect(canDecideLeave(request, ADMIN, USERS)).toBe(false);
  });

  it("refuses a manager's own request", () => {
    const request = createLeaveRecord({userId: 'manager'});

    expect(canDecideLeave(request, MANAGER, USERS)).toBe(false);
  });

  it('lets the sole admin decide their own request', () => {
    const request = createLeaveRecord({userId: 'admin'});

    expect(canDecideLeave(request, ADMIN, USERS)).toBe(true);
  });

  it("refuses an admin's own request when there is another admin", () => {
    const request = createLeaveRecord({userId: 'admin'});
    const users = [...USERS, createUser({role: 'admin'})];

    expect(canDecideLeave(request, ADMIN, users)).toBe(false);
  });
});

it.each([
  ['pending', '2027-03-20', true],
  ['approved', '2027-03-14', true],
  ['approved', '2027-03-15', false],
  ['rejected', '2027-03-14', false],
])(
  'the owner can cancel %s leave from 15 March on %s: %s',
  (status, today, expected) => {
    const request = createLeaveRecord({status});

    expect(canCancelLeaveAsOwner(request, EMPLOYEE, today)).toBe(expected);
  },
);

it.each([
  ['employee', true],
  ['manager', false],
])(
  'a manager can cancel the leave of the %s as a supervisor: %s',
  (userId, expected) => {
    const request = createLeaveRecord({userId, status: 'approved'});

    expect(canCancelLeaveAsSupervisor(request, MANAGER)).toBe(expected);
  },
);
