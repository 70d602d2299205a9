import {MINUTE_MS} from '../../domain/time';

const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

export const selectSyncStatus = state => state.syncStatus;

export const selectHasReplica = state => state.syncStatus.replicaId !== null;

export const selectCompletedPullCount = state =>
  state.syncStatus.completedPullCount;

export const selectIsSocketConnected = state =>
  state.syncStatus.isSocketConnected;

/** An unknown connectivity (`null`) counts as online until a request fails. */
export const selectIsOffline = ({syncStatus}) =>
  syncStatus.isConnected === false || syncStatus.lastError?.code === 'network';

/** Server time minus phone time. */
export const selectClockOffsetMs = state => state.syncStatus.clockOffsetMs ?? 0;

export const selectHasClockSkew = state =>
  Math.abs(selectClockOffsetMs(state)) > MAX_CLOCK_OFFSET_MS;
