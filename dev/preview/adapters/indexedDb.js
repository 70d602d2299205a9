import {createStore, set, values} from 'idb-keyval';

const TOKEN_KEY = 'token';

/**
 * A phone reads thousands of keys in a few SQLite queries, off the JavaScript
 * thread, whereas IndexedDB decodes each of its records on that thread. So one
 * record holds all the `[key, value]` entries of a write, with `null` for a
 * removal, and a launch replays the writes.
 *
 * @returns {import('../../../src/native/adapterTypes').Storage}
 */
export function createIndexedDbStorage(databaseName, {trackOperation}) {
  const store = createStore(`${databaseName}:writes`, 'writes');
  const valuesByKey = new Map();
  let writeCount = 0;

  function applyWrite(entries) {
    writeCount += 1;
    for (const [key, value] of entries) {
      if (value === null) {
        valuesByKey.delete(key);
      } else {
        valuesByKey.set(key, value);
      }
    }
  }

  let lastOperation = values(store).then(writes => writes.forEach(applyWrite));

  function runInOrder(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return trackOperation(result);
  }

  const saveWrite = entries =>
    runInOrder(async () => {
      await set(writeCount, entries, store);
      applyWrite(entries);
    });

  return {
    getAllKeys: () => runInOrder(() => [...valuesByKey.keys()]),
    getMany: keys =>
      runInOrder(() => keys.map(key => valuesByKey.get(key) ?? null)),
    setMany: newValuesByKey => saveWrite(Object.entries(newValuesByKey)),
    removeMany: keys => saveWrite(keys.map(key => [key, null])),
  };
}

/** @returns {import('../../../src/native/adapterTypes').Keychain} */
export function createStorageKeychain(storage) {
  return {
    getToken: async () => (await storage.getMany([TOKEN_KEY]))[0],
    setToken: token => storage.setMany({[TOKEN_KEY]: token}),
    removeToken: () => storage.removeMany([TOKEN_KEY]),
  };
}
