import {RecordList} from './RecordList';

/** A RecordList whose states and paging come from `paging`, the result of usePagedRecords. */
export function PagedRecordList({paging, ...listProps}) {
  return (
    <RecordList
      isLoading={paging.isLoading}
      isLoadingMore={paging.isLoadingMore}
      isOffline={paging.isOffline}
      error={paging.error}
      onEndReached={paging.loadMore}
      onLoadMore={paging.hasMore ? paging.loadMore : undefined}
      onRefresh={paging.refresh}
      onRetry={paging.refresh}
      {...listProps}
    />
  );
}
