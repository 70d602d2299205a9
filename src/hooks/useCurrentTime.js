import {MINUTE_MS} from '../domain/time';
import {useClockValue} from './useClockValue';

const getTimeMs = timeMs => timeMs;

/**
 * The current time in milliseconds. It renders its component every
 * `intervalMs`, so call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  return useClockValue(getTimeMs, intervalMs);
}
