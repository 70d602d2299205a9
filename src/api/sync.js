/** @typedef {import('./schema').components['schemas']} Schemas */

// A full batch or page takes most of a minute on a 2G link.
const SYNC_TIMEOUT_MS = 60_000;

/** @returns {Promise<Schemas['SyncResponse']>} */
export async function postSyncBatch(apiClient, {sentAt, items}) {
  const body = {
    sentAt,
    items: items.map(({id, entity, payload}) => ({id, entity, payload})),
  };
  const response = await apiClient.post('/sync', body, {
    timeout: SYNC_TIMEOUT_MS,
  });
  return response.data;
}

/**
 * @param {string} [cursor] Omitted to start an initial download.
 * @returns {Promise<Schemas['ChangePage']>}
 */
export async function fetchChanges(apiClient, cursor) {
  const response = await apiClient.get('/changes', {
    params: {since: cursor},
    timeout: SYNC_TIMEOUT_MS,
  });
  return response.data;
}
