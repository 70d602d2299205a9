import {calculateDistanceM} from './geo';
import {findShortPath} from './pathSearch';

/** Returns the straight-line length of the route from `origin` through `stops`. */
export function calculateRouteDistanceM(origin, stops) {
  const coordinates = [origin, ...stops];
  return stops.reduce(
    (sumM, stop, index) => sumM + calculateDistanceM(coordinates[index], stop),
    0,
  );
}

/**
 * Returns `stops` in a near-shortest order for a route that starts at `origin`
 * and ends anywhere. The given order is kept unless another one is shorter.
 *
 * @template {import('./geo').Coordinate} Stop
 * @param {import('./geo').Coordinate} origin
 * @param {Stop[]} stops
 * @returns {Stop[]}
 */
export function optimizeStopOrder(origin, stops) {
  const path = findShortPath(buildDistanceMatrix([origin, ...stops]));
  const orderedStops = path.slice(1, -1).map(node => stops[node - 1]);
  const isShorter =
    calculateRouteDistanceM(origin, orderedStops) <
    calculateRouteDistanceM(origin, stops);
  return isShorter ? orderedStops : [...stops];
}

/** Appends a node at distance 0 from all others, so that any stop can be the last. */
function buildDistanceMatrix(coordinates) {
  const nodeCount = coordinates.length + 1;
  const distances = Array.from({length: nodeCount}, () =>
    new Array(nodeCount).fill(0),
  );
  coordinates.forEach((coordinate, from) => {
    for (let to = 0; to < from; to++) {
      distances[from][to] = calculateDistanceM(coordinate, coordinates[to]);
      distances[to][from] = distances[from][to];
    }
  });
  return distances;
}
