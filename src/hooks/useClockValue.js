import {useEffect, useState} from 'react';
import {useAdapters} from '../providers/ApplicationProvider';

/**
 * Returns `getValue(timeMs)`, evaluated at each multiple of `intervalMs` and on
 * return to the foreground. An unchanged value causes no render.
 *
 * @param {(timeMs: number) => unknown} getValue Must have a stable identity.
 */
export function useClockValue(getValue, intervalMs) {
  const {appState, clock} = useAdapters();
  const [value, setValue] = useState(() => getValue(clock.getTime()));

  useEffect(() => {
    let timeoutId = null;

    function updateValue() {
      const timeMs = clock.getTime();
      setValue(getValue(timeMs));
      timeoutId = clock.setTimeout(
        updateValue,
        intervalMs - (timeMs % intervalMs),
      );
    }

    // Timers keep firing in the background while on duty, where nothing is seen.
    const unsubscribe = appState.subscribe(isActive => {
      clock.clearTimeout(timeoutId);
      if (isActive) {
        updateValue();
      }
    });
    return () => {
      unsubscribe();
      clock.clearTimeout(timeoutId);
    };
  }, [appState, clock, getValue, intervalMs]);

  return value;
}
