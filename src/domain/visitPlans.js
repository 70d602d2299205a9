import {v5 as uuidv5} from 'uuid';
import {sortBy} from './sorting';
import {toTimeMs} from './time';

/** @typedef {import('../api/schema').components['schemas']['VisitPlan']} VisitPlan */

/** Is deterministic, so that two offline supervisors name the same plan. */
export function createVisitPlanId(userId, weekday) {
  return uuidv5(`visitPlan:${weekday}`, userId);
}

/** `date` is the current work date: a plan holds no older revision. */
export function getPlannedClientIds(plan, date) {
  return date >= plan.effectiveFrom ? plan.clientIds : plan.previousClientIds;
}

/**
 * Splits one day's plan by that day's `visits`. The visited clients are in order
 * of check-in. The others follow `preferredIds`, and then the plan's own order.
 */
export function calculateRouteProgress({
  plannedIds,
  visits,
  preferredIds = [],
}) {
  const checkInIds = sortBy(visits, visit => toTimeMs(visit.checkInAt)).map(
    visit => visit.clientId,
  );
  const orderedIds = [
    ...new Set([...checkInIds, ...preferredIds, ...plannedIds]),
  ].filter(id => plannedIds.includes(id));
  const visitedIds = orderedIds.filter(id => checkInIds.includes(id));
  return {
    visitedIds,
    remainingIds: orderedIds.slice(visitedIds.length),
    extraVisitCount: visits.length - visitedIds.length,
  };
}
