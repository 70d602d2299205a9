// These statuses describe the request, not the records in it.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * A failed request. `code` is the server's error code, `serverError` for a
 * response without one, or `network` when no response arrived.
 */
export class ApiError extends Error {
  /** @param {import('axios').AxiosError<import('./schema').components['schemas']['ErrorBody']>} cause */
  constructor(cause) {
    const {response} = cause;
    super(response?.data?.message ?? cause.message);
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = response ? (response.data?.code ?? 'serverError') : 'network';
    this.field = response?.data?.field;
    this.details = response?.data?.details;
    this.retryAfterS = Number(response?.headers?.['retry-after']) || undefined;
  }
}

/** Whether the same request can succeed later. */
export function isRetryableError({status}) {
  const isClientError = status >= 400 && status < 500;
  return !isClientError || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Converts an error to a plain object for the store and for storage. */
export function serializeError({code = 'unknown', message, field, status}) {
  return {code, message, field, status};
}
