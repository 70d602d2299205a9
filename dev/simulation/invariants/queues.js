import assert from 'node:assert/strict';
import {
  isRejected,
  listOffDutyPoints,
  listPhotoIds,
} from '../../../src/domain/syncItems';
import {describeItem} from '../createItemLog';

/** Describes the user's stored items and photos, except the rejected ones. */
export async function listUnsyncedWork(phone, userId) {
  const {items, tables} = await phone.disk.loadUserData(userId);
  const rejectedPhotoIds = items
    .filter(isRejected)
    .flatMap(item => listPhotoIds(item.payload));
  const photos = Object.values(tables.localPhoto ?? {}).filter(
    photo =>
      photo.status !== 'uploaded' && !rejectedPhotoIds.includes(photo.id),
  );
  return [
    ...items.filter(item => !isRejected(item)).map(describeItem),
    ...photos.map(photo => `photo ${photo.id}`),
  ];
}

/**
 * Every saved item but an off-duty point has reached the server. A queue retains
 * only the rejected items that its user has neither retried nor discarded.
 */
export async function checkQueues(itemLog, phone) {
  for (const member of phone.members.filter(({id}) => !itemLog.isErased(id))) {
    const work = await listUnsyncedWork(phone, member.id);
    assert(
      work.length === 0,
      `${phone.name} has not synced ${work.join(', ')}`,
    );

    const {items: queue} = await phone.disk.loadUserData(member.id);
    const savedItems = itemLog
      .listItems()
      .filter(
        item =>
          item.phoneName === phone.name && item.context.userId === member.id,
      );
    const offDutyPoints = listOffDutyPoints(savedItems);
    const sentItems = savedItems.filter(item => !offDutyPoints.includes(item));
    for (const item of sentItems) {
      assert(item.result, `${describeItem(item)} never reached the server`);
      const queuedItem = queue.find(({id}) => id === item.id);
      assert(
        item.isDismissed ||
          queuedItem?.lastError.code === item.result.error?.code,
        `${phone.name} does not show the result of ${describeItem(item)}`,
      );
    }
  }
}
