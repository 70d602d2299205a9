import {DAY_MS, toTimeMs} from './time';

const OWN_RECORD_RETENTION_MS = 62 * DAY_MS;
const TEAM_RECORD_RETENTION_MS = 2 * DAY_MS;
const LOCATION_POINT_RETENTION_MS = 2 * DAY_MS;
const UPLOADED_PHOTO_RETENTION_MS = 2 * DAY_MS;

// The statuses in which a record still awaits an action. An entity that is not
// listed is reference data, which never expires.
const OPEN_STATUSES = {
  dispatch: ['planned', 'inProgress'],
  leaveRequest: ['pending'],
  order: ['draft', 'assigned'],
  payment: [],
  task: ['todo', 'inProgress'],
  visit: ['open'],
  workDay: ['onDuty'],
};

export const EXPIRING_ENTITIES = Object.keys(OPEN_STATUSES);

/** Whether an initial download by `userId` at `timeMs` omits `record`. */
export function isRecordExpired(entity, record, {userId, timeMs}) {
  const isOwn = (record.userId ?? record.assigneeId) === userId;
  if (
    OPEN_STATUSES[entity].includes(record.status) ||
    (isOwn && entity === 'leaveRequest')
  ) {
    return false;
  }
  const ageMs = timeMs - toTimeMs(record.updatedAt);
  return ageMs > (isOwn ? OWN_RECORD_RETENTION_MS : TEAM_RECORD_RETENTION_MS);
}

export function isLocationPointExpired({recordedAt}, timeMs) {
  return timeMs - toTimeMs(recordedAt) > LOCATION_POINT_RETENTION_MS;
}

/** A photo that is not uploaded never expires: the phone has its only copy. */
export function isLocalPhotoExpired({status, takenAt}, timeMs) {
  const ageMs = timeMs - toTimeMs(takenAt);
  return status === 'uploaded' && ageMs > UPLOADED_PHOTO_RETENTION_MS;
}
