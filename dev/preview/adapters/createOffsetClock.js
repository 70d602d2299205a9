/** A clock that, like the dev server's, is the system time plus an offset. */
export function createOffsetClock({initialOffsetMs, ioTracker}) {
  const timers = new Set();
  let offsetMs = initialOffsetMs;

  const getTime = () => Date.now() + offsetMs;

  function cancelTimer(timer) {
    clearTimeout(timer?.systemTimeoutId);
    timers.delete(timer);
  }

  function fireTimer(timer) {
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer) {
    clearTimeout(timer.systemTimeoutId);
    timer.systemTimeoutId = setTimeout(
      () => fireTimer(timer),
      timer.dueMs - getTime(),
    );
  }

  /** Overdue timers fire once, late, as after a suspension of the process. */
  function jumpToOffset(targetOffsetMs) {
    offsetMs = targetOffsetMs;
    timers.forEach(scheduleTimer);
  }

  /** Fires each timer at its due time, and lets its I/O finish before the next. */
  async function advanceToOffset(targetOffsetMs) {
    while (true) {
      await ioTracker.waitUntilIdle();
      const [nextTimer] = [...timers].sort((a, b) => a.dueMs - b.dueMs);
      if (!nextTimer || nextTimer.dueMs > Date.now() + targetOffsetMs) {
        break;
      }
      offsetMs = Math.max(offsetMs, nextTimer.dueMs - Date.now());
      fireTimer(nextTimer);
    }
    jumpToOffset(targetOffsetMs);
  }

  return {
    getTime,
    setTimeout(callback, delayMs) {
      const timer = {callback, dueMs: getTime() + delayMs};
      timers.add(timer);
      scheduleTimer(timer);
      return timer;
    },
    clearTimeout: cancelTimer,
    advanceToOffset,
    jumpToOffset,
  };
}
