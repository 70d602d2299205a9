import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {photosApi} from '../../store/endpoints/photos';

/** The icon of each status in which a photo has no image. */
export const MISSING_PHOTO_ICONS = {
  waiting: 'cloud-clock-outline',
  discarded: 'image-remove-outline',
  offline: 'cloud-off-outline',
  unavailable: 'image-off-outline',
};

const STATUSES_BY_ERROR_CODE = {
  photoNotUploaded: 'waiting',
  network: 'offline',
};

/**
 * Resolves a saved photo's `photoId` to a local URI, and tries again after each
 * pull. A photo that is still in a form has a `uri` instead.
 *
 * @param {'thumbnail' | 'full'} size
 * @returns {{status: 'ready' | 'loading' | keyof typeof MISSING_PHOTO_ICONS, uri?: string, retry?: () => void}}
 */
export function usePhotoSource({photoId, uri}, size) {
  const {data, error, refresh} = useOnlineQuery(
    photosApi.endpoints.getPhotoUri,
    {photoId, size},
    {skip: !photoId},
  );
  // On the owner's phone, `data` can still be the URI of the deleted file.
  if (error?.code === 'photoDiscarded') {
    return {status: 'discarded'};
  }
  if (uri ?? data) {
    return {status: 'ready', uri: uri ?? data};
  }
  if (photoId && !error) {
    return {status: 'loading'};
  }
  const status = STATUSES_BY_ERROR_CODE[error?.code] ?? 'unavailable';
  return {status, retry: refresh};
}
