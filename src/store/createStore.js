import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {baseApi} from './baseApi';
import {dismissalsSlice} from './slices/dismissals';
import {livePositionsSlice} from './slices/livePositions';
import {queueSlice} from './slices/queue';
import {recordsSlice} from './slices/records';
import {syncStatusSlice} from './slices/syncStatus';

const reducer = combineSlices(
  {session: (session = null) => session},
  baseApi,
  dismissalsSlice,
  livePositionsSlice,
  queueSlice,
  recordsSlice,
  syncStatusSlice,
);

/**
 * @param {object} options
 * @param {object} options.userData The result of `userStorage.loadUserData`.
 * @param {object} options.services The thunks' extra argument.
 */
export function createStore({userId, deviceId, userData, services}) {
  const {items, pointer, tables} = userData;
  // Immer would otherwise freeze every record during the first save.
  Object.values(tables).forEach(Object.freeze);

  return configureStore({
    reducer,
    preloadedState: {
      session: {userId, deviceId},
      queue: items,
      records: tables,
      syncStatus: {
        ...syncStatusSlice.getInitialState(),
        replicaId: pointer?.replicaId ?? null,
        lastSyncedAtMs: pointer?.pulledAtMs ?? null,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse the whole replica on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
