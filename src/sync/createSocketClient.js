import {getRetryDelayMs} from '../domain/retryDelay';
import {SECOND_MS} from '../domain/time';

const HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 20 * SECOND_MS;
// Replacing a paused socket that is only slow costs one handshake.
const RESUME_TIMEOUT_MS = 3 * SECOND_MS;
const RECONNECT_DELAYS_MS = [1, 2, 5, 15, 30].map(count => count * SECOND_MS);
const UNAUTHORIZED_CLOSE_CODE = 4401;
const PING = {type: 'ping'};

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
  /** @type {'closed' | 'connecting' | 'connected' | 'paused'} */
  let status = 'closed';
  let timeoutId = null;
  let failureCount = 0;

  function setStatus(newStatus) {
    const wasConnected = status === 'connected';
    const isConnected = newStatus === 'connected';
    status = newStatus;
    if (isConnected !== wasConnected) {
      onConnectionChange(isConnected);
    }
  }

  // One timer suffices: heartbeat, response timeout and reconnection alternate.
  function setTimer(callback, delayMs) {
    clock.clearTimeout(timeoutId);
    timeoutId = clock.setTimeout(callback, delayMs);
  }

  /** Opens a socket, or resumes a paused one and checks that it is alive. */
  function connect() {
    if (status === 'paused') {
      sendAndAwaitResponse(PING, RESUME_TIMEOUT_MS);
      setStatus('connected');
    } else if (status === 'closed') {
      setStatus('connecting');
      socket = openSocket(url);
      socket.onopen = () => sendAndAwaitResponse({token});
      socket.onmessage = event => handleMessage(JSON.parse(event.data));
      socket.onclose = handleClose;
      setTimer(reconnect, RESPONSE_TIMEOUT_MS);
    }
  }

  function disconnect() {
    clock.clearTimeout(timeoutId);
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
      setStatus('closed');
    }
  }

  function reconnect() {
    disconnect();
    connect();
  }

  /**
   * Like `disconnect`, but leaves a connected socket open for the next `connect`.
   * Until then, it sends no heartbeat and is not reopened.
   */
  function pause() {
    if (status === 'connected') {
      clock.clearTimeout(timeoutId);
      setStatus('paused');
    } else if (status !== 'paused') {
      disconnect();
    }
  }

  /** Stops the server and the carrier from treating a paused socket as idle. */
  function sendKeepAlive() {
    if (status === 'paused') {
      socket.send('{}');
    }
  }

  // Android has no read timeout, so a dead connection never closes by itself.
  function sendAndAwaitResponse(message, timeoutMs = RESPONSE_TIMEOUT_MS) {
    setTimer(reconnect, timeoutMs);
    socket.send(JSON.stringify(message));
  }

  function handleMessage(message) {
    if (status !== 'paused') {
      setTimer(() => sendAndAwaitResponse(PING), HEARTBEAT_INTERVAL_MS);
      failureCount = 0;
      setStatus('connected');
    }
    onMessage(message);
  }

  function handleClose({code}) {
    const wasPaused = status === 'paused';
    disconnect();
    if (!wasPaused) {
      failureCount += 1;
      setTimer(connect, getRetryDelayMs(failureCount, RECONNECT_DELAYS_MS));
    }
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
    }
  }

  return {connect, disconnect, reconnect, pause, sendKeepAlive};
}
