import {createSelector} from '@reduxjs/toolkit';
import {
  canAcknowledgeOrder,
  getOrderedAt,
  isOrderCounted,
} from '../../domain/orders';
import {sortLatestFirst} from '../../domain/sorting';
import {createListSelector} from './createListSelector';
import {selectRecordList} from './records';
import {selectCurrentUser, selectUserId} from './session';

const selectUnsortedOrders = state => selectRecordList(state, 'order');

const sortOrders = orders => sortLatestFirst(orders, getOrderedAt);

/** The orders on this phone, of all users, latest first. */
export const selectOrders = createSelector([selectUnsortedOrders], sortOrders);

export const selectClientOrders = createListSelector(
  [selectUnsortedOrders, (_state, clientId) => clientId],
  (orders, clientId) =>
    sortOrders(orders.filter(order => order.clientId === clientId)),
);

/** A client's submitted and acknowledged orders, which new orders draw on. */
export const selectCountedClientOrders = createListSelector(
  [selectClientOrders],
  orders => orders.filter(isOrderCounted),
);

const selectOwnOrders = createSelector(
  [selectUnsortedOrders, selectUserId],
  (orders, userId) => orders.filter(order => order.userId === userId),
);

/** The allocations that the user has yet to submit. */
export const selectAssignedOrders = createListSelector(
  [selectOwnOrders],
  orders => sortOrders(orders.filter(order => order.status === 'assigned')),
);

export const selectOwnOrderCount = createSelector(
  [selectOwnOrders, (_state, date) => date],
  (orders, date) =>
    orders.filter(order => order.date === date && isOrderCounted(order)).length,
);

export const selectHasOrdersToAcknowledge = createSelector(
  [selectUnsortedOrders, selectCurrentUser],
  (orders, user) => orders.some(order => canAcknowledgeOrder(order, user)),
);
