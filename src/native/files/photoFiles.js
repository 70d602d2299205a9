import {
  convertUriToPath,
  createDirectory,
  deletePath,
  findFileUri,
} from './fileSystem';

const PHOTO_EXTENSION = '.jpg';

export function createPhotoFiles({fs}) {
  const getDirectory = userId => `${fs.dirs.DocumentDir}/photos/${userId}`;
  const getPath = (userId, photoId) =>
    `${getDirectory(userId)}/${photoId}${PHOTO_EXTENSION}`;

  return {
    async savePhoto(userId, photoId, sourceUri) {
      const path = getPath(userId, photoId);
      await createDirectory(fs, getDirectory(userId));
      // On iOS cp rejects an existing destination.
      await deletePath(fs, path);
      await fs.cp(convertUriToPath(sourceUri), path);
    },

    getPhotoUri: (userId, photoId) => findFileUri(fs, getPath(userId, photoId)),

    async listPhotoIds(userId) {
      const directory = getDirectory(userId);
      const fileNames = (await fs.exists(directory))
        ? await fs.ls(directory)
        : [];
      return fileNames.map(fileName => fileName.replace(PHOTO_EXTENSION, ''));
    },

    deletePhoto: (userId, photoId) => deletePath(fs, getPath(userId, photoId)),

    deleteAllPhotos: userId => deletePath(fs, getDirectory(userId)),
  };
}
