import {createFakeBlobUtil} from '../../../dev/fakes/createFakeBlobUtil';
import {createPhotoFiles} from './photoFiles';

const CAPTURE_URI = 'file:///cache/capture.jpg';

async function createFixture() {
  const BlobUtil = createFakeBlobUtil({'/cache/capture.jpg': 'jpeg'});
  const files = createPhotoFiles(BlobUtil);
  await files.savePhoto('user1', 'photo1', CAPTURE_URI);
  return {BlobUtil, files};
}

test('keeps a saved photo when the system purges the cache', async () => {
  const {BlobUtil, files} = await createFixture();

  await BlobUtil.fs.unlink('/cache');

  expect(await files.getPhotoUri('user1', 'photo1')).toBe(
    'file:///documents/photos/user1/photo1.jpg',
  );
});

test('saves a second photo into the existing directory', async () => {
  const {files} = await createFixture();

  await files.savePhoto('user1', 'photo2', CAPTURE_URI);

  expect(await files.listPhotoIds('user1')).toEqual(['photo1', 'photo2']);
});

test('saves the same photo again when a form is resubmitted', async () => {
  const {files} = await createFixture();

  await files.savePhoto('user1', 'photo1', CAPTURE_URI);

  expect(await files.listPhotoIds('user1')).toEqual(['photo1']);
});

test('lists nothing for a user without photos', async () => {
  const {files} = await createFixture();

  expect(await files.listPhotoIds('user2')).toEqual([]);
});

test('deletes a photo that two callers delete concurrently', async () => {
  const {files} = await createFixture();

  await Promise.all([
    files.deletePhoto('user1', 'photo1'),
    files.deletePhoto('user1', 'photo1'),
  ]);

  expect(await files.getPhotoUri('user1', 'photo1')).toBeNull();
});

test("deletes all of one user's photos and no other's", async () => {
  const {files} = await createFixture();
  await files.savePhoto('user2', 'photo2', CAPTURE_URI);

  await files.deleteAllPhotos('user1');

  expect(await files.listPhotoIds('user1')).toEqual([]);
  expect(await files.listPhotoIds('user2')).toEqual(['photo2']);
});
