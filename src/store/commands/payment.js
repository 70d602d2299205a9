import {CodedError} from '../../domain/codedError';
import {selectRecord} from '../selectors/records';
import {enqueueCommand} from './enqueueCommand';
import {enqueueCommandWithPhoto} from './photo';
import {getEventTimestamp} from './workDay';

/**
 * The form supplies `id`, so that saving it twice queues one command.
 *
 * @param {import('./photo').CapturedPhoto | null} receipt
 */
export const createPayment =
  (id, fields, receipt = null) =>
  (dispatch, getState) => {
    if (selectRecord(getState(), 'payment', id)) {
      return id;
    }
    const payload = {
      action: 'create',
      id,
      ...fields,
      receiptPhotoId: receipt?.id,
      recordedAt: dispatch(getEventTimestamp()),
    };
    return dispatch(
      enqueueCommandWithPhoto('payment', payload, {photo: receipt}),
    );
  };

export const voidPayment = (id, reason) => dispatch => {
  const voidedAt = dispatch(getEventTimestamp());
  return dispatch(
    enqueueCommand('payment', {action: 'void', id, voidedAt, reason}),
  );
};

/** @param {{replacementId: string, reason: string}} correction With the corrected fields. */
export const correctPayment =
  (id, correction) => async (dispatch, getState) => {
    if (selectRecord(getState(), 'payment', id)?.status === 'voided') {
      throw new CodedError('paymentAlreadyVoided', `payment ${id} is voided`);
    }
    const correctedAt = dispatch(getEventTimestamp());
    return dispatch(
      enqueueCommand('payment', {
        action: 'correct',
        id,
        correctedAt,
        ...correction,
      }),
    );
  };
