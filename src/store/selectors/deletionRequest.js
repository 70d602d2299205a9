import {createSelector} from '@reduxjs/toolkit';
import {sortBy, sortLatestFirst} from '../../domain/sorting';
import {toTimeMs} from '../../domain/time';
import {selectRecordList} from './records';
import {selectUserId} from './session';

const selectRequests = state => selectRecordList(state, 'deletionRequest');

/** The oldest request comes first. */
export const selectOpenDeletionRequests = createSelector(
  [selectRequests],
  requests =>
    sortBy(
      requests.filter(request => request.status === 'open'),
      request => toTimeMs(request.requestedAt),
    ),
);

/** The latest completion comes first. */
export const selectCompletedDeletionRequests = createSelector(
  [selectRequests],
  requests =>
    sortLatestFirst(
      requests.filter(request => request.status === 'done'),
      request => request.completedAt,
    ),
);

export const selectOwnDeletionRequest = state =>
  selectRequests(state).find(request => request.userId === selectUserId(state));
