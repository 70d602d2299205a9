import workWindowVectors from '../../test-vectors/workWindow.json';
import {
  findWorkDate,
  getNextWorkWindow,
  getShiftMinutes,
  getWorkWindow,
  isLateStart,
} from './workWindow';

const DAY_SCHEDULE = {workStart: '09:00', workEnd: '17:00', timeZone: 'UTC'};

describe('getWorkWindow', () => {
  it.each(workWindowVectors.windows)('$name', ({schedule, date, expected}) => {
    expect(getWorkWindow(schedule, date)).toEqual({
      date,
      shiftStartMs: Date.parse(expected.shiftStartAt),
      shiftEndMs: Date.parse(expected.shiftEndAt),
      earliestStartMs: Date.parse(expected.earliestStartAt),
      latestStartMs: Date.parse(expected.latestStartAt),
      autoEndMs: Date.parse(expected.autoEndAt),
    });
  });
});

describe('findWorkDate', () => {
  it.each(workWindowVectors.starts)(
    '$name',
    ({schedule, startAt, expectedDate}) => {
      expect(findWorkDate(schedule, startAt)).toBe(expectedDate);
    },
  );
});

describe('getNextWorkWindow', () => {
  it("is tomorrow's once today's has closed", () => {
    const {date} = getNextWorkWindow(DAY_SCHEDULE, '2027-03-10T17:16:00Z');

    expect(date).toBe('2027-03-11');
  });
});

describe('isLateStart', () => {
  it.each([
    ['2027-03-10T09:15:00Z', false],
    ['2027-03-10T09:15:01Z', true],
  ])('at %s is %s', (startAt, expected) => {
    const workDay = {date: '2027-03-10', startAt};

    expect(isLateStart(DAY_SCHEDULE, workDay)).toBe(expected);
  });
});

describe('getShiftMinutes', () => {
  it.each([
    ['09:00', '17:30', 510],
    ['22:00', '06:00', 480],
    ['09:00', '09:00', 1440],
  ])('from %s to %s is %d', (workStart, workEnd, expected) => {
    expect(getShiftMinutes({workStart, workEnd})).toBe(expected);
  });
});
