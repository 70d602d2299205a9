import {findSchemaError} from '../../dev/api/findSchemaError';
import {createOnDutyContext} from '../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../dev/testing/createTestContext';
import {
  enqueueClient,
  enqueuePoint,
  enqueueWorkDayStart,
  WORK_DAY_ID,
} from '../../dev/testing/sampleCommands';
import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {syncNow} from '../store/commands/queue';
import {
  selectFailedCount,
  selectPendingCount,
  selectQueueItems,
} from '../store/selectors/queue';
import {selectRecord, selectRecordList} from '../store/selectors/records';
import {selectHasClockSkew} from '../store/selectors/syncStatus';

const listClientNames = ({server}) =>
  server.appliedItems.map(item => item.payload.name);

describe('pushing', () => {
  it('counts an offline command as pending', async () => {
    const context = await createTestContext();
    await context.setOnline(false);

    await context.dispatch(enqueueClient());

    expect(context.select(selectPendingCount)).toBe(1);
  });

  it('sends an offline command on reconnection', async () => {
    const context = await createTestContext();
    await context.setOnline(false);
    await context.dispatch(enqueueClient({name: 'Aurora'}));

    await context.setOnline(true);

    expect(listClientNames(context)).toEqual(['Aurora']);
    expect(context.select(selectQueueItems)).toEqual([]);
  });

  it('applies a command once when three responses are lost', async () => {
    const context = await createTestContext();
    context.server.failRequests({path: '/sync', losesResponse: true, count: 3});

    await context.dispatch(enqueueClient({name: 'Aurora'}));
    await context.clock.advance(13 * MINUTE_MS);

    expect(context.server.receivedItems).toHaveLength(4);
    expect(listClientNames(context)).toEqual(['Aurora']);
    expect(context.select(selectPendingCount)).toBe(0);
  });

  it('applies a command once when its result cannot be stored', async () => {
    const context = await createTestContext();
    context.adapters.storage.failWrites({afterCount: 1});
    await context.dispatch(enqueueClient({name: 'Aurora'}));

    await context.restart();

    expect(listClientNames(context)).toEqual(['Aurora']);
    expect(context.select(selectQueueItems)).toEqual([]);
  });

  it('applies the commands around a rejected one', async () => {
    const context = await createTestContext();
    const errorsByName = {Invalid: {code: 'invalidValue', field: 'name'}};
    context.server.rejectItems(item => errorsByName[item.payload.name]);
    await context.setOnline(false);
    await context.dispatch(enqueueClient({name: 'First'}));
    await context.dispatch(enqueueClient({name: 'Invalid'}));
    await context.dispatch(enqueueClient({name: 'Last'}));

    await context.setOnline(true);

    expect(listClientNames(context)).toEqual(['First', 'Last']);
    expect(context.select(selectQueueItems)).toMatchObject([
      {status: 'rejected', lastError: {code: 'invalidValue', field: 'name'}},
    ]);
  });

  it('removes the predicted record of a rejected command', async () => {
    const context = await createTestContext();
    context.server.rejectItems(() => ({code: 'forbidden'}));

    await context.dispatch(enqueueWorkDayStart());

    expect(
      context.select(selectRecord, 'workDay', WORK_DAY_ID),
    ).toBeUndefined();
  });

  it.each([408, 429, 500, 503])(
    'keeps an item pending after a %i',
    async status => {
      const context = await createTestContext();
      context.server.failRequests({path: '/sync', status});

      await context.dispatch(enqueueClient());

      expect(context.select(selectQueueItems)).toMatchObject([
        {status: 'pending', attempts: 1, lastError: {status}},
      ]);
    },
  );

  it.each([400, 413, 422])('rejects an item after a %i', async status => {
    const context = await createTestContext();
    context.server.failRequests({path: '/sync', status});

    await context.dispatch(enqueueClient());

    expect(context.select(selectFailedCount)).toBe(1);
    expect(context.select(selectPendingCount)).toBe(0);
  });

  it('keeps an item pending after a timeout', async () => {
    const context = await createTestContext();
    context.server.failRequests({path: '/sync', delayMs: 5 * MINUTE_MS});

    await context.dispatch(enqueueClient());
    await context.clock.advance(60 * SECOND_MS);

    expect(context.select(selectQueueItems)).toMatchObject([
      {status: 'pending', attempts: 1, lastError: {code: 'network'}},
    ]);
  });

  it('sends a command that is saved during a push', async () => {
    const context = await createTestContext();
    context.server.failRequests({path: '/sync', delayMs: SECOND_MS, count: 1});
    await context.dispatch(enqueueClient({name: 'First'}));
    await context.dispatch(enqueueClient({name: 'Second'}));

    await context.clock.advance(SECOND_MS);

    expect(listClientNames(context)).toEqual(['First', 'Second']);
  });

  it('sends a queue that exceeds the batch limit', async () => {
    const context = await createTestContext();
    await context.setOnline(false);
    await Promise.all(
      Array.from({length: 501}, () => context.store.dispatch(enqueuePoint())),
    );

    await context.setOnline(true);

    expect(context.server.getRecords('locationPoint')).toHaveLength(501);
  });

  it('asks for a page of changes only with the last batch', async () => {
    const context = await createTestContext();
    await context.setOnline(false);
    await Promise.all(
      Array.from({length: 11}, () => context.dispatch(enqueueClient())),
    );
    context.server.requests.length = 0;

    await context.setOnline(true);

    const batches = context.server.requests.flatMap(({body}) => body ?? []);
    expect(batches.map(batch => 'since' in batch)).toEqual([false, true]);
  });

  it('sends a tracked point as a tuple', async () => {
    const context = await createOnDutyContext();

    await context.clock.advance(2 * MINUTE_MS);

    const [item] = context.server.requests.at(-1).body.items;
    expect(findSchemaError('PointTuple', item)).toBeNull();
  });

  it("keeps a point's mocked flag, which a tuple lacks", async () => {
    const context = await createTestContext();

    await context.dispatch(enqueuePoint({mocked: true}));

    expect(context.server.getRecords('locationPoint')).toMatchObject([
      {mocked: true},
    ]);
  });

  it('keeps a sent point on the phone, outside the queue', async () => {
    const context = await createTestContext();
    await context.dispatch(enqueuePoint({lat: 48.01}));

    await context.restart();

    expect(context.select(selectQueueItems)).toEqual([]);
    expect(context.select(selectRecordList, 'locationPoint')).toMatchObject([
      {lat: 48.01},
    ]);
  });
});

