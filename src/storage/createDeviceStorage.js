import {v4 as uuidv4} from 'uuid';
import {
  ACCOUNT_KEY,
  DEVICE_ID_KEY,
  getUserPrefixes,
  isRemovedAtSignOut,
  PREFERENCES_KEY,
  REPLICA_POINTER_KEY,
} from './storageKeys';

/**
 * @typedef {object} Account
 * @property {string} token
 * @property {string} email
 * @property {string | null} userId `null` until the account joins a company.
 * @property {object[]} invitations
 */

/** Persists what belongs to the installation: its id, preferences and account. */
export function createDeviceStorage({jsonStorage, keychain}) {
  async function removeAccountData() {
    // A partly removed replica must never be loaded, so its pointer goes first.
    await jsonStorage.removeKeys([REPLICA_POINTER_KEY, ACCOUNT_KEY]);
    await jsonStorage.removeMatchingKeys(isRemovedAtSignOut);
  }

  return {
    async loadDeviceId() {
      const [storedDeviceId] = await jsonStorage.getValues([DEVICE_ID_KEY]);
      if (storedDeviceId) {
        return storedDeviceId;
      }
      const deviceId = uuidv4();
      await jsonStorage.setEntries([[DEVICE_ID_KEY, deviceId]]);
      return deviceId;
    },

    async loadPreferences() {
      const [preferences] = await jsonStorage.getValues([PREFERENCES_KEY]);
      return preferences;
    },

    savePreferences: preferences =>
      jsonStorage.setEntries([[PREFERENCES_KEY, preferences]]),

    /**
     * Ignores a token without an account entry, which an interrupted sign-in
     * or, on iOS, an earlier installation leaves in the keychain.
     *
     * @returns {Promise<Account | null>}
     */
    async loadAccount() {
      const [account] = await jsonStorage.getValues([ACCOUNT_KEY]);
      const token = account && (await keychain.getToken());
      return token ? {...account, token} : null;
    },

    /**
     * The order of the writes ensures that no crash pairs one user's token
     * with another user's id, and so with their queue.
     *
     * @param {Account} account
     */
    async saveAccount({token, ...account}) {
      await removeAccountData();
      await keychain.setToken(token);
      await jsonStorage.setEntries([[ACCOUNT_KEY, account]]);
    },

    /** Either removal suffices to sign out, so neither waits for the other. */
    removeAccount: () =>
      Promise.all([removeAccountData(), keychain.removeToken()]),

    async eraseUser(userId) {
      const {userPrefix} = getUserPrefixes(userId);
      await jsonStorage.removeKeys([REPLICA_POINTER_KEY]);
      await jsonStorage.removeMatchingKeys(key => key.startsWith(userPrefix));
    },
  };
}
