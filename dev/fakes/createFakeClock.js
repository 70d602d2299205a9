import {waitForMacrotask} from './waitForMacrotask';

/** A clock that moves only through `advance` and `setTime`. */
export function createFakeClock(initialTimeMs) {
  const timers = new Set();
  let timeMs = initialTimeMs;

  function findNextTimer(endTimeMs) {
    return [...timers]
      .filter(timer => timer.dueAtMs <= endTimeMs)
      .sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }

  return {
    getTime: () => timeMs,

    setTimeout(callback, delayMs) {
      const timer = {callback, dueAtMs: timeMs + delayMs};
      timers.add(timer);
      return timer;
    },

    clearTimeout(timer) {
      timers.delete(timer);
    },

    /** Fires each due timer at its time, and lets its asynchronous work end. */
    async advance(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await waitForMacrotask();
      let timer = findNextTimer(endTimeMs);
      while (timer) {
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.dueAtMs);
        timer.callback();
        await waitForMacrotask();
        timer = findNextTimer(endTimeMs);
      }
      timeMs = endTimeMs;
    },

    /**
     * A jump forward is a suspension: overdue timers fire at the next
     * `advance`. A jump back is a changed system clock, which timers ignore.
     */
    setTime(newTimeMs) {
      for (const timer of timers) {
        timer.dueAtMs += Math.min(newTimeMs - timeMs, 0);
      }
      timeMs = newTimeMs;
    },

    getTimerCount: () => timers.size,
  };
}
