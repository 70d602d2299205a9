import {findSchemaError} from '../dev/api/findSchemaError';
import {createId, expect, test} from './fixtures';
import {SYNC_BACKENDS} from './support/syncBackends';

const createClientItem = overrides => ({
  id: createId(),
  entity: 'client',
  payload: {
    action: 'create',
    id: createId(),
    name: 'Café Aurora',
    lat: 48,
    lng: 11,
    ...overrides,
  },
});

const listEntities = page =>
  [...new Set(page.changes.map(change => change.entity))].sort();

// The app's Jest tests rely on the in-memory server behaving like the real one.
for (const [backendName, connect] of Object.entries(SYNC_BACKENDS)) {
  test.describe(backendName, () => {
    let client;

    test.beforeEach(async ({backend, clock, company}) => {
      client = connect({
        apiUrl: backend.apiUrl,
        admin: company.admin,
        time: await clock.getInstant(),
      });
    });

    test('answers each item of a batch by itself', async () => {
      const items = [
        createClientItem(),
        createClientItem({name: 5}),
        createClientItem(),
      ];

      const {data} = await client.postItems(items);

      expect(findSchemaError('SyncResponse', data)).toBeNull();
      expect(data.results).toMatchObject([
        {id: items[0].id, status: 'applied'},
        {id: items[1].id, status: 'rejected', error: {code: 'malformed'}},
        {id: items[2].id, status: 'applied'},
      ]);
    });

    test('answers an empty batch with its time', async () => {
      const {data} = await client.postItems([]);

      expect(data).toEqual({
        results: [],
        serverTime: expect.stringMatching(/^2027-03-17T10:/),
      });
    });

    test('applies a resent item once', async () => {
      const item = createClientItem();
      await client.postItems([item]);
      const {cursor} = (await client.getChanges()).data;

      const {data} = await client.postItems([item]);

      expect(data.results).toMatchObject([{status: 'applied'}]);
      expect((await client.getChanges(cursor)).data.changes).toEqual([]);
    });

    test('refuses a batch of 501 items', async () => {
      const items = Array.from({length: 501}, () => createClientItem());

      const {status, data} = await client.postItems(items);

      expect(findSchemaError('ErrorBody', data)).toBeNull();
      expect([status, data.code]).toEqual([422, 'limitExceeded']);
    });

    test('refuses an unknown token', async () => {
      const headers = {Authorization: 'Bearer unknown'};

      const {status, data} = await client.getChanges(undefined, {headers});

      expect([status, data.code]).toEqual([401, 'unauthorized']);
    });

    for (const cursor of [undefined, 'invalid']) {
      test(`starts a download when the cursor is ${cursor}`, async () => {
        const {data} = await client.getChanges(cursor);

        expect(findSchemaError('ChangePage', data)).toBeNull();
        expect(data).toMatchObject({requiresReset: true, hasMore: false});
        expect(listEntities(data)).toEqual(['company', 'user', 'workSchedule']);
      });
    }

    test('sends only the changes after a cursor', async () => {
      const {cursor} = (await client.getChanges()).data;
      await client.postItems([createClientItem()]);

      const {data} = await client.getChanges(cursor);

      expect(findSchemaError('ChangePage', data)).toBeNull();
      expect(data).toMatchObject({
        requiresReset: false,
        changes: [{entity: 'client', record: {name: 'Café Aurora'}}],
      });
    });

    test('answers a batch and a cursor with the page after the batch', async () => {
      const {cursor} = (await client.getChanges()).data;

      const {data} = await client.postItems([createClientItem()], cursor);

      expect(findSchemaError('SyncResponse', data)).toBeNull();
      expect(data.changePage).toEqual((await client.getChanges(cursor)).data);
    });

    test('rejects an incomplete point tuple under its id', async () => {
      const pointId = createId();

      const {data} = await client.postItems([[pointId, createId(), 'phone']]);

      expect(data.results).toMatchObject([
        {id: pointId, status: 'rejected', error: {code: 'malformed'}},
      ]);
    });

    test("announces a change on another session's socket", async () => {
      const {events} = client.connectSocket(await client.createToken());
      await expect.poll(() => events).toContain('ready');
      events.length = 0;

      await client.postItems([createClientItem()]);

      await expect.poll(() => events).toContain('changes');
    });

    test('answers a heartbeat', async () => {
      const {events, sendMessage} = client.connectSocket();
      await expect.poll(() => events).toContain('ready');

      sendMessage({type: 'ping'});

      await expect.poll(() => events).toContain('pong');
    });

    test('closes a socket with an unknown token', async () => {
      const {events} = client.connectSocket('unknown');

      await expect.poll(() => events).toEqual([4401]);
    });
  });
}
