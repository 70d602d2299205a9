import {ROLES} from '../constants/roles';

/**
 * Whether `user` supervises the owner of a `record` that is visible to them. An
 * admin also supervises their own records.
 */
export function isSupervisorOf(record, user) {
  return record.userId !== user.id || user.role === ROLES.admin;
}
