import {v7 as uuidv7} from 'uuid';
import {selectTimeZone, selectUserId} from '../selectors/session';
import {itemEnqueued} from '../slices/queue';
import {recordsChanged} from '../slices/records';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Queues a command. Resolves to `payload.id` once it is persisted; when storage
 * fails, rejects and changes nothing.
 *
 * @param {Schemas['SyncItem']['entity']} entity
 * @param {Schemas['SyncItem']['payload']} payload
 * @param {object} [options]
 * @param {string} [options.itemId] A new id by default.
 * @param {object} [options.context] Values for the command function that the
 *   server computes itself, and that are therefore not sent.
 * @param {Array<{entity: string, record: object}>} [options.localRecords]
 *   Records of `LOCAL_ENTITIES` to save in the same transaction.
 */
export const enqueueCommand =
  (entity, payload, {itemId, context, localRecords = []} = {}) =>
  async (dispatch, getState, {userStorage, getCurrentInstant, requestSync}) => {
    const item = {
      id: itemId ?? uuidv7(),
      sequence: userStorage.allocateSequence(),
      entity,
      // As a restart reads it: without undefined fields or shared references.
      payload: JSON.parse(JSON.stringify(payload)),
      context: {
        userId: selectUserId(getState()),
        savedAt: getCurrentInstant(),
        timeZone: selectTimeZone(getState()),
        ...context,
      },
      status: 'pending',
      attempts: 0,
      lastError: null,
    };
    const localChanges = localRecords.map(change => ({
      ...change,
      id: change.record.id,
    }));

    await userStorage.saveItems([item], localChanges);
    // The item goes first: a photo without its command would upload at once.
    dispatch(itemEnqueued(item));
    dispatch(recordsChanged(localChanges));
    requestSync();
    return payload.id;
  };
