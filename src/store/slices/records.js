import {createSlice, original} from '@reduxjs/toolkit';
import {LOCAL_ENTITIES} from '../../constants/entities';
import {applyItems} from '../../domain/commands/applyCommand';
import {itemsConfirmed} from './queue';

/**
 * `{[entity]: {[id]: record}}`: the replica, the local records and the paged
 * records, without the queue's commands. A record that the feed does not carry
 * has `isPaged` and exists in memory only.
 */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    recordsChanged(tables, {payload: changes}) {
      applyChanges(tables, changes);
    },

    replicaReplaced(tables, {payload: {changes}}) {
      const newTables = {};
      for (const entity of LOCAL_ENTITIES) {
        newTables[entity] = original(tables)[entity];
      }
      applyChanges(newTables, changes);
      return newTables;
    },

    pageReceived(tables, {payload: {entity, records}}) {
      const table = (tables[entity] ??= {});
      for (const record of records) {
        const storedRecord = table[record.id] ?? {isPaged: true};
        if (record.version > (storedRecord.version ?? 0)) {
          table[record.id] = {...storedRecord, ...record};
        }
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(itemsConfirmed, (tables, {payload: items}) => {
      applyItemsToPagedRecords(tables, items);
    });
  },
});

// No pull delivers the result of a command on a record outside the feed.
function applyItemsToPagedRecords(tables, items) {
  const pagedItems = items.filter(
    ({entity, payload}) => original(tables)[entity]?.[payload.id]?.isPaged,
  );
  for (const entity of new Set(pagedItems.map(item => item.entity))) {
    const table = original(tables)[entity];
    for (const record of Object.values(applyItems(entity, table, pagedItems))) {
      if (record !== table[record.id]) {
        tables[entity][record.id] = {...record, isPaged: true};
      }
    }
  }
}

function applyChanges(tables, changes) {
  for (const {entity, id, record} of changes) {
    const table = (tables[entity] ??= {});
    const isOutdated = record?.version < table[id]?.version;
    if (!record) {
      delete table[id];
    } else if (!isOutdated) {
      table[id] = record;
    }
  }
}

export const {pageReceived, recordsChanged, replicaReplaced} =
  recordsSlice.actions;
