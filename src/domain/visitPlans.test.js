import {toInstant} from '../../dev/testing/timelineRecords';
import {calculateRouteProgress, getPlannedClientIds} from './visitPlans';

const plannedIds = ['a', 'b', 'c'];
const createVisit = (clientId, time) => ({
  clientId,
  checkInAt: toInstant(time),
});

it.each([
  ['2027-03-10', ['old']],
  ['2027-03-17', ['new']],
])(
  'plans %s with the clients %j after an edit effective 03-11',
  (date, expected) => {
    const plan = {
      effectiveFrom: '2027-03-11',
      clientIds: ['new'],
      previousClientIds: ['old'],
    };

    expect(getPlannedClientIds(plan, date)).toEqual(expected);
  },
);

describe('calculateRouteProgress', () => {
  it('lists the visited clients in order of check-in', () => {
    const visits = [createVisit('a', '11:00'), createVisit('c', '10:00')];

    expect(calculateRouteProgress({plannedIds, visits})).toMatchObject({
      visitedIds: ['c', 'a'],
      remainingIds: ['b'],
    });
  });

  it('counts unplanned and repeated visits as extra', () => {
    const visits = [
      createVisit('a', '10:00'),
      createVisit('a', '11:00'),
      createVisit('unplanned', '12:00'),
    ];

    expect(calculateRouteProgress({plannedIds, visits})).toMatchObject({
      visitedIds: ['a'],
      extraVisitCount: 2,
    });
  });

  it('appends a client that the preferred order lacks', () => {
    const {remainingIds} = calculateRouteProgress({
      plannedIds,
      visits: [],
      preferredIds: ['c', 'b'],
    });

    expect(remainingIds).toEqual(['c', 'b', 'a']);
  });

  it('drops a preferred client that has left the plan', () => {
    const {remainingIds} = calculateRouteProgress({
      plannedIds,
      visits: [],
      preferredIds: ['removed'],
    });

    expect(remainingIds).toEqual(['a', 'b', 'c']);
  });
});
