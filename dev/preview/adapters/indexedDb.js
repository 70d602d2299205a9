import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';

const TOKEN_KEY = 'token';

/** @returns {import('../../../src/native/adapterTypes').Storage} */
export function createIndexedDbStorage(databaseName, {trackOperation}) {
  const store = createStore(databaseName, 'values');

  return {
    getAllKeys: () => trackOperation(keys(store)),
    async getMany(requestedKeys) {
      const values = await trackOperation(getMany(requestedKeys, store));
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
