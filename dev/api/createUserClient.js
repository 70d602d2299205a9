import {openAsBlob} from 'node:fs';
import {v7 as uuidv7} from 'uuid';
import {toTimestamp} from '../../src/domain/time';
import {createHttpClient} from './createHttpClient';
import {createServerClock} from './createServerClock';

const MAX_BATCH_SIZE = 500;

/** Calls the API as the user of `token`, without the app. */
export function createUserClient(apiUrl, token) {
  const httpClient = createHttpClient(apiUrl, token);
  const serverClock = createServerClock(apiUrl);

  async function sendBatch(commands) {
    const items = commands.map(({id = uuidv7(), entity, payload}) => ({
      id,
      entity,
      payload,
    }));
    const sentAt = toTimestamp(await serverClock.getTime());
    const {results} = await httpClient.post('/sync', {sentAt, items});

    const rejection = results.find(result => result.status === 'rejected');
    if (rejection) {
      const {entity, payload} = items.find(item => item.id === rejection.id);
      throw new Error(
        `${entity}.${payload.action} was rejected: ${JSON.stringify(rejection.error)}`,
      );
    }
  }

  /** Sends `[{entity, payload, id?}]` in order; throws if one is rejected. */
  async function sendCommands(commands) {
    for (let index = 0; index < commands.length; index += MAX_BATCH_SIZE) {
      await sendBatch(commands.slice(index, index + MAX_BATCH_SIZE));
    }
  }

  /** Downloads the user's feed as `{[entity]: records}`. */
  async function pullRecords() {
    const recordsByEntity = {};
    let page = {hasMore: true};
    while (page.hasMore) {
      page = await httpClient.get('/changes', {params: {since: page.cursor}});
      for (const {entity, record} of page.changes) {
        if (record) {
          recordsByEntity[entity] ??= [];
          recordsByEntity[entity].push(record);
        }
      }
    }
    return recordsByEntity;
  }

  /** `fileName` names a JPEG in dev/photos/. */
  async function uploadPhoto({id, kind, takenAt, fileName = `${kind}.jpg`}) {
    const file = await openAsBlob(`dev/photos/${fileName}`, {
      type: 'image/jpeg',
    });
    const formData = new FormData();
    for (const [name, value] of Object.entries({id, kind, takenAt, file})) {
      formData.append(name, value);
    }
    await httpClient.post('/photos', formData);
  }

  return {
    token,
    get: (path, params) => httpClient.get(path, {params}),
    post: (path, body) => httpClient.post(path, body),
    sendCommand: (entity, payload) => sendCommands([{entity, payload}]),
    sendCommands,
    pullRecords,
    uploadPhoto,
  };
}
