const FIX_INTERVAL_MS = 4000;
const DEFAULT_POSITION = {lat: 48, lng: 11};

/**
 * Reproduces the geolocation library: one watch at a time, no timeout, a cached
 * first fix, and a watch that silently never registers when it is opened
 * without the permission or with location off. A null `position` is no signal.
 */
export function createFakeLocation({
  clock,
  permissions,
  position = DEFAULT_POSITION,
  requiresContinuousWatch = false,
}) {
  let currentPosition = position;
  let cachedFix = null;
  let firstFixDelayMs = 0;
  let openWatch = null;
  let closedWatchDurationMs = 0;

  function findError() {
    const {location, locationServices} = permissions.getStatuses();
    if (location !== 'granted') {
      return {code: 'permissionDenied'};
    }
    return locationServices === 'granted' ? null : {code: 'unavailable'};
  }

  function emitCurrentFix(watch) {
    const timestampMs = clock.getTime();
    if (currentPosition && timestampMs >= watch.firstFixMs && !findError()) {
      const {lat, lng, accuracyM = 12, mocked = false} = currentPosition;
      watch.onFix({lat, lng, accuracyM, mocked, timestampMs});
    }
  }

  function emitFixesPeriodically(watch) {
    watch.timeoutId = clock.setTimeout(
      () => emitFixesPeriodically(watch),
      FIX_INTERVAL_MS,
    );
    emitCurrentFix(watch);
  }

  function registerWatch(watch) {
    if (findError()) {
      return;
    }
    watch.firstFixMs = watch.openedMs + firstFixDelayMs;
    if (cachedFix) {
      watch.onFix(cachedFix);
    }
    if (watch === openWatch) {
      emitFixesPeriodically(watch);
    }
  }

  permissions.subscribe(() => {
    const error = findError();
    if (error) {
      openWatch?.onError(error);
    }
  });

  return {
    requiresContinuousWatch,
    watchPosition(onFix, onError) {
      if (openWatch) {
        throw new Error('watchPosition was called while a watch is open');
      }
      const openedMs = clock.getTime();
      const watch = {onFix, onError, openedMs, firstFixMs: Infinity};
      openWatch = watch;
      Promise.resolve().then(() => watch === openWatch && registerWatch(watch));
      return () => {
        clock.clearTimeout(watch.timeoutId);
        closedWatchDurationMs += clock.getTime() - openedMs;
        openWatch = null;
      };
    },

    setPosition(nextPosition) {
      currentPosition = nextPosition;
      if (openWatch) {
        emitCurrentFix(openWatch);
      }
    },
    /** Each watch emits `fix` before any current one. */
    setCachedFix(fix) {
      cachedFix = fix;
    },
    setFirstFixDelay(delayMs) {
      firstFixDelayMs = delayMs;
    },
    isWatching: () => openWatch !== null,
    getWatchDurationMs: () =>
      closedWatchDurationMs +
      (openWatch ? clock.getTime() - openWatch.openedMs : 0),
  };
}
