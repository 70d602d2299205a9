import assert from 'node:assert/strict';
import {isLocationPoint} from '../../../src/domain/syncItems';
import {toTimeMs} from '../../../src/domain/time';
import {getEarliestEndMs} from '../../../src/domain/workDay';
import {indexById} from '../createItemLog';

const getEndMs = workDay => toTimeMs(workDay.endAt ?? workDay.autoEndAt);

export const isWithinDay = ({recordedAt}, workDay) =>
  toTimeMs(recordedAt) >= toTimeMs(workDay.startAt) &&
  toTimeMs(recordedAt) <= getEndMs(workDay);

const listDayItems = ({appliedItems}, workDay, action) =>
  appliedItems.filter(
    ({payload}) => payload.id === workDay.id && payload.action === action,
  );

/** The server dates a transfer no later than its arrival. */
export const listTransfers = (itemLog, workDay) =>
  listDayItems(itemLog, workDay, 'transferTracking').map(
    ({payload, receivedAtMs}) => ({
      trackingDeviceId: payload.trackingDeviceId,
      timeMs: Math.min(toTimeMs(payload.transferredAt), receivedAtMs),
    }),
  );

/** Only a visit from another phone extends a day beyond a requested end. */
function checkDayEnd(itemLog, workDay, visits) {
  for (const {payload} of listDayItems(itemLog, workDay, 'end')) {
    const latestEndMs = Math.max(
      toTimeMs(payload.endAt),
      getEarliestEndMs(workDay, visits),
    );
    assert(
      workDay.endAt && getEndMs(workDay) <= latestEndMs,
      `workDay ${workDay.id}: endAt must be <= ${payload.endAt}, got ${workDay.endAt}`,
    );
  }
}

/** A point within the day is stored, unless another phone had taken over. */
function checkSavedPoints(itemLog, {workDay, points}) {
  const storedPoints = indexById(points);
  const transfers = listTransfers(itemLog, workDay);
  const isAfterTransfer = point =>
    transfers.some(
      ({trackingDeviceId, timeMs}) =>
        trackingDeviceId !== point.deviceId &&
        toTimeMs(point.recordedAt) > timeMs,
    );

  const lostPoint = itemLog.appliedItems
    .filter(isLocationPoint)
    .map(item => item.payload)
    .filter(
      point => point.workDayId === workDay.id && isWithinDay(point, workDay),
    )
    .find(point => !storedPoints[point.id] && !isAfterTransfer(point));
  assert(!lostPoint, `the server has lost point ${lostPoint?.id}`);
}

/** Each action has its own latitude, so a repeated one is a command applied twice. */
function checkEventPoints({workDay, points}) {
  const latitudes = points
    .filter(point => point.source === 'event')
    .map(point => point.lat);
  assert(
    new Set(latitudes).size === latitudes.length,
    `workDay ${workDay.id} has a repeated event point: ${latitudes.join(', ')}`,
  );
}

export function checkTrack(itemLog, timeline, visits) {
  const {workDay, points} = timeline;
  if (itemLog.isErased(workDay.userId)) {
    assert(
      points.length === 0,
      `workDay ${workDay.id} has points after erasure`,
    );
    return;
  }
  const offDutyPoint = points.find(point => !isWithinDay(point, workDay));
  assert(!offDutyPoint, `point ${offDutyPoint?.id} is outside its work day`);
  checkDayEnd(itemLog, workDay, visits);
  checkSavedPoints(itemLog, timeline);
  checkEventPoints(timeline);
}

/** A phone tracks exactly while its user's day is on duty with it as the tracking device. */
export function checkTracker(phone, workDays) {
  const session = phone.getSession();
  const shouldTrack = workDays.some(
    ({status, trackingDeviceId, userId}) =>
      status === 'onDuty' &&
      userId === session?.userId &&
      trackingDeviceId === session.deviceId,
  );
  const isTracking =
    phone.getAdapters().backgroundService.getNotification() !== null;
  assert.equal(
    isTracking,
    shouldTrack,
    `${phone.name}: isTracking must be ${shouldTrack}`,
  );
}
