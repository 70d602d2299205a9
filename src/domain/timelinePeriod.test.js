import dateStartVectors from '../../test-vectors/dateStart.json';
import periodVectors from '../../test-vectors/timelinePeriod.json';
import {
  getDateStartMs,
  getPeriodStartMs,
  getTimelinePeriod,
} from './timelinePeriod';

it.each(dateStartVectors)(
  'finds the start of a date: $name',
  ({schedules, date, expected}) => {
    expect(getDateStartMs(schedules, date)).toBe(Date.parse(expected));
  },
);

it.each(periodVectors)(
  'finds the start of a period: $name',
  ({periodStart, ...bounds}) => {
    expect(getPeriodStartMs(bounds)).toBe(Date.parse(periodStart));
  },
);

it('covers the company date across a daylight-saving change', () => {
  expect(
    getTimelinePeriod('2027-03-28', [], [{timeZone: 'Europe/Berlin'}]),
  ).toEqual({
    startAt: '2027-03-27T23:00:00.000Z',
    endAt: '2027-03-28T22:00:00.000Z',
  });
});

it('extends to the auto-end of an open overnight shift', () => {
  const workDay = {
    date: '2027-03-10',
    startAt: '2027-03-10T22:05:00Z',
    endAt: null,
    autoEndAt: '2027-03-11T06:30:00Z',
  };

  expect(
    getTimelinePeriod('2027-03-10', [workDay], [{timeZone: 'UTC'}]).endAt,
  ).toBe('2027-03-11T06:30:00.001Z');
});
