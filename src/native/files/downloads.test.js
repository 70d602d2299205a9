import {createFakeBlobUtil} from '../../../dev/fakes/createFakeBlobUtil';
import {createFakeClock} from '../../../dev/fakes/createFakeClock';
import {createDownloads} from './downloads';

function createFixture() {
  const BlobUtil = createFakeBlobUtil();
  const clock = createFakeClock(0);
  const downloads = createDownloads(BlobUtil, clock);
  const startDownload = overrides =>
    downloads.downloadFile({
      userId: 'user1',
      fileName: 'March visits.csv',
      url: 'https://api.example.com/exports/visits',
      token: 'secret',
      ...overrides,
    });
  function completeDownload(status, body) {
    const download = startDownload();
    BlobUtil.requests.at(-1).respond(status, body);
    return download;
  }
  return {BlobUtil, clock, completeDownload, downloads, startDownload};
}

test('sends the token as a bearer token', async () => {
  const {BlobUtil, completeDownload} = createFixture();

  await completeDownload(200, 'rows');

  expect(BlobUtil.requests[0].headers).toEqual({
    Authorization: 'Bearer secret',
  });
});

test("resolves to an encoded URI in the user's cache", async () => {
  const {completeDownload} = createFixture();

  expect(await completeDownload(200, 'rows')).toBe(
    'file:///cache/downloads/user1/March%20visits.csv',
  );
});

test('replaces an earlier download of the same name', async () => {
  const {BlobUtil, completeDownload} = createFixture();
  await completeDownload(200, 'old rows');

  await completeDownload(200, 'new rows');

  expect(Object.values(BlobUtil.getContents())).toEqual(['new rows']);
});

test('shares one request among concurrent downloads of a file', async () => {
  const {BlobUtil, completeDownload, startDownload} = createFixture();

  await Promise.all([startDownload(), completeDownload(200, 'rows')]);

  expect(BlobUtil.requests).toHaveLength(1);
});

test('does not expose a download in progress', async () => {
  const {downloads, startDownload} = createFixture();

  startDownload();

  expect(
    await downloads.getDownloadUri('user1', 'March visits.csv'),
  ).toBeNull();
});

test.each([
  [404, '{"code":"notFound"}', {code: 'notFound'}],
  [502, '<html>Bad Gateway</html>', null],
])('rejects status %i with its parsed body', async (status, body, data) => {
  const {completeDownload} = createFixture();

  await expect(completeDownload(status, body)).rejects.toMatchObject({
    response: {status, data},
  });
});

test('leaves no file after an interrupted download', async () => {
  const {BlobUtil, startDownload} = createFixture();
  const download = startDownload();

  BlobUtil.requests[0].interrupt('Download interrupted.');

  await expect(download).rejects.toThrow('Download interrupted.');
  expect(BlobUtil.getContents()).toEqual({});
});

test('cancels a download when its signal aborts', async () => {
  const controller = new AbortController();
  const download = createFixture().startDownload({signal: controller.signal});

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
});

test('cancels a download that stalls for two minutes', async () => {
  const {clock, startDownload} = createFixture();

  await expect(
    Promise.all([startDownload(), clock.advance(120_000)]),
  ).rejects.toThrow('canceled');
});

test("clears the user's downloads", async () => {
  const {BlobUtil, completeDownload, downloads} = createFixture();
  await completeDownload(200, 'rows');

  await downloads.clearDownloads('user1');

  expect(BlobUtil.getContents()).toEqual({});
});
