import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {applyItems} from '../../domain/commands/applyCommand';
import {selectRecordsById} from '../selectors/records';
import {itemsConfirmed} from './queue';

/**
 * The results of the `attentionItem` commands that have left the queue. Without
 * them, a dismissed item would reappear until the list is fetched again.
 */
export const dismissalsSlice = createSlice({
  name: 'dismissals',
  initialState: {},
  extraReducers: builder => {
    builder.addCase(itemsConfirmed, (dismissals, {payload: items}) =>
      applyItems('attentionItem', original(dismissals), items),
    );
  },
});

/** `{isDismissed}` by attention item id, from confirmed and queued commands. */
export const selectDismissals = createSelector(
  [
    dismissalsSlice.selectSlice,
    state => selectRecordsById(state, 'attentionItem'),
  ],
  (confirmed, queued) => ({...confirmed, ...queued}),
);
