import {v7 as uuidv7} from 'uuid';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {
  CLIENT_ID,
  createClientRecord,
} from '../../../dev/testing/sampleCommands';
import {createPayment} from '../commands/payment';
import {syncNow} from '../commands/queue';
import {selectClientBalance} from '../selectors/balance';
import {salesApi} from './sales';

let context;

beforeEach(async () => {
  context = await createTestContext({
    records: {client: [createClientRecord({id: CLIENT_ID, ordinal: 1})]},
  });
});

const recordPayment = amount =>
  context.dispatch(
    createPayment(uuidv7(), {clientId: CLIENT_ID, amount, method: 'cash'}),
  );

const getBalance = () => context.select(selectClientBalance, CLIENT_ID);

const getLastRequestParams = () => context.server.requests.at(-1).params;

function downloadBalances(amounts) {
  const body = {asOf: '2027-03-10T09:00:00Z', version: 10, amounts};
  context.server.setRoute('GET /balance-changes', () => ({body}));
  return context.dispatch(
    salesApi.endpoints.downloadBalances.initiate({}, {forceRefetch: true}),
  );
}

function downloadClientBalance(balances) {
  const body = {asOf: '2027-03-10T10:00:00Z', version: 10, balances};
  context.server.setRoute('GET /client-balances', () => ({body}));
  return context.dispatch(
    salesApi.endpoints.downloadClientBalance.initiate(CLIENT_ID),
  );
}

describe('a downloaded balance of 500', () => {
  beforeEach(() => downloadBalances([75, 500]));

  it('is adjusted for an offline payment, after a restart', async () => {
    await context.setOnline(false);

    await recordPayment(120);
    await context.restart();

    expect(getBalance()).toEqual({
      amount: 380,
      asOf: '2027-03-10T09:00:00Z',
      adjustmentCount: 1,
    });
  });

  it.each([
    [650, 650],
    [0, 0],
    [null, 500],
  ])('after a change to %s is %d', async (amount, expected) => {
    await downloadBalances([null, amount]);

    expect(getBalance().amount).toBe(expected);
  });

  it("is replaced by the client's own later download", async () => {
    await downloadClientBalance([{clientId: CLIENT_ID, balance: 650}]);

    expect(getBalance().amount).toBe(650);
  });

  it("is zero when the client's own download is empty", async () => {
    await downloadClientBalance([]);

    expect(getBalance().amount).toBe(0);
  });

  it('counts once a payment that the server applied without a response', async () => {
    context.server.failRequests({path: '/sync', losesResponse: true});
    context.server.failRequests({path: '/changes', status: 503});
    await recordPayment(120);

    await downloadBalances([null, 380]);

    expect(getBalance().amount).toBe(380);
  });
});

describe('a client that is newer than the download', () => {
  beforeEach(() => downloadBalances([75]));

  it('has a balance of zero', () => {
    expect(getBalance().amount).toBe(0);
  });

  it('keeps it while no change arrives', async () => {
    await downloadBalances([null, null]);

    expect(getBalance().amount).toBe(0);
  });
});

describe('a second download', () => {
  beforeEach(() => downloadBalances([75, 500]));

  it('requests the changes since the first', async () => {
    await downloadBalances([null, null]);

    expect(getLastRequestParams()).toEqual({since: 10});
  });

  it('requests all balances after a replica reset', async () => {
    context.server.invalidateCursors();
    await context.dispatch(syncNow());

    await downloadBalances([75, 500]);

    expect(getLastRequestParams()).toEqual({});
  });

  it('requests all balances after a revoked session', async () => {
    context.server.revokeTokens(context.user.id);
    await context.dispatch(syncNow());
    await context.signIn();

    await downloadBalances([75, 500]);

    expect(getLastRequestParams()).toEqual({});
  });
});
