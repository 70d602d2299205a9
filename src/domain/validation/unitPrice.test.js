import {toUnitPriceText, unitPriceSchema} from './unitPrice';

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
