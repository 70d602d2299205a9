import {applyUserCommand, reassignReports} from './user';

const CONTEXT = {
  savedAt: '2027-03-10T22:00:00Z',
  timeZone: 'Australia/Brisbane',
};
const MEMBER = {
  id: 'maya',
  name: 'Maya',
  active: true,
  joinedOn: '2027-01-01',
  leftOn: null,
  inactivePeriods: [],
};
const INVITE = {action: 'invite', id: 'maya', name: 'Maya', role: 'employee'};
const DEACTIVATE = {action: 'deactivate', id: 'maya'};
const REACTIVATE = {action: 'reactivate', id: 'maya'};

test('invite creates an active user who has not joined', () => {
  expect(applyUserCommand(undefined, INVITE, CONTEXT)).toMatchObject({
    active: true,
    joinedOn: null,
  });
});

test('invite leaves a user who has since joined unchanged', () => {
  expect(applyUserCommand(MEMBER, INVITE, CONTEXT)).toBe(MEMBER);
});

test("deactivate sets leftOn to the date in the company's zone", () => {
  expect(applyUserCommand(MEMBER, DEACTIVATE, CONTEXT)).toMatchObject({
    active: false,
    leftOn: '2027-03-11',
  });
});

test('deactivate sets no leftOn for a user who never joined', () => {
  expect(
    applyUserCommand({...MEMBER, joinedOn: null}, DEACTIVATE, CONTEXT).leftOn,
  ).toBeNull();
});

test('deactivate moves a future leftOn back to today', () => {
  const user = {...MEMBER, leftOn: '2027-04-30'};

  expect(applyUserCommand(user, DEACTIVATE, CONTEXT).leftOn).toBe('2027-03-11');
});

test('reactivate turns the dates after leftOn into an inactive period', () => {
  const user = {...MEMBER, active: false, leftOn: '2027-03-05'};

  expect(applyUserCommand(user, REACTIVATE, CONTEXT)).toMatchObject({
    leftOn: null,
    inactivePeriods: [{fromDate: '2027-03-06', toDate: '2027-03-11'}],
  });
});

test('reactivate on the date of leftOn adds no inactive period', () => {
  const user = {...MEMBER, active: false, leftOn: '2027-03-11'};

  expect(applyUserCommand(user, REACTIVATE, CONTEXT).inactivePeriods).toEqual(
    [],
  );
});

test("a demoted manager's reports move to the next manager", () => {
  const usersById = {
    grace: {id: 'grace', managerId: 'daniel'},
    maya: {id: 'maya', managerId: 'grace'},
  };

  expect(reassignReports(usersById, {id: 'grace', role: 'employee'})).toEqual([
    {id: 'maya', managerId: 'daniel'},
  ]);
});
