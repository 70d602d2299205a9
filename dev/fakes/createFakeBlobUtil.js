function createError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), {code});
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * An in-memory react-native-blob-util that fails wherever either platform does.
 * A download stays in `requests` until the test calls its `respond` or `interrupt`.
 */
export function createFakeBlobUtil(initialContents = {}) {
  const contentsByPath = new Map(Object.entries(initialContents));
  const directories = new Set([...contentsByPath.keys()].map(getParentPath));
  const requests = [];
  const hasPath = path => contentsByPath.has(path) || directories.has(path);

  function requirePath(path) {
    if (!hasPath(path)) {
      throw createError('ENOENT', path);
    }
  }

  function requireAbsentPath(path) {
    if (hasPath(path)) {
      throw createError('EEXIST', path);
    }
  }

  const fs = {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    exists: async path => hasPath(path),
    async mkdir(path) {
      requireAbsentPath(path);
      directories.add(path);
    },
    async ls(directory) {
      requirePath(directory);
      return [...contentsByPath.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1));
    },
    async cp(sourcePath, path) {
      requirePath(sourcePath);
      requirePath(getParentPath(path));
      requireAbsentPath(path);
      contentsByPath.set(path, contentsByPath.get(sourcePath));
    },
    async mv(sourcePath, path) {
      await fs.cp(sourcePath, path);
      await fs.unlink(sourcePath);
    },
    async unlink(rootPath) {
      requirePath(rootPath);
      for (const path of [...contentsByPath.keys(), ...directories]) {
        if (`${path}/`.startsWith(`${rootPath}/`)) {
          contentsByPath.delete(path);
          directories.delete(path);
        }
      }
    },
  };

  function startDownload(path, url, headers) {
    directories.add(getParentPath(path));
    contentsByPath.set(path, '');
    const request = {url, headers};
    requests.push(request);
    const task = new Promise((resolve, reject) => {
      request.interrupt = message => reject(new Error(message));
      request.respond = (status, body) => {
        contentsByPath.set(path, body);
        resolve({info: () => ({status}), json: async () => JSON.parse(body)});
      };
    });
    return Object.assign(task, {cancel: () => request.interrupt('canceled')});
  }

  return {
    fs,
    config: ({path}) => ({
      fetch: (method, url, headers) => startDownload(path, url, headers),
    }),
    requests,
    getContents: () => Object.fromEntries(contentsByPath),
  };
}
