import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createAndroidBackgroundService} from './backgroundService';

const NOTIFICATION = {title: 'On duty', description: 'Location is shared'};
const LAUNCH_DELAY_MS = 100;

function createFixture() {
  const clock = createFakeClock(0);
  const events = [];
  const taskProviders = new Map();
  const crashReporter = {reportError: jest.fn()};
  const BackgroundActions = {
    // Like the library, this resolves before the service runs its task.
    start: jest.fn(async runTask => {
      clock.setTimeout(() => {
        events.push('running');
        runTask();
      }, LAUNCH_DELAY_MS);
    }),
    stop: async () => events.push('stopped'),
  };
  const service = createAndroidBackgroundService({
    BackgroundActions,
    AppRegistry: {
      registerHeadlessTask: (key, provider) => taskProviders.set(key, provider),
    },
    clock,
    crashReporter,
  });
  return {
    BackgroundActions,
    crashReporter,
    events,
    service,
    startService: (elapsedMs = LAUNCH_DELAY_MS) =>
      Promise.all([service.start(NOTIFICATION), clock.advance(elapsedMs)]),
    runResumeTask: () => taskProviders.get('DutyTracking')()(),
  };
}

test('starts a location service with the notification', async () => {
  const {BackgroundActions, startService} = createFixture();

  await startService();

  expect(BackgroundActions.start).toHaveBeenCalledWith(
    expect.any(Function),
    expect.objectContaining({
      taskName: 'DutyTracking',
      taskTitle: 'On duty',
      taskDesc: 'Location is shared',
      foregroundServiceType: ['location'],
    }),
  );
});

test('does not restart a running service', async () => {
  const {events, startService} = createFixture();
  await startService();

  await startService();

  expect(events).toEqual(['running']);
});

test('starts again after a stop', async () => {
  const {events, service, startService} = createFixture();
  await startService();
  await service.stop();

  await startService();

  expect(events).toEqual(['running', 'stopped', 'running']);
});

test('defers a stop until the starting service runs', async () => {
  const {events, service, startService} = createFixture();

  await Promise.all([startService(), service.stop()]);

  expect(events).toEqual(['running', 'stopped']);
});

test('rejects when Android silently refuses the service', async () => {
  const {BackgroundActions, startService} = createFixture();
  BackgroundActions.start.mockResolvedValueOnce();

  await expect(startService(10_000)).rejects.toThrow('not started in 10000 ms');
});

test('starts after an earlier start was rejected', async () => {
  const {BackgroundActions, events, startService} = createFixture();
  BackgroundActions.start.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(startService(0)).rejects.toThrow('Not allowed');

  await startService();

  expect(events).toEqual(['running']);
});

describe('after process death', () => {
  test('starts no second service beside the resumed one', async () => {
    const {events, runResumeTask, service, startService} = createFixture();
    service.registerResumeTask(() => new Promise(() => {}));
    runResumeTask();

    await startService();

    expect(events).toEqual([]);
  });

  test('starts a new service once the resumed task has ended', async () => {
    const {events, runResumeTask, service, startService} = createFixture();
    service.registerResumeTask(async () => {});
    await runResumeTask();

    await startService();

    expect(events).toEqual(['running']);
  });

  test('reports a failure instead of rejecting the resumed task', async () => {
    const {crashReporter, runResumeTask, service} = createFixture();
    const error = new Error('Storage is unreadable');
    service.registerResumeTask(() => Promise.reject(error));

    await runResumeTask();

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
