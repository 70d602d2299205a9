/** The photo directory and the download cache of the files adapter, in memory. */
export function createFakeFiles() {
  const paths = new Set();
  const listPaths = directory =>
    [...paths].filter(path => path.startsWith(directory));
  const deleteDirectory = async directory =>
    listPaths(directory).forEach(path => paths.delete(path));

  return {
    async savePhoto(userId, photoId) {
      paths.add(`photos/${userId}/${photoId}`);
    },
    listPhotoIds: async userId =>
      listPaths(`photos/${userId}/`).map(path => path.split('/').at(-1)),
    deleteAllPhotos: userId => deleteDirectory(`photos/${userId}/`),
    clearDownloads: userId => deleteDirectory(`downloads/${userId}/`),
  };
}
