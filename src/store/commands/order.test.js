import {v7 as uuidv7} from 'uuid';
import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {
  createAllocationRecord,
  createOrderItem,
  createOrderRecord,
} from '../../../dev/testing/salesRecords';
import {CLIENT_ID} from '../../../dev/testing/sampleCommands';
import {selectOrders, selectOwnOrderCount} from '../selectors/order';
import {selectPendingCount} from '../selectors/queue';
import {
  acknowledgeOrders,
  assignOrder,
  cancelOrder,
  createOrder,
  submitOrder,
  updateDraft,
} from './order';

const ORDER_ID = uuidv7();
const USER = createUser({role: 'manager'});
const FIELDS = {
  clientId: CLIENT_ID,
  type: 'adhoc',
  items: [createOrderItem(), createOrderItem({qty: 1, unitPrice: 10})],
  note: null,
};

const createOwnAllocation = overrides =>
  createAllocationRecord({id: ORDER_ID, userId: USER.id, ...overrides});

async function createOfflineContext(orders = []) {
  const context = await createTestContext({
    user: USER,
    records: {order: orders},
  });
  await context.setOnline(false);
  return context;
}

it('shows an offline order with its total', async () => {
  const context = await createOfflineContext();

  await context.dispatch(createOrder(ORDER_ID, FIELDS, 'submitted'));

  expect(context.select(selectOrders)).toMatchObject([
    {userId: USER.id, total: 17.5, date: '2027-03-10'},
  ]);
});

it('queues one command when a form is saved twice', async () => {
  const context = await createOfflineContext();

  await context.dispatch(createOrder(ORDER_ID, FIELDS, 'submitted'));
  await context.dispatch(createOrder(ORDER_ID, FIELDS, 'submitted'));

  expect(context.select(selectPendingCount)).toBe(1);
});

it('recomputes the total of an edited draft', async () => {
  const context = await createOfflineContext();
  await context.dispatch(createOrder(ORDER_ID, FIELDS, 'draft'));

  await context.dispatch(
    updateDraft(ORDER_ID, {items: [createOrderItem({qty: 2})]}),
  );

  expect(context.select(selectOrders)).toMatchObject([
    {status: 'draft', total: 5},
  ]);
});

it('dates a draft by its submission', async () => {
  const context = await createOfflineContext();
  await context.dispatch(createOrder(ORDER_ID, FIELDS, 'draft'));
  context.clock.setTime(Date.parse('2027-03-11T08:00:00Z'));

  await context.dispatch(submitOrder(ORDER_ID, FIELDS));

  expect(context.select(selectOrders)).toMatchObject([
    {status: 'submitted', date: '2027-03-11'},
  ]);
});

it('makes the assignee the owner of an allocation', async () => {
  const context = await createOfflineContext();

  await context.dispatch(assignOrder(ORDER_ID, FIELDS, 'assignee'));

  expect(context.select(selectOrders)).toMatchObject([
    {type: 'allocation', userId: 'assignee', createdById: USER.id},
  ]);
});

it('keeps the assigned items of a lowered allocation', async () => {
  const context = await createOfflineContext([createOwnAllocation()]);

  await context.dispatch(
    submitOrder(ORDER_ID, {items: [createOrderItem({qty: 1})]}),
  );

  expect(context.select(selectOrders)).toMatchObject([
    {total: 2.5, assignedItems: [{qty: 3}]},
  ]);
});

it('refuses to submit an allocation that the phone knows to be cancelled', async () => {
  const context = await createOfflineContext([
    createOwnAllocation({status: 'cancelled'}),
  ]);

  await expect(
    context.dispatch(submitOrder(ORDER_ID, {})),
  ).rejects.toMatchObject({code: 'orderCancelled'});
});

it('acknowledges several orders', async () => {
  const orders = [createOrderRecord(), createOrderRecord()];
  const context = await createOfflineContext(orders);

  await context.dispatch(acknowledgeOrders(orders.map(order => order.id)));

  expect(context.select(selectOrders)).toMatchObject([
    {status: 'acknowledged'},
    {status: 'acknowledged'},
  ]);
});

it("counts only the user's submitted orders of a date", async () => {
  const context = await createOfflineContext([
    createOrderRecord({userId: USER.id}),
    createOrderRecord({userId: USER.id, status: 'cancelled'}),
    createOrderRecord({userId: USER.id, date: '2027-03-09'}),
    createOrderRecord(),
    createOwnAllocation(),
  ]);

  expect(context.select(selectOwnOrderCount, '2027-03-10')).toBe(1);
});

it.each([
  ['create', createOrder(ORDER_ID, FIELDS, 'draft')],
  ['assign', assignOrder(ORDER_ID, FIELDS, USER.id)],
  ['update', updateDraft(ORDER_ID, FIELDS)],
  ['submit', submitOrder(ORDER_ID, FIELDS)],
  ['acknowledge', acknowledgeOrders([ORDER_ID])],
  ['cancel', cancelOrder(ORDER_ID, 'Out of stock')],
])("sends %s in the server's schema", async (action, thunk) => {
  const context = await createTestContext();

  await context.dispatch(thunk);

  expect(context.server.appliedItems).toMatchObject([{payload: {action}}]);
});
