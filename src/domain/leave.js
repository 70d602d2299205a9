import {sortBy} from './sorting';
import {isSupervisorOf} from './supervision';
import {countDaysBetween} from './time';
import {isOnlyAdmin} from './users';

/** @typedef {import('../api/schema').components['schemas']['LeaveRequest']} LeaveRequest */

export const LEAVE_TYPES = ['casual', 'sick', 'other'];

/** An active request reserves its dates. */
export function isLeaveActive({status}) {
  return status === 'pending' || status === 'approved';
}

export function countLeaveDays({fromDate, toDate}) {
  return countDaysBetween(fromDate, toDate) + 1;
}

/**
 * Lists the active requests that cover any of the dates, earliest first.
 *
 * @param {LeaveRequest[]} requests
 */
export function listOverlappingRequests(requests, {fromDate, toDate}) {
  const overlappingRequests = requests.filter(
    request =>
      isLeaveActive(request) &&
      request.toDate >= fromDate &&
      request.fromDate <= toDate,
  );
  return sortBy(overlappingRequests, request => request.fromDate);
}

// A phone holds another user's request only when its user supervises them.

export function canDecideLeave(request, user, companyUsers) {
  return (
    request.status === 'pending' &&
    (request.userId !== user.id || isOnlyAdmin(companyUsers, user.id))
  );
}

/** The owner needs no reason while the request is pending or has not begun. */
export function canCancelLeaveAsOwner(request, user, today) {
  return (
    request.userId === user.id &&
    isLeaveActive(request) &&
    (request.status === 'pending' || today < request.fromDate)
  );
}

/** A supervisor can cancel at any time, with a reason. */
export function canCancelLeaveAsSupervisor(request, user) {
  return isLeaveActive(request) && isSupervisorOf(request, user);
}
