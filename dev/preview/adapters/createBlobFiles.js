import axios from 'axios';

const getPhotoPath = (userId, photoId = '') => `photos/${userId}/${photoId}`;
const getDownloadPath = (userId, fileName = '') =>
  `downloads/${userId}/${fileName}`;

const readBlob = async uri => (await fetch(uri)).blob();

function pickDocument() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.xlsx';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      const {name, type, size: sizeBytes} = file;
      resolve({uri: URL.createObjectURL(file), name, type, sizeBytes});
    };
    input.click();
  });
}

/**
 * Files are Blobs in `storage`, keyed by path; their URIs are object URLs.
 *
 * @returns {import('../../../src/native/adapterTypes').Files}
 */
export function createBlobFiles({storage, httpTransport}) {
  // As on a phone, an unchanged file keeps its URI.
  const urisByPath = {};

  async function writeFile(path, blob) {
    await storage.setMany({[path]: blob});
    delete urisByPath[path];
  }

  async function getFileUri(path) {
    const [blob] = await storage.getMany([path]);
    if (!blob) {
      return null;
    }
    urisByPath[path] ??= URL.createObjectURL(blob);
    return urisByPath[path];
  }

  async function listPaths(directory) {
    const paths = await storage.getAllKeys();
    return paths.filter(path => path.startsWith(directory));
  }

  async function deleteDirectory(directory) {
    await storage.removeMany(await listPaths(directory));
  }

  async function downloadBlob({url, token, signal}) {
    try {
      const response = await axios.get(url, {
        adapter: httpTransport,
        headers: {Authorization: `Bearer ${token}`},
        responseType: 'blob',
        signal,
      });
      return response.data;
    } catch (error) {
      if (error.response?.data?.type === 'application/json') {
        error.response.data = JSON.parse(await error.response.data.text());
      }
      throw error;
    }
  }

  return {
    async savePhoto(userId, photoId, sourceUri) {
      await writeFile(getPhotoPath(userId, photoId), await readBlob(sourceUri));
    },
    getPhotoUri: (userId, photoId) => getFileUri(getPhotoPath(userId, photoId)),
    async listPhotoIds(userId) {
      const paths = await listPaths(getPhotoPath(userId));
      return paths.map(path => path.split('/').at(-1));
    },
    deletePhoto: (userId, photoId) =>
      storage.removeMany([getPhotoPath(userId, photoId)]),
    deleteAllPhotos: userId => deleteDirectory(getPhotoPath(userId)),
    createMultipartPart: async ({uri, name, type}) =>
      new File([await readBlob(uri)], name, {type}),
    async downloadFile({userId, fileName, ...request}) {
      const path = getDownloadPath(userId, fileName);
      await writeFile(path, await downloadBlob(request));
      return getFileUri(path);
    },
    getDownloadUri: (userId, fileName) =>
      getFileUri(getDownloadPath(userId, fileName)),
    clearDownloads: userId => deleteDirectory(getDownloadPath(userId)),
    pickDocument,
  };
}
