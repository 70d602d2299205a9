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
  let activeRun = null;
  let retryTimeoutId = null;
  let failureCount = 0;
  let isRequested = false;
  let skipsBackoff = false;
  let isDisposed = false;

  const isAttemptDue = () =>
    isRequested && !isDisposed && (failureCount === 0 || skipsBackoff);

  function scheduleRetry() {
    const retryDelayMs = getRetryDelayMs(failureCount);
    retryTimeoutId = clock.setTimeout(runNow, retryDelayMs);
    onRetryScheduled?.(clock.getTime() + retryDelayMs);
  }

  async function runDueAttempts() {
    while (isAttemptDue()) {
      isRequested = false;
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
    }
    activeRun = null;
  }

  /** Waits for a pending backoff. Resolves when no attempt is running. */
  function requestRun() {
    isRequested = true;
    // Deferred, so that requests made in the same tick share one attempt.
    activeRun ??= Promise.resolve().then(runDueAttempts);
    return activeRun;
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
