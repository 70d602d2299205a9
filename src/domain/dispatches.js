import {getLocalDate, toTimeMs} from './time';
import {getWorkWindow} from './workWindow';

/** @typedef {import('../api/schema').components['schemas']['Dispatch']} Dispatch */
/** @typedef {import('../api/schema').components['schemas']['DispatchStop']} DispatchStop */

export const isDispatchOpen = ({status}) =>
  status === 'planned' || status === 'inProgress';

export const isStopClosed = ({state}) =>
  state === 'delivered' || state === 'skipped';

export const getStopClosedAt = stop => stop.deliveredAt ?? stop.skippedAt;

/** Is null for a pending stop. */
export const getLastMarkedAt = stop => getStopClosedAt(stop) ?? stop.arrivedAt;

export function isDispatchOverdue(dispatch, workDate) {
  return isDispatchOpen(dispatch) && dispatch.date < workDate;
}

export function canMarkStops(dispatch, userId) {
  return dispatch.assigneeId === userId && dispatch.status !== 'cancelled';
}

/** The stop at which the assignee has arrived, or else the first pending one. A closed dispatch has none. */
export function findNextStop(dispatch) {
  const stops = isDispatchOpen(dispatch) ? dispatch.stops : [];
  return (
    stops.find(stop => stop.state === 'arrived') ??
    stops.find(stop => stop.state === 'pending')
  );
}

export function countStops({stops}) {
  return {
    closedCount: stops.filter(isStopClosed).length,
    skippedCount: stops.filter(stop => stop.state === 'skipped').length,
    totalCount: stops.length,
  };
}

/** A skip can be undone on its own date, which an overnight shift extends. */
export function canReopenStop(stop, schedule, timeMs) {
  if (stop.state !== 'skipped') {
    return false;
  }
  const skipDate = getLocalDate(stop.skippedAt, schedule.timeZone);
  return (
    getLocalDate(timeMs, schedule.timeZone) <= skipDate ||
    timeMs <= getWorkWindow(schedule, skipDate).autoEndMs
  );
}

/** Returns the stops as list items, each with an `id` and its `dispatch`. */
export function listStopItems(dispatch) {
  return dispatch.stops.map(stop => ({
    ...stop,
    id: `${dispatch.id}:${stop.seq}`,
    dispatch,
  }));
}

/** Applies one filter of `GET /dispatches`: `userId` or `clientId`. */
export function matchesDispatchFilter(dispatch, filterName, id) {
  return filterName === 'userId'
    ? dispatch.assigneeId === id
    : dispatch.stops.some(stop => stop.clientId === id);
}

/** Cuts `points`, the assignee's track on the dispatch's date, at its completion or cancellation. */
export function getActualRoute({completedAt, cancelledAt}, points) {
  const endAt = completedAt ?? cancelledAt;
  return endAt
    ? points.filter(point => point.timeMs <= toTimeMs(endAt))
    : points;
}

/** The clients that did not get their delivery or, if all did, every one. Each is listed once. */
export function listClientIdsToReplan({stops}) {
  const undeliveredStops = stops.filter(stop => stop.state !== 'delivered');
  const replannedStops = undeliveredStops.length > 0 ? undeliveredStops : stops;
  return [...new Set(replannedStops.map(stop => stop.clientId))];
}
