import {CodedError} from '../../domain/codedError';
import {selectRecord} from '../selectors/records';
import {enqueueTimedCommand} from './enqueueTimedCommand';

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
    };
    return dispatch(
      enqueueTimedCommand('payment', 'recordedAt', payload, {photo: receipt}),
    );
  };

export const voidPayment = (id, reason) =>
  enqueueTimedCommand('payment', 'voidedAt', {action: 'void', id, reason});

/** @param {{replacementId: string, reason: string}} correction With the corrected fields. */
export const correctPayment =
  (id, correction) => async (dispatch, getState) => {
    if (selectRecord(getState(), 'payment', id)?.status === 'voided') {
      throw new CodedError('paymentAlreadyVoided', `payment ${id} is voided`);
    }
    return dispatch(
      enqueueTimedCommand('payment', 'correctedAt', {
        action: 'correct',
        id,
        ...correction,
      }),
    );
  };
