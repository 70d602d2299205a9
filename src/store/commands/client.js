import {v7 as uuidv7} from 'uuid';
import {getChangedFields} from '../../domain/changedFields';
import {enqueueCommand} from './enqueueCommand';

export const createClient = fields =>
  enqueueCommand('client', {action: 'create', id: uuidv7(), ...fields});

/** Sends only the `fields` that differ from `client`'s. */
export function updateClient(client, fields) {
  const changes = getChangedFields(client, fields);
  // The server takes `lat` and `lng` only as a pair.
  const isPinMoved = 'lat' in changes || 'lng' in changes;
  return enqueueCommand('client', {
    action: 'update',
    id: client.id,
    ...changes,
    ...(isPinMoved && {lat: fields.lat, lng: fields.lng}),
  });
}

export const archiveClient = id =>
  enqueueCommand('client', {action: 'archive', id});

export const restoreClient = id =>
  enqueueCommand('client', {action: 'restore', id});
