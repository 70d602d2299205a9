import {AxiosError} from 'axios';

/**
 * @typedef {object} Fault Without `status`, `delayMs` or `losesResponse`, the
 *   request never arrives.
 * @property {string} [path] Every path when omitted.
 * @property {number} [afterCount] Requests that pass first.
 * @property {number} [count] Requests affected; all when omitted.
 * @property {number} [status] Answered without handling the request.
 * @property {string} [code] The error code for `status`.
 * @property {number} [delayMs] Delays the response; past the request's timeout
 *   it is lost.
 * @property {boolean} [losesResponse] The request is handled, but not answered.
 */

/** An axios adapter over `handleRequest` that injects network faults. */
export function createFaultyTransport({clock, handleRequest, isReachable}) {
  const requests = [];
  let faults = [];

  function takeFault(path) {
    const fault = faults.find(
      candidate => candidate.count > 0 && (candidate.path ?? path) === path,
    );
    if (!fault || fault.afterCount-- > 0) {
      return null;
    }
    fault.count -= 1;
    return fault;
  }

  async function getFaultyResponse(fault, request, timeoutMs) {
    const {status, code = 'internal', delayMs, losesResponse} = fault;
    if (status) {
      return {status, body: {code, message: `injected status ${status}`}};
    }
    const response =
      (delayMs || losesResponse) && (await handleRequest(request));
    if (!delayMs) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    await new Promise(resolve =>
      clock.setTimeout(resolve, Math.min(delayMs, timeoutMs)),
    );
    if (delayMs >= timeoutMs) {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
    }
    return response;
  }

  async function httpTransport(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
      sentAtMs: clock.getTime(),
    };
    requests.push(request);
    const fault = isReachable() ? takeFault(request.path) : {};
    const {status = 200, body} = await (fault
      ? getFaultyResponse(fault, request, config.timeout)
      : handleRequest(request));

    const response = {status, data: JSON.stringify(body), headers: {}, config};
    if (!config.validateStatus(status)) {
      throw new AxiosError(`status ${status}`, undefined, config, {}, response);
    }
    return response;
  }

  return {
    httpTransport,
    requests,
    /** @param {Fault} [fault] */
    failRequests(fault) {
      faults.push({afterCount: 0, count: Infinity, ...fault});
    },
    clearFaults() {
      faults = [];
    },
  };
}
