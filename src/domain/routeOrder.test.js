import {calculateRouteDistanceM, optimizeStopOrder} from './routeOrder';

const ORIGIN = {lat: 0, lng: 11};

/** Creates a stop on a grid around ORIGIN whose cells are 1,112 m wide. */
function createStop(row, column = 0) {
  return {name: `${row},${column}`, lat: row / 100, lng: 11 + column / 100};
}

/** Lists every cell of a square grid, in an order unrelated to position. */
function createGridStops(size) {
  return Array.from({length: size * size}, (_, index) => {
    const cell = (index * 11) % (size * size);
    return createStop(Math.floor(cell / size), cell % size);
  });
}

function listOptimizedNames(stops) {
  return optimizeStopOrder(ORIGIN, stops).map(stop => stop.name);
}

describe('calculateRouteDistanceM', () => {
  it('sums the legs without returning to the origin', () => {
    const stops = [createStop(2), createStop(1)];
    expect(calculateRouteDistanceM(ORIGIN, stops)).toBeCloseTo(3336, 0);
  });
});

describe('optimizeStopOrder', () => {
  it('accepts an empty route', () => {
    expect(optimizeStopOrder(ORIGIN, [])).toEqual([]);
  });

  it('orders stops along a line', () => {
    const stops = [createStop(3), createStop(1), createStop(2)];
    expect(listOptimizedNames(stops)).toEqual(['1,0', '2,0', '3,0']);
  });

  it('starts with a farther stop when that shortens the route', () => {
    const stops = [1, 2, 3, -2].map(row => createStop(row));
    expect(listOptimizedNames(stops)).toEqual(['-2,0', '1,0', '2,0', '3,0']);
  });

  it('keeps the given order when no other is shorter', () => {
    const stops = [createStop(-1), createStop(1)];
    expect(listOptimizedNames(stops)).toEqual(['-1,0', '1,0']);
  });

  it('keeps both of two stops at one coordinate', () => {
    const stops = [createStop(2), createStop(1), createStop(2)];
    expect(listOptimizedNames(stops)).toEqual(['1,0', '2,0', '2,0']);
  });

  it('finds the optimal route through a grid of 25 stops', () => {
    const stops = optimizeStopOrder(ORIGIN, createGridStops(5));
    expect(calculateRouteDistanceM(ORIGIN, stops)).toBeCloseTo(26687, 0);
  });

  it('returns each of 196 stops once', () => {
    const stops = createGridStops(14);
    const expectedNames = stops.map(stop => stop.name).sort();
    expect(listOptimizedNames(stops).sort()).toEqual(expectedNames);
  });
});
