import {selectSyncStatus} from '../store/selectors/syncStatus';
import {positionReceived, syncStatusChanged} from '../store/slices/syncStatus';
import {createPhotoLoop} from './createPhotoLoop';
import {createSocketClient} from './createSocketClient';
import {createSyncLoop} from './createSyncLoop';

/** Starts the sync and photo loops and connects them to their triggers. */
export function startSync(context, {token, storedPointer}) {
  const {adapters, store} = context;
  const syncLoop = createSyncLoop(context, storedPointer);
  const photoLoop = createPhotoLoop(context);
  let isAppActive = false;
  let wasSocketConnected = false;

  function syncNow({requiresPull = true} = {}) {
    photoLoop.uploadNow();
    return syncLoop.syncNow({requiresPull});
  }

  const socketClient = createSocketClient({
    adapters,
    token,
    onMessage(message) {
      if (message.type === 'changes') {
        syncLoop.requestPull();
      } else if (message.type === 'position') {
        store.dispatch(positionReceived(message));
      }
    },
    onConnectionChange(isSocketConnected) {
      store.dispatch(syncStatusChanged({isSocketConnected}));
      // No message announces the changes made while the socket was closed.
      if (isSocketConnected) {
        syncNow();
      }
    },
    // The HTTP 401 carries the reason, which decides what the phone deletes.
    onUnauthorized: syncNow,
  });

  function handleConnectivityChange(isConnected) {
    const wasConnected = selectSyncStatus(store.getState()).isConnected;
    store.dispatch(syncStatusChanged({isConnected}));
    if (isConnected && !wasConnected) {
      syncNow();
    }
    // A socket that outlived the outage is bound to the previous network.
    if (isConnected && wasConnected === false && isAppActive) {
      socketClient.reconnect();
    }
  }

  // In the background no screen shows live data, and heartbeats would keep the
  // radio awake for a whole shift.
  function handleAppStateChange(isActive) {
    isAppActive = isActive;
    if (isActive) {
      // The socket pulls once it is ready, unless this network blocks it.
      syncNow({requiresPull: !wasSocketConnected});
      socketClient.connect();
    } else {
      wasSocketConnected = selectSyncStatus(store.getState()).isSocketConnected;
      socketClient.disconnect();
    }
  }

  const unsubscribeFunctions = [
    adapters.connectivity.subscribe(handleConnectivityChange),
    adapters.appState.subscribe(handleAppStateChange),
  ];
  syncNow();

  return {
    requestSync: syncLoop.requestPush,
    syncNow,
    dispose() {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      syncLoop.dispose();
      photoLoop.dispose();
      socketClient.disconnect();
    },
  };
}
