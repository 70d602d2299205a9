import assert from 'node:assert/strict';
import {selectClientsByBalance} from '../../../src/store/selectors/balance';
import {downloadBalances} from '../actions/sales';

/** After one more download, each phone shows the balances that the server lists by id. */
export async function checkBalances({admin, network, phones}) {
  const {balances} = await admin.get('/client-balances');
  const expected = new Map(balances.map(row => [row.clientId, row.balance]));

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
