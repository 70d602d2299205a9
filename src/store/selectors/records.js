import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  applyCommand,
  applyItems,
  listSourceEntities,
} from '../../domain/commands/applyCommand';
import {isLocationPoint, isPending, isRejected} from '../../domain/syncItems';
import {createListSelector} from './createListSelector';

const EMPTY_TABLE = {};

// Each command runs once per input record, so a repeated fold is cheap and
// returns the same object for every record that did not change.
const applyCommandOnce = weakMapMemoize(applyCommand);

/** The queue without its location points, which change no record. */
export const selectCommandItems = createListSelector(
  [state => state.queue],
  queue => queue.filter(item => !isLocationPoint(item)),
);

/** The records as the server last sent them. */
export const selectConfirmedRecordsById = (state, entity) =>
  state.records[entity] ?? EMPTY_TABLE;

// Each entity has its own selectors, so a change to one recomputes no other.
const getEntitySelectors = weakMapMemoize(entity => {
  const sourceEntities = listSourceEntities(entity);
  const selectSourceItems = createListSelector([selectCommandItems], items =>
    items.filter(item => sourceEntities.includes(item.entity)),
  );
  const selectFoldedItems = createListSelector(
    [selectSourceItems],
    items => items.filter(item => !isRejected(item)),
    (left, right) => left.payload === right.payload,
  );
  const selectById = createSelector(
    [state => selectConfirmedRecordsById(state, entity), selectFoldedItems],
    (recordsById, items) =>
      items.length > 0
        ? applyItems(entity, recordsById, items, applyCommandOnce)
        : recordsById,
  );
  return {
    selectById,
    selectList: createSelector([selectById], Object.values),
    selectPendingIds: createSelector(
      [selectSourceItems],
      items => new Set(items.filter(isPending).map(item => item.payload.id)),
    ),
  };
});

/** The confirmed records of `entity` with the queued commands applied. */
export const selectRecordsById = (state, entity) =>
  getEntitySelectors(entity).selectById(state);

/** The values of `selectRecordsById`, in no particular order. */
export const selectRecordList = (state, entity) =>
  getEntitySelectors(entity).selectList(state);

export const selectRecord = (state, entity, id) =>
  selectRecordsById(state, entity)[id];

/** Whether the record has a command that the server has not yet answered. */
export const selectIsRecordPending = (state, entity, id) =>
  getEntitySelectors(entity).selectPendingIds(state).has(id);

export const selectUserValue = (state, name) =>
  selectRecord(state, 'userValue', name)?.value;
