import {calculateOrderTotal} from '../money';
import {getLocalDate} from '../time';
import {applyCancellation, NO_CANCELLATION} from './cancellation';

const NEW_ORDER = {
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

function applyCreate(fields, {userId, timeZone}) {
  return addTotal({
    ...NEW_ORDER,
    userId,
    createdById: userId,
    date: getLocalDate(fields.createdAt, timeZone),
    submittedAt: fields.status === 'submitted' ? fields.createdAt : null,
    ...fields,
  });
}

function applyAssign(fields, context) {
  return applyCreate(
    {
      ...fields,
      type: 'allocation',
      status: 'assigned',
      assignedItems: fields.items,
    },
    context,
  );
}

function applyUpdate(order, changes) {
  return order.status === 'draft' ? addTotal({...order, ...changes}) : order;
}

function applySubmit(order, changes, {timeZone}) {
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

function applyAcknowledge(order, {acknowledgedAt}, {userId}) {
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

function applyCancel(order, fields, context) {
  return order.status === 'cancelled'
    ? order
    : applyCancellation(order, fields, context);
}

const TRANSITIONS = {
  update: applyUpdate,
  submit: applySubmit,
  acknowledge: applyAcknowledge,
  cancel: applyCancel,
};

export function applyOrderCommand(order, {action, ...fields}, context) {
  switch (action) {
    case 'create':
      return order ?? applyCreate(fields, context);
    case 'assign':
      return order ?? applyAssign(fields, context);
    default:
      return order && TRANSITIONS[action](order, fields, context);
  }
}
