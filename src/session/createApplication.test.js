import {createTestContext} from '../../dev/testing/createTestContext';
import {SECOND_MS} from '../domain/time';
import {selectCompany} from '../store/selectors/session';

const EMAIL = 'maya@bluewater.example';
const INVITATIONS = [{id: 'first'}, {id: 'second'}];

let context;

const getState = () => context.application.getState();

describe('at start', () => {
  beforeEach(async () => {
    context = await createTestContext();
  });

  it('restores the session and its replica without a network', async () => {
    await context.setOnline(false);

    await context.restart();

    expect(context.select(selectCompany).name).toBe('Bluewater Beverages');
  });

  it('keeps the device id', async () => {
    const {deviceId} = context.session;

    await context.restart();

    expect(context.session.deviceId).toBe(deviceId);
  });

  it('restores the preferences', async () => {
    await context.application.setPreferences({language: 'es'});

    await context.restart();

    expect(getState().preferences).toEqual({language: 'es', theme: 'system'});
  });

  it('tags crash reports with the user id and role only', () => {
    expect(context.adapters.crashReporter.getUser()).toEqual({
      id: context.user.id,
      role: 'employee',
    });
  });

  it('is unavailable while the keychain is unreadable', async () => {
    context.adapters.keychain.setReadable(false);

    await context.restart();

    expect(getState().status).toBe('unavailable');
  });

  it('restores the session once the keychain is readable again', async () => {
    context.adapters.keychain.setReadable(false);
    await context.restart();

    context.adapters.keychain.setReadable(true);
    await context.application.restoreSession();

    expect(getState().status).toBe('signedIn');
  });

  it('removes the token of an earlier installation', async () => {
    const {keychain, storage} = context.adapters;
    await storage.removeMany(await storage.getAllKeys());

    await context.restart();

    expect(getState().status).toBe('signedOut');
    expect(await keychain.getToken()).toBeNull();
  });
});

describe('signing in', () => {
  const setResponse = (route, body, status) =>
    context.server.setRoute(route, () => ({status, body}));

  function verifyCode(membership) {
    const token = context.server.createToken(context.user.id);
    setResponse('POST /auth/verify', {token, ...membership});
    return context.application.verifyCode(EMAIL, '123456');
  }

  beforeEach(async () => {
    context = await createTestContext({isSignedIn: false});
  });

  it("rejects with the server's error code", async () => {
    setResponse('POST /auth/verify', {code: 'codeIncorrect'}, 422);

    await expect(
      context.application.verifyCode(EMAIL, '000000'),
    ).rejects.toMatchObject({
      code: 'codeIncorrect',
    });
  });

  it('rejects with the code network when the server is unreachable', async () => {
    await context.setOnline(false);

    await expect(context.application.requestCode(EMAIL)).rejects.toMatchObject({
      code: 'network',
    });
  });

  it('keeps the token in the keychain and out of storage', async () => {
    const {keychain, storage} = context.adapters;

    await verifyCode({user: context.user, invitations: []});

    const storedValues = await storage.getMany(await storage.getAllKeys());
    expect(await keychain.getToken()).toBe('token-1');
    expect(JSON.stringify(storedValues)).not.toContain('token-1');
  });

  describe('without a company', () => {
    beforeEach(() => verifyCode({user: null, invitations: INVITATIONS}));

    it('offers the invitations, also after a restart', async () => {
      await context.restart();

      expect(getState()).toMatchObject({
        status: 'needsCompany',
        email: EMAIL,
        invitations: INVITATIONS,
      });
    });

    it.each([
      ['createCompany', {name: 'Bluewater'}, 'POST /companies'],
      ['acceptInvitation', 'second', 'POST /invitations/second/accept'],
      ['refreshInvitations', undefined, 'GET /me'],
    ])(
      'starts the session when %s returns a user',
      async (method, argument, route) => {
        setResponse(route, {user: context.user});

        await context.application[method](argument);

        expect(context.session.userId).toBe(context.user.id);
      },
    );

    it('ignores a response that arrives after sign-out', async () => {
      setResponse('POST /companies', {user: context.user});
      context.server.failRequests({path: '/companies', delayMs: SECOND_MS});
      context.application.createCompany({name: 'Bluewater'});
      await context.waitUntilIdle();

      await context.application.signOut();
      await context.clock.advance(SECOND_MS);

      expect(getState().status).toBe('signedOut');
    });
  });
});
