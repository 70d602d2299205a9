import {recordsApi} from '../store/endpoints/records';
import {useOnlineQuery} from './useOnlineQuery';
import {useRecord} from './useRecord';

/**
 * Like `useRecord` for a detail screen: a record outside the replica, such as a
 * team member's, is fetched by id and kept current.
 */
export function useRecordQuery(entity, id) {
  const record = useRecord(entity, id);
  const {isLoading, isOffline, error, refresh} = useOnlineQuery(
    recordsApi.endpoints.getRecord,
    {entity, id},
    {skip: Boolean(record) && !record.isPaged},
  );
  return {record, isLoading, isOffline, error, refresh};
}
