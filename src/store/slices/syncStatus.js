import {createAction, createSlice} from '@reduxjs/toolkit';
import {replicaReplaced} from './records';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    // The replica in use; null until the initial download completes.
    replicaId: null,
    downloadedRecordCount: 0,
    completedPullCount: 0,
    // A push has revealed a change that no pull has delivered yet.
    isReplicaOutdated: false,
    isSyncing: false,
    lastSyncedAtMs: null,
    lastError: null,
    nextAttemptAtMs: null,
    // A photo waits for its next attempt.
    hasUploadFailed: false,
    // Server time minus phone time; null until the first push.
    clockOffsetMs: null,
    isConnected: null,
    isSocketConnected: false,
  },
  reducers: {
    syncStatusChanged(status, {payload: changes}) {
      Object.assign(status, changes);
    },
    pullCompleted(status) {
      status.completedPullCount += 1;
      status.isReplicaOutdated = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(replicaReplaced, (status, {payload}) => {
      status.replicaId = payload.replicaId;
    });
  },
});

export const {pullCompleted, syncStatusChanged} = syncStatusSlice.actions;

/** The payload is the socket's `position` message. */
export const positionReceived = createAction('socket/positionReceived');
