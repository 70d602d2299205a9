import {SECOND_MS} from '../domain/time';
import {createFixFilter, isFixFresh} from './fixFilter';

const ACCESS_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const NO_SIGNAL_TIMEOUT_MS = 20 * SECOND_MS;
const DEFAULT_FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** @returns {Promise<'permissionDenied' | 'locationOff' | null>} */
export async function findAccessFailure(permissions) {
  // Checked first: with location off, iOS also reports the permission as blocked.
  if ((await permissions.getStatus('locationServices')) !== 'granted') {
    return 'locationOff';
  }
  const isGranted = (await permissions.getStatus('location')) === 'granted';
  return isGranted ? null : 'permissionDenied';
}

/**
 * Owns the only native watch, which is open while it has a subscriber.
 *
 * @param {import('../native/adapterTypes').Adapters} adapters
 */
export function createLocationWatch(adapters) {
  const {appState, clock, crashReporter, location, permissions} = adapters;
  const listeners = new Set();
  let watch = null;

  /**
   * `fix` is at most 60 s old, and is null unless `status` is `ready`.
   *
   * @returns {{fix: object | null, status: 'ready' | 'locating' | 'noSignal' | 'locationOff' | 'permissionDenied'}}
   */
  function getState() {
    const timeMs = clock.getTime();
    if (watch?.accessFailure) {
      return {fix: null, status: watch.accessFailure};
    }
    if (watch?.fix && isFixFresh(watch.fix, timeMs)) {
      return {fix: watch.fix, status: 'ready'};
    }
    const hasTimedOut =
      watch && timeMs - watch.openedMs >= NO_SIGNAL_TIMEOUT_MS;
    return {fix: null, status: hasTimedOut ? 'noSignal' : 'locating'};
  }

  /** Ignores a result that arrives after `sourceWatch` has closed. */
  function updateWatch(sourceWatch, changes) {
    if (sourceWatch === watch) {
      Object.assign(watch, changes);
      const state = getState();
      [...listeners].forEach(listener => listener(state));
    }
  }

  function checkAccess(sourceWatch) {
    findAccessFailure(permissions)
      .then(accessFailure => {
        if (sourceWatch === watch && watch.accessFailure && !accessFailure) {
          // A watch that was opened without access never registers.
          restartWatch();
        } else {
          updateWatch(sourceWatch, {accessFailure});
        }
      })
      .catch(crashReporter.reportError);
  }

  // No event reports that location was switched on, or that fixes stopped.
  function scheduleAccessCheck(sourceWatch) {
    const previousFix = sourceWatch.fix;
    sourceWatch.timeoutId = clock.setTimeout(() => {
      scheduleAccessCheck(sourceWatch);
      if (sourceWatch.fix === previousFix) {
        checkAccess(sourceWatch);
      }
    }, ACCESS_CHECK_INTERVAL_MS);
  }

  function openWatch() {
    const filterFix = createFixFilter(clock);
    const newWatch = {
      openedMs: clock.getTime(),
      fix: null,
      accessFailure: null,
    };
    watch = newWatch;
    scheduleAccessCheck(newWatch);
    newWatch.stop = location.watchPosition(
      providerFix => {
        const fix = filterFix(providerFix);
        if (fix) {
          updateWatch(newWatch, {fix, accessFailure: null});
        }
      },
      // An error can be transient, so the permissions decide what it means.
      () => checkAccess(newWatch),
    );
    // Android emits no error for a watch without the permission.
    checkAccess(newWatch);
  }

  function closeWatch() {
    if (watch) {
      clock.clearTimeout(watch.timeoutId);
      watch.stop();
      watch = null;
    }
  }

  function restartWatch() {
    if (watch) {
      closeWatch();
      openWatch();
      updateWatch(watch, {});
    }
  }

  /** Calls `listener` with each new state, never synchronously. */
  function subscribe(listener) {
    listeners.add(listener);
    if (!watch) {
      openWatch();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        closeWatch();
      }
    };
  }

  /** Resolves to null without location access or after `timeoutMs`. */
  async function getCurrentFix({timeoutMs = DEFAULT_FIX_TIMEOUT_MS} = {}) {
    return getState().fix ?? waitForFix(timeoutMs);
  }

  function waitForFix(timeoutMs) {
    return new Promise(resolve => {
      const timeoutId = clock.setTimeout(() => settle(null), timeoutMs);
      const unsubscribe = subscribe(({fix, status}) => {
        if (status !== 'locating') {
          settle(fix);
        }
      });
      function settle(fix) {
        clock.clearTimeout(timeoutId);
        unsubscribe();
        resolve(fix);
      }
    });
  }

  const unsubscribeFromAppState = appState.subscribe(isActive => {
    if (isActive && !getState().fix) {
      restartWatch();
    }
  });

  function dispose() {
    unsubscribeFromAppState();
    listeners.clear();
    closeWatch();
  }

  return {getState, subscribe, getCurrentFix, restartWatch, dispose};
}
