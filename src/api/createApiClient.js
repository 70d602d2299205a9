import axios from 'axios';
import {ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} ApiOptions
 * @property {import('../native/adapterTypes').Adapters} adapters
 * @property {string} [token]
 * @property {AbortSignal} [signal] Once it aborts, every request rejects, even
 *   one whose response has already been sent.
 * @property {(error: ApiError) => void} [onUnauthorized]
 */

/**
 * Creates an axios instance that rejects with `ApiError`.
 *
 * @param {ApiOptions} options
 */
export function createApiClient(options) {
  const {adapters, token, signal} = options;
  const apiClient = axios.create({
    adapter: adapters.httpTransport,
    baseURL: adapters.config.apiBaseUrl,
    headers: {
      // The server ignores it, and axios's default costs 0.5 MB a month.
      Accept: false,
      Authorization: token && `Bearer ${token}`,
    },
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  apiClient.interceptors.response.use(null, createErrorHandler(options));
  return apiClient;
}

/**
 * Creates a function that downloads an API path into the user's cache and
 * resolves to the local URI, or rejects with `ApiError`.
 *
 * @param {ApiOptions & {userId: string}} options
 */
export function createFileDownloader(options) {
  const {adapters, userId, token, signal} = options;
  return ({fileName, path}) => {
    const url = adapters.config.apiBaseUrl + path;
    return adapters.files
      .downloadFile({userId, fileName, url, token, signal})
      .catch(createErrorHandler(options));
  };
}

function createErrorHandler({signal, onUnauthorized}) {
  return cause => {
    const error = new ApiError(cause);
    if (error.status === 401 && !signal?.aborted) {
      onUnauthorized?.(error);
    }
    throw error;
  };
}
