import {usePagedRecords} from '../../hooks/usePagedRecords';
import {RecordList} from '../lists/RecordList';

const getVisitDate = visit => visit.date;

/** Shows `visits` by date, and loads the pages of `GET /visits` that match `filters`. */
export function VisitList({visits, filters, renderRow, emptyState}) {
  const {loadMore, refresh, ...status} = usePagedRecords('visit', filters);
  return (
    <RecordList
      records={visits}
      getDate={getVisitDate}
      renderRow={renderRow}
      emptyState={emptyState}
      onEndReached={loadMore}
      onRefresh={refresh}
      onRetry={refresh}
      {...status}
    />
  );
}
