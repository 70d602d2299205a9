/** In-memory storage whose writes can be made to fail, as on a full disk. */
export function createFakeStorage() {
  const valuesByKey = new Map();
  let writeCount = 0;
  let maxWriteCount = Infinity;

  function countWrite() {
    if (writeCount >= maxWriteCount) {
      throw new Error('database or disk is full');
    }
    writeCount += 1;
  }

  return {
    // Sorted as text, like the index of the real storage.
    getAllKeys: async () => [...valuesByKey.keys()].sort(),

    getMany: async keys => keys.map(key => valuesByKey.get(key) ?? null),

    async setMany(entries) {
      countWrite();
      for (const [key, value] of Object.entries(entries)) {
        valuesByKey.set(key, value);
      }
    },

    async removeMany(keys) {
      countWrite();
      keys.forEach(key => valuesByKey.delete(key));
    },

    getWriteCount: () => writeCount,

    /** Fails every write after the next `afterCount`, until `restoreWrites`. */
    failWrites({afterCount = 0} = {}) {
      maxWriteCount = writeCount + afterCount;
    },

    restoreWrites() {
      maxWriteCount = Infinity;
    },
  };
}
