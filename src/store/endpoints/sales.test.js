import {v7 as uuidv7} from 'uuid';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {
  CLIENT_ID,
  createClientRecord,
} from '../../../dev/testing/sampleCommands';
import {createPayment} from '../commands/payment';
import {selectClientBalance} from '../selectors/balance';
import {salesApi} from './sales';

const createPaymentOf = amount =>
  createPayment(uuidv7(), {clientId: CLIENT_ID, amount, method: 'cash'});

function downloadBalance(context, {clientId, asOf, balance}) {
  const body = {asOf, version: 10, balances: [{clientId: CLIENT_ID, balance}]};
  context.server.setRoute('GET /client-balances', () => ({body}));
  return context.dispatch(
    salesApi.endpoints.downloadBalances.initiate({clientId}),
  );
}

async function createContextWithBalance(balance) {
  const context = await createTestContext({
    records: {client: [createClientRecord({id: CLIENT_ID})]},
  });
  await downloadBalance(context, {asOf: '2027-03-10T09:00:00Z', balance});
  return context;
}

it('adjusts the stored balance for an offline payment, after a restart', async () => {
  const context = await createContextWithBalance(500);
  await context.setOnline(false);

  await context.dispatch(createPaymentOf(120));
  await context.restart();

  expect(context.select(selectClientBalance, CLIENT_ID)).toEqual({
    amount: 380,
    asOf: '2027-03-10T09:00:00Z',
    adjustmentCount: 1,
  });
});

it("prefers one client's later balance to the company's download", async () => {
  const context = await createContextWithBalance(500);

  await downloadBalance(context, {
    clientId: CLIENT_ID,
    asOf: '2027-03-10T10:00:00Z',
    balance: 650,
  });

  expect(context.select(selectClientBalance, CLIENT_ID).amount).toBe(650);
});

it('does not count twice a payment that the server applied without an answer', async () => {
  const context = await createContextWithBalance(500);
  context.server.failRequests({path: '/sync', losesResponse: true});
  context.server.failRequests({path: '/changes', status: 503});
  await context.dispatch(createPaymentOf(120));

  await downloadBalance(context, {
    clientId: CLIENT_ID,
    asOf: '2027-03-10T10:00:00Z',
    balance: 380,
  });

  expect(context.select(selectClientBalance, CLIENT_ID).amount).toBe(380);
});
