import {enqueueCommand} from './enqueueCommand';
import {enqueueTimedCommand} from './enqueueTimedCommand';

export const dismissAttentionItem = ({id, userId}) =>
  enqueueTimedCommand('attentionItem', 'dismissedAt', {
    action: 'dismiss',
    id,
    userId,
  });

export const restoreAttentionItem = ({id, userId}) =>
  enqueueCommand('attentionItem', {action: 'restore', id, userId});
