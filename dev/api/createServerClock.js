import {MINUTE_MS, toTimestamp} from '../../src/domain/time';
import {createHttpClient} from './createHttpClient';

// A phone lags the server by up to two steps, which must stay under the 5
// minutes at which the server flags a day for clock skew.
const STEP_MS = 2 * MINUTE_MS;

/** Controls the dev server's clock, which is the system time plus an offset. */
export function createServerClock(apiUrl) {
  const httpClient = createHttpClient(apiUrl);
  const getOffsetMs = async () => (await httpClient.get('/dev/clock')).offsetMs;
  const setOffset = offsetMs => httpClient.put('/dev/clock', {offsetMs});

  return {
    getOffsetMs,

    getTime: async () => (await getOffsetMs()) + Date.now(),

    /** Awaits `onStep(offsetMs)` after each step, so that phones can follow. */
    async advance(durationMs, onStep) {
      let offsetMs = await getOffsetMs();
      const targetOffsetMs = offsetMs + durationMs;
      while (offsetMs < targetOffsetMs) {
        offsetMs = Math.min(offsetMs + STEP_MS, targetOffsetMs);
        await setOffset(offsetMs);
        await onStep(offsetMs);
      }
    },

    /** Awaits `action` with the clock at `timeMs`, and then restores the clock. */
    async runAt(timeMs, action) {
      const offsetMs = await getOffsetMs();
      await setOffset(timeMs - Date.now());
      try {
        await action();
      } finally {
        await setOffset(offsetMs);
      }
    },

    /** Resolves to the new offset. */
    async jumpTo(timeMs) {
      const offsetMs = timeMs - Date.now();
      await setOffset(offsetMs);
      return offsetMs;
    },

    /** Stops the clock at `timeMs` until it is next set. */
    freezeAt: timeMs =>
      httpClient.put('/dev/clock/frozen', {time: toTimestamp(timeMs)}),
  };
}
