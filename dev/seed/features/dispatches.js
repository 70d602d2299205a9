import {MINUTE_MS, toTimestamp} from '../../../src/domain/time';

const NOTES = [
  'Load 40 cases of sparkling water before you leave.',
  'Bring back the empty crates from every stop.',
  'Delivery notes are in the glove box. Get each one signed.',
];
const SKIP_REASONS = [
  'No room in the stockroom',
  'Delivery refused',
  'Out of stock',
];

const DAILY_DRIVER_NAMES = ['Maya Okafor', 'Luis Soto', 'Zara Ahmed'];
const STOP_COUNT = 6;
const SKIP_PROBABILITY = 0.12;

function planMark(timeMs, {timeField, ...fields}) {
  const payload = {...fields, accuracyM: 10, [timeField]: toTimestamp(timeMs)};
  return {timeMs, entity: 'dispatch', payload};
}

function planStop(day, {position, arrivalMs}, stopKey) {
  const arrival = {action: 'arrive', timeField: 'arrivedAt'};
  const outcome = day.random.isBelow(SKIP_PROBABILITY)
    ? {
        action: 'skip',
        timeField: 'skippedAt',
        reason: day.random.pickItem(SKIP_REASONS),
      }
    : {action: 'deliver', timeField: 'deliveredAt'};
  return [
    planMark(arrivalMs + 3 * MINUTE_MS, {...stopKey, ...position, ...arrival}),
    planMark(arrivalMs + 9 * MINUTE_MS, {...stopKey, ...position, ...outcome}),
  ];
}

/** Some employees deliver to the first clients that they visit each day. */
export const dispatchesSeed = {
  planDay(day) {
    if (!DAILY_DRIVER_NAMES.includes(day.member.name)) {
      return [];
    }
    const id = day.random.createId();
    const stops = day.stops.slice(0, STOP_COUNT);
    const timeMs = day.startMs - 30 * MINUTE_MS;
    const payload = {
      action: 'create',
      id,
      assigneeId: day.member.id,
      date: day.date,
      stops: stops.map(stop => ({clientId: stop.client.id})),
      note: day.random.pickItem(NOTES),
      createdAt: toTimestamp(timeMs),
    };
    return [
      {timeMs, entity: 'dispatch', actor: day.manager, payload},
      ...stops.flatMap((stop, index) =>
        planStop(day, stop, {id, seq: index + 1}),
      ),
    ];
  },
};
