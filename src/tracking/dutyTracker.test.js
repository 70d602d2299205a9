import {
  createOnDutyContext,
  parseTime,
  START_FIX,
} from '../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../dev/testing/createTestContext';
import {
  getDeviceActivity,
  listPointTimes,
  runUntil,
} from '../../dev/testing/trackingSteps';
import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {startWorkDay} from '../store/commands/workDay';

describe('cadence', () => {
  it('saves a point every 2 minutes in the background', async () => {
    const context = await createOnDutyContext();
    context.adapters.appState.setActive(false);

    await runUntil(context, '10:06:30');

    expect(listPointTimes(context)).toEqual([
      '10:02:00',
      '10:04:00',
      '10:06:00',
    ]);
  });

  it('rounds a position to 1 cm and its accuracy up to 1 m', async () => {
    const context = await createOnDutyContext();
    context.adapters.location.setPosition({
      lat: 48.123456789,
      lng: 11.987654321,
      accuracyM: 100.2,
    });

    await runUntil(context, '10:02');

    expect(context.server.getRecords('locationPoint')).toMatchObject([
      {lat: 48.1234568, lng: 11.9876543, accuracyM: 101},
    ]);
  });

  it('keeps a mocked, low-accuracy fix', async () => {
    const context = await createOnDutyContext();
    const position = {lat: 48.01, lng: 11, accuracyM: 850, mocked: true};
    context.adapters.location.setPosition(position);

    await runUntil(context, '10:02');

    expect(context.server.getRecords('locationPoint')).toMatchObject([
      position,
    ]);
  });

  it('waits past the deadline for a slow fix', async () => {
    const context = await createOnDutyContext();
    context.adapters.location.setFirstFixDelay(36 * SECOND_MS);

    await runUntil(context, '10:05');

    expect(listPointTimes(context)).toEqual(['10:02:16', '10:04:16']);
  });

  it('saves no point from a fix that precedes the tolerance window', async () => {
    const context = await createOnDutyContext();
    const {location} = context.adapters;
    location.setCachedFix({...START_FIX, timestampMs: parseTime('10:01:30')});
    location.setPosition(null);

    await runUntil(context, '10:03');

    expect(listPointTimes(context)).toEqual([]);
  });

  it('opens the Android watch for 20 s per point', async () => {
    const context = await createOnDutyContext();

    await runUntil(context, '11:00');

    expect(context.adapters.location.getWatchDurationMs()).toBe(10 * MINUTE_MS);
  });

  it('keeps one uninterrupted watch on iOS', async () => {
    const context = await createTestContext();
    const {location} = context.adapters;
    location.requiresContinuousWatch = true;
    const watchPosition = jest.spyOn(location, 'watchPosition');

    await context.dispatch(startWorkDay({fix: START_FIX}));
    await runUntil(context, '10:05');

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(location.getWatchDurationMs()).toBe(5 * MINUTE_MS);
    expect(listPointTimes(context)).toEqual(['10:02:00', '10:04:00']);
  });

  it('keeps saving points, in order, after the clock moves back', async () => {
    const context = await createOnDutyContext();
    await runUntil(context, '10:03');

    context.clock.setTime(parseTime('09:03'));
    await runUntil(context, '09:07');

    expect(context.server.getRecords('locationPoint')).toMatchObject([
      {recordedAt: '2027-03-10T10:02:00.000Z'},
      {recordedAt: '2027-03-10T10:02:00.001Z'},
      {recordedAt: '2027-03-10T10:02:00.002Z'},
    ]);
  });

  it('continues after a point fails to be stored', async () => {
    const context = await createOnDutyContext();
    context.adapters.storage.failWrites();
    await runUntil(context, '10:03');

    context.adapters.storage.restoreWrites();
    await runUntil(context, '10:05');

    expect(listPointTimes(context)).toEqual(['10:04:00']);
  });
});

describe('foreground service', () => {
  it("shows its notification in the user's language after a restart", async () => {
    const context = await createOnDutyContext();
    await context.application.setPreferences({language: 'es'});

    await context.restart();

    expect(context.adapters.backgroundService.getNotification().title).toBe(
      'Estás en jornada',
    );
  });

  it('is not started without the location permission', async () => {
    const context = await createOnDutyContext();
    context.adapters.permissions.setStatus('location', 'denied');
    const start = jest.spyOn(context.adapters.backgroundService, 'start');

    await context.restart();

    expect(start).not.toHaveBeenCalled();
  });

  it('starts again when the permission returns', async () => {
    const context = await createOnDutyContext();
    context.adapters.permissions.setStatus('location', 'denied');
    await runUntil(context, '10:03');

    context.adapters.permissions.setStatus('location', 'granted');
    await runUntil(context, '10:04');

    expect(getDeviceActivity(context).hasNotification).toBe(true);
  });

  it('starts in the foreground after a refused background start', async () => {
    const context = await createOnDutyContext();
    const {appState, backgroundService} = context.adapters;
    appState.setActive(false);
    backgroundService.setStartAllowed(false);
    await context.restart();

    backgroundService.setStartAllowed(true);
    appState.setActive(true);
    await context.waitUntilIdle();

    expect(getDeviceActivity(context).hasNotification).toBe(true);
  });
});
