import {enqueueCommand} from './enqueueCommand';

export const dismissAttentionItem =
  ({id, userId}) =>
  (dispatch, _getState, {getCurrentInstant}) =>
    dispatch(
      enqueueCommand('attentionItem', {
        action: 'dismiss',
        id,
        userId,
        dismissedAt: getCurrentInstant(),
      }),
    );

export const restoreAttentionItem = ({id, userId}) =>
  enqueueCommand('attentionItem', {action: 'restore', id, userId});
