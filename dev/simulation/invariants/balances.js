import assert from 'node:assert/strict';
import {selectClientsByBalance} from '../../../src/store/selectors/balance';
import {downloadBalances} from '../actions/sales';

const FUTURE_MONTH = '2099-01';

/** A statement sums the client's ledger, whereas the listed balance is stored. */
async function checkStoredBalance(admin, clientId, storedBalance) {
  const {endBalance} = await admin.get(`/clients/${clientId}/statement`, {
    month: FUTURE_MONTH,
  });
  assert.equal(
    storedBalance,
    endBalance,
    `the balance of client ${clientId} must be ${endBalance}, got ${storedBalance}`,
  );
}

/** The server's balances match its ledger, and each phone shows them after one more download. */
export async function checkBalances({admin, network, phones}, serverClients) {
  const {balances} = await admin.get('/client-balances');
  const expected = new Map(balances.map(row => [row.clientId, row.balance]));
  for (const {id} of serverClients) {
    await checkStoredBalance(admin, id, expected.get(id) ?? 0);
  }

  for (const phone of phones.filter(({getSession}) => getSession())) {
    await phone.dispatchThunk(downloadBalances());
    await network.deliverMessages();
    const clients = selectClientsByBalance(phone.getSession().store.getState());
    assert.deepEqual(
      new Map(clients.map(client => [client.id, client.balance])),
      expected,
      `${phone.name} must show the balances ${JSON.stringify(balances)}`,
    );
  }
}
