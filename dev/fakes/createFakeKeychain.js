export function createFakeKeychain() {
  let token = null;
  let isReadable = true;

  return {
    async getToken() {
      if (!isReadable) {
        throw new Error('keychain is locked');
      }
      return token;
    },
    async setToken(newToken) {
      token = newToken;
    },
    async removeToken() {
      token = null;
    },
    /** An iPhone's keychain is unreadable from boot until the first unlock. */
    setReadable(value) {
      isReadable = value;
    },
  };
}
