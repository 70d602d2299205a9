import {
  createStore,
  delMany,
  entries,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';

const TOKEN_KEY = 'token';
// A phone reads many keys in one query. IndexedDB takes a request per key, so
// above this count one request for the whole store is faster.
const MAX_KEYED_READ_COUNT = 100;

/** @returns {import('../../../src/native/adapterTypes').Storage} */
export function createIndexedDbStorage(databaseName, {trackOperation}) {
  const store = createStore(databaseName, 'values');

  async function readValues(requestedKeys) {
    if (requestedKeys.length <= MAX_KEYED_READ_COUNT) {
      return getMany(requestedKeys, store);
    }
    const valuesByKey = new Map(await entries(store));
    return requestedKeys.map(key => valuesByKey.get(key));
  }

  return {
    getAllKeys: () => trackOperation(keys(store)),
    async getMany(requestedKeys) {
      const values = await trackOperation(readValues(requestedKeys));
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: valuesByKey =>
      trackOperation(setMany(Object.entries(valuesByKey), store)),
    removeMany: removedKeys => trackOperation(delMany(removedKeys, store)),
  };
}

/** @returns {import('../../../src/native/adapterTypes').Keychain} */
export function createStorageKeychain(storage) {
  return {
    getToken: async () => (await storage.getMany([TOKEN_KEY]))[TOKEN_KEY],
    setToken: token => storage.setMany({[TOKEN_KEY]: token}),
    removeToken: () => storage.removeMany([TOKEN_KEY]),
  };
}
