import {convertPathToUri, deletePath, findFileUri} from './fileSystem';

// On Android a download to a file has no read timeout of its own.
const DOWNLOAD_TIMEOUT_MS = 120_000;

async function createStatusError(response) {
  const {status} = response.info();
  // A proxy's error page is not JSON.
  const data = await response.json().catch(() => null);
  return Object.assign(new Error(`Download failed with status ${status}`), {
    response: {status, data},
  });
}

export function createDownloads(BlobUtil, clock) {
  const {fs} = BlobUtil;
  const getDirectory = userId => `${fs.dirs.CacheDir}/downloads/${userId}`;
  const downloadsByPath = new Map();

  async function fetchToPath(path, {url, token, signal}) {
    if (signal?.aborted) {
      throw new Error('signal was aborted before the download started');
    }
    const task = BlobUtil.config({path}).fetch('GET', url, {
      Authorization: `Bearer ${token}`,
    });
    const cancelTask = () => task.cancel();
    const timeoutId = clock.setTimeout(cancelTask, DOWNLOAD_TIMEOUT_MS);
    signal?.addEventListener('abort', cancelTask);
    try {
      // The library resolves, and writes the body to path, whatever the status.
      const response = await task;
      if (response.info().status !== 200) {
        throw await createStatusError(response);
      }
    } finally {
      clock.clearTimeout(timeoutId);
      signal?.removeEventListener('abort', cancelTask);
    }
  }

  async function downloadToPath(path, request) {
    const partialPath = `${path}.partial`;
    try {
      await fetchToPath(partialPath, request);
      // On iOS mv rejects an existing destination.
      await deletePath(fs, path);
      await fs.mv(partialPath, path);
      return convertPathToUri(path);
    } finally {
      await deletePath(fs, partialPath);
    }
  }

  return {
    downloadFile({userId, fileName, ...request}) {
      const path = `${getDirectory(userId)}/${fileName}`;
      // Two rows can show the same thumbnail; concurrent writes would conflict.
      if (!downloadsByPath.has(path)) {
        const download = downloadToPath(path, request).finally(() =>
          downloadsByPath.delete(path),
        );
        downloadsByPath.set(path, download);
      }
      return downloadsByPath.get(path);
    },

    getDownloadUri: (userId, fileName) =>
      findFileUri(fs, `${getDirectory(userId)}/${fileName}`),

    clearDownloads: userId => deletePath(fs, getDirectory(userId)),
  };
}
