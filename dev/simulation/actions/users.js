import {v7 as uuidv7} from 'uuid';
import {ROLES} from '../../../src/constants/roles';
import {getUserStatus, listManagerCandidates} from '../../../src/domain/users';
import {
  completeDeletion,
  requestDeletion,
} from '../../../src/store/commands/deletionRequest';
import {
  deactivateUser,
  inviteUser,
  reactivateUser,
  resendInvitation,
  updateUser,
} from '../../../src/store/commands/user';
import {selectRecordList} from '../../../src/store/selectors/records';
import {requireAdmin, requireRecord, requireReport} from './conditions';

const requireUserWithStatus = (status, createThunk) =>
  requireRecord(
    'user',
    user =>
      getUserStatus(user) === status &&
      user.role !== ROLES.admin &&
      !user.erasedAt,
    user => createThunk(user.id),
  );

export const USER_ACTIONS = {
  inviteUser: requireAdmin(({createText}) =>
    inviteUser({
      email: `${uuidv7()}@bluewater.example`,
      name: createText(),
      role: ROLES.employee,
    }),
  ),

  resendInvitation: requireAdmin(
    requireUserWithStatus('invited', resendInvitation),
  ),

  changeManager: requireAdmin(
    requireReport((user, {pickRecord, state}) => {
      const managers = listManagerCandidates(
        selectRecordList(state, 'user'),
        user.id,
      );
      const manager = pickRecord(
        'user',
        candidate =>
          managers.includes(candidate) && candidate.id !== user.managerId,
      );
      return updateUser(user, {managerId: manager?.id ?? null});
    }),
  ),

  changeRole: requireAdmin(
    requireReport(user =>
      updateUser(user, {
        role: user.role === ROLES.manager ? ROLES.employee : ROLES.manager,
      }),
    ),
  ),

  deactivateUser: requireAdmin(requireUserWithStatus('active', deactivateUser)),

  reactivateUser: requireAdmin(
    requireUserWithStatus('deactivated', reactivateUser),
  ),
};

export const DELETION_ACTIONS = {
  requestDeletion: ({pickRecord, user}) =>
    user.role !== ROLES.admin &&
    !pickRecord('deletionRequest') &&
    requestDeletion(),

  completeDeletion: requireAdmin(
    requireRecord(
      'deletionRequest',
      request => request.status === 'open',
      completeDeletion,
    ),
  ),
};
