import {
  applyAutoEnd,
  createWorkDayId,
  findUnconfirmedWorkDay,
  getDutyState,
  getEarliestEndMs,
  getShiftProgress,
  isAutoEndNear,
  resolveEndTimeMs,
} from './workDay';

const SCHEDULE = {workStart: '09:00', workEnd: '17:00', timeZone: 'UTC'};
const OPEN_DAY = {
  id: 'day',
  date: '2027-03-10',
  status: 'onDuty',
  startAt: '2027-03-10T09:00:00Z',
  endAt: null,
  autoEndAt: '2027-03-10T17:30:00Z',
};
const ENDED_DAY = {...OPEN_DAY, status: 'ended', endAt: '2027-03-10T15:00:00Z'};

const parseTime = text => Date.parse(`2027-${text.replace(' ', 'T')}Z`);

it('derives the id as UUIDv5 of the date in the namespace of the user', () => {
  expect(
    createWorkDayId('01960000-0000-7000-8000-000000000003', '2027-03-10'),
  ).toBe('20f7780c-a101-5be9-97ed-968e2eb6b08a');
});

it('auto-ends at autoEndAt however late it is noticed', () => {
  expect(applyAutoEnd(OPEN_DAY, parseTime('03-12 08:00'))).toMatchObject({
    status: 'autoEnded',
    endAt: '2027-03-10T17:30:00Z',
  });
});

it.each([
  ['03-10 17:14:59', false],
  ['03-10 17:15:00', true],
])('isAutoEndNear at %s is %s', (time, expected) => {
  expect(isAutoEndNear(OPEN_DAY, parseTime(time))).toBe(expected);
});

describe('getDutyState', () => {
  it.each([
    ['outsideWorkHours', 'before the window', [], '03-10 08:44'],
    ['notStarted', 'inside the window', [], '03-10 08:45'],
    ['onDuty', 'after the window closes', [OPEN_DAY], '03-10 17:29'],
    ['autoEnded', 'at the auto-end', [OPEN_DAY], '03-10 17:30'],
    ['ended', 'for the rest of the shift', [ENDED_DAY], '03-10 16:00'],
    ['ended', 'in the evening', [ENDED_DAY], '03-10 23:59'],
    ['outsideWorkHours', 'on the next morning', [ENDED_DAY], '03-11 07:00'],
    ['notStarted', 'after a day left open', [OPEN_DAY], '03-11 09:00'],
  ])('is %s %s', (expected, _name, workDays, time) => {
    expect(getDutyState(workDays, SCHEDULE, parseTime(time)).status).toBe(
      expected,
    );
  });

  it('keeps an open day on duty after the hours are shortened', () => {
    const schedule = {...SCHEDULE, workEnd: '12:00'};

    expect(
      getDutyState([OPEN_DAY], schedule, parseTime('03-10 16:00')).status,
    ).toBe('onDuty');
  });
});

describe('getShiftProgress', () => {
  it('is the elapsed share of the time until the shift ends', () => {
    expect(getShiftProgress(OPEN_DAY, parseTime('03-10 11:00'))).toBe(0.25);
  });

  it('is complete for a day started at the end of the shift', () => {
    const workDay = {...OPEN_DAY, startAt: '2027-03-10T17:00:00Z'};

    expect(getShiftProgress(workDay, parseTime('03-10 17:00'))).toBe(1);
  });
});

describe('findUnconfirmedWorkDay', () => {
  it('finds a day that auto-ended within the last week', () => {
    expect(
      findUnconfirmedWorkDay([ENDED_DAY, OPEN_DAY], parseTime('03-17 17:29')),
    ).toBe(OPEN_DAY);
  });

  it('ignores an older day', () => {
    expect(
      findUnconfirmedWorkDay([OPEN_DAY], parseTime('03-17 17:30')),
    ).toBeUndefined();
  });
});

describe('getEarliestEndMs', () => {
  const VISIT = {
    workDayId: 'day',
    checkInAt: '2027-03-10T14:00:00Z',
    checkOutAt: '2027-03-10T14:30:00Z',
    autoClosed: false,
  };

  it.each([
    ['is a manual check-out', {}, '03-10 14:30'],
    [
      'is the check-in of an auto-closed visit',
      {autoClosed: true},
      '03-10 14:00',
    ],
    ["ignores another day's visit", {workDayId: 'other'}, '03-10 09:00'],
  ])('%s', (_name, overrides, expected) => {
    expect(getEarliestEndMs(OPEN_DAY, [{...VISIT, ...overrides}])).toBe(
      parseTime(expected),
    );
  });
});

describe('resolveEndTimeMs in an overnight shift', () => {
  const BOUNDS = {
    earliestMs: parseTime('03-10 22:05:40'),
    latestMs: parseTime('03-11 06:30'),
    timeZone: 'UTC',
  };

  it.each([
    ['22:05', '03-10 22:05:40'],
    ['23:00', '03-10 23:00'],
    ['06:30', '03-11 06:30'],
  ])('resolves %s to %s', (time, expected) => {
    expect(resolveEndTimeMs(time, BOUNDS)).toBe(parseTime(expected));
  });

  it.each(['22:04', '06:31'])('rejects %s', time => {
    expect(resolveEndTimeMs(time, BOUNDS)).toBeNull();
  });
});
