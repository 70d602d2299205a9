import * as yup from 'yup';
import {parseAmount} from '../amountText';
import {createAmountSchema} from './amount';
import {noteSchema, shortTextSchema} from './text';

// Text that is not an amount gets its error from createAmountSchema.
function isPositiveIfAmount(text = '') {
  const amountText = parseAmount(text);
  return amountText === null || Number(amountText) > 0;
}

export const paymentSchema = yup.object({
  clientId: yup.string().required('orders:validation.clientRequired'),
  amount: createAmountSchema()
    .required()
    .test('sign', 'payments:validation.amountNotPositive', isPositiveIfAmount),
  reference: shortTextSchema,
});

export const correctionSchema = paymentSchema.shape({
  reason: noteSchema.required(),
});

/** Converts a payment, or the client that a new one starts with, to form values. */
export function toPaymentFormValues({
  clientId = '',
  amount,
  method = 'cash',
  reference,
}) {
  return {
    clientId,
    amount: amount?.toFixed(2) ?? '',
    method,
    reference: reference ?? '',
  };
}

export function toPaymentFields({clientId, amount, method, reference}) {
  return {
    clientId,
    amount: Number(parseAmount(amount)),
    method,
    reference: reference.trim() || null,
  };
}
