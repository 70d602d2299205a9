import vectors from '../../../test-vectors/money.json';
import {paymentSchema} from './payment';
import {unitPriceSchema} from './unitPrice';

// The added zero keeps three decimals from being refused as ambiguous.
const toInputText = value => String(value).replace(/\.\d{3}$/, '$&0');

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
