import {isLocationPoint} from '../domain/syncItems';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A full batch or page takes most of a minute on a 2G link.
const SYNC_TIMEOUT_MS = 60_000;

/** @returns {Schemas['PointTuple']} */
const toPointTuple = point => [
  point.id,
  point.workDayId,
  point.deviceId,
  point.lat,
  point.lng,
  point.accuracyM,
  point.recordedAt,
];

/** @returns {Schemas['RequestItem']} */
function toRequestItem(item) {
  const {id, entity, payload} = item;
  const fitsTuple =
    isLocationPoint(item) && id === payload.id && !payload.mocked;
  return fitsTuple ? toPointTuple(payload) : {id, entity, payload};
}

/** @returns {Promise<Schemas['SyncResponse']>} */
export async function postSyncBatch(apiClient, {sentAt, items, cursor}) {
  const body = {sentAt, items: items.map(toRequestItem), since: cursor};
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
