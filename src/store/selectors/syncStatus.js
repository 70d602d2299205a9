import {MINUTE_MS} from '../../domain/time';

/** The server tolerates the same offset. */
export const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;
const PROBLEMS_BY_ERROR_CODE = {
  network: 'unreachable',
  storageFailed: 'storageFailed',
};

export const selectSyncStatus = state => state.syncStatus;

export const selectHasReplica = state => state.syncStatus.replicaId !== null;

export const selectCompletedPullCount = state =>
  state.syncStatus.completedPullCount;

export const selectIsSocketConnected = state =>
  state.syncStatus.isSocketConnected;

/**
 * Why the phone is not syncing. An unknown connectivity counts as online until
 * a request fails.
 *
 * @returns {'offline' | 'unreachable' | 'storageFailed' | 'serverError' | 'photosDelayed' | null}
 */
export function selectSyncProblem(state) {
  const {isConnected, lastError, hasUploadFailed} = state.syncStatus;
  if (isConnected === false) {
    return 'offline';
  }
  if (lastError) {
    return PROBLEMS_BY_ERROR_CODE[lastError.code] ?? 'serverError';
  }
  // A failed upload does not stop the initial download.
  return hasUploadFailed && selectHasReplica(state) ? 'photosDelayed' : null;
}

export const selectIsOffline = state =>
  ['offline', 'unreachable'].includes(selectSyncProblem(state));

/** Server time minus phone time. */
export const selectClockOffsetMs = state => state.syncStatus.clockOffsetMs ?? 0;

export const selectHasClockSkew = state =>
  Math.abs(selectClockOffsetMs(state)) > MAX_CLOCK_OFFSET_MS;
