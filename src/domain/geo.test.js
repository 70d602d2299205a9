import haversineVectors from '../../test-vectors/haversine.json';
import {calculateDistanceM, isLowAccuracy, isValidCoordinate} from './geo';

describe('calculateDistanceM', () => {
  it.each(haversineVectors.cases)('$name', ({from, to, expectedDistanceM}) => {
    const errorM = Math.abs(calculateDistanceM(from, to) - expectedDistanceM);

    expect(errorM).toBeLessThan(haversineVectors.toleranceM);
  });
});

describe('isValidCoordinate', () => {
  it('accepts a coordinate on the equator', () => {
    expect(isValidCoordinate({lat: 0, lng: 32.5})).toBe(true);
  });

  it.each([
    {lat: 0, lng: 0},
    {lat: 90.1, lng: 11},
    {lat: 48, lng: -180.1},
    {lat: NaN, lng: 11},
  ])('rejects ($lat, $lng)', coordinate => {
    expect(isValidCoordinate(coordinate)).toBe(false);
  });
});

describe('isLowAccuracy', () => {
  it.each([
    [100, false],
    [100.1, true],
  ])('at %d m is %s', (accuracyM, expected) => {
    expect(isLowAccuracy({accuracyM})).toBe(expected);
  });
});
