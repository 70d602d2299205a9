/** The in-memory server's records, and `GET /changes` over them. */
export function createChangeFeed({clock, pageSize}) {
  // Ordered by version: a changed record is deleted and inserted again.
  const changesByKey = new Map();
  let lastVersion = 0;
  let generation = 1;

  function saveChange(entity, id, fields) {
    const version = ++lastVersion;
    const updatedAt = new Date(clock.getTime()).toISOString();
    const record = fields ? {updatedAt, ...fields, version} : null;
    changesByKey.delete(`${entity}/${id}`);
    changesByKey.set(`${entity}/${id}`, {entity, id, record, version});
  }

  const getRecord = (entity, id) =>
    changesByKey.get(`${entity}/${id}`)?.record ?? undefined;

  const getRecords = entity =>
    [...changesByKey.values()]
      .filter(change => change.entity === entity && change.record)
      .map(change => change.record);

  function isVisible(record, userId) {
    const ownerId = record?.userId ?? record?.assigneeId ?? userId;
    return ownerId === userId || getRecord('user', userId).role !== 'employee';
  }

  function getPage(userId, cursor = '') {
    const [cursorGeneration, cursorVersion] = cursor.split('.').map(Number);
    const requiresReset = cursorGeneration !== generation;
    const afterVersion = requiresReset ? 0 : cursorVersion;
    const remainingChanges = [...changesByKey.values()].filter(
      ({record, version}) =>
        version > afterVersion && isVisible(record, userId),
    );
    const changes = remainingChanges.slice(0, pageSize);
    const hasMore = remainingChanges.length > pageSize;
    return {
      changes: changes.map(({entity, id, record}) => ({entity, id, record})),
      cursor: `${generation}.${hasMore ? changes.at(-1).version : lastVersion}`,
      hasMore,
      requiresReset,
    };
  }

  function invalidateCursors() {
    generation += 1;
    // Only a phone with an older cursor could need a deletion.
    for (const [key, {record}] of changesByKey) {
      if (!record) {
        changesByKey.delete(key);
      }
    }
  }

  return {saveChange, getRecord, getRecords, getPage, invalidateCursors};
}
