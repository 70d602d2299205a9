import {MINUTE_MS, toTimeMs} from './time';

const STALE_POSITION_AGE_MS = 6 * MINUTE_MS;

/** In the order of the team list: those who may need attention come first. */
const MEMBER_STATUSES = ['stale', 'outdated', 'inVisit', 'onDuty', 'offDuty'];

/** Uses the earlier time, so that a future-dated point cannot freeze a marker. */
function getPositionTimeMs({recordedAt, receivedAt}) {
  return Math.min(toTimeMs(recordedAt), toTimeMs(receivedAt));
}

/** `otherPosition` is optional and loses a tie. */
export function getLatestPosition(position, otherPosition) {
  return otherPosition &&
    getPositionTimeMs(otherPosition) > getPositionTimeMs(position)
    ? otherPosition
    : position;
}

function describeDuty(teamPosition, livePosition, {timeMs, isLive}) {
  if (!teamPosition || timeMs >= toTimeMs(teamPosition.autoEndAt)) {
    return {status: 'offDuty'};
  }
  const {date, visitCount, openVisitClientId} = teamPosition;
  const position = getLatestPosition(teamPosition, livePosition);
  const positionTimeMs = getPositionTimeMs(position);
  const isStale = timeMs - positionTimeMs > STALE_POSITION_AGE_MS;
  const freshStatus = openVisitClientId ? 'inVisit' : 'onDuty';
  // Without live updates, an old position says nothing about the member's phone.
  const staleStatus = isLive ? 'stale' : 'outdated';
  return {
    status: isStale ? staleStatus : freshStatus,
    date,
    visitCount,
    openVisitClientId,
    lat: position.lat,
    lng: position.lng,
    mocked: position.mocked,
    positionTimeMs,
  };
}

/**
 * Returns one member per user, by status and then in the order of `users`. All
 * fields are primitive, so that a memoized row or marker can compare them.
 *
 * @param {object} team
 * @param {import('../api/schema').components['schemas']['TeamPosition'][]} team.positions
 * @param {Record<string, object>} team.livePositions Socket messages by user id.
 * @param {boolean} team.isLive Whether the viewer's phone receives updates.
 */
export function listTeamMembers({
  users,
  positions,
  livePositions,
  timeMs,
  isLive,
}) {
  const positionsByUserId = new Map(
    positions.map(position => [position.userId, position]),
  );
  const members = users.map(({id, name}) => ({
    id,
    name,
    ...describeDuty(positionsByUserId.get(id), livePositions[id], {
      timeMs,
      isLive,
    }),
  }));
  return MEMBER_STATUSES.flatMap(status =>
    members.filter(member => member.status === status),
  );
}

/** `onDuty` matches every open day, and `all` every member. */
export function filterMembers(members, filter) {
  return members.filter(({status}) =>
    filter === 'onDuty'
      ? status !== 'offDuty'
      : filter === 'all' || filter === status,
  );
}
