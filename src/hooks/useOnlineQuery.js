import {useMemo} from 'react';
import {useAdapters} from '../providers/ApplicationProvider';
import {useLiveQuery} from './useLiveQuery';

/**
 * Reads a view that the server computes. `data` is the last response for
 * `argument`, received at `fetchedAt`; a failed refetch leaves both in place.
 *
 * @param {object} endpoint A query endpoint injected into `baseApi`.
 */
export function useOnlineQuery(
  endpoint,
  argument,
  {skip = false, ...refetchOptions} = {},
) {
  const {clock} = useAdapters();
  const query = endpoint.useQuery(argument, {skip});
  const {currentData, fulfilledTimeStamp} = query;

  // RTK Query stamps a response with Date.now(), not with the clock adapter.
  const fetchedAt = useMemo(
    () =>
      fulfilledTimeStamp && fulfilledTimeStamp + clock.getTime() - Date.now(),
    [clock, fulfilledTimeStamp],
  );

  return {data: currentData, fetchedAt, ...useLiveQuery(query, refetchOptions)};
}
