import {ROLES} from '../constants/roles';
import {selectCurrentUser} from '../store/selectors/session';
import {selectSyncStatus} from '../store/selectors/syncStatus';
import {selectTrackedWorkDay} from '../store/selectors/workDay';
import {positionReceived, syncStatusChanged} from '../store/slices/syncStatus';
import {createSocketClient} from './createSocketClient';

// A tracking phone's user opens the app at every visit, and each new socket costs
// as much traffic as three points. A supervisor's would receive the team's events.
function shouldKeepBackgroundSocket(state, timeMs) {
  return (
    selectSyncStatus(state).isConnected !== false &&
    selectCurrentUser(state)?.role === ROLES.employee &&
    selectTrackedWorkDay(state, timeMs) !== null
  );
}

/** Decides when the socket is open, and acts on its messages in the foreground. */
export function createLiveUpdates(context, {token, requestPull, syncNow}) {
  const {adapters, store} = context;
  let isAppActive = false;

  const socketClient = createSocketClient({
    adapters,
    token,
    onMessage: handleMessage,
    onConnectionChange: handleConnectionChange,
    // The HTTP 401 carries the reason, which decides what the phone deletes.
    onUnauthorized: syncNow,
  });

  function handleMessage(message) {
    if (!isAppActive) {
      // It can announce the day's automatic end, which dispatches no action.
      updateBackgroundSocket();
    } else if (message.type === 'changes') {
      requestPull();
    } else if (message.type === 'position') {
      store.dispatch(positionReceived(message));
    }
  }

  function handleConnectionChange(isSocketConnected) {
    store.dispatch(syncStatusChanged({isSocketConnected}));
    // Changes made while the socket was closed or paused have prompted no pull.
    if (isSocketConnected) {
      syncNow();
    }
  }

  // In the background no screen shows live data, and heartbeats would keep the
  // radio awake for a whole shift.
  function updateBackgroundSocket() {
    if (isAppActive) {
      return;
    }
    const timeMs = adapters.clock.getTime();
    if (shouldKeepBackgroundSocket(store.getState(), timeMs)) {
      socketClient.pause();
    } else {
      socketClient.disconnect();
    }
  }

  const unsubscribe = store.subscribe(updateBackgroundSocket);

  return {
    sendKeepAlive: socketClient.sendKeepAlive,
    handleForeground() {
      isAppActive = true;
      socketClient.connect();
    },
    handleBackground() {
      isAppActive = false;
      updateBackgroundSocket();
    },
    handleOutageEnd() {
      // A socket that outlived the outage is bound to the previous network.
      if (isAppActive) {
        socketClient.reconnect();
      }
    },
    dispose() {
      unsubscribe();
      socketClient.disconnect();
    },
  };
}
