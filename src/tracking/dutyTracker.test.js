import {WORK_SCHEDULE} from '../../dev/testing/companyRecords';
import {
  createOnDutyContext,
  parseTime,
  START_FIX,
} from '../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../dev/testing/createTestContext';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../domain/time';
import {
  endWorkDay,
  startWorkDay,
  transferTracking,
} from '../store/commands/workDay';
import {selectPendingCount} from '../store/selectors/queue';

const formatTime = instant => instant.slice(11, 19);

function listPointTimes({server}) {
  return server
    .getRecords('locationPoint')
    .map(point => formatTime(point.recordedAt));
}

function listInterruptions({server}) {
  return server.appliedItems
    .map(item => item.payload)
    .filter(payload => payload.action === 'reportInterruption')
    .map(({cause, occurredAt}) => `${cause} ${formatTime(occurredAt)}`);
}

function runUntil({clock}, time) {
  return clock.advance(parseTime(time) - clock.getTime());
}

function suspendUntil({clock}, time) {
  clock.setTime(parseTime(time));
  return clock.advance(0);
}

async function killProcessUntil(context, time) {
  await context.session.dispose();
  context.clock.setTime(parseTime(time));
  await context.restart();
}

async function updateServerWorkDay({server, waitUntilIdle}, changes) {
  server.putRecord('workDay', {...server.getRecords('workDay')[0], ...changes});
  await waitUntilIdle();
}

function getDeviceActivity({adapters}) {
  return {
    isWatching: adapters.location.isWatching(),
    hasNotification: adapters.backgroundService.getNotification() !== null,
  };
}

const STOPPED = {isWatching: false, hasNotification: false};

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

