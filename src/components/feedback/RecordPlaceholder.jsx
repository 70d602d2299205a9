import {Screen} from '../layout/Screen';
import {QueryErrorState} from './emptyStatePresets';
import {ListSkeleton} from './ListSkeleton';
import {NotFoundScreen} from './NotFoundScreen';

// 400 answers a link whose id is not a UUID.
const NOT_FOUND_STATUSES = [400, 404];

/** The whole screen while `query`, from `useRecordQuery`, has no record. */
export function RecordPlaceholder({title, query}) {
  if (NOT_FOUND_STATUSES.includes(query.error?.status)) {
    return <NotFoundScreen title={title} />;
  }
  return (
    <Screen title={title} layout={query.error ? 'fill' : 'scroll'}>
      {query.error ? <QueryErrorState query={query} /> : <ListSkeleton />}
    </Screen>
  );
}
