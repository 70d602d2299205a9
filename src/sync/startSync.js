import {selectSyncStatus} from '../store/selectors/syncStatus';
import {syncStatusChanged} from '../store/slices/syncStatus';
import {createLiveUpdates} from './createLiveUpdates';
import {createPhotoLoop} from './createPhotoLoop';
import {createSyncLoop} from './createSyncLoop';

/** Starts the sync and photo loops and connects them to their triggers. */
export function startSync(context, {token, storedPointer}) {
  const {adapters, store} = context;
  const syncLoop = createSyncLoop(context, storedPointer);
  const photoLoop = createPhotoLoop(context);
  const liveUpdates = createLiveUpdates(context, {
    token,
    requestPull: syncLoop.requestPull,
    syncNow,
  });
  let wasSocketConnected = false;

  function syncNow({requiresPull = true} = {}) {
    photoLoop.uploadNow();
    return syncLoop.syncNow({requiresPull});
  }

  function handleConnectivityChange(isConnected) {
    const wasConnected = selectSyncStatus(store.getState()).isConnected;
    store.dispatch(syncStatusChanged({isConnected}));
    if (isConnected && !wasConnected) {
      syncNow();
    }
    if (isConnected && wasConnected === false) {
      liveUpdates.handleOutageEnd();
    }
  }

  function handleAppStateChange(isActive) {
    if (isActive) {
      // The socket pulls once it is connected, unless this network blocks it.
      syncNow({requiresPull: !wasSocketConnected});
      liveUpdates.handleForeground();
    } else {
      wasSocketConnected = selectSyncStatus(store.getState()).isSocketConnected;
      liveUpdates.handleBackground();
    }
  }

  const unsubscribeFunctions = [
    adapters.connectivity.subscribe(handleConnectivityChange),
    adapters.appState.subscribe(handleAppStateChange),
  ];
  syncNow();

  return {
    requestSync() {
      // The push wakes the radio anyway.
      liveUpdates.sendKeepAlive();
      return syncLoop.requestPush();
    },
    syncNow,
    dispose() {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      syncLoop.dispose();
      photoLoop.dispose();
      liveUpdates.dispose();
    },
  };
}
