import {useCallback, useEffect, useRef} from 'react';
import {selectCompletedPullCount} from '../store/selectors/syncStatus';
import {useIsScreenActive} from './useIsScreenActive';
import {usePausedSelector} from './usePausedSelector';
import {useRefresh} from './useRefresh';
import {useThrottledValue} from './useThrottledValue';

/**
 * Keeps an RTK Query result current while its screen is visible, and returns
 * its status. A pull follows every event that can change the response (a socket
 * message, a reconnection, an applied command), so each pull causes a refetch.
 * So does a change of `refetchKey`. `minRefetchIntervalMs` throttles both.
 */
export function useLiveQuery(
  query,
  {refetchKey = '', minRefetchIntervalMs = 0} = {},
) {
  const {currentData, error, isFetching, isUninitialized, refetch} = query;
  const isScreenActive = useIsScreenActive();
  const pullCount = usePausedSelector(selectCompletedPullCount, {
    isPaused: !isScreenActive,
  });
  const latestKey = `${pullCount}:${refetchKey}`;
  const throttledKey = useThrottledValue(latestKey, minRefetchIntervalMs);
  // After a failure, a reconnection must not wait for the throttle.
  const currentKey = error ? latestKey : throttledKey;
  const fetchedKey = useRef(currentKey);
  // RTK Query ignores a refetch during a request, so it is deferred until that ends.
  const canRefetch = isScreenActive && !isUninitialized && !isFetching;

  useEffect(() => {
    if (canRefetch && fetchedKey.current !== currentKey) {
      fetchedKey.current = currentKey;
      refetch();
    }
  }, [canRefetch, currentKey, refetch]);

  const refetchUnlessSkipped = useCallback(
    () => (isUninitialized ? undefined : refetch()),
    [isUninitialized, refetch],
  );

  return {
    isLoading: isFetching && currentData === undefined,
    error,
    isOffline: error?.code === 'network',
    ...useRefresh(refetchUnlessSkipped),
  };
}