describe('interruptions', () => {
  it('sends each offline point once after a restart', async () => {
    const context = await createOnDutyContext();
    await context.setOnline(false);
    await runUntil(context, '10:02:05');

    await context.restart();
    await runUntil(context, '10:05');
    await context.setOnline(true);

    expect(listPointTimes(context)).toEqual(['10:02:00', '10:04:00']);
    expect(listInterruptions(context)).toEqual([]);
  });

  it.each([
    ['a suspension', suspendUntil],
    ['process death', killProcessUntil],
  ])('resumes after %s and reports appStopped', async (_name, stopUntil) => {
    const context = await createOnDutyContext();
    await runUntil(context, '10:03');

    await stopUntil(context, '10:31');
    await runUntil(context, '10:33');

    expect(listPointTimes(context)).toEqual(['10:02:00', '10:32:00']);
    expect(listInterruptions(context)).toEqual(['appStopped 10:04:00']);
  });

  it.each([
    ['locationServices', false, 'locationOff'],
    ['location', false, 'permissionRevoked'],
    ['location', true, 'permissionRevoked'],
  ])(
    'resumes when %s returns (continuous watch: %s) and reports %s once',
    async (permissionName, requiresContinuousWatch, cause) => {
      const context = await createOnDutyContext();
      const {location, permissions} = context.adapters;
      location.requiresContinuousWatch = requiresContinuousWatch;
      permissions.setStatus(permissionName, 'blocked');
      await runUntil(context, '10:09');

      permissions.setStatus(permissionName, 'granted');
      await runUntil(context, '10:11');

      expect(listPointTimes(context)).toHaveLength(1);
      expect(listInterruptions(context)).toEqual([`${cause} 10:02:00`]);
    },
  );

  it('reports each separate loss of signal', async () => {
    const context = await createOnDutyContext();
    const {location} = context.adapters;

    location.setPosition(null);
    await runUntil(context, '10:05');
    location.setPosition(START_FIX);
    await runUntil(context, '10:07');
    location.setPosition(null);
    await runUntil(context, '10:11');

    expect(listInterruptions(context)).toEqual([
      'noSignal 10:02:00',
      'noSignal 10:08:00',
    ]);
  });

  it('does not report a gap again after a restart', async () => {
    const context = await createOnDutyContext();
    context.adapters.permissions.setStatus('locationServices', 'blocked');
    await runUntil(context, '10:05');

    await context.restart();
    await runUntil(context, '10:09');

    expect(listInterruptions(context)).toEqual(['locationOff 10:02:00']);
  });

  it('attributes a process death to a revoked permission', async () => {
    const context = await createOnDutyContext();
    context.adapters.permissions.setStatus('location', 'denied');

    await killProcessUntil(context, '10:31');

    expect(listInterruptions(context)).toEqual(['permissionRevoked 10:02:00']);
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

describe('stopping', () => {
  it('never opens the watch off duty', async () => {
    const context = await createTestContext();

    await runUntil(context, '10:10');

    expect(context.adapters.location.getWatchDurationMs()).toBe(0);
  });

  it.each([
    ['End Day', context => context.dispatch(endWorkDay())],
    [
      'an end on another phone',
      context =>
        updateServerWorkDay(context, {
          status: 'ended',
          endAt: '2027-03-10T10:03:00Z',
        }),
    ],
    [
      'a transfer to another phone',
      context => updateServerWorkDay(context, {trackingDeviceId: 'other'}),
    ],
  ])('stops on %s', async (_name, stopDuty) => {
    const context = await createOnDutyContext();
    await runUntil(context, '10:03:50');

    await stopDuty(context);
    await runUntil(context, '10:09:50');

    expect(listPointTimes(context)).toEqual(['10:02:00']);
    expect(getDeviceActivity(context)).toEqual(STOPPED);
  });

  it.each([
    ['an end', {status: 'ended', endAt: '2027-03-10T10:00:00Z'}],
    ['a transfer', {trackingDeviceId: 'other'}],
  ])(
    'stops in the background at the first point after %s on another phone',
    async (_name, changes) => {
      const context = await createOnDutyContext();
      context.adapters.appState.setActive(false);

      await updateServerWorkDay(context, changes);
      await runUntil(context, '10:02:00');

      expect(getDeviceActivity(context)).toEqual(STOPPED);
    },
  );

  it('stops on a 401', async () => {
    const context = await createOnDutyContext();

    context.server.revokeTokens(context.user.id);
    await runUntil(context, '10:03:50');

    expect(getDeviceActivity(context)).toEqual(STOPPED);
  });

  it('stops at the auto-end, before a point due at the same time', async () => {
    const context = await createOnDutyContext({time: '2027-03-10T17:14:00Z'});

    await runUntil(context, '17:30');

    expect(listPointTimes(context).at(-1)).toBe('17:28:00');
    expect(getDeviceActivity(context)).toEqual(STOPPED);
  });

  it('queues nothing when it resumes offline after the auto-end', async () => {
    const context = await createOnDutyContext({time: '2027-03-10T17:15:00Z'});
    await context.setOnline(false);
    await runUntil(context, '17:20');

    await suspendUntil(context, '19:00');

    expect(getDeviceActivity(context)).toEqual(STOPPED);
    expect(context.select(selectPendingCount)).toBe(0);
    await context.setOnline(true);
    expect(listPointTimes(context)).toEqual(['17:17:00', '17:19:00']);
  });

  it('keeps the headless task alive until the day ends', async () => {
    const context = await createOnDutyContext({time: '2027-03-10T17:15:00Z'});
    const stopTimeMs = context.session.dutyTracker
      .waitUntilStopped()
      .then(context.clock.getTime);

    await runUntil(context, '18:00');

    expect(await stopTimeMs).toBe(parseTime('17:30'));
  });

  it('ends the headless task at once off duty', async () => {
    const {session} = await createTestContext();

    await expect(
      session.dutyTracker.waitUntilStopped(),
    ).resolves.toBeUndefined();
  });
});

it('reports a gap from the time of a sign-out, not from the start of the day', async () => {
  const context = await createOnDutyContext();
  await runUntil(context, '10:05');
  await context.application.signOut();
  await runUntil(context, '10:11');

  await context.signIn();

  expect(listInterruptions(context)).toEqual(['appStopped 10:06:00']);
});

it('saves no second point for a deadline after a new sign-in', async () => {
  const context = await createOnDutyContext();
  await suspendUntil(context, '10:10');

  await context.signIn();

  expect(listPointTimes(context)).toEqual(['10:10:00']);
});

it("takes over from another phone without reporting that phone's time as a gap", async () => {
  const context = await createOnDutyContext();
  await updateServerWorkDay(context, {trackingDeviceId: 'other'});
  await runUntil(context, '10:31');

  await context.dispatch(transferTracking());
  await runUntil(context, '10:33');

  expect(listPointTimes(context)).toEqual(['10:32:00']);
  expect(listInterruptions(context)).toEqual([]);
});

describe('a 9-hour day with slow fixes, suspensions and two process deaths', () => {
  const INTERVAL_MS = 2 * MINUTE_MS;
  let context;
  let pointTimesMs;

  const roundToDeadline = timeMs =>
    Math.round(timeMs / INTERVAL_MS) * INTERVAL_MS;

  function listDeadlines(firstTime, lastTime) {
    const length =
      (parseTime(lastTime) - parseTime(firstTime)) / INTERVAL_MS + 1;
    return Array.from(
      {length},
      (_, index) => parseTime(firstTime) + index * INTERVAL_MS,
    );
  }

  beforeAll(async () => {
    context = await createOnDutyContext({
      time: '2027-03-10T08:00:00Z',
      records: {workSchedule: [{...WORK_SCHEDULE, workStart: '08:00'}]},
    });
    const {appState, location} = context.adapters;
    appState.setActive(false);
    location.setCachedFix({...START_FIX, timestampMs: parseTime('05:00')});
    location.setFirstFixDelay(8 * SECOND_MS);
    await runUntil(context, '09:01');
    await suspendUntil(context, '09:10:05');
    await runUntil(context, '10:59:50');
    await killProcessUntil(context, '11:15');
    location.setFirstFixDelay(35 * SECOND_MS);
    await runUntil(context, '13:01');
    await context.setOnline(false);
    await suspendUntil(context, '13:20:30');
    location.setFirstFixDelay(15 * SECOND_MS);
    await runUntil(context, '15:00:02');
    await killProcessUntil(context, '15:00:04');
    await runUntil(context, '17:00:30');
    location.setFirstFixDelay(0);
    await context.dispatch(endWorkDay());
    await runUntil(context, '19:00');
    await context.setOnline(true);
    pointTimesMs = listPointTimes(context).map(parseTime);
  }, 60_000);

  it('has one point per reachable deadline and none off duty', () => {
    expect(pointTimesMs.map(roundToDeadline)).toEqual([
      ...listDeadlines('08:02', '09:00'),
      ...listDeadlines('09:10', '10:58'),
      ...listDeadlines('11:16', '13:00'),
      ...listDeadlines('13:22', '17:00'),
    ]);
  });

  it('has every point within 20 s of its deadline', () => {
    const offsetsMs = pointTimesMs.map(timeMs =>
      Math.abs(timeMs - roundToDeadline(timeMs)),
    );

    expect(Math.max(...offsetsMs)).toBeLessThanOrEqual(20 * SECOND_MS);
  });

  it('explains each gap', () => {
    expect(listInterruptions(context)).toEqual([
      'appStopped 09:02:00',
      'appStopped 11:00:00',
      'appStopped 13:02:00',
    ]);
  });

  it('has the watch open for at most a quarter of the day', () => {
    expect(context.adapters.location.getWatchDurationMs()).toBeLessThanOrEqual(
      (9 * HOUR_MS) / 4,
    );
  });
});
