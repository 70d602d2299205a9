import {ROLES} from '../../../src/constants/roles';

// Each function wraps an action in a condition under which the screens offer it.

/**
 * @param {(record: object, context: object) => boolean} isEligible
 * @param {(record: object, context: object) => Function} createThunk
 */
export const requireRecord = (entity, isEligible, createThunk) => context => {
  const record = context.pickRecord(entity, candidate =>
    isEligible(candidate, context),
  );
  return record && createThunk(record, context);
};

export const requireAdmin = action => context =>
  context.user.role === ROLES.admin && action(context);

export const requireSupervisor = action => context =>
  context.user.role !== ROLES.employee && action(context);

/** Picks an active user whom the phone's user supervises. */
export const requireReport = createThunk =>
  requireRecord(
    'user',
    ({id, active}, {user}) => active && id !== user.id && id !== user.managerId,
    createThunk,
  );

export const isOwn = (record, {user}) => record.userId === user.id;
