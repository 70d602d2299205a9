import {CodedError} from '../domain/codedError';

/**
 * Stores JSON values. Calls run one at a time, in call order, which the
 * adapter does not guarantee. A failure rejects with the code `storageFailed`.
 *
 * @param {import('../native/adapterTypes').Storage} storage
 */
export function createJsonStorage(storage) {
  let lastOperation = Promise.resolve();

  function runInOrder(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation.catch(error => {
      throw new CodedError('storageFailed', error.message);
    });
  }

  return {
    getAllKeys: () => runInOrder(() => storage.getAllKeys()),

    /** Resolves to the values in the order of `keys`; `null` when absent. */
    getValues: keys =>
      runInOrder(async () => {
        const jsonValues = await storage.getMany(keys);
        return jsonValues.map(json => JSON.parse(json));
      }),

    /** Writes `[key, value]` entries in one transaction. */
    async setEntries(entries) {
      if (entries.length > 0) {
        const jsonByKey = Object.fromEntries(
          entries.map(([key, value]) => [key, JSON.stringify(value)]),
        );
        await runInOrder(() => storage.setMany(jsonByKey));
      }
    },

    async removeKeys(keys) {
      if (keys.length > 0) {
        await runInOrder(() => storage.removeMany(keys));
      }
    },

    removeMatchingKeys: predicate =>
      runInOrder(async () => {
        const keys = (await storage.getAllKeys()).filter(predicate);
        if (keys.length > 0) {
          await storage.removeMany(keys);
        }
      }),
  };
}
