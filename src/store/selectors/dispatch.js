import {createSelector} from '@reduxjs/toolkit';
import {hasPin} from '../../domain/client';
import {
  isDispatchOverdue,
  listStopItems,
  matchesDispatchFilter,
} from '../../domain/dispatches';
import {sortBy, sortLatestFirst} from '../../domain/sorting';
import {selectPendingCommands} from './queue';
import {selectRecord, selectRecordList} from './records';

const HOME_STATUS_ORDER = ['inProgress', 'planned', 'completed'];

/** Every dispatch on this phone, latest planned date first. */
export const selectDispatches = createSelector(
  [state => selectRecordList(state, 'dispatch')],
  dispatches => sortLatestFirst(dispatches, dispatch => dispatch.date),
);

/** The dispatches of `workDate` and the overdue ones, those in progress first. */
export const selectCurrentDispatches = createSelector(
  [selectDispatches, (_state, workDate) => workDate],
  (dispatches, workDate) =>
    sortBy(
      dispatches.filter(
        dispatch =>
          (dispatch.date === workDate && dispatch.status !== 'cancelled') ||
          isDispatchOverdue(dispatch, workDate),
      ),
      dispatch => HOME_STATUS_ORDER.indexOf(dispatch.status),
    ),
);

export const selectDispatchCount = (state, status) =>
  selectDispatches(state).filter(dispatch => dispatch.status === status).length;

/** The stops at one client, latest date first, without those that a cancellation left unmarked. */
export const selectClientStops = createSelector(
  [selectDispatches, (_state, clientId) => clientId],
  (dispatches, clientId) =>
    dispatches
      .filter(dispatch => matchesDispatchFilter(dispatch, 'clientId', clientId))
      .flatMap(listStopItems)
      .filter(
        stop =>
          stop.clientId === clientId &&
          (stop.state !== 'pending' || stop.dispatch.status !== 'cancelled'),
      ),
);

export const selectHasPinnedStop = (state, {stops}) =>
  stops.some(stop => {
    const client = selectRecord(state, 'client', stop.clientId);
    return client && hasPin(client);
  });

const selectPendingStopKeys = createSelector(
  [selectPendingCommands],
  items =>
    new Set(
      items
        .filter(item => item.entity === 'dispatch')
        .map(({payload}) => `${payload.id}:${payload.seq}`),
    ),
);

/** Whether a command for the stop has yet to reach the server. */
export const selectIsStopPending = (state, dispatchId, seq) =>
  selectPendingStopKeys(state).has(`${dispatchId}:${seq}`);
