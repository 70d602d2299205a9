import {createJsonStorage} from '../../src/storage/createJsonStorage';
import {createUserStorage} from '../../src/storage/createUserStorage';
import {createFakeFiles} from '../fakes/createFakeFiles';
import {createFakeKeychain} from '../fakes/createFakeKeychain';
import {createFakeStorage} from '../fakes/createFakeStorage';

export const DISK_ERROR_MESSAGE = 'injected disk error';

const READ_METHOD_PATTERN = /^(get|list|create)/;

const mapValues = (object, getValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(value, key)]),
  );

/** What outlives a phone's process: its storage, keychain and files. */
export function createDisk(random) {
  const adapters = {
    files: createFakeFiles({}),
    keychain: createFakeKeychain(),
    storage: createFakeStorage(),
  };
  let failureProbability = 0;
  let writeCountUntilCrash = Infinity;

  function wrapMethod(method, name, {isRunning, onCrash}) {
    const isWrite = !READ_METHOD_PATTERN.test(name);
    return async (...args) => {
      if (isRunning() && isWrite && writeCountUntilCrash-- === 0) {
        onCrash();
      }
      if (!isRunning()) {
        // Never settles, so that no code runs after a crash, not even a `catch`.
        return new Promise(() => {});
      }
      if (random.isBelow(failureProbability)) {
        throw new Error(DISK_ERROR_MESSAGE);
      }
      return method(...args);
    };
  }

  return {
    ...adapters,

    /** @param {{isRunning: () => boolean, onCrash: () => void}} appProcess */
    createAdapters: appProcess =>
      mapValues(adapters, adapter =>
        mapValues(adapter, (method, name) =>
          wrapMethod(method, name, appProcess),
        ),
      ),

    /** Reads what a launch would, without faults. */
    loadUserData: userId =>
      createUserStorage({
        jsonStorage: createJsonStorage(adapters.storage),
        userId,
      }).loadUserData(),

    setFailureProbability(probability) {
      failureProbability = probability;
    },

    crashAfterWrites(writeCount) {
      writeCountUntilCrash = writeCount;
    },
  };
}
