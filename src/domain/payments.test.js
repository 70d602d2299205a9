import {createPaymentRecord} from '../../dev/testing/salesRecords';
import {
  canCorrectPayment,
  canVoidPayment,
  findSimilarPayment,
  sumByMethod,
} from './payments';

const USERS = {
  owner: {id: 'owner', role: 'employee'},
  supervisor: {id: 'manager', role: 'manager'},
};

it('totals each method without the voided payments', () => {
  const payments = [
    {method: 'transfer', amount: 50},
    {amount: 0.1},
    {amount: 0.2},
    {method: 'cheque', status: 'voided'},
  ].map(createPaymentRecord);

  expect(sumByMethod(payments)).toEqual([
    {method: 'cash', total: 0.3},
    {method: 'transfer', total: 50},
  ]);
});

it('finds a payment with the same client, amount and date', () => {
  const payment = createPaymentRecord({method: 'cheque'});

  expect(findSimilarPayment([payment], createPaymentRecord())).toBe(payment);
});

it.each([
  {clientId: 'other'},
  {amount: 100.01},
  {date: '2027-03-09'},
  {status: 'voided'},
])('does not consider a payment with %j similar', overrides => {
  expect(
    findSimilarPayment([createPaymentRecord(overrides)], createPaymentRecord()),
  ).toBeUndefined();
});

it.each([
  ['owner', '2027-03-10', true],
  ['owner', '2027-03-11', false],
  ['supervisor', '2027-03-11', true],
])('%s can void a payment of 2027-03-10 on %s: %s', (user, today, expected) => {
  expect(canVoidPayment(createPaymentRecord(), USERS[user], today)).toBe(
    expected,
  );
});

it.each([
  ['supervisor', 'recorded', true],
  ['supervisor', 'voided', false],
  ['owner', 'recorded', false],
])('%s can correct a %s payment: %s', (user, status, expected) => {
  expect(canCorrectPayment(createPaymentRecord({status}), USERS[user])).toBe(
    expected,
  );
});
