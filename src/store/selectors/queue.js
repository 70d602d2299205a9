import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  isApplied,
  isLocationPoint,
  isPending,
  isRejected,
  listPhotoIds,
} from '../../domain/syncItems';
import {toTimeMs} from '../../domain/time';
import {createListSelector} from './createListSelector';
import {selectCommandItems, selectRecordList} from './records';

export const selectQueueItems = state => state.queue;

const selectLocalPhotos = state => selectRecordList(state, 'localPhoto');

const createFilterSelector = (selectList, predicate) =>
  createListSelector([selectList], list => list.filter(predicate));

export const selectPendingCommands = createFilterSelector(
  selectCommandItems,
  isPending,
);

export const selectRejectedCommands = createFilterSelector(
  selectCommandItems,
  isRejected,
);

/** Whether the user has ended `workDay` with a command that was rejected. */
export const selectHasRejectedEnd = (state, workDay) =>
  selectRejectedCommands(state).some(
    ({payload}) =>
      payload.id === workDay.id &&
      payload.action === 'end' &&
      toTimeMs(payload.endAt) >= toTimeMs(workDay.startAt),
  );

export const selectPendingPoints = createFilterSelector(
  selectQueueItems,
  item => isPending(item) && isLocationPoint(item),
);

export const selectRejectedPoints = createFilterSelector(
  selectQueueItems,
  item => isRejected(item) && isLocationPoint(item),
);

export const selectFailedPhotos = createFilterSelector(
  selectLocalPhotos,
  photo => photo.status === 'failed',
);

const selectUnsentPhotos = createFilterSelector(selectLocalPhotos, isPending);

const listPhotoIdsOnce = weakMapMemoize(listPhotoIds);

function excludeReferencedPhotos(photos, items) {
  const referencedIds = new Set(
    items.flatMap(item => listPhotoIdsOnce(item.payload)),
  );
  return photos.filter(photo => !referencedIds.has(photo.id));
}

/** Unsent photos, without those that a rejected command holds back. */
export const selectPendingPhotos = createListSelector(
  [selectUnsentPhotos, selectRejectedCommands],
  excludeReferencedPhotos,
);

/** Unsent photos whose command the server has applied. */
export const selectUploadablePhotos = createListSelector(
  [selectUnsentPhotos, selectCommandItems],
  (photos, items) =>
    excludeReferencedPhotos(
      photos,
      items.filter(item => !isApplied(item)),
    ),
);

export const selectPendingCount = state =>
  selectPendingCommands(state).length + selectPendingPhotos(state).length;

/** Rejected location points count as one, as the Sync screen shows them. */
export const selectFailedCount = state =>
  selectRejectedCommands(state).length +
  selectFailedPhotos(state).length +
  Math.min(selectRejectedPoints(state).length, 1);
