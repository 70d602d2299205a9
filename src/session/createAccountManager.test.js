import {createUser} from '../../dev/testing/companyRecords';
import {createTestContext} from '../../dev/testing/createTestContext';
import {enqueueClient, enqueuePoint} from '../../dev/testing/sampleCommands';
import {SECOND_MS} from '../domain/time';
import {saveLocalRecord} from '../store/commands/localRecords';
import {syncNow} from '../store/commands/queue';
import {selectQueueItems} from '../store/selectors/queue';
import {selectRecordList} from '../store/selectors/records';

const OTHER_USER = createUser({name: 'Luis Ortega'});

let context;

// A user with an unsent command and an unsent photo.
beforeEach(async () => {
  context = await createTestContext({
    user: createUser({id: 'maya'}),
    records: {
      user: [OTHER_USER],
      task: [{id: 'own-task', assigneeId: 'maya', status: 'todo'}],
    },
  });
  context.server.failRequests();
  await context.dispatch(enqueueClient());
  const {savePhoto, writeCacheFile} = context.adapters.files;
  await savePhoto('maya', 'selfie', writeCacheFile('selfie.jpg', 'jpeg'));
  await context.dispatch(
    saveLocalRecord('localPhoto', {
      id: 'selfie',
      kind: 'selfie',
      takenAt: '2027-03-10T10:00:00Z',
      status: 'pending',
    }),
  );
});

const listStoredKeys = () => context.adapters.storage.getAllKeys();

async function receiveUnauthorized(errorCode) {
  context.server.revokeTokens('maya', errorCode);
  context.server.clearFaults();
  await context.dispatch(syncNow());
}

describe('a 401', () => {
  beforeEach(() => receiveUnauthorized('unauthorized'));

  it('returns to sign-in with its reason', () => {
    expect(context.application.getState()).toMatchObject({
      status: 'signedOut',
      signOutReason: 'unauthorized',
    });
  });

  it("neither shows nor sends one user's data as the next user", async () => {
    await context.signIn(OTHER_USER);

    expect(context.select(selectRecordList, 'task')).toEqual([]);
    expect(context.select(selectQueueItems)).toEqual([]);
    expect(context.server.receivedItems).toEqual([]);
  });

  it('sends the queue when its user returns', async () => {
    await context.signIn(OTHER_USER);
    await context.application.signOut();

    await context.signIn(context.user);

    expect(context.server.appliedItems).toMatchObject([{userId: 'maya'}]);
  });
});

describe('accountErased', () => {
  it('deletes the queue and the photos too', async () => {
    await receiveUnauthorized('accountErased');

    expect(await listStoredKeys()).toEqual(['v1/deviceId']);
    expect(await context.adapters.files.listPhotoIds('maya')).toEqual([]);
  });
});

describe('signing out', () => {
  it('keeps only the unsent work, and needs no network', async () => {
    await context.dispatch(enqueuePoint());

    await context.application.signOut();

    expect(await context.adapters.keychain.getToken()).toBeNull();
    expect(await listStoredKeys()).toEqual([
      'v1/deviceId',
      'v1/users/maya/local/localPhoto/selfie',
      'v1/users/maya/queue/1',
      'v1/users/maya/queue/2',
    ]);
  });

  it("deletes the server's session", async () => {
    await context.application.signOut();

    expect(context.server.requests.at(-1)).toMatchObject({
      method: 'DELETE',
      path: '/auth/session',
      token: 'token-1',
    });
  });

  it('leaves no timer, socket or crash report tag', async () => {
    await context.application.signOut();

    expect(context.clock.getTimerCount()).toBe(0);
    expect(context.server.getSocketCount()).toBe(0);
    expect(context.adapters.crashReporter.getUser()).toBeNull();
  });

  it('discards a page that arrives afterwards', async () => {
    context.server.clearFaults();
    context.server.failRequests({path: '/changes', delayMs: SECOND_MS});
    context.store.dispatch(syncNow());
    await context.waitUntilIdle();

    await context.application.signOut();
    await context.clock.advance(SECOND_MS);

    expect((await listStoredKeys()).join()).not.toContain('replica');
  });

  it.each([0, 1])(
    'completes at the next start when write %i fails',
    async afterCount => {
      context.adapters.storage.failWrites({afterCount});
      await context.application.signOut();

      await context.restart();

      expect(context.application.getState().status).toBe('signedOut');
      expect((await listStoredKeys()).join()).not.toContain('replica');
    },
  );
});
