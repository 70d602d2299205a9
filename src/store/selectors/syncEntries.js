import {createSelector} from '@reduxjs/toolkit';
import {
  selectFailedPhotos,
  selectPendingCommands,
  selectPendingPhotos,
  selectPendingPoints,
  selectRejectedCommands,
  selectRejectedPoints,
} from './queue';

/**
 * One row of the Sync screen: a command, a photo, or all location points of
 * one status.
 *
 * @typedef {object} SyncEntry
 * @property {string} id
 * @property {'command' | 'photo' | 'points'} kind
 * @property {import('../../domain/syncItems').SyncItem[]} items Empty for a photo.
 * @property {object} [photo]
 * @property {boolean} isFailed
 * @property {{code: string} | null} lastError
 */

function createEntries({commands, photos, points, isFailed}) {
  const createItemEntry = (kind, items) => {
    const [{id, lastError}] = items;
    return {id, kind, items, isFailed, lastError};
  };
  const createPhotoEntry = photo => {
    const {id, lastError} = photo;
    return {id, kind: 'photo', items: [], photo, isFailed, lastError};
  };
  return [
    ...commands.map(item => createItemEntry('command', [item])),
    ...photos.map(createPhotoEntry),
    ...(points.length > 0 ? [createItemEntry('points', points)] : []),
  ];
}

/** Oldest first, so that a cause comes before the failures that follow from it. */
const selectFailedEntries = createSelector(
  [selectRejectedCommands, selectFailedPhotos, selectRejectedPoints],
  (commands, photos, points) =>
    createEntries({commands, photos, points, isFailed: true}),
);

const selectPendingEntries = createSelector(
  [selectPendingCommands, selectPendingPhotos, selectPendingPoints],
  (commands, photos, points) =>
    createEntries({
      commands: [...commands].reverse(),
      photos,
      points,
      isFailed: false,
    }),
);

/** @returns {SyncEntry[]} */
export const selectSyncEntries = createSelector(
  [selectFailedEntries, selectPendingEntries],
  (failedEntries, pendingEntries) => [...failedEntries, ...pendingEntries],
);
