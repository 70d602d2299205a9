import {createDispatchRecord} from '../../dev/testing/dispatchRecords';
import {
  createTimelinePoint as createPoint,
  createWorkDayRecord,
  toInstant,
} from '../../dev/testing/timelineRecords';
import {getLocalTime} from './time';
import {listTimelineRows} from './timelineRows';

function listRows(overrides) {
  return listTimelineRows({
    workDay: null,
    period: {startAt: '2027-03-10T00:00:00Z', endAt: '2027-03-11T00:00:00Z'},
    points: [],
    summary: null,
    visits: [],
    tasks: [],
    orders: [],
    payments: [],
    dispatches: [],
    ...overrides,
  });
}

const describeRows = overrides =>
  listRows(overrides).map(
    row => `${getLocalTime(row.timeMs, 'UTC')} ${row.type}`,
  );

it('orders the rows of every kind by time', () => {
  const rows = describeRows({
    workDay: createWorkDayRecord({endAt: toInstant('17:00')}),
    summary: {
      gaps: [{startAt: toInstant('09:00')}],
      dwellPeriods: [{startAt: toInstant('13:00'), visitId: null}],
    },
    visits: [{checkInAt: toInstant('10:00')}],
    tasks: [{startedAt: toInstant('11:00'), endedAt: toInstant('11:30')}],
    orders: [{submittedAt: toInstant('10:10')}],
    payments: [{recordedAt: toInstant('10:05')}],
  });

  expect(rows).toEqual([
    '09:00 start',
    '09:00 gap',
    '10:00 visit',
    '10:05 payment',
    '10:10 order',
    '11:00 task',
    '13:00 unscheduledStop',
    '17:00 end',
  ]);
});

it('closes an open day with its latest position', () => {
  const rows = describeRows({
    workDay: createWorkDayRecord(),
    points: [createPoint('09:00'), createPoint('09:02')],
  });

  expect(rows).toEqual(['09:00 start', '09:02 latestPosition']);
});

it('numbers visits in order of check-in', () => {
  const visits = [
    {id: 'later', checkInAt: toInstant('11:00')},
    {id: 'earlier', checkInAt: toInstant('10:00')},
  ];

  expect(listRows({visits})).toMatchObject([
    {id: 'visit:earlier', visitNumber: 1},
    {id: 'visit:later', visitNumber: 2},
  ]);
});

it('lists a task that started on an earlier date at its end', () => {
  const tasks = [
    {startedAt: '2027-03-09T16:00:00Z', endedAt: toInstant('09:30')},
  ];

  expect(describeRows({tasks})).toEqual(['09:30 task']);
});

it('omits a draft order', () => {
  expect(listRows({orders: [{submittedAt: null}]})).toEqual([]);
});

it('omits a record at the exclusive end of the period', () => {
  expect(listRows({payments: [{recordedAt: '2027-03-11T00:00:00Z'}]})).toEqual(
    [],
  );
});

it('omits a dwell period that a visit accounts for', () => {
  const dwellPeriods = [{startAt: toInstant('10:00'), visitId: 'visit'}];

  expect(listRows({summary: {gaps: [], dwellPeriods}})).toEqual([]);
});

it('groups the points of one flag into one row', () => {
  const mockedPoints = [
    createPoint('09:02', {flag: 'mocked'}),
    createPoint('09:04', {flag: 'mocked'}),
  ];

  const [row] = listRows({points: [...mockedPoints, createPoint('09:06')]});

  expect(row).toMatchObject({type: 'mocked', points: mockedPoints});
});

it('lists each marked stop at its first mark, without a work day too', () => {
  const dispatch = createDispatchRecord({
    stops: [
      {arrivedAt: toInstant('10:00'), deliveredAt: toInstant('10:10')},
      {},
      {skippedAt: toInstant('11:00')},
    ],
  });

  expect(describeRows({dispatches: [dispatch]})).toEqual([
    '10:00 dispatchStop',
    '11:00 dispatchStop',
  ]);
});
