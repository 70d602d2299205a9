import {createTestContext} from '../../dev/testing/createTestContext';
import {enqueueClient, enqueuePoint} from '../../dev/testing/sampleCommands';
import {SECOND_MS} from '../domain/time';
import {syncNow} from '../store/commands/queue';
import {selectQueueItems} from '../store/selectors/queue';
import {selectRecordList} from '../store/selectors/records';

let context;

// Three pages: company and schedule, the user and client a, clients b and c.
beforeEach(async () => {
  context = await createTestContext({
    pageSize: 2,
    records: {client: [{id: 'a'}, {id: 'b'}, {id: 'c'}]},
  });
  // Without a socket, only the test starts a pull.
  context.adapters.appState.setActive(false);
});

const listClientIds = () =>
  context
    .select(selectRecordList, 'client')
    .map(client => client.id)
    .sort();

async function listStoredClientIds() {
  const keys = await context.adapters.storage.getAllKeys();
  return keys.flatMap(key => key.split('/client/').slice(1)).sort();
}

async function restartOffline() {
  await context.setOnline(false);
  await context.restart();
}

function replaceClientAWithD() {
  context.server.deleteRecord('client', 'a');
  context.server.putRecord('client', {id: 'd'});
}

describe('an incremental pull', () => {
  beforeEach(replaceClientAWithD);

  it('persists new records and deletions', async () => {
    await context.dispatch(syncNow());

    await restartOffline();

    expect(listClientIds()).toEqual(['b', 'c', 'd']);
  });

  it('runs although the push failed', async () => {
    context.server.failRequests({path: '/sync', status: 500});
    await context.dispatch(enqueuePoint());

    await context.dispatch(syncNow());

    expect(listClientIds()).toEqual(['b', 'c', 'd']);
  });

  it('follows a rejection', async () => {
    context.server.rejectItems(() => ({code: 'forbidden'}));

    await context.dispatch(enqueueClient());

    expect(listClientIds()).toEqual(['b', 'c', 'd']);
  });

  it.each([0, 1])('is repeated after a crash at write %i', async afterCount => {
    context.adapters.storage.failWrites({afterCount});
    await context.dispatch(syncNow());

    await context.restart();

    expect(await listStoredClientIds()).toEqual(['b', 'c', 'd']);
  });
});

describe('a reset', () => {
  beforeEach(() => {
    replaceClientAWithD();
    context.server.invalidateCursors();
  });

  it('replaces the replica in memory and in storage', async () => {
    await context.dispatch(syncNow());

    expect(listClientIds()).toEqual(['b', 'c', 'd']);
    expect(await listStoredClientIds()).toEqual(['b', 'c', 'd']);
  });

  it('keeps the queue and the local records', async () => {
    context.server.failRequests({path: '/sync'});
    await context.dispatch(enqueuePoint());

    await context.dispatch(syncNow());

    expect(context.select(selectQueueItems)).toHaveLength(1);
    expect(context.select(selectRecordList, 'locationPoint')).toHaveLength(1);
  });

  it('clears the downloaded photos', async () => {
    const clearDownloads = jest.spyOn(context.adapters.files, 'clearDownloads');

    await context.dispatch(syncNow());

    expect(clearDownloads).toHaveBeenCalledWith(context.user.id);
  });

  it('shows the previous replica until its last page', async () => {
    context.server.failRequests({path: '/changes', afterCount: 2});

    await context.dispatch(syncNow());

    expect(listClientIds()).toEqual(['a', 'b', 'c']);
  });

  it('resumes at the page that failed', async () => {
    context.server.failRequests({path: '/changes', afterCount: 2, count: 1});
    await context.dispatch(syncNow());
    context.server.requests.length = 0;

    await context.dispatch(syncNow());

    expect(context.server.requests).toHaveLength(1);
    expect(listClientIds()).toEqual(['b', 'c', 'd']);
  });

  it('repeats a failed removal of the previous replica at the next pull', async () => {
    context.adapters.storage.failWrites({afterCount: 3});
    await context.dispatch(syncNow());
    context.adapters.storage.restoreWrites();

    await context.dispatch(syncNow());

    expect(await listStoredClientIds()).toEqual(['b', 'c', 'd']);
  });

  it.each([
    [0, ['a', 'b', 'c']],
    [1, ['a', 'b', 'c']],
    [2, ['a', 'b', 'c']],
    [3, ['b', 'c', 'd']],
  ])(
    'leaves one whole replica after a crash at write %i',
    async (afterCount, expected) => {
      context.adapters.storage.failWrites({afterCount});
      await context.dispatch(syncNow());

      await restartOffline();

      expect(listClientIds()).toEqual(expected);
      expect(await listStoredClientIds()).toEqual(expected);
    },
  );
});

describe('the pull after a command', () => {
  const listRequestPaths = () => context.server.requests.map(({path}) => path);

  beforeEach(() => {
    context.server.requests.length = 0;
  });

  it("takes its first page from the push's response", async () => {
    await context.dispatch(enqueueClient({id: 'e'}));

    expect(listRequestPaths()).toEqual(['/sync']);
    expect(await listStoredClientIds()).toEqual(['a', 'b', 'c', 'e']);
  });

  it('requests the remaining pages', async () => {
    replaceClientAWithD();

    await context.dispatch(enqueueClient({id: 'e'}));

    expect(listRequestPaths()).toEqual(['/sync', '/changes']);
    expect(await listStoredClientIds()).toEqual(['b', 'c', 'd', 'e']);
  });

  it("performs a reset that the push's response starts", async () => {
    replaceClientAWithD();
    context.server.invalidateCursors();

    await context.dispatch(enqueueClient({id: 'e'}));

    expect(await listStoredClientIds()).toEqual(['b', 'c', 'd', 'e']);
  });

  it("requests the first page when the push's response has none", async () => {
    context.server.omitChangePages();

    await context.dispatch(enqueueClient());

    expect(listRequestPaths()).toEqual(['/sync', '/changes']);
  });

  it("is repeated for a change announced during the push's response", async () => {
    context.adapters.appState.setActive(true);
    await context.waitUntilIdle();
    context.server.failRequests({path: '/sync', delayMs: SECOND_MS});
    await context.dispatch(enqueueClient({id: 'e'}));
    context.server.putRecord('client', {id: 'd'});

    await context.clock.advance(SECOND_MS);

    expect(listClientIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
  });
});
