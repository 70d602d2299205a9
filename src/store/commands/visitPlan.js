import {createVisitPlanId} from '../../domain/visitPlans';
import {ROUTE_ORDER_KEY} from '../selectors/visitPlan';
import {enqueueCommand} from './enqueueCommand';
import {saveUserValue} from './localRecords';

export const setVisitPlan = ({userId, weekday, clientIds}) =>
  enqueueCommand('visitPlan', {
    action: 'set',
    id: createVisitPlanId(userId, weekday),
    userId,
    weekday,
    clientIds,
  });

/**
 * Reorders one date's route on this phone only; null restores the planned order.
 *
 * @param {{date: string, clientIds: string[], savedM: number} | null} routeOrder
 */
export const saveRouteOrder = routeOrder =>
  saveUserValue(ROUTE_ORDER_KEY, routeOrder);
