import {applyAutoCloses, getVisitDurationMs, isAwayFromClient} from './visit';

const createVisit = overrides => ({
  userId: 'user-1',
  workDayId: 'day-1',
  checkInAt: '2027-03-10T10:00:00Z',
  checkOutAt: null,
  status: 'open',
  autoClosed: false,
  ...overrides,
});

const createAutoClosedVisit = checkOutAt =>
  createVisit({status: 'closed', autoClosed: true, checkOutAt});

describe('isAwayFromClient', () => {
  it.each([
    [200, false],
    [201, true],
    [null, false],
  ])('at %s m is %s', (distanceM, expected) => {
    expect(isAwayFromClient(distanceM)).toBe(expected);
  });
});

describe('getVisitDurationMs', () => {
  const timeMs = Date.parse('2027-03-10T10:12:00Z');

  it('runs up to the current time while the visit is open', () => {
    expect(getVisitDurationMs(createVisit(), timeMs)).toBe(720_000);
  });

  it('stops at the check-out', () => {
    const visit = createVisit({checkOutAt: '2027-03-10T10:05:00Z'});

    expect(getVisitDurationMs(visit, timeMs)).toBe(300_000);
  });

  it('is zero when the clock is behind the check-in', () => {
    const visit = createVisit({checkInAt: '2027-03-10T10:30:00Z'});

    expect(getVisitDurationMs(visit, timeMs)).toBe(0);
  });

  it('is null for an auto-closed visit', () => {
    const visit = createAutoClosedVisit('2027-03-10T17:30:00Z');

    expect(getVisitDurationMs(visit, timeMs)).toBeNull();
  });
});

describe('applyAutoCloses', () => {
  const endAtByWorkDayId = {'day-1': '2027-03-10T15:00:00Z'};

  it('leaves a visit open while its day lasts', () => {
    expect(applyAutoCloses([createVisit()], {})).toEqual([createVisit()]);
  });

  it('closes an open visit at the end of its day', () => {
    expect(applyAutoCloses([createVisit()], endAtByWorkDayId)).toEqual([
      createAutoClosedVisit('2027-03-10T15:00:00Z'),
    ]);
  });

  it('moves an auto-close back to a corrected end', () => {
    const visit = createAutoClosedVisit('2027-03-10T17:30:00Z');

    expect(applyAutoCloses([visit], endAtByWorkDayId)).toEqual([
      createAutoClosedVisit('2027-03-10T15:00:00Z'),
    ]);
  });

  it('keeps an auto-close that precedes the end', () => {
    const visit = createAutoClosedVisit('2027-03-10T11:00:00Z');

    expect(applyAutoCloses([visit], endAtByWorkDayId)).toEqual([visit]);
  });

  it('keeps a manual check-out', () => {
    const visit = createVisit({
      status: 'closed',
      checkOutAt: '2027-03-10T10:20:00Z',
    });

    expect(applyAutoCloses([visit], endAtByWorkDayId)).toEqual([visit]);
  });

  it('closes an open visit at the check-in of a later open one', () => {
    const laterVisit = createVisit({checkInAt: '2027-03-10T11:00:00Z'});

    expect(applyAutoCloses([laterVisit, createVisit()], {})).toEqual([
      laterVisit,
      createAutoClosedVisit('2027-03-10T11:00:00Z'),
    ]);
  });

  it('keeps one open visit for each user', () => {
    const visits = [
      createVisit({userId: 'user-2', checkInAt: '2027-03-10T11:00:00Z'}),
      createVisit(),
    ];

    expect(applyAutoCloses(visits, {})).toEqual(visits);
  });
});
