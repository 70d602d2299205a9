import axios from 'axios';

const PHOTO_DIRECTORY = 'file:///documents/photos';
const CACHE_DIRECTORY = 'file:///cache';

const getPhotoPath = (userId, photoId = '') =>
  `${PHOTO_DIRECTORY}/${userId}/${photoId}`;
const getDownloadPath = (userId, fileName = '') =>
  `${CACHE_DIRECTORY}/downloads/${userId}/${fileName}`;

/**
 * An in-memory files adapter. Downloads go through `httpTransport`.
 * `writeCacheFile` stands for the camera, and `purgeCache` for the system.
 */
export function createFakeFiles({httpTransport}) {
  const contentsByUri = new Map();

  const findFileUri = uri => (contentsByUri.has(uri) ? uri : null);
  const listUris = directory =>
    [...contentsByUri.keys()].filter(uri => uri.startsWith(directory));

  function readFile(uri) {
    if (!contentsByUri.has(uri)) {
      throw new Error(`ENOENT: ${uri} does not exist`);
    }
    return contentsByUri.get(uri);
  }

  async function deleteDirectory(directory) {
    listUris(directory).forEach(uri => contentsByUri.delete(uri));
  }

  return {
    async savePhoto(userId, photoId, sourceUri) {
      contentsByUri.set(getPhotoPath(userId, photoId), readFile(sourceUri));
    },
    getPhotoUri: async (userId, photoId) =>
      findFileUri(getPhotoPath(userId, photoId)),
    listPhotoIds: async userId =>
      listUris(getPhotoPath(userId)).map(uri => uri.split('/').at(-1)),
    async deletePhoto(userId, photoId) {
      contentsByUri.delete(getPhotoPath(userId, photoId));
    },
    deleteAllPhotos: userId => deleteDirectory(getPhotoPath(userId)),
    createMultipartPart: async ({uri, name, type}) =>
      new File([readFile(uri)], name, {type}),
    async downloadFile({userId, fileName, url, token, signal}) {
      const response = await axios.get(url, {
        adapter: httpTransport,
        headers: {Authorization: `Bearer ${token}`},
        signal,
      });
      const uri = getDownloadPath(userId, fileName);
      contentsByUri.set(uri, response.data);
      return uri;
    },
    getDownloadUri: async (userId, fileName) =>
      findFileUri(getDownloadPath(userId, fileName)),
    clearDownloads: userId => deleteDirectory(getDownloadPath(userId)),
    pickDocument: async () => null,

    writeCacheFile(fileName, contents) {
      const uri = `${CACHE_DIRECTORY}/${fileName}`;
      contentsByUri.set(uri, contents);
      return uri;
    },
    purgeCache: () => deleteDirectory(CACHE_DIRECTORY),
  };
}
