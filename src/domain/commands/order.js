import {calculateOrderTotal} from '../money';
import {getLocalDate} from '../time';

const NO_CANCELLATION = {
  cancelledAt: null,
  cancelledById: null,
  cancelReason: null,
};

const DEFAULT_FIELDS = {
  note: null,
  assignedItems: null,
  submissionNote: null,
  submittedAfterCancellation: false,
  acknowledgedAt: null,
  acknowledgedById: null,
  postedVersion: null,
  ...NO_CANCELLATION,
};

const addTotal = order => ({...order, total: calculateOrderTotal(order.items)});

function createOrder(fields, {userId, timeZone}) {
  return addTotal({
    ...DEFAULT_FIELDS,
    userId,
    createdById: userId,
    date: getLocalDate(fields.createdAt, timeZone),
    submittedAt: fields.status === 'submitted' ? fields.createdAt : null,
    ...fields,
  });
}

function createAllocation(fields, context) {
  return createOrder(
    {
      ...fields,
      type: 'allocation',
      status: 'assigned',
      assignedItems: fields.items,
    },
    context,
  );
}

function updateDraft(order, changes) {
  return order.status === 'draft' ? addTotal({...order, ...changes}) : order;
}

function submitOrder(order, changes, {timeZone}) {
  const isSubmittable =
    order.type === 'allocation'
      ? order.submittedAt === null
      : order.status === 'draft';
  if (!isSubmittable) {
    return order;
  }
  return addTotal({
    ...order,
    ...changes,
    ...NO_CANCELLATION,
    status: 'submitted',
    date: getLocalDate(changes.submittedAt, timeZone),
    submittedAfterCancellation: order.status === 'cancelled',
  });
}

function acknowledgeOrder(order, {acknowledgedAt}, {userId}) {
  if (order.status !== 'submitted') {
    return order;
  }
  return {
    ...order,
    status: 'acknowledged',
    acknowledgedAt,
    acknowledgedById: userId,
  };
}

function cancelOrder(order, {cancelledAt, reason = null}, {userId}) {
  if (order.status === 'cancelled') {
    return order;
  }
  return {
    ...order,
    status: 'cancelled',
    cancelledAt,
    cancelledById: userId,
    cancelReason: reason,
  };
}

const TRANSITIONS = {
  update: updateDraft,
  submit: submitOrder,
  acknowledge: acknowledgeOrder,
  cancel: cancelOrder,
};

export function applyOrderCommand(order, {action, ...fields}, context) {
  switch (action) {
    case 'create':
      return order ?? createOrder(fields, context);
    case 'assign':
      return order ?? createAllocation(fields, context);
    default:
      return order && TRANSITIONS[action](order, fields, context);
  }
}
