import {CodedError} from '../domain/codedError';
import {getUserPrefixes, REPLICA_POINTER_KEY} from './storageKeys';

/**
 * @typedef {{entity: string, id: string, record: object | null}} RecordChange
 *   A `null` record is a deletion.
 * @typedef {{replicaId: string, cursor: string, pulledAtMs: number}} ReplicaPointer
 */

const getRecordKey = (prefix, {entity, id}) => `${prefix}${entity}/${id}`;

/**
 * Persists one user's queue, local records and replica, one key each. Once
 * `signal` aborts every write rejects, so an ended session leaves nothing
 * behind its cleanup.
 */
export function createUserStorage({jsonStorage, userId, signal}) {
  const {queuePrefix, localPrefix, replicasPrefix} = getUserPrefixes(userId);
  const getItemKey = item => queuePrefix + item.sequence;
  const getReplicaPrefix = replicaId => `${replicasPrefix}${replicaId}/`;
  let lastSequence = 0;

  function getWritableStorage() {
    if (signal.aborted) {
      throw new CodedError(
        'storageFailed',
        'cannot write: the session is disposed',
      );
    }
    return jsonStorage;
  }

  async function loadItems(allKeys) {
    const keys = allKeys.filter(key => key.startsWith(queuePrefix));
    const items = await jsonStorage.getValues(keys);
    return items.sort((left, right) => left.sequence - right.sequence);
  }

  async function loadTables(allKeys, prefix) {
    const keys = allKeys.filter(key => key.startsWith(prefix));
    const records = await jsonStorage.getValues(keys);
    const tables = {};
    keys.forEach((key, index) => {
      const entity = key.slice(prefix.length, key.indexOf('/', prefix.length));
      tables[entity] ??= {};
      tables[entity][records[index].id] = records[index];
    });
    return tables;
  }

  /** `otherEntries` commit together with the records, after the deletions. */
  async function saveChanges(prefix, changes, otherEntries = []) {
    const getKey = change => getRecordKey(prefix, change);
    const deletedKeys = changes.filter(({record}) => !record).map(getKey);
    const recordEntries = changes
      .filter(({record}) => record)
      .map(change => [getKey(change), change.record]);
    await getWritableStorage().removeKeys(deletedKeys);
    await getWritableStorage().setEntries([...recordEntries, ...otherEntries]);
  }

  return {
    /** Call it once, before any other method. */
    async loadUserData() {
      const allKeys = await jsonStorage.getAllKeys();
      const [pointer] = await jsonStorage.getValues([REPLICA_POINTER_KEY]);
      const items = await loadItems(allKeys);
      const localTables = await loadTables(allKeys, localPrefix);
      const replicaTables =
        pointer &&
        (await loadTables(allKeys, getReplicaPrefix(pointer.replicaId)));
      lastSequence = items.at(-1)?.sequence ?? 0;
      return {items, pointer, tables: {...replicaTables, ...localTables}};
    },

    allocateSequence: () => ++lastSequence,

    /** @param {RecordChange[]} localChanges Commit together with `items`. */
    saveItems: (items, localChanges = []) =>
      saveChanges(
        localPrefix,
        localChanges,
        items.map(item => [getItemKey(item), item]),
      ),

    /** @param {RecordChange[]} localDeletions Commit together with the removal. */
    removeItems: async (items, localDeletions = []) =>
      getWritableStorage().removeKeys([
        ...items.map(getItemKey),
        ...localDeletions.map(change => getRecordKey(localPrefix, change)),
      ]),

    saveLocalChanges: changes => saveChanges(localPrefix, changes),

    /** @param {ReplicaPointer} [pointer] Commits together with the records. */
    saveReplicaChanges: (replicaId, changes, pointer) =>
      saveChanges(
        getReplicaPrefix(replicaId),
        changes,
        pointer ? [[REPLICA_POINTER_KEY, pointer]] : [],
      ),

    /** Removes every replica of the user when `replicaId` is undefined. */
    removeReplicasExcept: async replicaId => {
      const retainedPrefix = getReplicaPrefix(replicaId);
      await getWritableStorage().removeMatchingKeys(
        key =>
          key.startsWith(replicasPrefix) && !key.startsWith(retainedPrefix),
      );
    },
  };
}
