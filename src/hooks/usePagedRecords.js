import {useCallback, useMemo} from 'react';
import {recordsApi} from '../store/endpoints/records';
import {useLiveQuery} from './useLiveQuery';

/**
 * Loads pages of `entity` into the record tables. The list itself comes from a
 * selector with the same filters, so it includes replica and queued records.
 *
 * @param {{userId?: string, clientId?: string, from?: string, to?: string}} filters
 */
export function usePagedRecords(entity, filters, {skip = false} = {}) {
  const query = recordsApi.useListRecordsInfiniteQuery(
    {entity, filters},
    {skip},
  );
  const {currentData, fetchNextPage, hasNextPage, isFetchingNextPage} = query;

  const loadedIds = useMemo(
    () => currentData?.pages.flatMap(page => page.ids),
    [currentData],
  );

  const loadMore = useCallback(() => {
    if (hasNextPage && !skip) {
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, skip]);

  return {
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadedIds,
    loadMore,
    ...useLiveQuery(query),
  };
}
