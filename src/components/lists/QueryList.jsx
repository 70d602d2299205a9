import {OutdatedNotice} from '../feedback/OutdatedNotice';
import {RecordList} from './RecordList';

/**
 * A RecordList that takes its states from `query`, a result of `useOnlineQuery`.
 * After a failed refetch it keeps its rows and says how old they are.
 */
export function QueryList({query, ...listProps}) {
  const {data, error, isLoading, isOffline, refresh} = query;
  return (
    <RecordList
      header={data && error && <OutdatedNotice query={query} />}
      onRefresh={refresh}
      onRetry={refresh}
      {...(!data && {error, isLoading, isOffline})}
      {...listProps}
    />
  );
}
