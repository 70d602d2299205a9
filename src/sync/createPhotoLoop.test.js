import {v7 as uuidv7} from 'uuid';
import {createCapturedPhoto} from '../../dev/testing/createCapturedPhoto';
import {createTestContext} from '../../dev/testing/createTestContext';
import {CLIENT_ID, WORK_DAY_ID} from '../../dev/testing/sampleCommands';
import {DAY_MS, MINUTE_MS} from '../domain/time';
import {enqueueCommandWithPhoto} from '../store/commands/photo';
import {discardItems, discardPhoto, syncNow} from '../store/commands/queue';
import {
  selectFailedPhotos,
  selectPendingCount,
  selectRejectedCommands,
} from '../store/selectors/queue';
import {selectSyncProblem} from '../store/selectors/syncStatus';

const INVALID_PHOTO_FAULT = {
  path: '/photos',
  status: 422,
  code: 'invalidPhoto',
  count: 1,
};

let context;
let uploadedForms;

beforeEach(async () => {
  context = await createTestContext();
  uploadedForms = [];
  context.server.setRoute('POST /photos', ({body}) => {
    uploadedForms.push(Object.fromEntries(body));
    return {status: 204};
  });
});

/** Resolves to the selfie's id. */
async function checkInWithSelfie(
  photo = createCapturedPhoto(context.adapters),
) {
  const payload = {
    action: 'checkIn',
    id: uuidv7(),
    clientId: CLIENT_ID,
    workDayId: WORK_DAY_ID,
    checkInAt: photo.takenAt,
    checkInLat: 48,
    checkInLng: 11,
    accuracyM: 10,
    checkInSelfieId: photo.id,
  };
  await context.dispatch(enqueueCommandWithPhoto('visit', payload, {photo}));
  return photo.id;
}

const listPhotoFiles = () =>
  context.adapters.files.listPhotoIds(context.user.id);

describe('uploading', () => {
  it('sends the photo once its command is applied', async () => {
    const id = await checkInWithSelfie();

    expect(uploadedForms).toEqual([
      {
        id,
        kind: 'selfie',
        takenAt: '2027-03-10T10:00:00.000Z',
        file: expect.any(File),
      },
    ]);
  });

  it('holds the photo while its command is pending', async () => {
    context.server.failRequests({path: '/sync', status: 503});

    await checkInWithSelfie();

    expect(uploadedForms).toEqual([]);
  });

  it('holds the photo while its command is rejected', async () => {
    context.server.rejectItems(() => ({code: 'visitAlreadyOpen'}));

    await checkInWithSelfie();

    expect(uploadedForms).toEqual([]);
  });

  it('sends an offline selfie after a cache purge and a restart', async () => {
    await context.setOnline(false);
    const id = await checkInWithSelfie();
    await context.adapters.files.purgeCache();
    await context.restart();

    await context.setOnline(true);

    expect(uploadedForms).toMatchObject([{id}]);
    expect(context.select(selectPendingCount)).toBe(0);
  });

  it('queues nothing when the captured file is gone', async () => {
    const photo = createCapturedPhoto(context.adapters);
    await context.adapters.files.purgeCache();

    await expect(checkInWithSelfie(photo)).rejects.toMatchObject({
      code: 'photoNotSaved',
    });
    expect(context.server.receivedItems).toEqual([]);
  });
});

