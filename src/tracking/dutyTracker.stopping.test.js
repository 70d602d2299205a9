import {
  createOnDutyContext,
  parseTime,
} from '../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../dev/testing/createTestContext';
import {
  getDeviceActivity,
  listPointTimes,
  runUntil,
  suspendUntil,
  updateServerWorkDay,
} from '../../dev/testing/trackingSteps';
import {endWorkDay} from '../store/commands/workDay';
import {selectPendingCount} from '../store/selectors/queue';

const STOPPED = {isWatching: false, hasNotification: false};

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

it('stays stopped when the request that carries End Day is rejected', async () => {
  const context = await createOnDutyContext();
  context.server.failRequests({path: '/sync', status: 403, count: 1});

  await context.dispatch(endWorkDay());
  await runUntil(context, '10:05:50');

  expect(listPointTimes(context)).toEqual([]);
  expect(getDeviceActivity(context)).toEqual(STOPPED);
});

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

describe('a process that is suspended offline from 17:20 until after the auto-end', () => {
  let context;

  beforeEach(async () => {
    context = await createOnDutyContext({time: '2027-03-10T17:15:00Z'});
    await context.setOnline(false);
    await runUntil(context, '17:20');
    await suspendUntil(context, '19:00');
  });

  it('stops when it resumes', () => {
    expect(getDeviceActivity(context)).toEqual(STOPPED);
  });

  it('queues no command', () => {
    expect(context.select(selectPendingCount)).toBe(0);
  });

  it('sends only the points from before the suspension', async () => {
    await context.setOnline(true);

    expect(listPointTimes(context)).toEqual(['17:17:00', '17:19:00']);
  });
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

  await expect(session.dutyTracker.waitUntilStopped()).resolves.toBeUndefined();
});
