import {createSelector} from '@reduxjs/toolkit';
import {sortLatestFirst} from '../../domain/sorting';
import {createListSelector} from './createListSelector';
import {selectRecordList} from './records';
import {selectUserId} from './session';

const selectUnsortedPayments = state => selectRecordList(state, 'payment');

const sortPayments = payments =>
  sortLatestFirst(payments, payment => payment.recordedAt);

/** The payments on this phone, of all users, latest first. */
export const selectPayments = createSelector(
  [selectUnsortedPayments],
  sortPayments,
);

export const selectClientPayments = createListSelector(
  [selectUnsortedPayments, (_state, clientId) => clientId],
  (payments, clientId) =>
    sortPayments(payments.filter(payment => payment.clientId === clientId)),
);

export const selectOwnPaymentsOn = createListSelector(
  [selectUnsortedPayments, selectUserId, (_state, date) => date],
  (payments, userId, date) =>
    sortPayments(
      payments.filter(
        payment => payment.userId === userId && payment.date === date,
      ),
    ),
);
