import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import {SECOND_MS} from '../domain/time';
import {useAdapters} from '../providers/ApplicationProvider';

const SELECTOR_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Calls `listener(timeMs)` at each multiple of `intervalMs` and on return to the
 * foreground. Returns the function that unsubscribes.
 */
function subscribeToTicks({appState, clock}, intervalMs, listener) {
  let timeoutId = null;

  function emitTick() {
    const timeMs = clock.getTime();
    timeoutId = clock.setTimeout(emitTick, intervalMs - (timeMs % intervalMs));
    listener(timeMs);
  }

  // Timers keep firing in the background while on duty, where nothing is seen.
  const unsubscribe = appState.subscribe(isActive => {
    clock.clearTimeout(timeoutId);
    if (isActive) {
      emitTick();
    }
  });
  return () => {
    unsubscribe();
    clock.clearTimeout(timeoutId);
  };
}

/**
 * Returns `getValue(timeMs)`, evaluated at each tick of `intervalMs`. An
 * unchanged value causes no render.
 *
 * @param {(timeMs: number) => unknown} getValue Must have a stable identity.
 */
export function useClockValue(getValue, intervalMs) {
  const adapters = useAdapters();
  const [value, setValue] = useState(() => getValue(adapters.clock.getTime()));

  useEffect(
    () =>
      subscribeToTicks(adapters, intervalMs, timeMs =>
        setValue(getValue(timeMs)),
      ),
    [adapters, getValue, intervalMs],
  );

  return value;
}

/**
 * Like `useSelector` for a selector that also depends on the time. An unchanged
 * result causes no render.
 *
 * @param {(state: object, timeMs: number) => unknown} selector Must return the
 *   same value for the same arguments. `timeMs` is rounded down to 10 s.
 */
export function useClockSelector(selector) {
  const adapters = useAdapters();
  const store = useStore();

  const subscribe = useCallback(
    listener => {
      const unsubscribeFunctions = [
        store.subscribe(listener),
        subscribeToTicks(adapters, SELECTOR_INTERVAL_MS, listener),
      ];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
    [adapters, store],
  );

  return useSyncExternalStore(subscribe, () => {
    const timeMs = adapters.clock.getTime();
    return selector(store.getState(), timeMs - (timeMs % SELECTOR_INTERVAL_MS));
  });
}
