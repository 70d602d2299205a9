import {calculateDistanceM} from '../../../src/domain/geo';
import {MINUTE_MS, toTimestamp} from '../../../src/domain/time';
import {isAwayFromClient} from '../../../src/domain/visit';
import {isLateStart} from '../../../src/domain/workWindow';
import {createVisitId} from './visits';

const EXPLANATION_PROBABILITY = 0.7;
const EXPLANATIONS = {
  workDay: [
    'The van had a flat tyre this morning.',
    'I picked up samples at the warehouse first.',
    'The bridge was closed and the detour took a while.',
  ],
  visit: [
    'The street was closed, so I checked in from the car park.',
    'I met the owner at their storeroom around the corner.',
  ],
};

function planExplanation({random}, entity, id, eventMs) {
  const timeMs = eventMs + 3 * MINUTE_MS;
  const explanation = random.pickItem(EXPLANATIONS[entity]);
  return {
    timeMs,
    entity,
    payload: {
      action: 'explain',
      id,
      explanation,
      explainedAt: toTimestamp(timeMs),
    },
  };
}

export const timelineSeed = {
  /** Each employee's manager opens their timeline, which fills the log in Profile. */
  async createRecords({members, today}) {
    const employees = Object.values(members).filter(member => member.territory);
    await Promise.all(
      employees.map(({id, managerKey}) =>
        members[managerKey].get(`/users/${id}/timeline`, {date: today}),
      ),
    );
  },

  planDay(day, {schedule}) {
    const isLate = isLateStart(schedule, {
      date: day.date,
      startAt: day.startMs,
    });
    const awayStops = day.stops.filter(({client, position}) =>
      isAwayFromClient(calculateDistanceM(client, position)),
    );
    return [
      ...(isLate
        ? [planExplanation(day, 'workDay', day.workDayId, day.startMs)]
        : []),
      ...awayStops.map(stop =>
        planExplanation(day, 'visit', createVisitId(day, stop), stop.arrivalMs),
      ),
    ].filter(() => day.random.isBelow(EXPLANATION_PROBABILITY));
  },
};
