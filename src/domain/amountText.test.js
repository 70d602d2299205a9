import {isAmbiguousAmount, parseAmount} from './amountText';

describe('parseAmount', () => {
  it.each([
    ['12', '12'],
    [' 19.99 ', '19.99'],
    ['12,50', '12.50'],
    ['0,025', '0.025'],
    ['-40.5', '-40.5'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234,50', '1234.50'],
    ['1.234.567', '1234567'],
    ['12,34,567', '1234567'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '.', '-', 'ten', '1e3', '1,2,3', '12 50', '1,250'])(
    'returns null for "%s"',
    text => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

describe('isAmbiguousAmount', () => {
  it.each([
    ['1,250', true],
    ['19.999', true],
    ['0.125', false],
    ['1250.125', false],
    ['1.2500', false],
  ])('for "%s" is %s', (text, expected) => {
    expect(isAmbiguousAmount(text)).toBe(expected);
  });
});
