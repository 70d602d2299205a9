import {
  DEADLINE_TOLERANCE_MS,
  getNextDeadlineMs,
  TRACKING_INTERVAL_MS,
} from '../domain/tracking';
import {
  createLocationPoint,
  recordMissedDeadlines,
} from '../store/commands/tracking';
import {selectTrackingCheckpoint} from '../store/selectors/workDay';
import {findAccessFailure} from './locationWatch';

/**
 * Saves one point per deadline of a work day, or records why it could not. It
 * has no timer: its owner calls `sample` at the returned time and whenever
 * `onWatchChange` fires.
 */
export function createPointSampler({
  adapters,
  store,
  locationWatch,
  workDay,
  onWatchChange,
}) {
  const {crashReporter, location, permissions} = adapters;
  const checkpoint = selectTrackingCheckpoint(store.getState(), workDay);
  let deadlineMs = getNextDeadlineMs(workDay.startAt, checkpoint.timeMs);
  let unsubscribeFromWatch = null;

  function setWatching(shouldWatch) {
    if (shouldWatch) {
      unsubscribeFromWatch ??= locationWatch.subscribe(onWatchChange);
    } else {
      unsubscribeFromWatch?.();
      unsubscribeFromWatch = null;
    }
  }

  async function findGapCause(wasRunning) {
    const accessFailure = await findAccessFailure(permissions);
    // Android kills the process when a permission is revoked.
    if (accessFailure === 'permissionDenied') {
      return 'permissionRevoked';
    }
    // iOS suspends the process when its watch stops delivering.
    if (accessFailure === 'locationOff' && location.requiresContinuousWatch) {
      return 'locationOff';
    }
    return wasRunning ? (accessFailure ?? 'noSignal') : 'appStopped';
  }

  /** Keeps the cadence after the clock has moved back. */
  function rewindDeadline(timeMs) {
    const remainingMs = deadlineMs - timeMs;
    if (remainingMs > TRACKING_INTERVAL_MS + DEADLINE_TOLERANCE_MS) {
      deadlineMs =
        timeMs + (remainingMs % TRACKING_INTERVAL_MS || TRACKING_INTERVAL_MS);
    }
  }

  function skipMissedDeadlines(timeMs) {
    const fromMs = deadlineMs;
    const missedCount = Math.ceil(
      (timeMs - DEADLINE_TOLERANCE_MS - fromMs) / TRACKING_INTERVAL_MS,
    );
    if (missedCount <= 0) {
      return;
    }
    const toMs = fromMs + (missedCount - 1) * TRACKING_INTERVAL_MS;
    deadlineMs = toMs + TRACKING_INTERVAL_MS;

    // A running process watches for each deadline and notices each miss singly.
    const wasRunning = unsubscribeFromWatch !== null && missedCount === 1;
    findGapCause(wasRunning)
      .then(cause =>
        store.dispatch(recordMissedDeadlines(workDay, {cause, fromMs, toMs})),
      )
      .catch(crashReporter.reportError);
  }

  function saveDuePoint(timeMs) {
    const {fix} = locationWatch.getState();
    const isFixInWindow =
      fix !== null &&
      Math.abs(fix.timestampMs - deadlineMs) <= DEADLINE_TOLERANCE_MS;
    if (timeMs >= deadlineMs && isFixInWindow) {
      deadlineMs += TRACKING_INTERVAL_MS;
      store
        .dispatch(createLocationPoint(workDay, fix))
        .catch(crashReporter.reportError);
    }
  }

  /** Does what is due at `timeMs`; returns the time of the next due step. */
  function sample(timeMs) {
    rewindDeadline(timeMs);
    skipMissedDeadlines(timeMs);
    saveDuePoint(timeMs);

    const windowStartMs = deadlineMs - DEADLINE_TOLERANCE_MS;
    const windowExpiryMs = deadlineMs + DEADLINE_TOLERANCE_MS + 1;
    setWatching(location.requiresContinuousWatch || timeMs >= windowStartMs);
    return [windowStartMs, deadlineMs, windowExpiryMs].find(
      stepMs => stepMs > timeMs,
    );
  }

  return {workDayId: workDay.id, sample, dispose: () => setWatching(false)};
}
