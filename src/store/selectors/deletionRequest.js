import {createSelector} from '@reduxjs/toolkit';
import {toTimeMs} from '../../domain/time';
import {selectRecordList} from './records';
import {selectUserId} from './session';

const selectRequests = state => selectRecordList(state, 'deletionRequest');

/** The oldest request comes first. */
export const selectOpenDeletionRequests = createSelector(
  [selectRequests],
  requests =>
    requests
      .filter(request => request.status === 'open')
      .sort(
        (left, right) =>
          toTimeMs(left.requestedAt) - toTimeMs(right.requestedAt),
      ),
);

/** The latest completion comes first. */
export const selectCompletedDeletionRequests = createSelector(
  [selectRequests],
  requests =>
    requests
      .filter(request => request.status === 'done')
      .sort(
        (left, right) =>
          toTimeMs(right.completedAt) - toTimeMs(left.completedAt),
      ),
);

export const selectOwnDeletionRequest = state =>
  selectRequests(state).find(request => request.userId === selectUserId(state));
