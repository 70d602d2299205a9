import {createSelector} from '@reduxjs/toolkit';
import {toTimeMs} from '../../domain/time';
import {getTimelinePeriod} from '../../domain/timelinePeriod';
import {listTimelineRows} from '../../domain/timelineRows';
import {mergePoints} from '../../domain/timelineTrack';
import {applyAutoEnd} from '../../domain/workDay';
import {createListSelector} from './createListSelector';
import {selectRecord, selectRecordList} from './records';
import {selectSchedules} from './session';
import {selectVisits} from './visit';
import {selectWorkDayPoints} from './workDay';

/**
 * @typedef {object} TimelineParams The second argument of every selector here.
 * @property {string} userId
 * @property {string} date
 * @property {number} timeMs
 * @property {object} [response] The last result of `getTimeline`.
 */

/** Whether the phone holds all of the day's records without asking the server. */
const isReplicated = workDay => workDay !== null && !workDay.isPaged;

const selectResponse = (_state, {response}) => response;

function createUserRecordsSelector(entity, ownerField = 'userId') {
  return createListSelector(
    [state => selectRecordList(state, entity), (_state, {userId}) => userId],
    (records, userId) =>
      records.filter(record => record[ownerField] === userId),
  );
}

const selectWorkDays = createUserRecordsSelector('workDay');

const selectWorkDay = createSelector(
  [selectWorkDays, (_state, {date}) => date, (_state, {timeMs}) => timeMs],
  (workDays, date, timeMs) => {
    const workDay = workDays.find(day => day.date === date);
    return workDay ? applyAutoEnd(workDay, timeMs) : null;
  },
);

// A day in the replica can have a start or an end that the server lacks.
const selectPeriod = createSelector(
  [
    selectWorkDays,
    selectWorkDay,
    selectSchedules,
    selectResponse,
    (_state, {date}) => date,
  ],
  (workDays, workDay, schedules, response, date) =>
    !response || isReplicated(workDay)
      ? getTimelinePeriod(date, workDays, schedules)
      : response.period,
);

const selectDayVisits = createListSelector(
  [(state, {timeMs}) => selectVisits(state, timeMs), selectWorkDay],
  (visits, workDay) => visits.filter(visit => visit.workDayId === workDay?.id),
);

const selectEventRecords = createSelector(
  [
    selectDayVisits,
    createUserRecordsSelector('task', 'assigneeId'),
    createUserRecordsSelector('order'),
    createUserRecordsSelector('payment'),
    createUserRecordsSelector('dispatch', 'assigneeId'),
  ],
  (visits, tasks, orders, payments, dispatches) => ({
    visits,
    tasks,
    orders,
    payments,
    dispatches,
  }),
);

const selectPoints = createSelector(
  [
    selectResponse,
    (state, params) =>
      selectWorkDayPoints(state, selectWorkDay(state, params)?.id),
    selectWorkDay,
    selectDayVisits,
  ],
  (response, localPoints, workDay, visits) =>
    workDay
      ? mergePoints({
          serverPoints: response?.points ?? [],
          localPoints,
          workDay,
          visits,
        })
      : [],
);

// An erased track would read as a day without signal.
const selectSummary = (state, {userId, response}) =>
  response && !selectRecord(state, 'user', userId)?.erasedAt
    ? response.summary
    : null;

const selectIsFinal = (state, params) =>
  Boolean(selectWorkDay(state, params)?.endAt) ||
  params.timeMs >= toTimeMs(selectPeriod(state, params).endAt);

// A visit that only this phone has counts too. Once `isFinal`, an unvisited client is missed.
const selectPlan = createSelector(
  [selectResponse, selectDayVisits, selectIsFinal],
  (response, visits, isFinal) => {
    const plannedVisits = response?.plannedVisits ?? [];
    const visitedIds = new Set(visits.map(visit => visit.clientId));
    return {
      plannedCount: plannedVisits.length,
      unvisitedIds: plannedVisits
        .filter(
          ({clientId, isVisited}) => !isVisited && !visitedIds.has(clientId),
        )
        .map(({clientId}) => clientId),
      isFinal,
    };
  },
);

/**
 * Builds a timeline from the record tables, whether the replica, the queue or a
 * response filled them. `summary` is null until the server has analysed the day.
 *
 * @type {(state: object, params: TimelineParams) => object}
 */
export const selectTimeline = createSelector(
  [
    selectWorkDay,
    selectPeriod,
    selectPoints,
    selectSummary,
    selectEventRecords,
    selectPlan,
  ],
  (workDay, period, points, summary, eventRecords, plan) => {
    const day = {workDay, period, points, summary, ...eventRecords};
    return {
      ...day,
      plan,
      isReplicated: isReplicated(workDay),
      rows: listTimelineRows(day),
    };
  },
);
