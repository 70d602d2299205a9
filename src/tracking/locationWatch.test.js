import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createTestAdapters} from '../../dev/testing/createTestAdapters';
import {HOUR_MS, SECOND_MS} from '../domain/time';
import {createLocationWatch} from './locationWatch';

const TIME_MS = Date.parse('2027-03-10T10:00:00Z');

function createWatchContext() {
  const adapters = createTestAdapters({
    clock: createFakeClock(TIME_MS),
    server: {},
  });
  return {...adapters, locationWatch: createLocationWatch(adapters)};
}

describe('getCurrentFix', () => {
  it('skips a cached fix that is 3 hours old', async () => {
    const {location, locationWatch} = createWatchContext();
    location.setCachedFix({
      lat: 48,
      lng: 11,
      timestampMs: TIME_MS - 3 * HOUR_MS,
    });
    location.setPosition({lat: 48.02, lng: 11});

    expect(await locationWatch.getCurrentFix()).toMatchObject({lat: 48.02});
  });

  it('closes the watch once it has a fix', async () => {
    const {location, locationWatch} = createWatchContext();

    await locationWatch.getCurrentFix();

    expect(location.isWatching()).toBe(false);
  });

  it('resolves to null after the timeout when the provider reports (0, 0)', async () => {
    const {clock, location, locationWatch} = createWatchContext();
    location.setPosition({lat: 0, lng: 0});

    const fix = locationWatch.getCurrentFix({timeoutMs: 5 * SECOND_MS});
    await clock.advance(5 * SECOND_MS);

    expect(await fix).toBeNull();
  });

  it('resolves to null at once without the permission', async () => {
    const {locationWatch, permissions} = createWatchContext();
    permissions.setStatus('location', 'denied');

    expect(await locationWatch.getCurrentFix()).toBeNull();
  });
});

describe('subscribe', () => {
  it('keeps the watch open while another subscriber remains', () => {
    const {location, locationWatch} = createWatchContext();
    const unsubscribe = locationWatch.subscribe(jest.fn());
    locationWatch.subscribe(jest.fn());

    unsubscribe();

    expect(location.isWatching()).toBe(true);
  });

  it('withdraws a fix that becomes older than 60 s', async () => {
    const {clock, location, locationWatch} = createWatchContext();
    const listener = jest.fn();
    locationWatch.subscribe(listener);
    await clock.advance(0);

    location.setPosition(null);
    await clock.advance(65 * SECOND_MS);

    expect(listener).toHaveBeenLastCalledWith({fix: null, status: 'noSignal'});
  });

  it('reopens the watch when location is switched on', async () => {
    const {clock, locationWatch, permissions} = createWatchContext();
    const statuses = new Set();
    permissions.setStatus('locationServices', 'blocked');
    locationWatch.subscribe(({status}) => statuses.add(status));
    await clock.advance(0);

    permissions.setStatus('locationServices', 'granted');
    await clock.advance(5 * SECOND_MS);

    expect([...statuses]).toEqual(['locationOff', 'locating', 'ready']);
  });

  it.each([
    ['reopens a watch without fixes', null, 1],
    ['keeps a working watch', {lat: 48, lng: 11}, 0],
  ])('%s on return to the foreground', async (_name, position, reopenCount) => {
    const {appState, clock, location, locationWatch} = createWatchContext();
    location.setPosition(position);
    locationWatch.subscribe(jest.fn());
    appState.setActive(false);
    await clock.advance(10 * SECOND_MS);
    const watchPosition = jest.spyOn(location, 'watchPosition');

    appState.setActive(true);

    expect(watchPosition).toHaveBeenCalledTimes(reopenCount);
  });
});
