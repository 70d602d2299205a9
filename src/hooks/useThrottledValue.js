import {useEffect, useState} from 'react';
import {useAdapters} from '../providers/ApplicationProvider';

/**
 * Follows `value`, but changes at most once per `intervalMs`: on the leading
 * and the trailing edge.
 */
export function useThrottledValue(value, intervalMs) {
  const {clock} = useAdapters();
  const [state, setState] = useState({value, isLocked: false});
  if (!state.isLocked && state.value !== value) {
    setState({value, isLocked: intervalMs > 0});
  }

  useEffect(() => {
    if (!state.isLocked) {
      return undefined;
    }
    const timeoutId = clock.setTimeout(
      () => setState({...state, isLocked: false}),
      intervalMs,
    );
    return () => clock.clearTimeout(timeoutId);
  }, [clock, intervalMs, state]);

  return state.value;
}
