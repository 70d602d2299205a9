import {useMemo} from 'react';
import {searchClients, sortClientsByDistance} from '../domain/client';
import {toTimeMs} from '../domain/time';
import {selectWorkDayPoints} from '../store/selectors/workDay';
import {useIsScreenActive} from './useIsScreenActive';
import {useLiveFix} from './useLiveFix';
import {usePausedSelector} from './usePausedSelector';
import {useStablePosition} from './useStablePosition';
import {useActiveWorkDay} from './useWorkDay';

/** Is null off duty, when the location is not read. */
function useDutyPosition() {
  const workDay = useActiveWorkDay();
  const {fix} = useLiveFix({isEnabled: workDay !== null});
  const lastFix = useStablePosition(fix);
  // Otherwise a hidden list would sort all clients again for every point.
  const lastPoint = usePausedSelector(
    state => workDay && selectWorkDayPoints(state, workDay.id).at(-1),
    {isPaused: !useIsScreenActive()},
  );
  if (!workDay) {
    return null;
  }
  // Until a fix arrives, the tracker may know a more recent position.
  const isPointNewer =
    !fix &&
    lastPoint &&
    toTimeMs(lastPoint.recordedAt) > (lastFix?.timestampMs ?? 0);
  return isPointNewer ? lastPoint : lastFix;
}

/**
 * Returns the `clients` that match `query`. On duty they are ordered by their
 * distance from `position`; otherwise `position` is null and their order stays.
 */
export function useClientSearch(clients, query) {
  const position = useDutyPosition();
  const sortedClients = useMemo(
    () => (position ? sortClientsByDistance(clients, position) : clients),
    [clients, position],
  );
  const matches = useMemo(
    () => searchClients(sortedClients, query),
    [sortedClients, query],
  );
  return {matches, position};
}
