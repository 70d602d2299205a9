import {createSelector} from '@reduxjs/toolkit';
import {canDecideLeave} from '../../domain/leave';
import {sortBy} from '../../domain/sorting';
import {selectRecordList, selectRecordsById} from './records';
import {selectCurrentUser, selectUserId} from './session';
import {selectUsers} from './user';

/** Every request on this phone with its `user`, latest first, as the server pages them. */
export const selectLeaveRequests = createSelector(
  [
    state => selectRecordList(state, 'leaveRequest'),
    state => selectRecordsById(state, 'user'),
  ],
  (requests, usersById) =>
    sortBy(requests, ({fromDate, id}) => `${fromDate}${id}`)
      .reverse()
      .map(request => ({...request, user: usersById[request.userId]}))
      // A page can arrive before the pull that brings a new user.
      .filter(request => request.user),
);

export const selectUserLeaveRequests = createSelector(
  [selectLeaveRequests, (state, userId) => userId],
  (requests, userId) => requests.filter(request => request.userId === userId),
);

export const selectOwnLeaveRequests = state =>
  selectUserLeaveRequests(state, selectUserId(state));

/** The pending requests that the current user can decide, earliest first. */
export const selectDecidableRequests = createSelector(
  [selectLeaveRequests, selectCurrentUser, selectUsers],
  (requests, user, users) =>
    requests.filter(request => canDecideLeave(request, user, users)).reverse(),
);

/** The approved leave that is not over on `today`, earliest first. */
export const selectUpcomingLeave = createSelector(
  [selectLeaveRequests, (state, today) => today],
  (requests, today) =>
    requests
      .filter(
        ({status, toDate, user}) =>
          status === 'approved' && toDate >= today && user.active,
      )
      .reverse(),
);

export const selectIsOnLeave = (state, userId, today) =>
  selectUpcomingLeave(state, today).some(
    request => request.userId === userId && request.fromDate <= today,
  );
