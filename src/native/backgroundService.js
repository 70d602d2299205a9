const TASK_NAME = 'DutyTracking';
const START_TIMEOUT_MS = 10_000;

const SERVICE_OPTIONS = {
  taskName: TASK_NAME,
  taskIcon: {name: 'ic_notification', type: 'drawable'},
  color: '#006EC2',
  foregroundServiceType: ['location'],
};

/** On iOS the location watch itself keeps the app running. */
export const iosBackgroundService = {
  start: async () => {},
  stop: async () => {},
  registerResumeTask: () => {},
};

/** @returns {import('./adapterTypes').BackgroundService} */
export function createAndroidBackgroundService({
  BackgroundActions,
  AppRegistry,
  clock,
  crashReporter,
}) {
  let isStarted = false;
  let resumedTaskCount = 0;
  let lastOperation = Promise.resolve();

  // Android crashes an app that stops a service before it reaches the foreground.
  function runSerially(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  // BackgroundActions.start resolves even when Android then refuses the service,
  // so only the task's invocation proves that it runs.
  function launchService({title, description}) {
    let timeoutId;
    return new Promise((resolve, reject) => {
      timeoutId = clock.setTimeout(
        () =>
          reject(new Error(`Service not started in ${START_TIMEOUT_MS} ms`)),
        START_TIMEOUT_MS,
      );
      const runTask = () => {
        resolve();
        // Timers fire in the background while this is pending; stop ends the task.
        return new Promise(() => {});
      };
      BackgroundActions.start(runTask, {
        ...SERVICE_OPTIONS,
        taskTitle: title,
        taskDesc: description,
      }).catch(reject);
    }).finally(() => clock.clearTimeout(timeoutId));
  }

  async function startService(notification) {
    if (!isStarted && resumedTaskCount === 0) {
      await launchService(notification);
      isStarted = true;
    }
  }

  async function stopService() {
    isStarted = false;
    await BackgroundActions.stop();
  }

  /**
   * Handles the service that Android restarts after process death. `stop` cannot
   * reach that service: it runs until `waitUntilTrackingStops` settles.
   */
  function registerResumeTask(waitUntilTrackingStops) {
    AppRegistry.registerHeadlessTask(TASK_NAME, () => async () => {
      resumedTaskCount += 1;
      // A rejected task would leave the service and its notification running.
      await waitUntilTrackingStops().catch(crashReporter.reportError);
      resumedTaskCount -= 1;
    });
  }

  return {
    start: notification => runSerially(() => startService(notification)),
    stop: () => runSerially(stopService),
    registerResumeTask,
  };
}
