import {createAuthApi} from '../api/auth';
import {createApiClient} from '../api/createApiClient';
import {SIGNED_OUT_STATE} from './createApplicationState';
import {createSession} from './createSession';

/**
 * Opens and closes the phone's one account, and its session once the account
 * belongs to a company.
 */
export function createAccountManager({
  adapters,
  jsonStorage,
  deviceStorage,
  setState,
}) {
  const {crashReporter, files} = adapters;
  /** @type {import('../storage/createDeviceStorage').Account | null} */
  let account = null;
  let session = null;
  let pendingCleanup = Promise.resolve();

  function handleUnauthorized(token, error) {
    if (token && token === account?.token) {
      closeAccount(error.code);
    }
  }

  async function openAccount(newAccount) {
    const {token, userId, email, invitations} = newAccount;
    account = newAccount;
    session =
      userId &&
      (await createSession({
        adapters,
        jsonStorage,
        deviceId: await deviceStorage.loadDeviceId(),
        userId,
        token,
        onUnauthorized: error => handleUnauthorized(token, error),
      }));
    setState({
      status: session ? 'signedIn' : 'needsCompany',
      signOutReason: null,
      email,
      invitations,
      session,
    });
  }

  async function disposeSession({userId, dispose}, signOutReason) {
    await dispose();
    if (signOutReason === 'accountErased') {
      await deviceStorage.eraseUser(userId);
      await files.deleteAllPhotos(userId);
    }
    await files.clearDownloads(userId);
  }

  // The token goes last: after a crash, its next 401 repeats the cleanup.
  async function removeAccountData(closedSession, signOutReason) {
    if (closedSession) {
      await disposeSession(closedSession, signOutReason).catch(
        crashReporter.reportError,
      );
    }
    await deviceStorage.removeAccount().catch(crashReporter.reportError);
  }

  /** Signs out at once. Resolves when the data is removed; never rejects. */
  function closeAccount(signOutReason = null) {
    const closedSession = session;
    account = null;
    session = null;
    setState({...SIGNED_OUT_STATE, signOutReason});
    pendingCleanup = Promise.all([
      pendingCleanup,
      removeAccountData(closedSession, signOutReason),
    ]);
    return pendingCleanup;
  }

  async function restoreAccount() {
    const storedAccount = await deviceStorage.loadAccount();
    await (storedAccount ? openAccount(storedAccount) : closeAccount());
  }

  async function replaceAccount(newAccount) {
    await (session ? closeAccount() : pendingCleanup);
    await deviceStorage.saveAccount(newAccount);
    await openAccount(newAccount);
  }

  function getAuthApi() {
    const token = account?.token;
    const onUnauthorized = error => handleUnauthorized(token, error);
    return createAuthApi(createApiClient({adapters, token, onUnauthorized}));
  }

  /** @param {(authApi: object) => Promise<object>} sendRequest Resolves to `{user, invitations?}`. */
  async function updateMembership(sendRequest) {
    const {token} = account;
    const {user, invitations = []} = await sendRequest(getAuthApi());
    // The user can sign out, or another request can sign in, in the meantime.
    if (token === account?.token && !account.userId) {
      await replaceAccount({...account, userId: user?.id ?? null, invitations});
    }
  }

  return {
    restoreAccount,
    replaceAccount,
    updateMembership,
    closeAccount,
    getAuthApi,
  };
}
