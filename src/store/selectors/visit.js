import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from '../../domain/sorting';
import {toTimeMs} from '../../domain/time';
import {applyAutoCloses, isVisitOpen} from '../../domain/visit';
import {selectRecordList} from './records';
import {selectUserId} from './session';
import {selectActiveWorkDay, selectOwnWorkDays} from './workDay';

const selectStoredVisits = createSelector(
  [state => selectRecordList(state, 'visit')],
  visits => sortBy(visits, visit => -toTimeMs(visit.checkInAt)),
);

// Takes the active day instead of the time, so that it recomputes only when a
// day starts or ends.
const selectVisitsForActiveDay = createSelector(
  [selectStoredVisits, selectOwnWorkDays, (_state, workDay) => workDay],
  (visits, workDays, activeWorkDay) => {
    const endEntries = workDays
      .filter(workDay => workDay !== activeWorkDay)
      .map(({id, endAt, autoEndAt}) => [id, endAt ?? autoEndAt]);
    return applyAutoCloses(visits, Object.fromEntries(endEntries));
  },
);

/**
 * Returns the visits on this phone, latest check-in first. Unlike the stored
 * records, they include the auto-closes that are due at `timeMs`.
 */
export const selectVisits = (state, timeMs) =>
  selectVisitsForActiveDay(state, selectActiveWorkDay(state, timeMs));

/** Returns the current user's open visit, or undefined. */
export const selectOpenVisit = createSelector(
  [selectVisits, selectUserId],
  (visits, userId) =>
    visits.find(visit => isVisitOpen(visit) && visit.userId === userId),
);
