import {createSelector} from '@reduxjs/toolkit';
import {ROLES} from '../../constants/roles';
import {sortByName} from '../../domain/sorting';
import {isSupervisorOf} from '../../domain/supervision';
import {listReports} from '../../domain/users';
import {selectRecordList} from './records';
import {selectCurrentUser} from './session';

/** Every user on this phone, by name. That includes the current user's manager. */
export const selectUsers = createSelector(
  [state => selectRecordList(state, 'user')],
  sortByName,
);

/** The current user and everyone they supervise, by name, in any status. */
export const selectTeamUsers = createSelector(
  [selectUsers, selectCurrentUser],
  (users, currentUser) =>
    currentUser.role === ROLES.admin
      ? users
      : sortByName([currentUser, ...listReports(users, currentUser.id)]),
);

/** The users to whom the current user can assign work, themselves included. */
export const selectAssignableUsers = createSelector([selectTeamUsers], users =>
  users.filter(user => user.active),
);

/** The active users whom the current user supervises. Only an admin supervises themselves. */
export const selectSupervisedUsers = createSelector(
  [selectAssignableUsers, selectCurrentUser],
  (users, currentUser) =>
    users.filter(user => isSupervisorOf({userId: user.id}, currentUser)),
);
