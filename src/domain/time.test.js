import {
  addMonths,
  formatDate,
  formatUtcOffset,
  getIsoWeekday,
  getLocalDate,
  getLocalTime,
  getMonthRange,
  isTimeZone,
  listDates,
  listTimeZones,
} from './time';

it('dates an instant in the given zone', () => {
  expect(getLocalDate('2027-03-09T22:00:00Z', 'Australia/Brisbane')).toBe(
    '2027-03-10',
  );
});

it('reads a timestamp with microseconds', () => {
  expect(getLocalTime('2027-03-10T03:30:00.123456Z', 'Asia/Kolkata')).toBe(
    '09:00',
  );
});

it('lists dates across a month boundary, with both bounds', () => {
  expect(listDates('2027-02-27', '2027-03-01')).toEqual([
    '2027-02-27',
    '2027-02-28',
    '2027-03-01',
  ]);
});

it('numbers Sunday as weekday 7', () => {
  expect(getIsoWeekday('2027-03-14')).toBe(7);
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

it('lists only zones that have rules', () => {
  expect(listTimeZones().filter(name => !isTimeZone(name))).toEqual([]);
});

it('formats the offset in effect at the instant', () => {
  expect(formatUtcOffset('Europe/Berlin', '2027-03-29T12:00:00Z')).toBe(
    'UTC+02:00',
  );
});

it.each([
  ['en-GB', '17 March'],
  ['es', '17 de marzo'],
])('formats a date in %s', (languageTag, expected) => {
  const options = {day: 'numeric', month: 'long'};

  expect(formatDate('2027-03-17', languageTag, options)).toBe(expected);
});
