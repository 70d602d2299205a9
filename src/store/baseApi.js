import {createApi} from '@reduxjs/toolkit/query/react';
import {serializeError} from '../api/apiError';

// A response outlives its screen by a shift, to be shown again offline.
const CACHE_LIFETIME_SECONDS = 12 * 60 * 60;

async function sendRequest(axiosConfig, {extra}) {
  try {
    const response = await extra.apiClient.request(axiosConfig);
    return {data: response.data ?? null};
  } catch (error) {
    return {error: serializeError(error)};
  }
}

/** Each file of endpoints/ injects its own; `query` returns an axios config. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
