import {isLocalPhotoExpired} from '../domain/retention';
import {removeLocalRecords} from '../store/commands/localRecords';
import {selectRecord, selectRecordList} from '../store/selectors/records';

/**
 * Creates the function that removes expired `localPhoto` records, and the files
 * whose record is gone.
 *
 * A file is saved just before its record, so the directory is listed only now,
 * when no save is in progress. Later files become known through their records.
 */
export function createPhotoPruner({adapters, store, userId}) {
  const {crashReporter, files} = adapters;
  const knownPhotoIds = new Set();
  const directoryListing = files
    .listPhotoIds(userId)
    .then(photoIds => photoIds.forEach(id => knownPhotoIds.add(id)))
    .catch(crashReporter.reportError);

  return async function prunePhotos() {
    await directoryListing;
    const photos = selectRecordList(store.getState(), 'localPhoto');
    photos.forEach(photo => knownPhotoIds.add(photo.id));

    const expiredIds = photos
      .filter(photo => isLocalPhotoExpired(photo, adapters.clock.getTime()))
      .map(photo => photo.id);
    if (expiredIds.length > 0) {
      await store.dispatch(removeLocalRecords('localPhoto', expiredIds));
    }

    for (const photoId of knownPhotoIds) {
      if (!selectRecord(store.getState(), 'localPhoto', photoId)) {
        await files.deletePhoto(userId, photoId);
        knownPhotoIds.delete(photoId);
      }
    }
  };
}
