import {createSlice, original} from '@reduxjs/toolkit';

// `original` avoids creating a draft for each of thousands of items.
function removeItems(queue, {payload: items}) {
  const sequences = new Set(items.map(item => item.sequence));
  return original(queue).filter(item => !sequences.has(item.sequence));
}

/** The persisted `SyncItem`s, ordered by `sequence`. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    itemEnqueued: (queue, {payload: item}) => [...original(queue), item],

    itemsUpdated(queue, {payload: items}) {
      const updates = new Map(items.map(item => [item.sequence, item]));
      return original(queue).map(item => updates.get(item.sequence) ?? item);
    },

    itemsRemoved: removeItems,

    /** A pull has completed since the server applied these items. */
    itemsConfirmed: removeItems,
  },
});

export const {itemEnqueued, itemsConfirmed, itemsRemoved, itemsUpdated} =
  queueSlice.actions;
