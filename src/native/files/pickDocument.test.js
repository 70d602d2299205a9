import {pickDocument} from './pickDocument';

const DOCUMENT = {
  uri: 'content://drive/42',
  name: 'clients.csv',
  type: 'text/csv',
  size: 2048,
};

function createFakeLibrary(overrides) {
  return {
    types: {},
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    pick: async () => [DOCUMENT],
    keepLocalCopy: async ({files: [{fileName}]}) => [
      {status: 'success', localUri: `file:///cache/${fileName}`},
    ],
    ...overrides,
  };
}

test('returns a local copy of the picked file', async () => {
  expect(await pickDocument(createFakeLibrary())).toEqual({
    uri: 'file:///cache/clients.csv',
    name: 'clients.csv',
    type: 'text/csv',
    sizeBytes: 2048,
  });
});

test('supplies a name and type when the provider gives none', async () => {
  const pick = async () => [{...DOCUMENT, name: null, type: null}];

  expect(await pickDocument(createFakeLibrary({pick}))).toMatchObject({
    name: 'import',
    type: 'application/octet-stream',
  });
});

test('returns null when the user cancels', async () => {
  const pick = () => Promise.reject({code: 'OPERATION_CANCELED'});

  expect(await pickDocument(createFakeLibrary({pick}))).toBeNull();
});

test('rejects when the phone has no document picker', async () => {
  const pick = () => Promise.reject({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(pickDocument(createFakeLibrary({pick}))).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

test('rejects when the library resolves with a failed copy', async () => {
  const keepLocalCopy = async () => [{status: 'error', copyError: 'ENOSPC'}];

  await expect(
    pickDocument(createFakeLibrary({keepLocalCopy})),
  ).rejects.toThrow('keepLocalCopy failed: ENOSPC');
});
