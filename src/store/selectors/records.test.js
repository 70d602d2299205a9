import {createTestContext} from '../../../dev/testing/createTestContext';
import {
  CLIENT_ID,
  createClientRecord,
  enqueueClient,
  enqueuePoint,
  enqueueWorkDayStart,
} from '../../../dev/testing/sampleCommands';
import {enqueueCommand} from '../commands/enqueueCommand';
import {saveUserValue} from '../commands/localRecords';
import {syncNow} from '../commands/queue';
import {
  selectIsRecordPending,
  selectRecord,
  selectRecordList,
  selectUserValue,
} from './records';

let context;

// One confirmed client with a queued rename that the server does not receive.
beforeEach(async () => {
  context = await createTestContext({
    records: {client: [createClientRecord({id: CLIENT_ID, name: 'Old'})]},
  });
  context.server.failRequests({path: '/sync'});
  await context.dispatch(
    enqueueCommand('client', {action: 'update', id: CLIENT_ID, name: 'New'}),
  );
});

const getClient = () => context.select(selectRecord, 'client', CLIENT_ID);
const isClientPending = () =>
  context.select(selectIsRecordPending, 'client', CLIENT_ID);

it('shows a queued command as a pending change', () => {
  expect(getClient().name).toBe('New');
  expect(isClientPending()).toBe(true);
});

it('applies a queued command over a newer confirmed record', async () => {
  context.server.putRecord(
    'client',
    createClientRecord({id: CLIENT_ID, name: 'Old', lat: 50}),
  );

  await context.dispatch(syncNow());

  expect(getClient()).toMatchObject({name: 'New', lat: 50});
});

it('keeps an applied command in effect until a pull completes', async () => {
  context.server.clearFaults();
  context.server.omitChangePages();
  context.server.failRequests({path: '/changes'});

  await context.restart();

  expect(getClient().name).toBe('New');
  expect(isClientPending()).toBe(false);
});

it.each([
  ['a location point', enqueuePoint],
  ["another entity's command", enqueueWorkDayStart],
  ['a failed push and an empty pull', syncNow],
])('returns the same list after %s', async (_description, createAction) => {
  const clients = context.select(selectRecordList, 'client');

  await context.dispatch(createAction());

  expect(context.select(selectRecordList, 'client')).toBe(clients);
});

it("returns the same record after another record's command", async () => {
  const client = getClient();

  await context.dispatch(enqueueClient());

  expect(getClient()).toBe(client);
});

it('restores a user value after a restart', async () => {
  await context.dispatch(saveUserValue('clientSort', {by: 'name'}));

  await context.restart();

  expect(context.select(selectUserValue, 'clientSort')).toEqual({by: 'name'});
});
