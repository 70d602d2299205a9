/**
 * @typedef {object} ApplicationState
 * @property {'loading' | 'unavailable' | 'signedOut' | 'needsCompany' | 'signedIn'} status
 *   `unavailable` means that storage or the keychain could not be read.
 * @property {string | null} signOutReason The code of the 401 that ended the
 *   last session.
 * @property {string | null} email
 * @property {object[]} invitations The choices in `needsCompany`.
 * @property {object | null} session Not null in `signedIn`.
 * @property {{language: string | null, theme: 'system' | 'light' | 'dark'}} preferences
 *   A `null` language follows the phone.
 */

export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  signOutReason: null,
  email: null,
  invitations: [],
  session: null,
};

/** An observable `ApplicationState`, in the shape of `useSyncExternalStore`. */
export function createApplicationState() {
  const listeners = new Set();
  let state = {
    ...SIGNED_OUT_STATE,
    status: 'loading',
    preferences: {language: null, theme: 'system'},
  };

  return {
    getState: () => state,
    setState(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
