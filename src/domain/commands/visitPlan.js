import {getLocalDate} from '../time';

/** `set` is the only action. The server alone knows whether it applies from today or tomorrow. */
export function applyVisitPlanCommand(
  plan,
  {id, userId, weekday, clientIds},
  {savedAt, timeZone},
) {
  const effectiveFrom = getLocalDate(savedAt, timeZone);
  const newPlan = {id, userId, weekday, effectiveFrom, previousClientIds: []};
  return {...(plan ?? newPlan), clientIds};
}
