import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectCompletedPullCount} from '../store/selectors/syncStatus';
import {useRefresh} from './useRefresh';

/**
 * Keeps an RTK Query result current while its screen is focused, and returns
 * its status. A pull follows every event that can change the response (a socket
 * message, a reconnection, an applied command), so each pull causes a refetch.
 */
export function useLiveQuery(query) {
  const {currentData, error, isFetching, isUninitialized, refetch} = query;
  const isFocused = useIsFocused();
  const pullCount = useSelector(selectCompletedPullCount);
  const fetchedPullCount = useRef(pullCount);
  // RTK Query ignores a refetch during a request, so that one waits its turn.
  const canRefetch = isFocused && !isUninitialized && !isFetching;

  useEffect(() => {
    if (canRefetch && fetchedPullCount.current !== pullCount) {
      fetchedPullCount.current = pullCount;
      refetch();
    }
  }, [canRefetch, pullCount, refetch]);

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
