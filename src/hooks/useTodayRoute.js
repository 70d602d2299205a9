import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {calculateRouteProgress} from '../domain/visitPlans';
import {
  selectOwnPlannedClientIds,
  selectRouteOrder,
} from '../store/selectors/visitPlan';
import {useOwnVisitsToday} from './useVisits';
import {useWorkDate} from './useWorkDate';
import {useDutyDate, useDutyStatus} from './useWorkDay';

/** The user's progress through the visit plan of their current work date. */
export function useTodayRoute() {
  const status = useDutyStatus();
  const workDate = useWorkDate();
  const date = useDutyDate() ?? workDate;
  const visits = useOwnVisitsToday();
  const plannedIds = useSelector(state =>
    selectOwnPlannedClientIds(state, date),
  );
  const routeOrder = useSelector(state => selectRouteOrder(state, date));
  const preferredIds = routeOrder?.clientIds;
  const progress = useMemo(
    () => calculateRouteProgress({plannedIds, visits, preferredIds}),
    [plannedIds, visits, preferredIds],
  );

  return {
    ...progress,
    date,
    visits,
    visitedCount: progress.visitedIds.length,
    plannedCount: plannedIds.length,
    savedM: routeOrder?.savedM ?? null,
    isOnDuty: status === 'onDuty',
    hasDayEnded: ['ended', 'autoEnded'].includes(status),
  };
}
