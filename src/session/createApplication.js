import {applyLanguage} from '../i18n';
import {createDeviceStorage} from '../storage/createDeviceStorage';
import {createJsonStorage} from '../storage/createJsonStorage';
import {createAccountManager} from './createAccountManager';
import {createApplicationState} from './createApplicationState';

/**
 * The app without its screens: sign-in, the user's session and the preferences.
 * It starts restoring the stored session at once.
 *
 * @param {import('../native/adapterTypes').Adapters} adapters
 */
export function createApplication(adapters) {
  const {crashReporter, keychain, locale, storage} = adapters;
  const {getState, setState, subscribe} = createApplicationState();
  const jsonStorage = createJsonStorage(storage);
  const deviceStorage = createDeviceStorage({jsonStorage, keychain});
  const {
    restoreAccount,
    replaceAccount,
    updateMembership,
    closeAccount,
    getAuthApi,
  } = createAccountManager({adapters, jsonStorage, deviceStorage, setState});
  // Outside React, because a headless start shows the tracking notification.
  subscribe(() =>
    applyLanguage(getState().preferences.language, locale.languageTag),
  );
  let restoration = loadStoredState();

  async function loadStoredState() {
    try {
      const preferences = await deviceStorage.loadPreferences();
      setState({preferences: {...getState().preferences, ...preferences}});
      await restoreAccount();
    } catch (error) {
      crashReporter.reportError(error);
      setState({status: 'unavailable'});
    }
  }

  /** Resolves when `status` has left `loading`. Retries from `unavailable`. */
  function restoreSession() {
    if (getState().status === 'unavailable') {
      setState({status: 'loading'});
      restoration = loadStoredState();
    }
    return restoration;
  }

  /** Signs in with the response of `POST /auth/verify`. */
  async function startSession({token, user, invitations = []}, email) {
    await restoration;
    await replaceAccount({
      token,
      userId: user?.id ?? null,
      email: user?.email ?? email,
      invitations,
    });
  }

  async function signOut() {
    // Signing out works offline; the server's session then expires when idle.
    getAuthApi()
      .deleteSession()
      .catch(() => {});
    await closeAccount();
  }

  async function setPreferences(changes) {
    const preferences = {...getState().preferences, ...changes};
    setState({preferences});
    await deviceStorage.savePreferences(preferences);
  }

  return {
    getState,
    subscribe,
    restoreSession,
    startSession,
    requestCode: (email, language) => getAuthApi().requestCode(email, language),
    verifyCode: async (email, code) =>
      startSession(await getAuthApi().verifyCode(email, code), email),
    createCompany: fields =>
      updateMembership(authApi => authApi.createCompany(fields)),
    acceptInvitation: id =>
      updateMembership(authApi => authApi.acceptInvitation(id)),
    refreshInvitations: () =>
      updateMembership(authApi => authApi.fetchMembership()),
    signOut,
    setPreferences,
  };
}
