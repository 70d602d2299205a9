import {shallowEqual} from 'react-redux';
import {selectUploadablePhotos} from '../store/selectors/queue';
import {selectRecordsById} from '../store/selectors/records';
import {syncStatusChanged} from '../store/slices/syncStatus';
import {createPhotoPruner} from './createPhotoPruner';
import {createRetryLoop} from './createRetryLoop';
import {uploadPendingPhotos} from './uploadPendingPhotos';

const selectPhotoState = state => ({
  photosById: selectRecordsById(state, 'localPhoto'),
  uploadablePhotos: selectUploadablePhotos(state),
});

/**
 * Uploads and prunes photos whenever they change. It is separate from the sync
 * loop, so that a slow upload never delays a command.
 */
export function createPhotoLoop(context) {
  const {adapters, store} = context;
  const prunePhotos = createPhotoPruner(context);
  const setStatus = changes => store.dispatch(syncStatusChanged(changes));

  async function uploadPhotos() {
    setStatus({hasUploadFailed: false});
    try {
      await uploadPendingPhotos(context);
    } catch (error) {
      setStatus({hasUploadFailed: true});
      throw error;
    }
  }

  const retryLoop = createRetryLoop({
    clock: adapters.clock,
    runAttempt: () => uploadPhotos().finally(prunePhotos),
  });

  let previousPhotoState = selectPhotoState(store.getState());
  const unsubscribe = store.subscribe(() => {
    const photoState = selectPhotoState(store.getState());
    if (!shallowEqual(photoState, previousPhotoState)) {
      previousPhotoState = photoState;
      retryLoop.requestRun();
    }
  });

  return {
    uploadNow: retryLoop.runNow,
    dispose() {
      unsubscribe();
      retryLoop.dispose();
    },
  };
}
