import {isRetryableError, serializeError} from '../api/apiError';
import {postSyncBatch} from '../api/sync';
import {
  isApplied,
  isLocationPoint,
  isPending,
  isRejected,
  listOffDutyPoints,
  splitIntoBatches,
} from '../domain/syncItems';
import {toTimeMs} from '../domain/time';
import {removeItems, updateItems} from '../store/commands/queue';
import {selectQueueItems} from '../store/selectors/queue';
import {
  selectHasClockSkew,
  selectSyncStatus,
} from '../store/selectors/syncStatus';
import {syncStatusChanged} from '../store/slices/syncStatus';

/**
 * Sends the pending items in order. Rejects when a batch must be resent.
 *
 * @param {string} [cursor] Asks for the feed's next page in the last response,
 *   which saves the pull a request. Resolves to that page, if one arrives.
 */
export const pushPendingItems = cursor => async (dispatch, getState) => {
  await dispatch(removeItems(listOffDutyPoints(selectQueueItems(getState()))));
  const items = selectQueueItems(getState()).filter(isPending);
  if (items.length === 0 && needsClockCheck(getState())) {
    await dispatch(sendBatch([]));
  }
  const batches = splitIntoBatches(items);
  const lastBatch = batches.pop();
  for (const batch of batches) {
    await dispatch(pushBatch(batch));
  }
  return lastBatch && dispatch(pushBatch(lastBatch, cursor));
};

// An empty batch raises the clock warning before the first command of a
// session, and clears it as soon as the user has corrected the clock.
function needsClockCheck(state) {
  return (
    selectSyncStatus(state).clockOffsetMs === null || selectHasClockSkew(state)
  );
}

const pushBatch = (items, cursor) => async dispatch => {
  let response;
  try {
    response = await dispatch(sendBatch(items, cursor));
  } catch (requestError) {
    const status = isRetryableError(requestError) ? 'pending' : 'rejected';
    const error = serializeError(requestError);
    response = {results: items.map(({id}) => ({id, status, error}))};
    if (status === 'pending') {
      await dispatch(saveResults(items, response.results));
      throw requestError;
    }
  }
  await dispatch(saveResults(items, response.results));
  return response.changePage;
};

const sendBatch =
  (items, cursor) =>
  async (dispatch, _getState, {apiClient, getCurrentInstant}) => {
    const sentAt = getCurrentInstant();
    const response = await postSyncBatch(apiClient, {sentAt, items, cursor});
    const {results, serverTime, requiresPull} = response;
    const clockOffsetMs = calculateClockOffsetMs(
      toTimeMs(serverTime),
      toTimeMs(sentAt),
      toTimeMs(getCurrentInstant()),
    );
    dispatch(syncStatusChanged({clockOffsetMs}));
    // A rejection is usually a conflict with a change that the phone lacks.
    if (requiresPull || results.some(isRejected)) {
      dispatch(syncStatusChanged({isReplicaOutdated: true}));
    }
    return response;
  };

// The server read its clock between sentAtMs and receivedAtMs, so only the
// distance from that interval is an offset; the rest is latency.
function calculateClockOffsetMs(serverTimeMs, sentAtMs, receivedAtMs) {
  return (
    serverTimeMs - Math.min(Math.max(serverTimeMs, sentAtMs), receivedAtMs)
  );
}

const saveResults = (sentItems, results) => async dispatch => {
  const sentItemsById = new Map(sentItems.map(item => [item.id, item]));
  const items = results.map(({id, status, error}) => {
    const item = sentItemsById.get(id);
    return {
      ...item,
      status,
      attempts: item.attempts + 1,
      lastError: error ?? null,
    };
  });
  // A point is not in the feed, so it has no pull to wait for.
  const isComplete = item => isApplied(item) && isLocationPoint(item);
  await dispatch(updateItems(items.filter(item => !isComplete(item))));
  await dispatch(removeItems(items.filter(isComplete)));
};