describe('clock skew', () => {
  async function syncWithServerTime(context, serverTime) {
    context.server.setRoute('POST /sync', () => ({
      body: {results: [], serverTime},
    }));
    await context.restart();
  }

  it.each([
    ['2027-03-10T10:05:00Z', false],
    ['2027-03-10T10:05:01Z', true],
    ['2027-03-10T09:54:59Z', true],
  ])(
    'at phone time 10:00 and server time %s is %s',
    async (serverTime, expected) => {
      const context = await createTestContext();

      await syncWithServerTime(context, serverTime);

      expect(context.select(selectHasClockSkew)).toBe(expected);
    },
  );

  it('clears once the clock is corrected, with nothing to send', async () => {
    const context = await createTestContext();
    await syncWithServerTime(context, '2027-03-10T09:00:00Z');

    context.clock.setTime(Date.parse('2027-03-10T09:00:00Z'));
    await context.dispatch(syncNow());

    expect(context.select(selectHasClockSkew)).toBe(false);
  });

  it('is not raised by a suspension during a request', async () => {
    const context = await createTestContext();
    context.server.failRequests({path: '/sync', delayMs: SECOND_MS, count: 1});
    await context.dispatch(enqueuePoint());

    context.clock.setTime(Date.parse('2027-03-10T11:00:00Z'));
    await context.clock.advance(0);

    expect(context.select(selectHasClockSkew)).toBe(false);
  });
});
