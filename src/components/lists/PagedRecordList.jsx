import {useTranslation} from 'react-i18next';
import {OutdatedNotice} from '../feedback/OutdatedNotice';
import {RecordList} from './RecordList';

/** A RecordList whose states and paging come from `paging`, the result of usePagedRecords or useFilteredRecords. */
export function PagedRecordList({paging, records, header, ...listProps}) {
  const {t} = useTranslation();
  const incompleteNotice = paging.mayLackRecentRecords &&
    records.length > 0 && (
      <OutdatedNotice
        query={paging}
        message={t('states.partialList.incomplete')}
      />
    );

  return (
    <RecordList
      records={records}
      header={
        (incompleteNotice || header) && (
          <>
            {incompleteNotice}
            {header}
          </>
        )
      }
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
