import {createApiClient, createFileDownloader} from '../api/createApiClient';
import {toTimestamp} from '../domain/time';
import {i18n} from '../i18n';
import {createUserStorage} from '../storage/createUserStorage';
import {baseApi} from '../store/baseApi';
import {createStore} from '../store/createStore';
import {startSync} from '../sync/startSync';
import {startDutyTracker} from '../tracking/dutyTracker';
import {createLocationWatch} from '../tracking/locationWatch';
import {tagCrashReports} from './tagCrashReports';

const getTrackingNotification = () => ({
  title: i18n.t('workDay:notification.title'),
  description: i18n.t('workDay:notification.description'),
});

/**
 * Loads one user's data and starts everything that works on their behalf.
 * `dispose` stops all of it; later responses and storage writes are rejected.
 */
export async function createSession({
  adapters,
  jsonStorage,
  deviceId,
  userId,
  token,
  onUnauthorized,
}) {
  const abortController = new AbortController();
  const {signal} = abortController;
  const apiOptions = {adapters, userId, token, signal, onUnauthorized};
  const apiClient = createApiClient(apiOptions);
  const userStorage = createUserStorage({jsonStorage, userId, signal});

  const userData = await userStorage.loadUserData();

  const locationWatch = createLocationWatch(adapters);
  const store = createStore({
    userId,
    deviceId,
    userData,
    services: {
      adapters,
      apiClient,
      userStorage,
      downloadFile: createFileDownloader(apiOptions),
      getCurrentFix: locationWatch.getCurrentFix,
      getCurrentInstant: () => toTimestamp(adapters.clock.getTime()),
      requestSync: () => sync.requestSync(),
      syncNow: () => sync.syncNow(),
    },
  });

  const context = {adapters, apiClient, store, userStorage, userId, signal};
  const sync = startSync(context, {token, storedPointer: userData.pointer});
  const dutyTracker = startDutyTracker({
    ...context,
    locationWatch,
    getNotification: getTrackingNotification,
  });
  const removeCrashTags = tagCrashReports(context);

  async function dispose() {
    abortController.abort();
    sync.dispose();
    removeCrashTags();
    store.dispatch(baseApi.util.resetApiState());
    locationWatch.dispose();
    await dutyTracker.dispose();
  }

  return {
    userId,
    deviceId,
    store,
    apiClient,
    locationWatch,
    dutyTracker,
    dispose,
  };
}
