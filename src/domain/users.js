import {ROLES} from '../constants/roles';

/** @typedef {import('../api/schema').components['schemas']['User']} User */

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/**
 * @param {User} user
 * @returns {'active' | 'invited' | 'deactivated'}
 */
export function getUserStatus({active, joinedOn}) {
  if (!active) {
    return 'deactivated';
  }
  return joinedOn ? 'active' : 'invited';
}

/** Lists the direct and indirect reports of `managerId`, in the order of `users`. */
export function listReports(users, managerId) {
  const teamIds = new Set([managerId]);
  let previousSize;
  do {
    previousSize = teamIds.size;
    users
      .filter(user => teamIds.has(user.managerId))
      .forEach(user => teamIds.add(user.id));
  } while (teamIds.size > previousSize);
  return users.filter(user => user.id !== managerId && teamIds.has(user.id));
}

export function listDirectReports(users, managerId) {
  return users.filter(user => user.active && user.managerId === managerId);
}

/** Lists the active managers and admins that `userId` can report to without a cycle. */
export function listManagerCandidates(users, userId) {
  const reports = new Set(listReports(users, userId));
  return users.filter(
    user =>
      user.active &&
      user.role !== ROLES.employee &&
      user.id !== userId &&
      !reports.has(user),
  );
}

/** An invited admin does not count until they have joined. */
export function isOnlyAdmin(users, userId) {
  const admins = users.filter(
    user => user.role === ROLES.admin && getUserStatus(user) === 'active',
  );
  return admins.length === 1 && admins[0].id === userId;
}

/** The only admin can leave once no other member or open invitation remains. */
export function canDeactivateUser(users, userId) {
  const hasOtherUsers = users.some(user => user.active && user.id !== userId);
  return !(isOnlyAdmin(users, userId) && hasOtherUsers);
}
