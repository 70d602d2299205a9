import {createSharing} from './sharing';

const TEXT = {title: 'Receipt', text: 'Paid 100.00'};
const FILE = {
  uri: 'file:///cache/visits.csv',
  name: 'visits.csv',
  type: 'text/csv',
};

async function dismissShareSheet({failOnCancel = true}) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {success: false, dismissedAction: true};
}

test('shares text with its title as the subject', async () => {
  const open = jest.fn();

  await createSharing({open}).shareText(TEXT);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({subject: 'Receipt', message: 'Paid 100.00'}),
  );
});

test('shares a file with its MIME type', async () => {
  const open = jest.fn();

  await createSharing({open}).shareFile(FILE);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/visits.csv',
      type: 'text/csv',
    }),
  );
});

test.each([
  ['shareText', TEXT],
  ['shareFile', FILE],
])('%s resolves when the sheet is dismissed', async (methodName, content) => {
  const sharing = createSharing({open: dismissShareSheet});

  await expect(sharing[methodName](content)).resolves.toBeUndefined();
});
