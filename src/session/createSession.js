import {createApiClient, createFileDownloader} from '../api/createApiClient';
import {toTimestamp} from '../domain/time';
import {createUserStorage} from '../storage/createUserStorage';
import {baseApi} from '../store/baseApi';
import {createStore} from '../store/createStore';
import {startSync} from '../sync/startSync';
import {tagCrashReports} from './tagCrashReports';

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
  // Not awaited: the remains of an interrupted download only waste space.
  userStorage
    .removeReplicasExcept(userData.pointer?.replicaId)
    .catch(adapters.crashReporter.reportError);

  const store = createStore({
    userId,
    deviceId,
    userData,
    services: {
      adapters,
      apiClient,
      userStorage,
      downloadFile: createFileDownloader(apiOptions),
      getCurrentInstant: () => toTimestamp(adapters.clock.getTime()),
      requestSync: () => sync.requestSync(),
      syncNow: () => sync.syncNow(),
    },
  });

  const context = {adapters, apiClient, store, userStorage, userId, signal};
  const sync = startSync(context, {token, storedPointer: userData.pointer});
  const removeCrashTags = tagCrashReports(context);

  async function dispose() {
    abortController.abort();
    sync.dispose();
    removeCrashTags();
    store.dispatch(baseApi.util.resetApiState());
  }

  return {userId, deviceId, store, apiClient, dispose};
}
