import {countDaysBetween, DAY_MS, toTimeMs} from './time';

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

/** Approved leave ages from its last date, so that supervisors see who will be off. */
function getAgeMs(entity, {status, toDate, updatedAt}, timeMs) {
  const isApprovedLeave = entity === 'leaveRequest' && status === 'approved';
  const instants = isApprovedLeave ? [updatedAt, toDate] : [updatedAt];
  return timeMs - Math.max(...instants.map(toTimeMs));
}

/** Whether an initial download by `userId` at `timeMs` omits `record`. */
export function isRecordExpired(entity, record, {userId, timeMs}) {
  const isOwn = (record.userId ?? record.assigneeId) === userId;
  if (
    OPEN_STATUSES[entity].includes(record.status) ||
    (isOwn && entity === 'leaveRequest')
  ) {
    return false;
  }
  const ageMs = getAgeMs(entity, record, timeMs);
  return ageMs > (isOwn ? OWN_RECORD_RETENTION_MS : TEAM_RECORD_RETENTION_MS);
}

/** Whether the replica still has all of the user's own records of `date`. */
export function isOwnDateRetained(date, today) {
  return countDaysBetween(date, today) * DAY_MS < OWN_RECORD_RETENTION_MS;
}

export function isLocationPointExpired({recordedAt}, timeMs) {
  return timeMs - toTimeMs(recordedAt) > LOCATION_POINT_RETENTION_MS;
}

/** A photo that is not uploaded never expires: the phone has its only copy. */
export function isLocalPhotoExpired({status, takenAt}, timeMs) {
  const ageMs = timeMs - toTimeMs(takenAt);
  return status === 'uploaded' && ageMs > UPLOADED_PHOTO_RETENTION_MS;
}
