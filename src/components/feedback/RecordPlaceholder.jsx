import {Screen} from '../layout/Screen';
import {ErrorState, NotFoundState, OfflineState} from './emptyStatePresets';
import {ListSkeleton} from './ListSkeleton';

// 400 answers a link whose id is not a UUID.
const NOT_FOUND_STATUSES = [400, 404];

function QueryState({isOffline, error, refresh}) {
  if (!error) {
    return <ListSkeleton />;
  }
  if (isOffline) {
    return <OfflineState onRetry={refresh} />;
  }
  return NOT_FOUND_STATUSES.includes(error.status) ? (
    <NotFoundState />
  ) : (
    <ErrorState error={error} onRetry={refresh} />
  );
}

/** The whole screen while `query`, from `useRecordQuery`, has no record. */
export function RecordPlaceholder({title, query}) {
  return (
    <Screen title={title} layout={query.error ? 'fill' : 'scroll'}>
      <QueryState {...query} />
    </Screen>
  );
}
