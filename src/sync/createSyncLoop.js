import {serializeError} from '../api/apiError';
import {isApplied, isPending} from '../domain/syncItems';
import {DAY_MS, MINUTE_MS} from '../domain/time';
import {selectCommandItems} from '../store/selectors/records';
import {
  selectIsSocketConnected,
  selectSyncStatus,
} from '../store/selectors/syncStatus';
import {syncStatusChanged} from '../store/slices/syncStatus';
import {createChangePuller} from './createChangePuller';
import {createRetryLoop} from './createRetryLoop';
import {pruneRecords} from './pruneRecords';
import {pushPendingItems} from './pushPendingItems';

// Keeps a tracking phone current in the background, in case it is offline when
// its user next opens the app.
const MAX_PULL_INTERVAL_MS = 10 * MINUTE_MS;

const selectHasUnpulledResults = state =>
  selectSyncStatus(state).isReplicaOutdated ||
  selectCommandItems(state).some(isApplied);

/** The one loop that pushes, pulls and prunes, in that order. */
export function createSyncLoop(context, storedPointer) {
  const {adapters, store} = context;
  const {clock, crashReporter} = adapters;
  const {getCursor, pullChanges} = createChangePuller(context, storedPointer);
  const setStatus = changes => store.dispatch(syncStatusChanged(changes));
  let isPullRequested = true;
  let pulledAtMs = 0;
  let prunedAtMs = 0;

  // The absolute value keeps an interval finite when the clock moves back.
  const hasElapsed = (intervalMs, sinceMs) =>
    Math.abs(clock.getTime() - sinceMs) >= intervalMs;

  // A pull with each location point would multiply the server's work for it.
  const isPullDue = () =>
    isPullRequested ||
    (!selectIsSocketConnected(store.getState()) &&
      hasElapsed(MAX_PULL_INTERVAL_MS, pulledAtMs));

  async function pushAndPull() {
    const shouldPull = isPullDue();
    isPullRequested = false;
    const expectsPull =
      shouldPull || selectCommandItems(store.getState()).some(isPending);
    let firstPage;
    try {
      firstPage = await store.dispatch(
        pushPendingItems(expectsPull ? getCursor() : undefined),
      );
    } finally {
      if (shouldPull || selectHasUnpulledResults(store.getState())) {
        await pullChanges(firstPage);
        pulledAtMs = clock.getTime();
      }
      await pruneIfDue();
    }
  }

  async function pruneIfDue() {
    if (hasElapsed(DAY_MS, prunedAtMs)) {
      await store.dispatch(pruneRecords());
      prunedAtMs = clock.getTime();
    }
  }

  async function runAttempt() {
    setStatus({isSyncing: true, nextAttemptAtMs: null});
    try {
      await pushAndPull();
      setStatus({
        isSyncing: false,
        lastError: null,
        lastSyncedAtMs: clock.getTime(),
      });
    } catch (error) {
      isPullRequested = true;
      setStatus({isSyncing: false, lastError: serializeError(error)});
      // Request and storage failures have a code; anything else is a defect.
      if (!error.code) {
        crashReporter.reportError(error);
      }
      throw error;
    }
  }

  const retryLoop = createRetryLoop({
    clock,
    runAttempt,
    onRetryScheduled: nextAttemptAtMs => setStatus({nextAttemptAtMs}),
  });

  return {
    requestPush: retryLoop.requestRun,
    requestPull() {
      isPullRequested = true;
      return retryLoop.requestRun();
    },
    syncNow({requiresPull}) {
      isPullRequested ||= requiresPull;
      return retryLoop.runNow();
    },
    dispose: retryLoop.dispose,
  };
}
