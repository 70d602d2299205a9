import {toTimeMs} from './time';

/** @typedef {import('../api/schema').components['schemas']['Visit']} Visit */

/** A check-in farther than this from the client's pin is flagged. */
export const CLIENT_RADIUS_M = 200;

export function isAwayFromClient(distanceM) {
  return distanceM !== null && distanceM > CLIENT_RADIUS_M;
}

export function getVisitDate(visit) {
  return visit.date;
}

export function isVisitOpen(visit) {
  return visit.status === 'open';
}

/** Is null once the owner's data is erased. */
export function getCheckInPosition({checkInLat, checkInLng}) {
  return checkInLat === null ? null : {lat: checkInLat, lng: checkInLng};
}

/**
 * An open visit lasts until `timeMs`. Is null for an auto-closed visit, whose
 * real end is unknown.
 */
export function getVisitDurationMs(visit, timeMs) {
  if (visit.autoClosed) {
    return null;
  }
  const endMs = toTimeMs(visit.checkOutAt ?? timeMs);
  return Math.max(0, endMs - toTimeMs(visit.checkInAt));
}

/** Whether `instant` precedes, and so can replace, any end that `visit` has. */
export function canCloseVisitAt(visit, instant) {
  return (
    isVisitOpen(visit) ||
    (visit.autoClosed && toTimeMs(instant) <= toTimeMs(visit.checkOutAt))
  );
}

function autoCloseVisit(visit, checkOutAt) {
  return checkOutAt && canCloseVisitAt(visit, checkOutAt)
    ? {...visit, status: 'closed', autoClosed: true, checkOutAt}
    : visit;
}

/**
 * Derives the auto-closes that the server stores, which need no command. A
 * visit without a check-out closes at its day's end, or at the check-in of its
 * owner's later open visit, whichever comes first.
 *
 * @param {Visit[]} visits Latest check-in first.
 * @param {Record<string, string>} endAtByWorkDayId The days that have ended.
 */
export function applyAutoCloses(visits, endAtByWorkDayId) {
  const openCheckInAtByUserId = {};
  return visits.map(storedVisit => {
    const visit = [
      endAtByWorkDayId[storedVisit.workDayId],
      openCheckInAtByUserId[storedVisit.userId],
    ].reduce(autoCloseVisit, storedVisit);
    if (isVisitOpen(visit)) {
      openCheckInAtByUserId[visit.userId] = visit.checkInAt;
    }
    return visit;
  });
}
