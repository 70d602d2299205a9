import {v7 as uuidv7} from 'uuid';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {createPaymentRecord} from '../../../dev/testing/salesRecords';
import {CLIENT_ID} from '../../../dev/testing/sampleCommands';
import {toPaymentFields} from '../../domain/validation/payment';
import {selectPendingCount} from '../selectors/queue';
import {selectRecord} from '../selectors/records';
import {correctPayment, createPayment, voidPayment} from './payment';
import {syncNow} from './queue';

const PAYMENT_ID = uuidv7();
const FIELDS = {
  clientId: CLIENT_ID,
  amount: 100,
  method: 'cash',
  reference: null,
};
const CORRECTION = {
  ...FIELDS,
  amount: 10,
  replacementId: uuidv7(),
  reason: 'One zero too many',
};

async function createOfflineContext(payments = []) {
  const context = await createTestContext({
    role: 'manager',
    records: {payment: payments},
  });
  await context.setOnline(false);
  return context;
}

it('sends an amount typed with a decimal comma as a number', async () => {
  const context = await createTestContext();
  const fields = toPaymentFields({...FIELDS, amount: '12,50', reference: ''});

  await context.dispatch(createPayment(PAYMENT_ID, fields));

  expect(context.server.getRecords('payment')).toMatchObject([{amount: 12.5}]);
});

it('queues one command when a form is saved twice', async () => {
  const context = await createOfflineContext();

  await context.dispatch(createPayment(PAYMENT_ID, FIELDS));
  await context.dispatch(createPayment(PAYMENT_ID, FIELDS));

  expect(context.select(selectPendingCount)).toBe(1);
});

it('applies a payment once when its response is lost', async () => {
  const context = await createTestContext();
  context.server.failRequests({path: '/sync', losesResponse: true, count: 1});
  await context.dispatch(createPayment(PAYMENT_ID, FIELDS));

  await context.dispatch(syncNow());

  expect(context.server.receivedItems).toHaveLength(2);
  expect(context.server.appliedItems).toHaveLength(1);
  expect(context.select(selectPendingCount)).toBe(0);
});

it('keeps a voided payment with its reason', async () => {
  const context = await createTestContext();
  await context.dispatch(createPayment(PAYMENT_ID, FIELDS));

  await context.dispatch(voidPayment(PAYMENT_ID, 'Entered twice'));

  expect(context.select(selectRecord, 'payment', PAYMENT_ID)).toMatchObject({
    amount: 100,
    status: 'voided',
    voidReason: 'Entered twice',
  });
});

it('voids the original of a correction', async () => {
  const context = await createOfflineContext([
    createPaymentRecord({id: PAYMENT_ID}),
  ]);

  await context.dispatch(correctPayment(PAYMENT_ID, CORRECTION));

  expect(context.select(selectRecord, 'payment', PAYMENT_ID)).toMatchObject({
    amount: 100,
    status: 'voided',
  });
});

it("gives a replacement the original's owner and time", async () => {
  const context = await createOfflineContext([
    createPaymentRecord({id: PAYMENT_ID}),
  ]);

  await context.dispatch(correctPayment(PAYMENT_ID, CORRECTION));

  expect(
    context.select(selectRecord, 'payment', CORRECTION.replacementId),
  ).toMatchObject({
    amount: 10,
    status: 'recorded',
    userId: 'owner',
    recordedAt: '2027-03-10T09:00:00Z',
  });
});

it('refuses to correct a payment that is already voided', async () => {
  const context = await createOfflineContext([
    createPaymentRecord({id: PAYMENT_ID, status: 'voided'}),
  ]);

  await expect(
    context.dispatch(correctPayment(PAYMENT_ID, CORRECTION)),
  ).rejects.toMatchObject({code: 'paymentAlreadyVoided'});
});
