import {
  createOrderRecord,
  createPaymentRecord,
} from '../../dev/testing/salesRecords';
import {calculateBalance} from './balances';

const CLIENT = {openingBalanceDate: '2027-03-01'};
const SNAPSHOT = {version: 10, amount: 500};

const calculateAmount = ledgerRecord =>
  calculateBalance(CLIENT, SNAPSHOT, [ledgerRecord]).amount;

it.each([
  [{type: 'adhoc'}, 507.5],
  [{type: 'allocation'}, 507.5],
  [{type: 'breakage'}, 492.5],
  [{type: 'closing'}, 500],
  [{status: 'draft'}, 500],
  [{date: '2027-02-28'}, 500],
])('with an unsynced order of 7.50 and %j is %d', (overrides, expected) => {
  expect(
    calculateAmount({entity: 'order', record: createOrderRecord(overrides)}),
  ).toBe(expected);
});

it.each([
  ['submitted before', {postedVersion: 10, version: 10}, 500],
  ['submitted after', {postedVersion: 11, version: 11}, 507.5],
  [
    'acknowledged after',
    {status: 'acknowledged', postedVersion: 9, version: 11},
    500,
  ],
  [
    'cancelled before',
    {status: 'cancelled', postedVersion: 9, version: 10},
    500,
  ],
  [
    'cancelled after',
    {status: 'cancelled', postedVersion: 9, version: 11},
    492.5,
  ],
  [
    'submitted and cancelled after',
    {status: 'cancelled', postedVersion: 11, version: 12},
    500,
  ],
])(
  'accounts once for a synced order %s the snapshot',
  (_name, overrides, expected) => {
    const record = createOrderRecord(overrides);

    expect(
      calculateAmount({entity: 'order', record, confirmedRecord: record}),
    ).toBe(expected);
  },
);

it('adds a payment back when its void is not yet synced', () => {
  const confirmedRecord = createPaymentRecord({postedVersion: 9, version: 9});
  const record = {...confirmedRecord, status: 'voided'};

  expect(calculateAmount({entity: 'payment', record, confirmedRecord})).toBe(
    600,
  );
});
