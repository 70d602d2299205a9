import {MINUTE_MS, SECOND_MS} from './time';

const RETRY_DELAYS_MS = [
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
  30 * MINUTE_MS,
];

/** The delay after `failureCount` consecutive failures; the last one repeats. */
export function getRetryDelayMs(failureCount, delaysMs = RETRY_DELAYS_MS) {
  return delaysMs[Math.min(failureCount, delaysMs.length) - 1];
}
