import {createTestContext} from '../../../dev/testing/createTestContext';
import {createClientRecord} from '../../../dev/testing/sampleCommands';
import {selectActiveClients, selectArchivedClients} from '../selectors/client';
import {
  archiveClient,
  createClient,
  restoreClient,
  updateClient,
} from './client';

const client = createClientRecord({name: 'Harbor Street Market'});

let context;

beforeEach(async () => {
  context = await createTestContext({
    role: 'manager',
    records: {client: [client]},
  });
});

const listNames = selector => context.select(selector).map(({name}) => name);
const getSentPayload = () => context.server.appliedItems[0].payload;

it('lists a client created offline, in order of name', async () => {
  await context.setOnline(false);

  await context.dispatch(createClient({name: 'Épicerie', lat: 48, lng: 11}));

  expect(listNames(selectActiveClients)).toEqual([
    'Épicerie',
    'Harbor Street Market',
  ]);
});

it('sends only the changed fields of an update', async () => {
  await context.dispatch(
    updateClient(client, {name: 'Harbor Deli', lat: 48, lng: 11}),
  );

  expect(getSentPayload()).toEqual({
    action: 'update',
    id: client.id,
    name: 'Harbor Deli',
  });
});

it('sends both coordinates when one changes', async () => {
  await context.dispatch(updateClient(client, {lat: 48.01, lng: 11}));

  expect(getSentPayload()).toMatchObject({lat: 48.01, lng: 11});
});

it('moves an archived client to the archived list', async () => {
  await context.dispatch(archiveClient(client.id));

  expect(listNames(selectActiveClients)).toEqual([]);
  expect(listNames(selectArchivedClients)).toEqual(['Harbor Street Market']);
});

it('lists a restored client again', async () => {
  await context.dispatch(archiveClient(client.id));

  await context.dispatch(restoreClient(client.id));

  expect(listNames(selectActiveClients)).toEqual(['Harbor Street Market']);
});
