import {createKeychain} from './keychain';

function createFakeLibrary(overrides) {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlock'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'NoAuth'},
    getGenericPassword: async ({service}) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      credentialsByService.set(service, {username, password});
      return {service};
    }),
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
    ...overrides,
  };
}

test('returns the stored token', async () => {
  const keychain = createKeychain(createFakeLibrary());

  await keychain.setToken('session.secret');

  expect(await keychain.getToken()).toBe('session.secret');
});

test('returns null after the token is removed', async () => {
  const keychain = createKeychain(createFakeLibrary());
  await keychain.setToken('session.secret');

  await keychain.removeToken();

  expect(await keychain.getToken()).toBeNull();
});

test('stores the token so that a locked phone can read it', async () => {
  const Keychain = createFakeLibrary();

  await createKeychain(Keychain).setToken('session.secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'token',
    'session.secret',
    expect.objectContaining({
      accessible: 'AfterFirstUnlock',
      storage: 'NoAuth',
    }),
  );
});

test('rejects a failed read instead of reporting an absent token', async () => {
  const getGenericPassword = () =>
    Promise.reject(new Error('Keystore is busy'));
  const keychain = createKeychain(createFakeLibrary({getGenericPassword}));

  await expect(keychain.getToken()).rejects.toThrow('Keystore is busy');
});

test('rejects a write that the library answers with false', async () => {
  const setGenericPassword = async () => false;
  const keychain = createKeychain(createFakeLibrary({setGenericPassword}));

  await expect(keychain.setToken('token')).rejects.toThrow('resolved false');
});
