import {serializeError} from '../../api/apiError';
import {baseApi} from '../baseApi';
import {selectUserId} from '../selectors/session';

// A photo's bytes never change, so any copy on the phone saves a download.
async function getPhotoUri({photoId, size}, {extra, getState}) {
  const {adapters, downloadFile} = extra;
  const userId = selectUserId(getState());
  const fileName = `${photoId}-${size}.jpg`;
  return (
    (await adapters.files.getPhotoUri(userId, photoId)) ??
    (await adapters.files.getDownloadUri(userId, fileName)) ??
    (await downloadFile({fileName, path: `/photos/${photoId}?size=${size}`}))
  );
}

export const photosApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Takes `{photoId, size: 'thumbnail' | 'full'}`; the data is a local URI. */
    getPhotoUri: build.query({
      queryFn: (argument, api) =>
        getPhotoUri(argument, api).then(
          uri => ({data: uri}),
          error => ({error: serializeError(error)}),
        ),
    }),
  }),
});
