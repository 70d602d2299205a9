import {getLocalDate} from '../time';

const NEW_PAYMENT = {
  status: 'recorded',
  voidedAt: null,
  voidedById: null,
  voidReason: null,
  replacementId: null,
  postedVersion: null,
};

function applyCreate(fields, {userId, timeZone}) {
  return {
    ...NEW_PAYMENT,
    userId,
    date: getLocalDate(fields.recordedAt, timeZone),
    reference: null,
    receiptPhotoId: null,
    originalId: null,
    ...fields,
  };
}

/** `fields` are those of a `void` or of a `correct`. */
function applyVoid(payment, fields, {userId}) {
  return {
    ...payment,
    status: 'voided',
    voidedAt: fields.voidedAt ?? fields.correctedAt,
    voidedById: userId,
    voidReason: fields.reason,
    replacementId: fields.replacementId ?? null,
  };
}

export function applyPaymentCommand(payment, {action, ...fields}, context) {
  if (action === 'create') {
    return payment ?? applyCreate(fields, context);
  }
  return payment?.status === 'recorded'
    ? applyVoid(payment, fields, context)
    : payment;
}

/** The effect of `correct`: a copy of the voided payment with the corrected fields. */
export function addReplacementPayment(paymentsById, payload) {
  const {id, replacementId} = payload;
  const original = paymentsById[id];
  if (
    original?.replacementId !== replacementId ||
    paymentsById[replacementId]
  ) {
    return [];
  }
  const {clientId, amount, method, reference} = {...original, ...payload};
  const {userId, recordedAt, date, receiptPhotoId} = original;
  const correctedFields = {clientId, amount, method, reference};
  const copiedFields = {userId, recordedAt, date, receiptPhotoId};
  return [
    {
      ...NEW_PAYMENT,
      ...copiedFields,
      ...correctedFields,
      id: replacementId,
      originalId: id,
    },
  ];
}
