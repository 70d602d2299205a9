import {useSelector} from 'react-redux';
import {SUPERVISOR_ROLES} from '../constants/roles';
import {selectCurrentUser} from '../store/selectors/session';

/** Whether the signed-in user is a manager or an admin. */
export function useIsSupervisor() {
  return SUPERVISOR_ROLES.includes(useSelector(selectCurrentUser).role);
}
