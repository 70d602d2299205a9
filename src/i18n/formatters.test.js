import {createFormatters} from './formatters';

function createTestFormatters(overrides) {
  return createFormatters({
    language: 'en',
    regionCode: 'US',
    timeZone: 'UTC',
    currency: 'USD',
    getTime: () => Date.parse('2027-03-17T13:42:00Z'),
    ...overrides,
  });
}

it.each([
  ['formatMoney', [1234.5], '$1,234.50'],
  ['formatUnitPrice', [0.025], '$0.025'],
  ['formatWholeMoney', [48920.4], '$48,920'],
  ['formatCompactMoney', [412.6], '$413'],
  ['formatCompactMoney', [6240], '$6.2k'],
  ['formatCompactMoney', [-6240], '-$6.2k'],
  ['formatCompactMoney', [999_990], '$1M'],
  ['formatPercent', [0.94], '94%'],
  ['formatDistance', [650.4], '650\u00a0m'],
  ['formatDistance', [999.7], '1\u00a0km'],
  ['formatDistance', [18_420], '18.4\u00a0km'],
  ['formatDate', ['2027-03-17'], '17 March'],
  ['formatDate', ['2026-12-31'], '31 December 2026'],
  ['formatLongDate', ['2027-03-17'], 'Wednesday, 17 March'],
  ['formatRelativeDate', ['2027-03-16'], 'Yesterday'],
  ['formatRelativeDate', ['2027-03-18'], 'Tomorrow'],
  ['formatRelativeDate', ['2027-03-10'], 'Wed, 10 March'],
  ['formatDateRange', ['2027-03-10', '2027-03-10'], '10 March'],
  ['formatDateRange', ['2027-03-10', '2027-03-12'], '10–12 March'],
  ['formatDateRange', ['2027-03-30', '2027-04-02'], '30 March – 2 April'],
  ['formatMonth', ['2027-03'], 'March 2027'],
  ['formatWeekday', [1], 'Mon'],
  ['formatWeekday', [7, 'long'], 'Sunday'],
  ['formatDuration', [16_680_000], '4\u00a0h 38\u00a0min'],
  ['formatDuration', [7_200_000], '2\u00a0h'],
  ['formatDuration', [-5000], '0\u00a0min'],
  ['formatAge', ['2027-03-17T13:41:30Z'], 'just now'],
  ['formatAge', ['2027-03-17T13:16:00Z'], '26\u00a0min ago'],
  ['formatAge', ['2027-03-15T10:00:00Z'], '2 days ago'],
])('%s(%j) gives "%s"', (name, values, expected) => {
  expect(createTestFormatters()[name](...values)).toBe(expected);
});

it.each([
  ['formatMoney', [12345.5], '12.345,50\u00a0€'],
  ['formatCompactMoney', [6240], '6,2k\u00a0€'],
  ['formatLongDate', ['2027-03-17'], 'Miércoles, 17 de marzo'],
  ['formatAge', ['2027-03-17T13:16:00Z'], 'hace\u00a026\u00a0min'],
])('%s(%j) gives "%s" in Spain', (name, values, expected) => {
  const format = createTestFormatters({
    language: 'es',
    regionCode: 'ES',
    currency: 'EUR',
  });

  expect(format[name](...values)).toBe(expected);
});

it('omits decimals for a currency without a minor unit', () => {
  expect(createTestFormatters({currency: 'JPY'}).formatMoney(1200)).toBe(
    '¥1,200',
  );
});

it("shows an instant on the company's date and clock", () => {
  const format = createTestFormatters({timeZone: 'Australia/Brisbane'});

  expect(format.formatDateTime('2027-03-16T22:00:00Z')).toBe('Today, 08:00');
});