describe('a failed upload', () => {
  it('is retried after 30 s, 2 min, 10 min, then every 30 min', async () => {
    const startMs = context.clock.getTime();
    context.server.failRequests({path: '/photos', status: 500});
    await checkInWithSelfie();

    await context.clock.advance(80 * MINUTE_MS);

    const attemptMinutes = context.server.requests
      .filter(request => request.path === '/photos')
      .map(request => (request.sentAtMs - startMs) / MINUTE_MS);
    expect(attemptMinutes).toEqual([0, 0.5, 2.5, 12.5, 42.5, 72.5]);
  });

  it('is retried at once by Sync now', async () => {
    context.server.failRequests({path: '/photos', status: 500, count: 1});
    const id = await checkInWithSelfie();

    await context.dispatch(syncNow());

    expect(uploadedForms).toMatchObject([{id}]);
  });

  it('is shown as a sync problem until it succeeds', async () => {
    context.server.failRequests({path: '/photos', status: 500, count: 1});
    await checkInWithSelfie();
    expect(context.select(selectSyncProblem)).toBe('photosDelayed');

    await context.clock.advance(MINUTE_MS);

    expect(context.select(selectSyncProblem)).toBeNull();
  });

  it('records the reason when the server refuses the file', async () => {
    context.server.failRequests(INVALID_PHOTO_FAULT);

    const id = await checkInWithSelfie();

    expect(context.select(selectFailedPhotos)).toMatchObject([
      {id, lastError: {code: 'invalidPhoto'}},
    ]);
  });

  it.each([413, 422, 500])(
    'with status %i does not block the next photo',
    async status => {
      await context.setOnline(false);
      await checkInWithSelfie();
      const id = await checkInWithSelfie();
      context.server.failRequests({path: '/photos', status, count: 1});

      await context.setOnline(true);

      expect(uploadedForms[0].id).toBe(id);
    },
  );

  it('is reported when the saved file is missing', async () => {
    await context.setOnline(false);
    await checkInWithSelfie();
    await context.adapters.files.deleteAllPhotos(context.user.id);

    await context.setOnline(true);

    expect(context.select(selectFailedPhotos)).toMatchObject([
      {lastError: {code: 'photoFileMissing'}},
    ]);
  });
});

describe('discarding a refused photo', () => {
  let id;

  beforeEach(async () => {
    context.server.failRequests(INVALID_PHOTO_FAULT);
    id = await checkInWithSelfie();
  });

  it('tells the server, also after an offline restart', async () => {
    await context.setOnline(false);
    await context.dispatch(discardPhoto(id));
    await context.restart();

    await context.setOnline(true);

    expect(context.server.appliedItems.at(-1)).toMatchObject({
      entity: 'photo',
      payload: {action: 'discard', id},
    });
  });

  it('deletes its record and its file', async () => {
    await context.dispatch(discardPhoto(id));

    expect(context.select(selectFailedPhotos)).toEqual([]);
    expect(await listPhotoFiles()).toEqual([]);
  });
});

describe('the saved file', () => {
  async function restartAfter(durationMs) {
    context.clock.setTime(context.clock.getTime() + durationMs);
    await context.restart();
  }

  it('stays for two days after its upload', async () => {
    const id = await checkInWithSelfie();

    await restartAfter(2 * DAY_MS);

    expect(await listPhotoFiles()).toEqual([id]);
  });

  it('is deleted later', async () => {
    await checkInWithSelfie();

    await restartAfter(3 * DAY_MS);

    expect(await listPhotoFiles()).toEqual([]);
  });

  it('never expires before its upload', async () => {
    await context.setOnline(false);
    const id = await checkInWithSelfie();

    await restartAfter(20 * DAY_MS);

    expect(await listPhotoFiles()).toEqual([id]);
  });

  it('is deleted when no record on the server references it', async () => {
    context.server.failRequests({
      path: '/photos',
      status: 404,
      code: 'notFound',
    });

    await checkInWithSelfie();

    expect(await listPhotoFiles()).toEqual([]);
  });

  it('is deleted when its command is discarded', async () => {
    context.server.rejectItems(() => ({code: 'visitAlreadyOpen'}));
    await checkInWithSelfie();
    const [item] = context.select(selectRejectedCommands);

    await context.dispatch(discardItems([item.id]));

    expect(await listPhotoFiles()).toEqual([]);
  });

  it('is deleted at the next start when a crash left it without a record', async () => {
    const {id, uri} = createCapturedPhoto(context.adapters);
    await context.adapters.files.savePhoto(context.user.id, id, uri);

    await context.restart();

    expect(await listPhotoFiles()).toEqual([]);
  });

  it('survives a pruning that runs before its record is saved', async () => {
    const {id, uri} = createCapturedPhoto(context.adapters);
    await context.adapters.files.savePhoto(context.user.id, id, uri);

    await context.dispatch(syncNow());

    expect(await listPhotoFiles()).toEqual([id]);
  });
});
