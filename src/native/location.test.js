import {createLocation} from './location';

// The library gives this id to every watch that is opened while no other is.
const WATCH_ID = 1000;
const COORDS = {latitude: 48, longitude: 11, accuracy: 12};

function createFixture() {
  const watches = new Map();
  const Geolocation = {
    setRNConfiguration: () => {},
    watchPosition(emitPosition, emitError, options) {
      watches.set(WATCH_ID, {emitPosition, emitError, options});
      return WATCH_ID;
    },
    clearWatch: watchId => watches.delete(watchId),
  };
  const location = createLocation(Geolocation, {
    requiresContinuousWatch: false,
  });
  const onFix = jest.fn();
  const onError = jest.fn();
  const stopWatch = location.watchPosition(onFix, onError);
  return {
    ...watches.get(WATCH_ID),
    location,
    onError,
    onFix,
    stopWatch,
    watches,
  };
}

test('converts a position to a fix with whole milliseconds', () => {
  const {emitPosition, onFix} = createFixture();

  emitPosition({coords: COORDS, mocked: true, timestamp: 1804672800000.73});

  expect(onFix).toHaveBeenCalledWith({
    lat: 48,
    lng: 11,
    accuracyM: 12,
    mocked: true,
    timestampMs: 1804672800000,
  });
});

test('drops a position with a negative accuracy', () => {
  const {emitPosition, onFix} = createFixture();

  emitPosition({coords: {...COORDS, accuracy: -1}, timestamp: 1804672800000});

  expect(onFix).not.toHaveBeenCalled();
});

test('asks for fresh, precise fixes from a stationary phone', () => {
  expect(createFixture().options).toMatchObject({
    distanceFilter: 0,
    enableHighAccuracy: true,
    maximumAge: 0,
  });
});

test.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('reports error code %i as %s', (libraryCode, expectedCode) => {
  const {emitError, onError} = createFixture();

  emitError({code: libraryCode});

  expect(onError).toHaveBeenCalledWith({code: expectedCode});
});

test('keeps watching after an error', () => {
  const {emitError, watches} = createFixture();

  emitError({code: 2});

  expect(watches.size).toBe(1);
});

test('clears the watch when it is stopped', () => {
  const {stopWatch, watches} = createFixture();

  stopWatch();

  expect(watches.size).toBe(0);
});

test('leaves a later watch open when an earlier one is stopped again', () => {
  const {location, stopWatch, watches} = createFixture();
  stopWatch();
  location.watchPosition(jest.fn(), jest.fn());

  stopWatch();

  expect(watches.size).toBe(1);
});
