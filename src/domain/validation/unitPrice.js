import * as yup from 'yup';
import {isAmbiguousAmount, parseAmount} from '../amountText';
import {createAmountSchema} from './amount';

const priceSchema = createAmountSchema({maxAmount: 1e10, maxDecimals: 4})
  .required()
  .test(
    'sign',
    'products:validation.negativePrice',
    (text = '') => Number(parseAmount(text)) >= 0,
  );

// A price may have three decimals, so "1.005" needs other advice than an amount.
const ambiguousPriceSchema = yup
  .string()
  .trim()
  .test('ambiguity', (text, {createError}) =>
    createError({
      message: 'products:validation.ambiguousPrice',
      params: {integerText: text.replace(/[.,]/, ''), decimalText: `${text}0`},
    }),
  );

/** The text of a required unit price. */
export const unitPriceSchema = yup.lazy((text = '') =>
  isAmbiguousAmount(text) ? ambiguousPriceSchema : priceSchema,
);

/** Formats `price` for its input, with two decimals or four: three would be ambiguous. */
export const toUnitPriceText = price => price.toFixed(4).replace(/00$/, '');
