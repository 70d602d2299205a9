import {getRetryDelayMs} from '../domain/retryDelay';
import {SECOND_MS} from '../domain/time';

const HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 20 * SECOND_MS;
const RECONNECT_DELAYS_MS = [1, 2, 5, 15, 30].map(count => count * SECOND_MS);
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps an authenticated WebSocket open between `connect` and `disconnect`.
 *
 * @param {object} options
 * @param {(message: import('../api/schema').components['schemas']['ServerMessage']) => void} options.onMessage
 * @param {(isConnected: boolean) => void} options.onConnectionChange
 * @param {() => void} options.onUnauthorized
 */
export function createSocketClient({
  adapters: {clock, config, openSocket},
  token,
  onMessage,
  onConnectionChange,
  onUnauthorized,
}) {
  const url = `${config.apiBaseUrl.replace(/^http/, 'ws')}/ws`;
  let socket = null;
  let timeoutId = null;
  let failureCount = 0;

  // One timer suffices: heartbeat, response timeout and reconnection alternate.
  function setTimer(callback, delayMs) {
    clock.clearTimeout(timeoutId);
    timeoutId = clock.setTimeout(callback, delayMs);
  }

  function connect() {
    if (socket) {
      return;
    }
    socket = openSocket(url);
    socket.onopen = () => sendAndAwaitResponse({token});
    socket.onmessage = event => handleMessage(JSON.parse(event.data));
    socket.onclose = handleClose;
    setTimer(reconnect, RESPONSE_TIMEOUT_MS);
  }

  function disconnect() {
    clock.clearTimeout(timeoutId);
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
      onConnectionChange(false);
    }
  }

  function reconnect() {
    disconnect();
    connect();
  }

  // Android has no read timeout, so a dead connection never closes by itself.
  function sendAndAwaitResponse(message) {
    setTimer(reconnect, RESPONSE_TIMEOUT_MS);
    socket.send(JSON.stringify(message));
  }

  function handleMessage(message) {
    setTimer(() => sendAndAwaitResponse({type: 'ping'}), HEARTBEAT_INTERVAL_MS);
    if (message.type === 'ready') {
      failureCount = 0;
      onConnectionChange(true);
    } else {
      onMessage(message);
    }
  }

  function handleClose({code}) {
    disconnect();
    failureCount += 1;
    setTimer(connect, getRetryDelayMs(failureCount, RECONNECT_DELAYS_MS));
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
    }
  }

  return {connect, disconnect, reconnect};
}
