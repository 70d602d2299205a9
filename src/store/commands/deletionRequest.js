import {v7 as uuidv7} from 'uuid';
import {enqueueTimedCommand} from './enqueueTimedCommand';

export const requestDeletion = () =>
  enqueueTimedCommand('deletionRequest', 'requestedAt', {
    action: 'create',
    id: uuidv7(),
  });

export const completeDeletion = ({id, userId}) =>
  enqueueTimedCommand(
    'deletionRequest',
    'completedAt',
    {action: 'complete', id},
    {context: {erasedUserId: userId}},
  );
