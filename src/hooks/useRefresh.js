import {useCallback, useState} from 'react';

/** Tracks a refresh that the user asked for, apart from automatic ones. */
export function useRefresh(loadData) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    try {
      await loadData();
    } finally {
      setIsRefreshing(false);
    }
  }, [loadData]);

  return {isRefreshing, refresh};
}
