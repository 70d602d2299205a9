import {useMemo} from 'react';
import {searchClients, sortClientsByDistance} from '../domain/client';
import {useLastKnownPosition} from './useLastKnownPosition';
import {useLiveFix} from './useLiveFix';
import {useStablePosition} from './useStablePosition';
import {useActiveWorkDay} from './useWorkDay';

/** Is null off duty, when the location is not read. */
function useDutyPosition() {
  const workDay = useActiveWorkDay();
  const {fix} = useLiveFix({isEnabled: workDay !== null});
  const stableFix = useStablePosition(fix);
  const lastKnownPosition = useLastKnownPosition(workDay, stableFix);
  return workDay && fix ? stableFix : lastKnownPosition;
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
