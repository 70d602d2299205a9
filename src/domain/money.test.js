import vectors from '../../test-vectors/money.json';
import {calculateLineTotal, calculateOrderTotal, sumAmounts} from './money';
import {paymentSchema} from './validation/payment';
import {toUnitPriceText, unitPriceSchema} from './validation/unitPrice';

// The added zero keeps three decimals from being refused as ambiguous.
const toInputText = value => String(value).replace(/\.\d{3}$/, '$&0');

it.each(vectors.totals)('totals $name as $total', ({items, total}) => {
  expect(calculateOrderTotal(items)).toBe(total);
});

it.each(vectors.paymentAmounts)(
  'payment amount $value is valid: $isValid',
  ({value, isValid}) => {
    expect(paymentSchema.fields.amount.isValidSync(toInputText(value))).toBe(
      isValid,
    );
  },
);

it.each(vectors.unitPrices)(
  'unit price $value is valid: $isValid',
  ({value, isValid}) => {
    expect(unitPriceSchema.isValidSync(toInputText(value))).toBe(isValid);
  },
);

it('does not round a line total', () => {
  expect(calculateLineTotal({qty: 3, unitPrice: 1.005})).toBe(3.015);
});

it('sums amounts without a binary rounding error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

it('offers both readings of an ambiguous unit price', async () => {
  await expect(unitPriceSchema.validate('1,005')).rejects.toMatchObject({
    params: {integerText: '1005', decimalText: '1,0050'},
  });
});

it.each([
  [10, '10.00'],
  [8.4, '8.40'],
  [1.005, '1.0050'],
])('writes unit price %d for its input as %s', (price, expected) => {
  expect(toUnitPriceText(price)).toBe(expected);
});
