import vectors from '../../test-vectors/money.json';
import {calculateLineTotal, calculateOrderTotal, sumAmounts} from './money';

it.each(vectors.totals)('totals $name as $total', ({items, total}) => {
  expect(calculateOrderTotal(items)).toBe(total);
});

it('does not round a line total', () => {
  expect(calculateLineTotal({qty: 3, unitPrice: 1.005})).toBe(3.015);
});

it('sums amounts without a binary rounding error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});
