import {exportSchema} from './export';

const createValues = overrides => ({
  dataset: 'visits',
  from: '2026-01-01',
  to: '2026-01-01',
  ...overrides,
});

it('accepts a range of 366 days', () => {
  expect(exportSchema.isValidSync(createValues({to: '2027-01-01'}))).toBe(true);
});

it('rejects a range of 367 days', () => {
  expect(() =>
    exportSchema.validateSync(createValues({to: '2027-01-02'})),
  ).toThrow('exports:validation.length');
});

it('rejects a range that ends before it starts', () => {
  expect(() =>
    exportSchema.validateSync(createValues({to: '2025-12-31'})),
  ).toThrow('exports:validation.order');
});

it('ignores the range for clients', () => {
  expect(
    exportSchema.isValidSync(
      createValues({dataset: 'clients', to: '2025-12-31'}),
    ),
  ).toBe(true);
});
