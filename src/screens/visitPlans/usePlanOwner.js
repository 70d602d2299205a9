import {useSelector} from 'react-redux';
import {selectUserId} from '../../store/selectors/session';
import {
  selectSupervisedUsers,
  selectTeamUsers,
} from '../../store/selectors/user';

/** `ownerId` defaults to the current user. `owner` is undefined if their plan is not visible. */
export function usePlanOwner(ownerId) {
  const userId = useSelector(selectUserId);
  const owner = useSelector(selectTeamUsers).find(
    user => user.id === (ownerId ?? userId),
  );
  const isEditable = useSelector(selectSupervisedUsers).includes(owner);
  return {owner, isEditable};
}
