import {v7 as uuidv7} from 'uuid';
import {getChangedFields} from '../../domain/changedFields';
import {enqueueCommand} from './enqueueCommand';

// `language` is the language of the invitation mail.

export const inviteUser = (fields, language) =>
  enqueueCommand('user', {action: 'invite', id: uuidv7(), ...fields, language});

export const resendInvitation = (id, language) =>
  enqueueCommand('user', {action: 'resendInvitation', id, language});

export const updateUser = (user, fields, language) =>
  enqueueCommand('user', {
    action: 'update',
    id: user.id,
    ...getChangedFields(user, fields),
    language,
  });

export const deactivateUser = id =>
  enqueueCommand('user', {action: 'deactivate', id});

export const reactivateUser = id =>
  enqueueCommand('user', {action: 'reactivate', id});
