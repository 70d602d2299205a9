import {calculateOrderTotal} from './money';
import {isSupervisorOf} from './supervision';

/** @typedef {import('../api/schema').components['schemas']['Order']} Order */

export const ORDER_TYPES = ['adhoc', 'allocation', 'breakage', 'closing'];
export const ORDER_STATUSES = [
  'draft',
  'assigned',
  'submitted',
  'acknowledged',
  'cancelled',
];

const SALES_SIGNS = {adhoc: 1, allocation: 1, breakage: -1, closing: 0};

export const getOrderedAt = order => order.submittedAt ?? order.createdAt;

/** Whether the order is part of totals and balances. */
export const isOrderCounted = ({status}) =>
  status === 'submitted' || status === 'acknowledged';

/** What the order adds to net sales while it is counted. */
export const getSignedTotal = ({type, total}) => SALES_SIGNS[type] * total;

export const isBelowCatalogue = ({unitPrice, cataloguePrice}) =>
  unitPrice < (cataloguePrice ?? 0);

export function canSubmitOrder({userId, status}, user) {
  return userId === user.id && (status === 'draft' || status === 'assigned');
}

export function canAcknowledgeOrder(order, user) {
  return order.status === 'submitted' && isSupervisorOf(order, user);
}

export function canCancelOrder(order, user) {
  const isOwnUnacknowledged =
    order.createdById === user.id && order.status !== 'acknowledged';
  return (
    order.status !== 'cancelled' &&
    (isOwnUnacknowledged || isSupervisorOf(order, user))
  );
}

const isReductionOf = (assignedItem, item) =>
  item.product === assignedItem.product &&
  item.unitPrice === assignedItem.unitPrice &&
  item.qty <= assignedItem.qty;

/**
 * Returns an order's items. For an allocation, these are all assigned items with
 * their `assignedQty`, and a `qty` of 0 for those that its owner removed.
 *
 * @param {Order} order
 */
export function listItemsWithAssignment({items, assignedItems}) {
  if (!assignedItems) {
    return items;
  }
  const remainingItems = [...items];
  return assignedItems.map(assignedItem => {
    const isKept =
      remainingItems.length > 0 &&
      isReductionOf(assignedItem, remainingItems[0]);
    const qty = isKept ? remainingItems.shift().qty : 0;
    return {...assignedItem, qty, assignedQty: assignedItem.qty};
  });
}

/** Names what a supervisor should notice before acknowledging `order`. */
export function listOrderFlags(order) {
  const items = listItemsWithAssignment(order);
  return [
    order.submittedAfterCancellation && 'afterCancellation',
    items.some(item => item.qty < item.assignedQty) && 'lowered',
    order.items.some(isBelowCatalogue) && 'belowCatalogue',
  ].filter(Boolean);
}

/** Returns the statuses that `order` has had, earliest first. */
export function listOrderEvents(order) {
  const {assignedItems, createdAt, submittedAt, userId} = order;
  const wasDraft = !assignedItems && createdAt !== submittedAt;
  return [
    {status: 'draft', occurredAt: wasDraft && createdAt, actorId: userId},
    {
      status: 'assigned',
      occurredAt: assignedItems && createdAt,
      actorId: order.createdById,
      total: calculateOrderTotal(assignedItems ?? []),
    },
    {
      status: 'submitted',
      occurredAt: submittedAt,
      actorId: userId,
      text: order.submissionNote,
    },
    {
      status: 'acknowledged',
      occurredAt: order.acknowledgedAt,
      actorId: order.acknowledgedById,
    },
    {
      status: 'cancelled',
      occurredAt: order.cancelledAt,
      actorId: order.cancelledById,
      text: order.cancelReason,
    },
  ].filter(event => event.occurredAt);
}
