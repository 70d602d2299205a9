import vectors from '../../test-vectors/timelinePeriod.json';
import {getPeriodStartMs, getTimelinePeriod} from './timelinePeriod';

it.each(vectors)(
  'finds the start of a period: $name',
  ({periodStart, ...bounds}) => {
    expect(getPeriodStartMs(bounds)).toBe(Date.parse(periodStart));
  },
);

it('covers the company date across a daylight-saving change', () => {
  expect(getTimelinePeriod('2027-03-28', [], 'Europe/Berlin')).toEqual({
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

  expect(getTimelinePeriod('2027-03-10', [workDay], 'UTC').endAt).toBe(
    '2027-03-11T06:30:00.001Z',
  );
});
