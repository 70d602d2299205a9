import {toTimeMs} from './time';

/**
 * @typedef {object} SyncItem
 * @property {string} id The server stores one result per id.
 * @property {number} sequence Position in the queue, and the storage key.
 * @property {string} entity
 * @property {{action: string, id: string}} payload
 * @property {{userId: string, savedAt: string, timeZone: string}} context Input
 *   of the command function; never sent.
 * @property {'pending' | 'applied' | 'rejected'} status
 * @property {number} attempts
 * @property {{code: string, message: string, field?: string} | null} lastError
 */

const MAX_BATCH_ITEM_COUNT = 500;
// The server applies a company's commands one at a time, so a request with more
// can time out when hundreds of its phones reconnect together.
const MAX_BATCH_COMMAND_COUNT = 10;
// At most 600 KB in UTF-8: within the server's 2 MB, and short enough to upload
// on a slow link before the request times out.
const MAX_BATCH_JSON_LENGTH = 200_000;

export const isPending = ({status}) => status === 'pending';
export const isApplied = ({status}) => status === 'applied';
export const isRejected = ({status}) => status === 'rejected';
export const isLocationPoint = ({entity}) => entity === 'locationPoint';

const isWorkDayEnd = ({entity, payload}) =>
  entity === 'workDay' && payload.action === 'end';

/**
 * Lists the points that an end later in `items` puts off duty. The server would
 * store them and show them to supervisors before that end reaches it.
 */
export function listOffDutyPoints(items) {
  return items
    .filter(isWorkDayEnd)
    .flatMap(end =>
      items.filter(
        item =>
          isLocationPoint(item) &&
          item.sequence < end.sequence &&
          item.payload.workDayId === end.payload.id &&
          toTimeMs(item.payload.recordedAt) > toTimeMs(end.payload.endAt),
      ),
    );
}

/** Splits `items` in order. An oversized item gets a batch of its own. */
export function splitIntoBatches(items) {
  const batches = [];
  let batchLength = Infinity;
  let commandCount = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item.payload).length;
    if (
      batchLength + itemLength > MAX_BATCH_JSON_LENGTH ||
      batches.at(-1).length === MAX_BATCH_ITEM_COUNT ||
      commandCount === MAX_BATCH_COMMAND_COUNT
    ) {
      batches.push([]);
      batchLength = 0;
      commandCount = 0;
    }
    batches.at(-1).push(item);
    batchLength += itemLength;
    commandCount += isLocationPoint(item) ? 0 : 1;
  }
  return batches;
}

/** The values of the fields whose name matches `namePattern`, at any depth. */
function listFieldValues(fields, namePattern) {
  return Object.entries(fields).flatMap(([name, value]) => {
    if (value && typeof value === 'object') {
      return listFieldValues(value, namePattern);
    }
    return value && namePattern.test(name) ? [value] : [];
  });
}

const listRecordIds = payload => listFieldValues(payload, /^id$|Id$/);

export const listPhotoIds = payload =>
  listFieldValues(payload, /(Photo|Selfie)Id$/);

/**
 * Returns the items with `itemIds`, and each later item that refers to one of
 * their records, directly or through another such item.
 */
export function findItemsWithDependents(items, itemIds) {
  const requestedIds = new Set(itemIds);
  const recordIds = new Set();
  const foundItems = [];
  for (const item of items) {
    if (
      requestedIds.has(item.id) ||
      listRecordIds(item.payload).some(id => recordIds.has(id))
    ) {
      // A payment's correction also creates its replacement.
      recordIds.add(item.payload.id).add(item.payload.replacementId);
      foundItems.push(item);
    }
  }
  return foundItems;
}
