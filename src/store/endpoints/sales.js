import {serializeError} from '../../api/apiError';
import {baseApi} from '../baseApi';
import {saveUserValue} from '../commands/localRecords';
import {getSnapshotKey, selectHasUnconfirmedSales} from '../selectors/balance';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['ClientBalances']} response */
function toSnapshot({asOf, version, balances}) {
  const entries = balances.map(({clientId, balance}) => [clientId, balance]);
  return {asOf, version, amountsByClientId: Object.fromEntries(entries)};
}

/** The snapshot is persisted for offline use; the cache keeps nothing. */
async function downloadBalances(
  {clientId},
  {dispatch, getState},
  _options,
  sendRequest,
) {
  const {data, error} = await sendRequest({
    url: '/client-balances',
    params: {clientId},
  });
  if (error) {
    return {error};
  }
  // The response may or may not include such a command. The pull that confirms it causes a refetch.
  if (selectHasUnconfirmedSales(getState())) {
    return {data: null};
  }
  try {
    await dispatch(saveUserValue(getSnapshotKey(clientId), toSnapshot(data)));
    return {data: null};
  } catch (storageError) {
    return {error: serializeError(storageError)};
  }
}

export const salesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadBalances: build.query({queryFn: downloadBalances}),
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
