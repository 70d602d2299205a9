import {isRetryableError, serializeError} from '../api/apiError';
import {postSyncBatch} from '../api/sync';
import {
  isApplied,
  isLocationPoint,
  isPending,
  isRejected,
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

/** Sends the pending items in order. Rejects when a batch must be resent. */
export const pushPendingItems = () => async (dispatch, getState) => {
  const items = selectQueueItems(getState()).filter(isPending);
  if (items.length === 0 && needsClockCheck(getState())) {
    await dispatch(sendBatch([]));
  }
  for (const batch of splitIntoBatches(items)) {
    await dispatch(pushBatch(batch));
  }
};

// An empty batch raises the clock warning before the first command of a
// session, and clears it as soon as the user has corrected the clock.
function needsClockCheck(state) {
  return (
    selectSyncStatus(state).clockOffsetMs === null || selectHasClockSkew(state)
  );
}

const pushBatch = items => async dispatch => {
  let results;
  try {
    results = await dispatch(sendBatch(items));
  } catch (requestError) {
    const status = isRetryableError(requestError) ? 'pending' : 'rejected';
    const error = serializeError(requestError);
    results = items.map(({id}) => ({id, status, error}));
    if (status === 'pending') {
      await dispatch(saveResults(items, results));
      throw requestError;
    }
  }
  await dispatch(saveResults(items, results));
};

const sendBatch =
  items =>
  async (dispatch, _getState, {apiClient, getCurrentInstant}) => {
    const sentAt = getCurrentInstant();
    const {results, serverTime, requiresPull} = await postSyncBatch(apiClient, {
      sentAt,
      items,
    });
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
    return results;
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
