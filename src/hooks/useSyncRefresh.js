import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {syncNow} from '../store/commands/queue';
import {useRefresh} from './useRefresh';

/** Pull to refresh for a screen that reads the replica. */
export function useSyncRefresh() {
  const dispatch = useDispatch();
  return useRefresh(useCallback(() => dispatch(syncNow()), [dispatch]));
}
