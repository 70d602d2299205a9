import {isValidCoordinate} from '../domain/geo';
import {SECOND_MS} from '../domain/time';

const MAX_FIX_AGE_MS = 60 * SECOND_MS;

export function isFixFresh(fix, timeMs) {
  return Math.abs(timeMs - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

/** Cached fixes, and those queued during a suspension, arrive in a burst. */
function arrivesInRealTime(arrival, previousArrival) {
  const fixIntervalMs = arrival.timestampMs - previousArrival.timestampMs;
  const arrivalIntervalMs = arrival.timeMs - previousArrival.timeMs;
  return (
    fixIntervalMs <= MAX_FIX_AGE_MS &&
    Math.abs(arrivalIntervalMs - fixIntervalMs) < fixIntervalMs / 2
  );
}

/**
 * Creates the filter for one watch. It maps a provider's fix to a current fix
 * dated by the phone's clock, or to null when the fix is invalid or stale.
 *
 * A GPS fix carries satellite time, so on a phone with a wrong clock every fix
 * appears stale. Such fixes are accepted once they arrive in real time.
 */
export function createFixFilter(clock) {
  let previousArrival = null;

  return function filterFix(fix) {
    if (!isValidCoordinate(fix)) {
      return null;
    }
    const timeMs = clock.getTime();
    const arrival = {timeMs, timestampMs: fix.timestampMs};
    const isLive =
      previousArrival !== null && arrivesInRealTime(arrival, previousArrival);
    previousArrival = arrival;

    if (isLive) {
      return {...fix, timestampMs: timeMs};
    }
    return isFixFresh(fix, timeMs)
      ? {...fix, timestampMs: Math.min(fix.timestampMs, timeMs)}
      : null;
  };
}
