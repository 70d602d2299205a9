import {isRetryableError, serializeError} from '../api/apiError';
import {postPhoto} from '../api/photos';
import {
  removeLocalRecords,
  saveLocalRecord,
} from '../store/commands/localRecords';
import {selectUploadablePhotos} from '../store/selectors/queue';

/**
 * Uploads each photo whose command is applied. Rejects when an upload should be
 * retried, after trying the others unless the server is unreachable.
 */
export async function uploadPendingPhotos(context) {
  let retryableError = null;
  for (const photo of selectUploadablePhotos(context.store.getState())) {
    try {
      await uploadPhoto(context, photo);
    } catch (error) {
      retryableError = error;
      if (error.code === 'network') {
        break;
      }
    }
  }
  if (retryableError) {
    throw retryableError;
  }
}

async function uploadPhoto({adapters, apiClient, store, userId}, photo) {
  const {id, kind, takenAt} = photo;
  const saveStatus = (status, lastError = null) =>
    store.dispatch(
      saveLocalRecord('localPhoto', {...photo, status, lastError}),
    );

  const uri = await adapters.files.getPhotoUri(userId, id);
  if (!uri) {
    const message = `photo ${id} has no file`;
    return saveStatus('failed', {code: 'photoFileMissing', message});
  }
  const file = await adapters.files.createMultipartPart({
    uri,
    name: `${id}.jpg`,
    type: 'image/jpeg',
  });

  try {
    await postPhoto(apiClient, {id, kind, takenAt, file});
  } catch (error) {
    if (isRetryableError(error)) {
      throw error;
    }
    // `notFound` means that no record on the server references the photo.
    return error.code === 'notFound'
      ? store.dispatch(removeLocalRecords('localPhoto', [id]))
      : saveStatus('failed', serializeError(error));
  }
  return saveStatus('uploaded');
}
