import {v7 as uuidv7} from 'uuid';
import {enqueueCommand} from './enqueueCommand';

export const createHoliday = ({date, name}) =>
  enqueueCommand('holiday', {
    action: 'create',
    id: uuidv7(),
    date,
    name: name.trim(),
  });

export const deleteHoliday = id =>
  enqueueCommand('holiday', {action: 'delete', id});
