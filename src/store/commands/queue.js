import {v7 as uuidv7} from 'uuid';
import {
  findItemsWithDependents,
  isRejected,
  listPhotoIds,
} from '../../domain/syncItems';
import {selectQueueItems} from '../selectors/queue';
import {itemsRemoved, itemsUpdated} from '../slices/queue';
import {recordsChanged} from '../slices/records';
import {enqueueCommand} from './enqueueCommand';
import {removeLocalRecords, saveLocalRecord} from './localRecords';

export const updateItems =
  items =>
  async (dispatch, _getState, {userStorage}) => {
    if (items.length > 0) {
      await userStorage.saveItems(items);
      dispatch(itemsUpdated(items));
    }
  };

export const removeItems =
  items =>
  async (dispatch, _getState, {userStorage}) => {
    if (items.length > 0) {
      await userStorage.removeItems(items);
      dispatch(itemsRemoved(items));
    }
  };

/** Pushes and pulls at once. Resolves when the attempt ends; never rejects. */
export const syncNow = () => (_dispatch, _getState, services) =>
  services.syncNow();

/**
 * Queues rejected items again, with the rejected items that depend on them.
 * Each gets a new id, since the server repeats its result for a known one.
 */
export const retryItems = itemIds => async (dispatch, getState) => {
  const rejectedItems = selectQueueItems(getState()).filter(isRejected);
  const items = findItemsWithDependents(rejectedItems, itemIds).map(item => ({
    ...item,
    id: uuidv7(),
    status: 'pending',
    attempts: 0,
    lastError: null,
  }));
  await dispatch(updateItems(items));
  dispatch(syncNow());
};

export const retryPhoto = photo => async dispatch => {
  await dispatch(
    saveLocalRecord('localPhoto', {
      ...photo,
      status: 'pending',
      lastError: null,
    }),
  );
  dispatch(syncNow());
};

/** Deletes a failed photo, and tells the server not to expect its upload. */
export const discardPhoto = id => async dispatch => {
  // The command goes first: after a crash in between, the user discards again.
  await dispatch(enqueueCommand('photo', {action: 'discard', id}));
  await dispatch(removeLocalRecords('localPhoto', [id]));
};

/** Deletes rejected items, and the photos that were taken for them. */
export const discardItems =
  itemIds =>
  async (dispatch, getState, {userStorage}) => {
    const discardedIds = new Set(itemIds);
    const items = selectQueueItems(getState()).filter(
      item => isRejected(item) && discardedIds.has(item.id),
    );
    const photoDeletions = items
      .flatMap(item => listPhotoIds(item.payload))
      .map(id => ({entity: 'localPhoto', id, record: null}));
    await userStorage.removeItems(items, photoDeletions);
    // The photos go first: without their command they would upload at once.
    dispatch(recordsChanged(photoDeletions));
    dispatch(itemsRemoved(items));
  };
