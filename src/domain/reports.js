import {groupBy} from './grouping';
import {sumAmounts} from './money';
import {sortBy} from './sorting';
import {getMonth} from './time';

/** @typedef {import('../api/schema').components['schemas']['ReportFigures']} ReportFigures */

const calculateShare = (part, whole) => (whole === 0 ? null : part / whole);

/** The metrics of {@link ReportFigures}. A share of nothing is null. */
export const METRIC_GETTERS = {
  netSales: figures => figures.netSales,
  collectedAmount: figures => figures.collectedAmount,
  visitCount: figures => figures.visitCount,
  orderShare: figures =>
    calculateShare(figures.visitWithOrderCount, figures.visitCount),
  planAdherence: figures =>
    calculateShare(
      figures.completedPlannedVisitCount,
      figures.plannedVisitCount,
    ),
  confirmedDurationMs: figures => figures.attendance.confirmedDurationMs,
  autoEndedDurationMs: figures => figures.attendance.autoEndedDurationMs,
  lateCount: figures => figures.attendance.lateCount,
  absentCount: figures => figures.attendance.absentCount,
  distanceM: figures => figures.distanceM,
};

/** Returns 0.08 for a rise of 8%, or null without a positive `previousValue`. */
export function calculateChange(value, previousValue) {
  return previousValue > 0 ? (value - previousValue) / previousValue : null;
}

/** @param {ReportFigures} figures */
export function hasFigures({attendance, ...otherFigures}) {
  return Object.values({...attendance, ...otherFigures}).some(
    value => value !== 0,
  );
}

/** Returns the users who have any figure, highest `metric` first. Ties keep their order. */
export function rankUsers(users, totalsByUserId, metric) {
  const entries = users
    .map(({id, name}) => ({id, name, figures: totalsByUserId[id]}))
    .filter(({figures}) => figures && hasFigures(figures));
  return sortBy(
    entries,
    ({figures}) => -(METRIC_GETTERS[metric](figures) ?? -Infinity),
  );
}

/** @param {Array<{date: string, value: number}>} points */
export function sumByMonth(points) {
  const pointsByMonth = groupBy(points, point => getMonth(point.date));
  return [...pointsByMonth].map(([month, monthPoints]) => ({
    month,
    value: sumAmounts(monthPoints.map(point => point.value)),
  }));
}
