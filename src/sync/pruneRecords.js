import {
  EXPIRING_ENTITIES,
  isLocationPointExpired,
  isRecordExpired,
} from '../domain/retention';
import {removeLocalRecords} from '../store/commands/localRecords';
import {
  selectConfirmedRecordsById,
  selectIsRecordPending,
  selectRecordList,
} from '../store/selectors/records';
import {selectUserId} from '../store/selectors/session';
import {
  selectClockOffsetMs,
  selectSyncStatus,
} from '../store/selectors/syncStatus';
import {recordsChanged} from '../store/slices/records';

/**
 * Deletes expired records and location points from the phone. It must not run
 * concurrently with a pull, whose newer version of a record it could delete.
 */
export const pruneRecords =
  () =>
  async (dispatch, getState, {adapters, userStorage}) => {
    const state = getState();
    const timeMs = adapters.clock.getTime();
    // No pull restores a pruned record, so a wrong phone clock must not age it.
    const serverTimeMs = timeMs + selectClockOffsetMs(state);

    const deletions = EXPIRING_ENTITIES.flatMap(entity =>
      listExpiredRecords(state, entity, serverTimeMs).map(({id}) => ({
        entity,
        id,
        record: null,
      })),
    );
    const {replicaId} = selectSyncStatus(state);
    await userStorage.saveReplicaChanges(replicaId, deletions);
    dispatch(recordsChanged(deletions));

    const pointIds = selectRecordList(state, 'locationPoint')
      .filter(point => isLocationPointExpired(point, timeMs))
      .map(point => point.id);
    await dispatch(removeLocalRecords('locationPoint', pointIds));
  };

function listExpiredRecords(state, entity, timeMs) {
  const userId = selectUserId(state);
  return Object.values(selectConfirmedRecordsById(state, entity)).filter(
    record =>
      !record.isPaged &&
      isRecordExpired(entity, record, {userId, timeMs}) &&
      !selectIsRecordPending(state, entity, record.id),
  );
}
