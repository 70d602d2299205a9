import {useEffect, useState} from 'react';
import {useAdapters} from '../providers/ApplicationProvider';

/** Follows `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs) {
  const {clock} = useAdapters();
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timeoutId = clock.setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clock.clearTimeout(timeoutId);
  }, [clock, debouncedValue, delayMs, value]);

  return debouncedValue;
}
