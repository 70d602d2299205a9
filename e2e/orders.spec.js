import {expect, test} from './fixtures';
import {OrdersPage} from './pages/OrdersPage';
import {SyncPage} from './pages/SyncPage';
import {createOrder, createProduct} from './support/sales';
import {checkIn, createClient} from './support/visits';

const ICED_TEA = {product: 'Iced tea', qty: '3', unitPrice: '2.50'};

async function openNewOrder(company, openPhone) {
  const client = await createClient(company);
  const link = `new-order?clientId=${client.id}`;
  return new OrdersPage(await openPhone({member: company.employee, link}));
}

function expectStoredOrders({manager}, items) {
  return expect.poll(() => manager.get('/orders')).toMatchObject({items});
}

test('totals 3 × 2.50 and 1 × 10 as 17.50', async ({company, openPhone}) => {
  await createClient(company);
  await company.startWorkDay(company.employee);
  const orders = new OrdersPage(
    await openPhone({member: company.employee, link: 'orders'}),
  );

  await orders.pressButton('New order');
  await orders.chooseOption('Client', 'Harbor Street Market');
  await orders.addFreeTextItem(ICED_TEA);
  await orders.addFreeTextItem({product: 'Juice', qty: '1', unitPrice: '10'});
  await expect(orders.total).toContainText('$17.50');
  await orders.pressButton('Submit order');

  await expectStoredOrders(company, [{type: 'adhoc', total: 17.5}]);
});

test('refuses a breakage order without a note', async ({
  company,
  openPhone,
}) => {
  const orders = await openNewOrder(company, openPhone);

  await orders.chooseType('Breakage');
  await orders.addFreeTextItem(ICED_TEA);
  await orders.pressButton('Submit order');

  await expect(
    orders.getText('A breakage order needs a note. Say what was damaged.'),
  ).toBeVisible();
  await expectStoredOrders(company, []);
});

test('stores one order after a double tap and a lost response', async ({
  company,
  openPhone,
}) => {
  const orders = await openNewOrder(company, openPhone);
  await orders.addFreeTextItem(ICED_TEA);
  await orders.phone.setServerFault('lostResponse');

  await orders.getButton('Submit order').dblclick();
  await expect(orders.getText('1 pending')).toBeVisible();
  await orders.phone.setServerFault(null);
  await orders.phone.restart();
  await orders.phone.openLink('home');

  await expect(new SyncPage(orders.phone).getChip('Synced')).toBeVisible();
  await expectStoredOrders(company, [{total: 7.5}]);
});

test("repeats the last order at today's prices in three taps from the open visit", async ({
  company,
  openPhone,
  clock,
}) => {
  const {employee, manager} = company;
  const {id: clientId} = await createClient(company);
  const productId = await createProduct(company, {name: 'Cola', price: 14});
  const items = [{productId, product: 'Cola', qty: 2, unitPrice: 14}];
  await createOrder(employee, {clientId, items});
  await manager.sendCommand('product', {
    action: 'update',
    id: productId,
    price: 15,
  });
  const workDayId = await company.startWorkDay(employee);
  await checkIn(employee, {
    workDayId,
    clientId,
    checkInAt: await clock.getInstant(),
  });
  const orders = new OrdersPage(await openPhone({member: employee}));

  await orders.pressButton('Order');
  await orders.pressButton('Repeat last order');
  await orders.pressButton('Submit order');

  await expectStoredOrders(company, [{clientId, total: 30}, {total: 28}]);
});

test('submits a draft that was picked from the catalogue offline', async ({
  company,
  openPhone,
}) => {
  await createProduct(company, {name: 'Cola', price: 14});
  const productId = await createProduct(company, {
    name: 'Açaí juice',
    price: 3.1,
  });
  const orders = await openNewOrder(company, openPhone);
  await orders.phone.goOffline();

  await orders.pressButton('Add item');
  await orders.fillField('Search by name or code', 'acai');
  await expect(orders.getButton('Add Cola')).toBeHidden();
  await orders.pressButton('Add Açaí juice');
  await orders.pressSheetButton('Increase quantity of Açaí juice');
  await orders.pressButton('Done');
  await orders.pressButton('Save draft');
  await orders.openTab('Orders');
  await orders.getRow('Draft').click();
  await orders.pressButton('Continue order');
  await orders.pressButton('Submit order');
  await orders.phone.goOnline();

  await expectStoredOrders(company, [
    {status: 'submitted', items: [{productId, qty: 2}]},
  ]);
});

test('shows the manager how the employee lowered an allocation', async ({
  company,
  openPhone,
}) => {
  await createClient(company);
  const employee = new OrdersPage(await openPhone({member: company.employee}));
  const manager = new OrdersPage(
    await openPhone({member: company.manager, link: 'orders'}),
  );

  await manager.pressButton('Assign order');
  await manager.chooseOption('Client', 'Harbor Street Market');
  await manager.chooseOption('Assign to', 'Maya Okafor');
  await manager.addFreeTextItem(ICED_TEA);
  await manager.pressButton('Assign order');
  await employee.getRow('Allocation').click();
  await expect(
    employee.getButton('Increase quantity of Iced tea'),
  ).toBeDisabled();
  await employee.pressButton('Decrease quantity of Iced tea');
  await employee.pressButton('Submit order');

  await expect(manager.getText('2 × $2.50 each')).toBeVisible();
  await expect(manager.getText('Assigned: 3')).toBeVisible();
});

test('acknowledges several orders at once', async ({company, openPhone}) => {
  const {id: clientId} = await createClient(company);
  await createOrder(company.employee, {clientId});
  await createOrder(company.employee, {clientId});
  const orders = new OrdersPage(
    await openPhone({member: company.manager, link: 'orders'}),
  );

  await orders.getRow('Acknowledge submitted orders').click();
  await orders.pressButton('Select all');
  await orders.pressButton('Acknowledge 2 orders');

  await expect(orders.getText('All caught up')).toBeVisible();
  await expectStoredOrders(company, [
    {status: 'acknowledged'},
    {status: 'acknowledged'},
  ]);
});

test('shows the employee why their order was cancelled', async ({
  company,
  openPhone,
}) => {
  const {id: clientId} = await createClient(company);
  const link = `orders/${await createOrder(company.employee, {clientId})}`;
  const employee = new OrdersPage(
    await openPhone({member: company.employee, link}),
  );
  const manager = new OrdersPage(
    await openPhone({member: company.manager, link}),
  );

  await manager.pressButton('Cancel order');
  await manager.fillField('Reason', 'Out of stock');
  await manager.pressSheetButton('Cancel order');

  await expect(employee.getText('“Out of stock”')).toBeVisible();
});

test("offers a manager's new product on an employee's open order form", async ({
  company,
  openPhone,
}) => {
  await createProduct(company, {name: 'Cola', price: 14});
  const employee = await openNewOrder(company, openPhone);
  const manager = new OrdersPage(
    await openPhone({member: company.manager, link: 'product-form'}),
  );

  await manager.fillField('Name', 'Tonic');
  await manager.fillField('Price', '15,60');
  await manager.fillField('Unit', 'case');
  await manager.pressButton('Save product');
  await employee.pressButton('Add item');

  await expect(employee.getText('$15.60 / case')).toBeVisible();
});
