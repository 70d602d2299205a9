import {sumAmounts} from './money';
import {isSupervisorOf} from './supervision';

/** @typedef {import('../api/schema').components['schemas']['Payment']} Payment */

export const PAYMENT_METHODS = ['cash', 'cheque', 'transfer', 'other'];

/** Whether the payment is part of totals and balances. */
export const isPaymentCounted = ({status}) => status === 'recorded';

export function sumPayments(payments) {
  return sumAmounts(
    payments.filter(isPaymentCounted).map(({amount}) => amount),
  );
}

/** Returns `{method, total}` for each method that has a counted payment. */
export function sumByMethod(payments) {
  return PAYMENT_METHODS.map(method => ({
    method,
    total: sumPayments(payments.filter(payment => payment.method === method)),
  })).filter(({total}) => total > 0);
}

/** Finds a counted payment that a new one may be repeating by mistake. */
export function findSimilarPayment(payments, {clientId, amount, date}) {
  return payments.find(
    payment =>
      isPaymentCounted(payment) &&
      payment.clientId === clientId &&
      payment.amount === amount &&
      payment.date === date,
  );
}

export function canVoidPayment(payment, user, today) {
  return (
    isPaymentCounted(payment) &&
    (payment.date === today || isSupervisorOf(payment, user))
  );
}

export function canCorrectPayment(payment, user) {
  return isPaymentCounted(payment) && isSupervisorOf(payment, user);
}
