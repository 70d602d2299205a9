import axios, {AxiosError} from 'axios';

const SLOW_RESPONSE_DELAY_MS = 4000;
const ABNORMAL_CLOSE_CODE = 1006;

const sendRequest = axios.getAdapter('xhr');

const createNetworkError = config =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

// Chromium logs a warning when a real socket is closed while it connects.
function createRefusedSocket() {
  const socket = {close() {}};
  queueMicrotask(() => socket.onclose?.({code: ABNORMAL_CLOSE_CODE}));
  return socket;
}

/**
 * The browser's HTTP and WebSocket clients, failing as the device's
 * `isOffline` and `serverFault` settings say.
 */
export function createFaultyNetwork({clock, ioTracker, settings}) {
  const sockets = new Set();

  const waitFor = delayMs =>
    new Promise(resolve => clock.setTimeout(resolve, delayMs));
  const forwardRequest = config =>
    ioTracker.trackOperation(sendRequest(config));

  const transportsByFault = {
    async error(config) {
      const response = {status: 503, data: '', headers: {}, config};
      throw new AxiosError(
        'Request failed with status code 503',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    },
    async slow(config) {
      await waitFor(SLOW_RESPONSE_DELAY_MS);
      return forwardRequest(config);
    },
    async timeout(config) {
      await waitFor(config.timeout);
      throw new AxiosError(
        `timeout of ${config.timeout}ms exceeded`,
        AxiosError.ECONNABORTED,
        config,
      );
    },
    async lostResponse(config) {
      await forwardRequest(config);
      throw createNetworkError(config);
    },
    async responseTimeout(config) {
      await forwardRequest(config);
      return transportsByFault.timeout(config);
    },
  };

  function isServerUnreachable() {
    const {isOffline, serverFault} = settings.getState();
    return isOffline || ['error', 'timeout'].includes(serverFault);
  }

  settings.subscribe(() => {
    if (isServerUnreachable()) {
      sockets.forEach(socket => socket.close());
    }
  });

  return {
    async httpTransport(config) {
      const {isOffline, serverFault} = settings.getState();
      if (isOffline) {
        throw createNetworkError(config);
      }
      const transport = transportsByFault[serverFault] ?? forwardRequest;
      return transport(config);
    },

    openSocket(url) {
      if (isServerUnreachable()) {
        return createRefusedSocket();
      }
      const socket = new WebSocket(url);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      return socket;
    },
  };
}
