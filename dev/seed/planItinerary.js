import {calculateDistanceM} from '../../src/domain/geo';
import {TRACKING_INTERVAL_MS} from '../../src/domain/tracking';
import {toCoordinate, toGridPoint} from '../streetGrid';
import {createRandom} from './createRandom';

const BLOCKS_PER_SAMPLE = 2;
const TERRITORY_CLIENT_COUNT = 24;
const WEEKDAY_CLIENT_COUNT = 10;
const BREAK_PROBABILITY = 0.2;
const AWAY_FROM_CLIENT_PROBABILITY = 0.04;

/** The clients nearest to the grid point `territory`. */
function listTerritoryClients(clients, territory) {
  const center = toCoordinate(territory);
  return clients
    .filter(client => client.lat !== null && !client.archived)
    .sort(
      (a, b) => calculateDistanceM(center, a) - calculateDistanceM(center, b),
    )
    .slice(0, TERRITORY_CLIENT_COUNT);
}

/** An employee's visit plan for one weekday: a loop through their territory. */
export function listWeekdayClients(clients, {email, territory}, weekday) {
  const getBearing = client => {
    const {x, y} = toGridPoint(client);
    return Math.atan2(y - territory.y, x - territory.x);
  };
  return createRandom(`${email}:${weekday}`)
    .pickItems(listTerritoryClients(clients, territory), WEEKDAY_CLIENT_COUNT)
    .sort((a, b) => getBearing(a) - getBearing(b));
}

/** One grid point per sample; consecutive ones are on the same street. */
function planRoute(origin, destination, random) {
  const route = [];
  let point = origin;
  let axis = 'x';
  while (point.x !== destination.x || point.y !== destination.y) {
    const remainingBlocks = destination[axis] - point[axis];
    if (remainingBlocks !== 0) {
      const blockCount = Math.min(Math.abs(remainingBlocks), BLOCKS_PER_SAMPLE);
      point = {
        ...point,
        [axis]: point[axis] + Math.sign(remainingBlocks) * blockCount,
      };
      route.push(point);
    }
    if (remainingBlocks === 0 || random.isBelow(0.3)) {
      axis = axis === 'x' ? 'y' : 'x';
    }
  }
  return route;
}

/** On some long routes the employee makes an unscheduled stop halfway. */
function addBreak(route, random) {
  if (route.length < 4 || !random.isBelow(BREAK_PROBABILITY)) {
    return route;
  }
  const index = Math.floor(route.length / 2) - 1;
  const dwellPoints = Array(random.getInteger(7, 26)).fill(route[index]);
  return route.toSpliced(index, 0, ...dwellPoints);
}

function chooseStopPoint(client, random) {
  const {x, y} = toGridPoint(client);
  const offsetBlocks = random.isBelow(AWAY_FROM_CLIENT_PROBABILITY) ? 2 : 0;
  return {x: Math.round(x), y: Math.round(y) + offsetBlocks};
}

/**
 * Visits `clients` in order, and misses those that don't fit before `latestEndMs`.
 * `track` has a `{timeMs, position}` for every tracking interval.
 */
export function planItinerary({
  clients,
  territory,
  startMs,
  latestEndMs,
  random,
}) {
  const points = [territory];
  const stops = [];
  const getSampleTime = index => startMs + index * TRACKING_INTERVAL_MS;
  for (const client of clients) {
    const stopPoint = chooseStopPoint(client, random);
    const route = addBreak(planRoute(points.at(-1), stopPoint, random), random);
    const dwellPoints = Array(random.getInteger(12, 28)).fill(stopPoint);
    const arrivalIndex = points.length + route.length;
    const departureMs = getSampleTime(arrivalIndex + dwellPoints.length - 2);
    if (departureMs + TRACKING_INTERVAL_MS <= latestEndMs) {
      points.push(...route, ...dwellPoints);
      stops.push({
        client,
        position: toCoordinate(stopPoint),
        arrivalMs: getSampleTime(arrivalIndex),
        departureMs,
      });
    }
  }

  const track = points.map((point, index) => ({
    timeMs: getSampleTime(index),
    position: toCoordinate(point),
  }));
  return {stops, track};
}
