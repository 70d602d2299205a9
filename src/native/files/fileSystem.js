export function convertPathToUri(path) {
  return `file://${encodeURI(path)}`;
}

export function convertUriToPath(uri) {
  return decodeURI(uri.replace('file://', ''));
}

export async function findFileUri(fs, path) {
  return (await fs.exists(path)) ? convertPathToUri(path) : null;
}

export async function deletePath(fs, path) {
  try {
    await fs.unlink(path);
  } catch (error) {
    // On Android unlink rejects an absent path, without a specific error code.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

export async function createDirectory(fs, path) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}
