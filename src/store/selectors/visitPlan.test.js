import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {createWorkDayRecord} from '../../../dev/testing/timelineRecords';
import {saveRouteOrder, setVisitPlan} from '../commands/visitPlan';
import {selectOwnPlannedClientIds, selectRouteOrder} from './visitPlan';

const WEDNESDAY = '2027-03-10';
const USER = createUser({role: 'admin'});
const HOLIDAY = {id: 'holiday', date: WEDNESDAY};
const LEAVE = {
  id: 'leave',
  userId: USER.id,
  fromDate: '2027-03-08',
  toDate: WEDNESDAY,
};
const ROUTE_ORDER = {date: WEDNESDAY, clientIds: ['b', 'a'], savedM: 900};

async function createPlannedContext(records) {
  const context = await createTestContext({user: USER, records});
  await context.dispatch(
    setVisitPlan({userId: USER.id, weekday: 3, clientIds: ['a', 'b']}),
  );
  return context;
}

async function selectPlannedIds(date, records = {}) {
  const context = await createPlannedContext(records);
  return context.select(selectOwnPlannedClientIds, date);
}

it("plans the clients of the date's weekday", async () => {
  expect(await selectPlannedIds(WEDNESDAY)).toEqual(['a', 'b']);
});

it('plans nothing on another weekday', async () => {
  expect(await selectPlannedIds('2027-03-11')).toEqual([]);
});

it('plans nothing on a holiday', async () => {
  expect(await selectPlannedIds(WEDNESDAY, {holiday: [HOLIDAY]})).toEqual([]);
});

it('applies the plan on a holiday that is worked', async () => {
  const records = {
    holiday: [HOLIDAY],
    workDay: [createWorkDayRecord({userId: USER.id})],
  };

  expect(await selectPlannedIds(WEDNESDAY, records)).toEqual(['a', 'b']);
});

it.each([
  ['approved', []],
  ['pending', ['a', 'b']],
])('during %s leave, plans %j', async (status, expected) => {
  const records = {leaveRequest: [{...LEAVE, status}]};

  expect(await selectPlannedIds(WEDNESDAY, records)).toEqual(expected);
});

it('keeps the chosen route order across a restart', async () => {
  const context = await createPlannedContext();

  await context.dispatch(saveRouteOrder(ROUTE_ORDER));
  await context.restart();

  expect(context.select(selectRouteOrder, WEDNESDAY)).toEqual(ROUTE_ORDER);
});

it('applies the chosen route order to its date only', async () => {
  const context = await createPlannedContext();

  await context.dispatch(saveRouteOrder(ROUTE_ORDER));

  expect(context.select(selectRouteOrder, '2027-03-17')).toBeNull();
});
