import {createTestContext} from '../../../dev/testing/createTestContext';
import {enqueueClient, enqueuePoint} from '../../../dev/testing/sampleCommands';
import {selectPendingCount, selectQueueItems} from '../selectors/queue';
import {selectRecordList} from '../selectors/records';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await context.setOnline(false);
});

const listQueuedNames = () =>
  context.select(selectQueueItems).map(item => item.payload.name);

it('keeps a command across a restart', async () => {
  await context.store.dispatch(enqueueClient({name: 'Aurora'}));

  await context.restart();

  expect(listQueuedNames()).toEqual(['Aurora']);
});

it('rejects and changes nothing when storage fails', async () => {
  context.adapters.storage.failWrites();

  await expect(context.dispatch(enqueuePoint())).rejects.toMatchObject({
    code: 'storageFailed',
  });

  expect(context.select(selectQueueItems)).toEqual([]);
  expect(context.select(selectRecordList, 'locationPoint')).toEqual([]);
});

it('accepts commands again once storage recovers', async () => {
  context.adapters.storage.failWrites();
  await Promise.allSettled([context.dispatch(enqueueClient({name: 'Failed'}))]);
  context.adapters.storage.restoreWrites();

  await context.dispatch(enqueueClient({name: 'Saved'}));

  expect(listQueuedNames()).toEqual(['Saved']);
});

it('restores concurrent commands in the order of their calls', async () => {
  const names = [...'ABCDEFGHIJKL'];
  await Promise.all(names.map(name => context.dispatch(enqueueClient({name}))));

  await context.restart();

  expect(listQueuedNames().join('')).toBe('ABCDEFGHIJKL');
});

it('appends to the restored queue although the clock moved back', async () => {
  await context.dispatch(enqueueClient({name: 'First'}));
  context.clock.setTime(Date.parse('2027-03-09T10:00:00Z'));
  await context.restart();

  await context.dispatch(enqueueClient({name: 'Second'}));
  await context.restart();

  expect(listQueuedNames()).toEqual(['First', 'Second']);
});

it('writes a command and its local record in one transaction', async () => {
  await context.dispatch(enqueueClient());
  const {getWriteCount} = context.adapters.storage;
  const initialWriteCount = getWriteCount();

  await context.dispatch(enqueuePoint());

  expect(getWriteCount() - initialWriteCount).toBe(1);
});

it('does not count a location point as pending', async () => {
  await context.dispatch(enqueuePoint());

  expect(context.select(selectPendingCount)).toBe(0);
});
