import assert from 'node:assert/strict';
import axios, {AxiosError} from 'axios';
import {waitForMacrotask} from '../fakes/waitForMacrotask';

const sendHttpRequest = axios.getAdapter('http');

const NO_RESPONSE = 0;

// `arrives`: the server handles the request now. `arrivesLate`: it handles a
// copy at a later step. `status` replaces the response.
const NETWORK_FAULTS = {
  lostRequest: {status: NO_RESPONSE},
  lostResponse: {arrives: true, status: NO_RESPONSE},
  delayedRequest: {arrivesLate: true, status: NO_RESPONSE},
  delayedDuplicate: {arrives: true, arrivesLate: true},
  status503: {status: 503},
  status504AfterCommit: {arrives: true, status: 504},
};

function settleRequest(config, response) {
  if (response.status === NO_RESPONSE) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  if (!config.validateStatus(response.status)) {
    throw new AxiosError('Request failed', undefined, config, {}, response);
  }
  return response;
}

/**
 * Carries the phones' requests to the real server. A request or response stays
 * in transit until `deliverMessages` picks it, so the seed alone decides the
 * interleaving.
 */
export function createNetwork({itemLog, random, trace}) {
  const messages = [];
  const delayedMessages = [];
  let faultProbability = random.pickItem([0.03, 0.1, 0.25]);

  const takeRandomMessage = list =>
    list.splice(random.getInteger(0, list.length - 1), 1)[0];

  const scheduleMessage = deliver =>
    new Promise(resolve => messages.push(async () => resolve(await deliver())));

  async function forwardRequest(source, config) {
    const response = await sendHttpRequest({
      ...config,
      // Compression takes much of an unoptimized server's time.
      headers: config.headers.concat({'Accept-Encoding': 'identity'}),
      maxRedirects: 0,
      proxy: false,
      signal: undefined,
      timeout: 0,
      validateStatus: null,
    });
    const description = `${config.method.toUpperCase()} ${config.url} -> ${response.status}`;
    trace.addLine(source, description);
    assert(
      response.status < 300 || response.status === 401,
      `${description} ${response.data}`,
    );
    if (config.url === '/sync' && response.status === 200) {
      JSON.parse(response.data).results.forEach(itemLog.addResult);
    }
    return response;
  }

  function pickFault(source, config) {
    if (!random.isBelow(faultProbability)) {
      return {arrives: true};
    }
    const name = random.pickItem(Object.keys(NETWORK_FAULTS));
    trace.addLine(source, `fault ${name} on ${config.url}`);
    trace.countEvent(`fault ${name}`);
    return NETWORK_FAULTS[name];
  }

  async function getResponse(source, config) {
    const {arrives, arrivesLate, status} = pickFault(source, config);
    if (arrivesLate) {
      delayedMessages.push(() => forwardRequest('delayed', config));
    }
    const response =
      arrives && (await scheduleMessage(() => forwardRequest(source, config)));
    return scheduleMessage(() => (status === undefined ? response : {status}));
  }

  return {
    /** Returns an axios adapter. */
    createTransport: (source, isOnline) => async config => {
      const response = isOnline() && (await getResponse(source, config));
      const isDelivered = response && isOnline();
      return settleRequest(
        config,
        isDelivered ? response : {status: NO_RESPONSE},
      );
    },

    /** Without `maxCount`, resolves when no phone awaits a response. */
    async deliverMessages(maxCount = Infinity) {
      await waitForMacrotask();
      for (let count = 0; count < maxCount && messages.length > 0; count++) {
        assert(count < 2000, 'the phones never stop sending requests');
        await takeRandomMessage(messages)();
        await waitForMacrotask();
      }
    },

    releaseDelayedMessages() {
      messages.push(...delayedMessages.splice(0));
    },

    stopFaults() {
      faultProbability = 0;
    },
  };
}
