import {getRetryDelayMs} from '../domain/retryDelay';

/**
 * Runs `runAttempt` on request, never concurrently, and again after a backoff
 * when it rejects. Requests made during an attempt cause one more attempt.
 *
 * @param {object} options
 * @param {() => Promise<void>} options.runAttempt
 * @param {(retryAtMs: number) => void} [options.onRetryScheduled]
 */
export function createRetryLoop({clock, runAttempt, onRetryScheduled}) {
  // The resolvers of the requests that the next attempt serves.
  const waitingRequests = [];
  let retryTimeoutId = null;
  let failureCount = 0;
  let skipsBackoff = false;
  let isRunning = false;
  let isDisposed = false;

  const isAttemptDue = () =>
    waitingRequests.length > 0 &&
    !isDisposed &&
    (failureCount === 0 || skipsBackoff);

  function scheduleRetry() {
    const retryDelayMs = getRetryDelayMs(failureCount);
    retryTimeoutId = clock.setTimeout(runNow, retryDelayMs);
    onRetryScheduled?.(clock.getTime() + retryDelayMs);
  }

  async function runDueAttempts() {
    while (isAttemptDue()) {
      const servedRequests = waitingRequests.splice(0);
      skipsBackoff = false;
      clock.clearTimeout(retryTimeoutId);
      try {
        await runAttempt();
        failureCount = 0;
      } catch {
        failureCount += 1;
        if (!isDisposed) {
          scheduleRetry();
        }
      }
      servedRequests.forEach(resolve => resolve());
    }
    isRunning = false;
  }

  /** Waits for a pending backoff. Resolves when the requested attempt ends. */
  function requestRun() {
    if (!isRunning) {
      isRunning = true;
      // Deferred, so that requests made in the same tick share one attempt.
      Promise.resolve().then(runDueAttempts);
    }
    return new Promise(resolve => waitingRequests.push(resolve));
  }

  /** Like `requestRun`, but skips a pending backoff. */
  function runNow() {
    skipsBackoff = true;
    return requestRun();
  }

  function dispose() {
    isDisposed = true;
    clock.clearTimeout(retryTimeoutId);
  }

  return {requestRun, runNow, dispose};
}
