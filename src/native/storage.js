// Android binds each key as an SQLite parameter; older versions allow 999.
const MAX_KEYS_PER_CALL = 500;

function splitIntoBatches(keys) {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_CALL));
  }
  return batches;
}

/** @returns {import('./adapterTypes').Storage} */
export function createStorage(createAsyncStorage) {
  // Unlike the library's default export, a named database has an atomic setMany.
  const database = createAsyncStorage('fieldstride');

  async function readBatch(keys) {
    const valuesByKey = await database.getMany(keys);
    return keys.map(key => valuesByKey[key] ?? null);
  }

  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const batches = await Promise.all(splitIntoBatches(keys).map(readBatch));
      return batches.flat();
    },

    setMany: valuesByKey => database.setMany(valuesByKey),

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
