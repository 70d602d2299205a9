import {createSelector} from '@reduxjs/toolkit';
import {sortLatestFirst} from '../../domain/sorting';
import {createListSelector} from './createListSelector';
import {selectRecordList} from './records';
import {selectUserId} from './session';

/** The payments on this phone, of all users, latest first. */
export const selectPayments = createSelector(
  [state => selectRecordList(state, 'payment')],
  payments => sortLatestFirst(payments, payment => payment.recordedAt),
);

export const selectClientPayments = createListSelector(
  [selectPayments, (_state, clientId) => clientId],
  (payments, clientId) =>
    payments.filter(payment => payment.clientId === clientId),
);

export const selectOwnPaymentsOn = createListSelector(
  [selectPayments, selectUserId, (_state, date) => date],
  (payments, userId, date) =>
    payments.filter(
      payment => payment.userId === userId && payment.date === date,
    ),
);
