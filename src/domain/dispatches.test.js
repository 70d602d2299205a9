import {WORK_SCHEDULE} from '../../dev/testing/companyRecords';
import {
  createDispatchRecord,
  createStopRecord,
} from '../../dev/testing/dispatchRecords';
import {
  createTimelinePoint,
  toInstant,
} from '../../dev/testing/timelineRecords';
import {
  canMarkStops,
  canReopenStop,
  countStops,
  findNextStop,
  getActualRoute,
  isDispatchOverdue,
  listClientIdsToReplan,
} from './dispatches';

const createWithStates = (...states) =>
  createDispatchRecord({stops: states.map(state => ({state}))});

describe('findNextStop', () => {
  it('returns the first pending stop', () => {
    const dispatch = createWithStates('delivered', 'skipped', 'pending');

    expect(findNextStop(dispatch).seq).toBe(3);
  });

  it('prefers a stop that was reached out of order', () => {
    expect(findNextStop(createWithStates('pending', 'arrived')).seq).toBe(2);
  });

  it('returns none for a cancelled dispatch', () => {
    expect(
      findNextStop(createDispatchRecord({status: 'cancelled'})),
    ).toBeUndefined();
  });
});

it('counts delivered and skipped stops as closed', () => {
  const dispatch = createWithStates('delivered', 'skipped', 'arrived');

  expect(countStops(dispatch)).toEqual({
    closedCount: 2,
    skippedCount: 1,
    totalCount: 3,
  });
});

it.each([
  ['planned', '2027-03-10', false],
  ['inProgress', '2027-03-11', true],
  ['completed', '2027-03-11', false],
])('a %s dispatch of 03-10 is overdue on %s: %s', (status, date, expected) => {
  expect(isDispatchOverdue(createDispatchRecord({status}), date)).toBe(
    expected,
  );
});

it.each([
  ['employee', 'planned', true],
  ['employee', 'cancelled', false],
  ['manager', 'planned', false],
])(
  'the %s can mark the stops of a %s dispatch: %s',
  (userId, status, expected) => {
    expect(canMarkStops(createDispatchRecord({status}), userId)).toBe(expected);
  },
);

describe('canReopenStop', () => {
  const stop = createStopRecord({
    state: 'skipped',
    skippedAt: toInstant('23:00'),
  });
  const canReopenAt = (instant, scheduleOverrides) =>
    canReopenStop(
      stop,
      {...WORK_SCHEDULE, ...scheduleOverrides},
      Date.parse(instant),
    );

  it('allows it on the date of the skip', () => {
    expect(canReopenAt('2027-03-10T23:59:00Z')).toBe(true);
  });

  it('refuses it on the next date', () => {
    expect(canReopenAt('2027-03-11T00:00:00Z')).toBe(false);
  });

  it('allows it after midnight in an overnight shift', () => {
    const overnight = {workStart: '22:00', workEnd: '06:00'};

    expect(canReopenAt('2027-03-11T02:00:00Z', overnight)).toBe(true);
  });

  it("compares dates in the company's zone", () => {
    const brisbane = {timeZone: 'Australia/Brisbane'};

    expect(canReopenAt('2027-03-11T13:59:00Z', brisbane)).toBe(true);
  });
});

describe('getActualRoute', () => {
  const points = ['09:00', '10:00', '11:00'].map(time =>
    createTimelinePoint(time),
  );

  it('is the whole track of an open dispatch', () => {
    expect(getActualRoute(createDispatchRecord(), points)).toHaveLength(3);
  });

  it.each(['completedAt', 'cancelledAt'])('ends at %s', field => {
    const dispatch = createDispatchRecord({[field]: toInstant('10:00')});

    expect(getActualRoute(dispatch, points)).toHaveLength(2);
  });
});

describe('listClientIdsToReplan', () => {
  it('leaves out the delivered stops', () => {
    const dispatch = createWithStates('delivered', 'skipped', 'pending');

    expect(listClientIdsToReplan(dispatch)).toEqual(['client2', 'client3']);
  });

  it('repeats a dispatch whose stops were all delivered', () => {
    const dispatch = createWithStates('delivered', 'delivered');

    expect(listClientIdsToReplan(dispatch)).toEqual(['client1', 'client2']);
  });
});
