const service = 'com.fieldstride.app.session';

/** @returns {import('./adapterTypes').Keychain} */
export function createKeychain(Keychain) {
  return {
    async getToken() {
      const credentials = await Keychain.getGenericPassword({service});
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      // The tracker syncs while the phone is locked, so a read must not prompt.
      const result = await Keychain.setGenericPassword('token', token, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error('setGenericPassword resolved false');
      }
    },

    async removeToken() {
      await Keychain.resetGenericPassword({service});
    },
  };
}
