import {serializeError} from '../../api/apiError';
import {baseApi} from '../baseApi';
import {saveUserValue} from '../commands/localRecords';
import {
  getSnapshotKey,
  selectHasUnconfirmedSales,
  selectUpdatableSnapshot,
} from '../selectors/balance';
import {selectSyncStatus} from '../selectors/syncStatus';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Persists a snapshot for offline use. The query's result is empty, so the cache keeps nothing. */
async function saveSnapshot({dispatch, getState}, key, snapshot) {
  // The snapshot may or may not include such a command. The pull that confirms it causes a refetch.
  if (selectHasUnconfirmedSales(getState())) {
    return {data: null};
  }
  try {
    await dispatch(saveUserValue(key, snapshot));
    return {data: null};
  } catch (storageError) {
    return {error: serializeError(storageError)};
  }
}

async function downloadBalances(_argument, api, _options, sendRequest) {
  const {replicaId} = selectSyncStatus(api.getState());
  const previousSnapshot = selectUpdatableSnapshot(api.getState());
  /** @type {{data?: Schemas['BalanceChanges'], error?: object}} */
  const {data, error} = await sendRequest({
    url: '/balance-changes',
    params: {since: previousSnapshot?.version},
  });
  if (error) {
    return {error};
  }
  const amounts = data.amounts.map(
    (amount, ordinal) => amount ?? previousSnapshot.amounts[ordinal] ?? 0,
  );
  return saveSnapshot(api, getSnapshotKey(), {...data, amounts, replicaId});
}

async function downloadClientBalance(clientId, api, _options, sendRequest) {
  /** @type {{data?: Schemas['ClientBalances'], error?: object}} */
  const {data, error} = await sendRequest({
    url: '/client-balances',
    params: {clientId},
  });
  if (error) {
    return {error};
  }
  const {asOf, version, balances} = data;
  const amount = balances[0]?.balance ?? 0;
  return saveSnapshot(api, getSnapshotKey(clientId), {asOf, version, amount});
}

export const salesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadBalances: build.query({queryFn: downloadBalances}),
    downloadClientBalance: build.query({queryFn: downloadClientBalance}),
    /** @returns {Schemas['Statement']} */
    getStatement: build.query({
      query: ({clientId, month}) => ({
        url: `/clients/${encodeURIComponent(clientId)}/statement`,
        params: {month},
      }),
    }),
    /** @returns {Schemas['PaymentTotals']} */
    getPaymentTotals: build.query({
      query: params => ({url: '/payment-totals', params}),
    }),
  }),
});
