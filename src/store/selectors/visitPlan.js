import {createSelector} from '@reduxjs/toolkit';
import {groupBy} from '../../domain/grouping';
import {getIsoWeekday} from '../../domain/time';
import {getPlannedClientIds} from '../../domain/visitPlans';
import {selectRecordList, selectUserValue} from './records';
import {selectUserId} from './session';
import {selectOwnWorkDays} from './workDay';

export const ROUTE_ORDER_KEY = 'routeOrder';

const EMPTY_LIST = [];

const selectPlansByUserId = createSelector(
  [state => selectRecordList(state, 'visitPlan')],
  plans => groupBy(plans, plan => plan.userId),
);

export const selectUserPlans = (state, userId) =>
  selectPlansByUserId(state).get(userId) ?? EMPTY_LIST;

const selectVisitPlan = (state, userId, weekday) =>
  selectUserPlans(state, userId).find(plan => plan.weekday === weekday);

/** The latest revision, whether or not it applies yet. */
export const selectWeekdayClientIds = (state, userId, weekday) =>
  selectVisitPlan(state, userId, weekday)?.clientIds ?? EMPTY_LIST;

export const selectWeeklyVisitCount = (state, userId) =>
  selectUserPlans(state, userId).reduce(
    (count, plan) => count + plan.clientIds.length,
    0,
  );

/** A holiday or approved leave suspends the plan, unless the user works anyway. */
function selectIsPlanSuspended(state, date) {
  const userId = selectUserId(state);
  const isOnDate = record => record.date === date;
  const isOnLeave = selectRecordList(state, 'leaveRequest').some(
    request =>
      request.userId === userId &&
      request.status === 'approved' &&
      request.fromDate <= date &&
      date <= request.toDate,
  );
  return (
    (isOnLeave || selectRecordList(state, 'holiday').some(isOnDate)) &&
    !selectOwnWorkDays(state).some(isOnDate)
  );
}

/** The clients that the user is to visit on `date`, their current work date. */
export function selectOwnPlannedClientIds(state, date) {
  const plan = selectVisitPlan(state, selectUserId(state), getIsoWeekday(date));
  return plan && !selectIsPlanSuspended(state, date)
    ? getPlannedClientIds(plan, date)
    : EMPTY_LIST;
}

/** The order that the user chose for the route of `date`, or null. */
export function selectRouteOrder(state, date) {
  const routeOrder = selectUserValue(state, ROUTE_ORDER_KEY);
  return routeOrder?.date === date ? routeOrder : null;
}
