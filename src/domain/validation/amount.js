import Big from 'big.js';
import * as yup from 'yup';
import {isAmbiguousAmount, parseAmount} from '../amountText';

export const MAX_AMOUNT = 1e12;
const MAX_AMOUNT_DECIMALS = 2;

function findAmountError(text, {maxAmount, maxDecimals}) {
  const amountText = parseAmount(text);
  if (amountText === null) {
    return isAmbiguousAmount(text) ? 'ambiguous' : 'invalid';
  }
  const amount = new Big(amountText);
  if (amount.abs().gt(maxAmount)) {
    return 'tooLarge';
  }
  return amount.round(maxDecimals).eq(amount) ? null : 'tooManyDecimals';
}

/** The text of an optional amount field, of either sign. */
export function createAmountSchema({
  maxAmount = MAX_AMOUNT,
  maxDecimals = MAX_AMOUNT_DECIMALS,
} = {}) {
  const limits = {maxAmount, maxDecimals};
  return yup
    .string()
    .trim()
    .test('amount', (text, {createError}) => {
      const errorName = text && findAmountError(text, limits);
      const message = `common:validation.amount.${errorName}`;
      return errorName ? createError({message, params: limits}) : true;
    });
}
