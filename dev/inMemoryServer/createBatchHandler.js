import {applyCommand} from '../../src/domain/commands/applyCommand';
import {toTimestamp} from '../../src/domain/time';
import {getWorkWindow} from '../../src/domain/workWindow';
import {findSchemaError} from '../api/findSchemaError';

const MAX_ITEM_COUNT = 500;

function findDecodingError(item) {
  const message = findSchemaError('SyncItem', item);
  return message && {code: 'malformed', message};
}

function expandPointTuple(item) {
  if (!Array.isArray(item)) {
    return item;
  }
  const [id, workDayId, deviceId, lat, lng, accuracyM, recordedAt] = item;
  const point = {id, workDayId, deviceId, lat, lng, accuracyM, recordedAt};
  return {id, entity: 'locationPoint', payload: {action: 'create', ...point}};
}

/**
 * `POST /sync` without business rules: it stores what the app's own command
 * functions predict, and rejects only an item that violates the OpenAPI schema
 * or that `rejectItems` names.
 */
export function createBatchHandler({clock, feed, onChange}) {
  const resultsByKey = new Map();
  const pointsById = new Map();
  const receivedItems = [];
  const appliedItems = [];
  let findItemError = () => undefined;
  let getChangePage = feed.getPage;

  function applyItem(userId, {entity, payload}) {
    if (entity === 'locationPoint') {
      pointsById.set(payload.id, {...payload, userId});
      return;
    }
    const savedAt = new Date(clock.getTime()).toISOString();
    const {companyId} = feed.getRecord('user', userId);
    const schedule = feed.getRecords('workSchedule').at(-1);
    const autoEndAt =
      payload.workScheduleId &&
      toTimestamp(getWorkWindow(schedule, payload.date).autoEndMs);
    const record = applyCommand(
      entity,
      payload,
      {userId, savedAt, timeZone: schedule.timeZone, autoEndAt},
      feed.getRecord(entity, payload.id),
    );
    const defaults = entity === 'client' && {
      ordinal: feed.getRecords('client').length,
    };
    feed.saveChange(
      entity,
      payload.id,
      record && {...defaults, ...record, companyId, updatedAt: savedAt},
    );
  }

  function processItem(userId, item) {
    const error = findDecodingError(item) ?? findItemError(item);
    if (error) {
      return {id: item.id, status: 'rejected', error: {message: '', ...error}};
    }
    applyItem(userId, item);
    appliedItems.push({...item, userId});
    return {id: item.id, status: 'applied'};
  }

  function getResult(userId, item) {
    const key = `${userId}/${item.id}`;
    if (!resultsByKey.has(key)) {
      resultsByKey.set(key, processItem(userId, item));
    }
    return resultsByKey.get(key);
  }

  function isUntrackedPoint({entity, payload}) {
    const workDay =
      entity === 'locationPoint' &&
      feed.getRecord('workDay', payload.workDayId);
    return (
      workDay &&
      (workDay.status !== 'onDuty' ||
        workDay.trackingDeviceId !== payload.deviceId)
    );
  }

  function handleBatch({token, userId, body}) {
    const items = body.items.map(expandPointTuple);
    if (items.length > MAX_ITEM_COUNT) {
      const message = `items.length must be <= ${MAX_ITEM_COUNT}, got ${items.length}`;
      return {
        status: 422,
        body: {code: 'limitExceeded', message, field: 'items'},
      };
    }
    receivedItems.push(...items);
    const results = items.map(item => getResult(userId, item));
    if (items.some(item => item.entity !== 'locationPoint')) {
      onChange(token);
    }
    const serverTime = toTimestamp(clock.getTime());
    const requiresPull = items.some(isUntrackedPoint) || undefined;
    const changePage = body.since && getChangePage(userId, body.since);
    return {body: {results, serverTime, requiresPull, changePage}};
  }

  return {
    handleBatch,
    receivedItems,
    appliedItems,
    getPoints: () => [...pointsById.values()],
    /** @param {(item: object) => {code: string} | undefined} findError */
    rejectItems(findError) {
      findItemError = findError;
    },
    /** Answers as the server does when it fails to read the feed after a batch. */
    omitChangePages() {
      getChangePage = () => undefined;
    },
  };
}
