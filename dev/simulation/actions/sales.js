import {v7 as uuidv7} from 'uuid';
import {
  canAcknowledgeOrder,
  canCancelOrder,
  canSubmitOrder,
} from '../../../src/domain/orders';
import {canCorrectPayment, canVoidPayment} from '../../../src/domain/payments';
import {
  acknowledgeOrders,
  assignOrder,
  cancelOrder,
  createOrder,
  submitOrder,
  updateDraft,
} from '../../../src/store/commands/order';
import {
  correctPayment,
  createPayment,
  voidPayment,
} from '../../../src/store/commands/payment';
import {recordsApi} from '../../../src/store/endpoints/records';
import {salesApi} from '../../../src/store/endpoints/sales';
import {
  isOwn,
  requireRecord,
  requireReport,
  requireSupervisor,
} from './conditions';

const pickAmount = random => random.getInteger(1, 99_999) / 100;

const createOrderFields = ({createText, pickRecord, random}) => ({
  clientId: pickRecord('client').id,
  items: [
    {
      product: createText(),
      qty: random.getInteger(1, 9),
      unitPrice: pickAmount(random),
    },
  ],
  note: createText(),
});

/** A team's orders and payments are outside the feed, so a supervisor loads them. */
const createListAction = entity =>
  requireSupervisor(() =>
    recordsApi.endpoints.listRecords.initiate({entity, filters: {}}),
  );

export const downloadBalances = () =>
  salesApi.endpoints.downloadBalances.initiate({}, {forceRefetch: true});

export const ORDER_ACTIONS = {
  downloadBalances,
  listOrders: createListAction('order'),

  createOrder: context =>
    createOrder(
      uuidv7(),
      {
        ...createOrderFields(context),
        type: context.random.pickItem(['adhoc', 'breakage', 'closing']),
      },
      context.random.pickItem(['draft', 'submitted']),
    ),

  assignOrder: requireReport((report, context) =>
    assignOrder(uuidv7(), createOrderFields(context), report.id),
  ),

  updateDraft: requireRecord(
    'order',
    (order, context) => isOwn(order, context) && order.status === 'draft',
    (order, context) => updateDraft(order.id, createOrderFields(context)),
  ),

  submitOrder: requireRecord(
    'order',
    (order, {user}) => canSubmitOrder(order, user),
    order => submitOrder(order.id, {}),
  ),

  acknowledgeOrder: requireRecord(
    'order',
    (order, {user}) => canAcknowledgeOrder(order, user),
    order => acknowledgeOrders([order.id]),
  ),

  cancelOrder: requireRecord(
    'order',
    (order, {user}) => canCancelOrder(order, user),
    (order, {createText}) => cancelOrder(order.id, createText()),
  ),
};

export const PAYMENT_ACTIONS = {
  downloadBalances,
  listPayments: createListAction('payment'),

  createPayment: ({capturePhoto, pickRecord, random}) =>
    createPayment(
      uuidv7(),
      {
        clientId: pickRecord('client').id,
        amount: pickAmount(random),
        method: 'cash',
      },
      random.isBelow(0.5) ? capturePhoto('receipt') : null,
    ),

  voidPayment: requireRecord(
    'payment',
    (payment, {user, today}) => canVoidPayment(payment, user, today),
    (payment, {createText}) => voidPayment(payment.id, createText()),
  ),

  correctPayment: requireRecord(
    'payment',
    (payment, {user}) => canCorrectPayment(payment, user),
    (payment, {createText, random}) =>
      correctPayment(payment.id, {
        replacementId: uuidv7(),
        amount: pickAmount(random),
        reason: createText(),
      }),
  ),
};
