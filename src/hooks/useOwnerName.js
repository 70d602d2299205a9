import {useSelector} from 'react-redux';
import {selectUserId} from '../store/selectors/session';
import {useRecord} from './useRecord';

/** Names the owner of a team member's record; undefined for the user's own. */
export function useOwnerName({userId}) {
  const owner = useRecord('user', userId);
  return useSelector(selectUserId) === userId ? undefined : owner?.name;
}
