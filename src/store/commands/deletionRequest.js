import {v7 as uuidv7} from 'uuid';
import {enqueueCommand} from './enqueueCommand';

export const requestDeletion =
  () =>
  (dispatch, getState, {getCurrentInstant}) =>
    dispatch(
      enqueueCommand('deletionRequest', {
        action: 'create',
        id: uuidv7(),
        requestedAt: getCurrentInstant(),
      }),
    );

export const completeDeletion =
  ({id, userId}) =>
  (dispatch, getState, {getCurrentInstant}) =>
    dispatch(
      enqueueCommand(
        'deletionRequest',
        {
          action: 'complete',
          id,
          completedAt: getCurrentInstant(),
        },
        {context: {erasedUserId: userId}},
      ),
    );
