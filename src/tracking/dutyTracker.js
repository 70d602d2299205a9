import {toTimeMs} from '../domain/time';
import {TRACKING_INTERVAL_MS} from '../domain/tracking';
import {selectHasRejectedEnd} from '../store/selectors/queue';
import {selectTrackedWorkDay} from '../store/selectors/workDay';
import {createPointSampler} from './pointSampler';

/**
 * Tracks whenever the store holds an active work day for this phone. Every
 * step is derived from the store and the wall clock, so a suspension or a
 * process restart needs no special handling.
 *
 * @param {object} context
 * @param {import('../native/adapterTypes').Adapters} context.adapters
 * @param {() => {title: string, description: string}} context.getNotification
 */
export function startDutyTracker({
  adapters,
  store,
  locationWatch,
  getNotification,
}) {
  const {appState, backgroundService, clock, crashReporter, permissions} =
    adapters;
  const stopListeners = [];
  let sampler = null;
  let timeoutId = null;
  let serviceUpdate = Promise.resolve();

  function getTrackedWorkDay() {
    const state = store.getState();
    const workDay = selectTrackedWorkDay(state, clock.getTime());
    // A rejected end leaves the day open, but its user is off duty.
    return workDay && !selectHasRejectedEnd(state, workDay) ? workDay : null;
  }

  async function applyServiceState() {
    // Android crashes a location service that starts without the permission.
    const shouldRun =
      sampler !== null &&
      (await permissions.getStatus('location')) === 'granted';
    await (shouldRun
      ? backgroundService.start(getNotification())
      : backgroundService.stop());
  }

  /** Runs serially, so that a slow start cannot outlive a later stop. */
  function updateService() {
    serviceUpdate = serviceUpdate
      .then(applyServiceState)
      .catch(crashReporter.reportError);
  }

  function setWorkDay(workDay) {
    clock.clearTimeout(timeoutId);
    sampler?.dispose();
    sampler =
      workDay &&
      createPointSampler({
        adapters,
        store,
        locationWatch,
        workDay,
        onWatchChange: runDueSteps,
      });
    updateService();
    if (!sampler) {
      stopListeners.splice(0).forEach(listener => listener());
    }
  }

  function runDueSteps() {
    const workDay = getTrackedWorkDay();
    if (workDay?.id !== sampler?.workDayId) {
      setWorkDay(workDay);
    }
    if (workDay) {
      const timeMs = clock.getTime();
      const nextStepMs = Math.min(
        sampler.sample(timeMs),
        toTimeMs(workDay.autoEndAt),
        // Timers ignore clock changes, so the wall clock is read regularly.
        timeMs + TRACKING_INTERVAL_MS,
      );
      clock.clearTimeout(timeoutId);
      timeoutId = clock.setTimeout(resumeTracking, nextStepMs - timeMs);
    }
  }

  function resumeTracking() {
    runDueSteps();
    // Android refuses a start in the background and without the permission.
    if (sampler) {
      updateService();
    }
  }

  runDueSteps();
  const unsubscribeFromStore = store.subscribe(() => {
    if (getTrackedWorkDay()?.id !== sampler?.workDayId) {
      runDueSteps();
    }
  });
  const unsubscribeFromAppState = appState.subscribe(isActive => {
    if (isActive) {
      resumeTracking();
    }
  });

  return {
    /** Resolves when this phone no longer tracks; at once when off duty. */
    async waitUntilStopped() {
      if (sampler) {
        await new Promise(resolve => stopListeners.push(resolve));
      }
    },
    async dispose() {
      unsubscribeFromStore();
      unsubscribeFromAppState();
      setWorkDay(null);
      await serviceUpdate;
    },
  };
}
