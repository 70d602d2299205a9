import {calculateDistanceM} from '../src/domain/geo';
import {CITY_CENTER, toCoordinate, toGridPoint} from './streetGrid';

test('a block is 200 m long', () => {
  const nextCrossing = toCoordinate({x: 0, y: 1});

  expect(calculateDistanceM(CITY_CENTER, nextCrossing)).toBeCloseTo(200, 1);
});

test('toGridPoint inverts toCoordinate', () => {
  const gridPoint = toGridPoint(toCoordinate({x: 12, y: -7}));

  expect(gridPoint).toEqual({x: expect.closeTo(12), y: expect.closeTo(-7)});
});
