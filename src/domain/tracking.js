import {MINUTE_MS, SECOND_MS, toTimeMs} from './time';

export const TRACKING_INTERVAL_MS = 2 * MINUTE_MS;

/** A point is recorded at most this long before or after its deadline. */
export const DEADLINE_TOLERANCE_MS = 20 * SECOND_MS;

/**
 * Returns the first deadline (`startAt` + n × interval, n >= 1) whose tolerance
 * window opens after `afterMs`.
 */
export function getNextDeadlineMs(startAt, afterMs) {
  const startMs = toTimeMs(startAt);
  const openedWindowCount = Math.floor(
    (afterMs + DEADLINE_TOLERANCE_MS - startMs) / TRACKING_INTERVAL_MS,
  );
  return startMs + (Math.max(openedWindowCount, 0) + 1) * TRACKING_INTERVAL_MS;
}
