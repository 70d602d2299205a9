import {OutdatedNotice} from '../feedback/OutdatedNotice';
import {RecordList} from './RecordList';

/**
 * A RecordList that takes its states from `query`, a result of `useOnlineQuery`.
 * After a failed refetch it keeps its rows and says how old they are.
 */
export function QueryList({query, header, ...listProps}) {
  const {data, error, isLoading, isOffline, refresh} = query;
  const isOutdated = Boolean(data && error);

  return (
    <RecordList
      header={
        (header || isOutdated) && (
          <>
            {header}
            {isOutdated && <OutdatedNotice query={query} />}
          </>
        )
      }
      onRefresh={refresh}
      onRetry={refresh}
      {...(!data && {error, isLoading, isOffline})}
      {...listProps}
    />
  );
}
