import {createTestContext} from '../../../dev/testing/createTestContext';
import {
  enqueueClient,
  enqueuePoint,
  enqueueWorkDayEnd,
  enqueueWorkDayStart,
} from '../../../dev/testing/sampleCommands';
import {
  selectFailedCount,
  selectPendingCount,
  selectQueueItems,
  selectUploadablePhotos,
} from '../selectors/queue';
import {selectRecordList} from '../selectors/records';
import {discardItems, retryItems} from './queue';

const SELFIE = {
  id: '01960000-0000-7000-8000-0000000000f1',
  kind: 'selfie',
  takenAt: '2027-03-10T09:00:00.000Z',
  status: 'pending',
};

let context;
let startItem;

// Five rejected items: a start with a selfie, two points, a client and an end.
beforeEach(async () => {
  context = await createTestContext();
  context.server.rejectItems(() => ({code: 'forbidden'}));
  await context.dispatch(
    enqueueWorkDayStart(
      {startSelfieId: SELFIE.id},
      {localRecords: [{entity: 'localPhoto', record: SELFIE}]},
    ),
  );
  await context.dispatch(enqueuePoint());
  await context.dispatch(enqueuePoint());
  await context.dispatch(enqueueClient());
  await context.dispatch(enqueueWorkDayEnd());
  context.server.rejectItems(() => undefined);
  [startItem] = context.select(selectQueueItems);
});

const listCommandNames = items =>
  items.map(({entity, payload}) => `${entity}.${payload.action}`);

describe('a rejected item', () => {
  it('is not sent again, even after a restart', async () => {
    await context.restart();

    expect(context.server.receivedItems).toHaveLength(5);
  });

  it('counts as failed, with all location points as one', () => {
    expect(context.select(selectFailedCount)).toBe(4);
  });

  it('holds back its photo', () => {
    expect(context.select(selectUploadablePhotos)).toEqual([]);
    expect(context.select(selectPendingCount)).toBe(0);
  });
});

describe('retryItems', () => {
  it('resends the item and its dependents in order', async () => {
    await context.dispatch(retryItems([startItem.id]));

    expect(listCommandNames(context.server.appliedItems)).toEqual([
      'workDay.start',
      'locationPoint.create',
      'locationPoint.create',
      'workDay.end',
    ]);
  });

  it('replaces the stored items and leaves unrelated ones rejected', async () => {
    await context.setOnline(false);
    await context.dispatch(retryItems([startItem.id]));

    await context.restart();

    expect(context.select(selectQueueItems).map(item => item.status)).toEqual([
      'pending',
      'pending',
      'pending',
      'rejected',
      'pending',
    ]);
  });
});

describe('discardItems', () => {
  it('deletes only that item, also from storage', async () => {
    await context.dispatch(discardItems([startItem.id]));

    await context.restart();

    expect(listCommandNames(context.select(selectQueueItems))).toEqual([
      'locationPoint.create',
      'locationPoint.create',
      'client.create',
      'workDay.end',
    ]);
  });

  it("deletes the item's photo record", async () => {
    await context.dispatch(discardItems([startItem.id]));

    expect(context.select(selectRecordList, 'localPhoto')).toEqual([]);
  });

  it('deletes the item and its photo record in one write', async () => {
    context.adapters.storage.failWrites({afterCount: 1});
    await context.dispatch(discardItems([startItem.id]));

    await context.restart();

    expect(context.select(selectQueueItems)).toHaveLength(4);
    expect(context.select(selectRecordList, 'localPhoto')).toEqual([]);
  });
});
