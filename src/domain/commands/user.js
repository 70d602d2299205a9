import {ROLES} from '../../constants/roles';
import {addDays, getLocalDate} from '../time';

function createInvitedUser(fields) {
  return {
    managerId: null,
    active: true,
    joinedOn: null,
    leftOn: null,
    inactivePeriods: [],
    attendanceRequired: fields.role !== ROLES.admin,
    erasedAt: null,
    ...fields,
  };
}

function hasLeftBefore({leftOn}, date) {
  return Boolean(leftOn) && leftOn < date;
}

function deactivateUser(user, {savedAt, timeZone}) {
  const today = getLocalDate(savedAt, timeZone);
  const leftOn = hasLeftBefore(user, today) ? user.leftOn : today;
  return {...user, active: false, leftOn: user.joinedOn && leftOn};
}

function reactivateUser(user, {savedAt, timeZone}) {
  if (user.active) {
    return user;
  }
  const today = getLocalDate(savedAt, timeZone);
  const inactivePeriods = hasLeftBefore(user, today)
    ? [
        ...user.inactivePeriods,
        {fromDate: addDays(user.leftOn, 1), toDate: today},
      ]
    : user.inactivePeriods;
  return {...user, active: true, leftOn: null, inactivePeriods};
}

const UPDATES = {
  update: (user, fields) => ({...user, ...fields}),
  resendInvitation: user => user,
  deactivate: (user, _fields, context) => deactivateUser(user, context),
  reactivate: (user, _fields, context) => reactivateUser(user, context),
};

export function applyUserCommand(user, {action, ...fields}, context) {
  if (action === 'invite') {
    return user ?? createInvitedUser(fields);
  }
  return user && UPDATES[action](user, fields, context);
}

/** The direct reports of a user who becomes an employee move to that user's manager. */
export function reassignReports(usersById, {id, role}) {
  const demotedUser = usersById[id];
  if (role !== ROLES.employee || !demotedUser) {
    return [];
  }
  return Object.values(usersById)
    .filter(user => user.managerId === id)
    .map(user => ({...user, managerId: demotedUser.managerId}));
}

/** The effect of completing the deletion request of `context.erasedUserId`. */
export function eraseUser(usersById, {completedAt}, context) {
  const user = usersById[context.erasedUserId];
  return user && !user.erasedAt
    ? [{...deactivateUser(user, context), email: null, erasedAt: completedAt}]
    : [];
}
