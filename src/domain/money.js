import Big from 'big.js';

// Every value within the limits has at most 15 significant digits, so a number
// holds it exactly. Only the arithmetic needs Big.

const TOTAL_DECIMALS = 2;

const addValues = values =>
  values.reduce((sum, value) => sum.plus(value), new Big(0));

const multiplyLine = ({qty, unitPrice}) => new Big(unitPrice).times(qty);

export const sumAmounts = amounts => addValues(amounts).toNumber();

/** Not rounded, so that the lines of an order add up to its total. */
export const calculateLineTotal = item => multiplyLine(item).toNumber();

/** Rounds once, half up. test-vectors/money.json checks the server's rule too. */
export function calculateOrderTotal(items) {
  return addValues(items.map(multiplyLine))
    .round(TOTAL_DECIMALS, Big.roundHalfUp)
    .toNumber();
}
