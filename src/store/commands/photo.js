import {CodedError} from '../../domain/codedError';
import {selectUserId} from '../selectors/session';
import {enqueueCommand} from './enqueueCommand';

/**
 * @typedef {object} CapturedPhoto
 * @property {string} id
 * @property {'selfie' | 'receipt'} kind
 * @property {string} takenAt
 * @property {string} uri The camera's temporary file.
 */

/**
 * Like `enqueueCommand`, for a `payload` that references `photo.id`. The photo
 * is copied out of the cache directory, and uploads once the command is applied.
 *
 * @param {{photo: CapturedPhoto | null, context?: object}} options
 */
export const enqueueCommandWithPhoto =
  (entity, payload, {photo, context}) =>
  async (dispatch, getState, {adapters}) => {
    if (!photo) {
      return dispatch(enqueueCommand(entity, payload, {context}));
    }
    const {uri, ...fields} = photo;
    await adapters.files
      .savePhoto(selectUserId(getState()), photo.id, uri)
      .catch(error => {
        throw new CodedError('photoNotSaved', error.message);
      });

    const record = {...fields, status: 'pending', lastError: null};
    const localRecords = [{entity: 'localPhoto', record}];
    return dispatch(enqueueCommand(entity, payload, {context, localRecords}));
  };
