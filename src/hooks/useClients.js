import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectRecordsById} from '../store/selectors/records';

/** Returns the clients of `clientIds`, in that order, without any that a pull has yet to deliver. */
export function useClients(clientIds) {
  const clientsById = useSelector(state => selectRecordsById(state, 'client'));
  return useMemo(
    () => clientIds.map(id => clientsById[id]).filter(Boolean),
    [clientIds, clientsById],
  );
}
