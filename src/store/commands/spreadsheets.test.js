import {createTestContext} from '../../../dev/testing/createTestContext';
import {uploadImportFile} from './spreadsheets';

it('refuses a file over 20 MB without uploading it', async () => {
  const {store, server} = await createTestContext({role: 'manager'});
  const requestCount = server.requests.length;
  const file = {uri: 'file:///clients.csv', sizeBytes: 20 * 1024 * 1024 + 1};

  const upload = store.dispatch(uploadImportFile({entity: 'clients', file}));

  await expect(upload).rejects.toMatchObject({code: 'payloadTooLarge'});
  expect(server.requests).toHaveLength(requestCount);
});
