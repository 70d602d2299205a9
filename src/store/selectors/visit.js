import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from '../../domain/sorting';
import {toTimeMs} from '../../domain/time';
import {applyAutoCloses, isVisitOpen} from '../../domain/visit';
import {selectRecordList} from './records';
import {selectUserId} from './session';
import {selectActiveWorkDay, selectOwnWorkDays} from './workDay';

const selectStoredVisits = state => selectRecordList(state, 'visit');

/** Creates a selector like `selectVisits` for the stored visits of `selectSource`. */
function createVisitsSelector(selectSource) {
  const selectSortedVisits = createSelector([selectSource], visits =>
    sortBy(visits, visit => -toTimeMs(visit.checkInAt)),
  );
  // Takes the active day instead of the time, so that it recomputes only when a
  // day starts or ends.
  const selectForActiveDay = createSelector(
    [selectSortedVisits, selectOwnWorkDays, (_state, workDay) => workDay],
    (visits, workDays, activeWorkDay) => {
      const endEntries = workDays
        .filter(workDay => workDay !== activeWorkDay)
        .map(({id, endAt, autoEndAt}) => [id, endAt ?? autoEndAt]);
      return applyAutoCloses(visits, Object.fromEntries(endEntries));
    },
  );
  return (state, timeMs) =>
    selectForActiveDay(state, selectActiveWorkDay(state, timeMs));
}

/**
 * Returns the visits on this phone, latest check-in first. Unlike the stored
 * records, they include the auto-closes that are due at `timeMs`.
 */
export const selectVisits = createVisitsSelector(selectStoredVisits);

// Spares Home from sorting the whole history.
const selectVisitsStoredAsOpen = createVisitsSelector(
  createSelector([selectStoredVisits], visits => visits.filter(isVisitOpen)),
);

/** Returns the current user's open visit, or undefined. */
export const selectOpenVisit = createSelector(
  [selectVisitsStoredAsOpen, selectUserId],
  (visits, userId) =>
    visits.find(visit => isVisitOpen(visit) && visit.userId === userId),
);
