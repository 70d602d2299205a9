import {expect, test} from './fixtures';
import {CameraPage} from './pages/CameraPage';
import {PaymentsPage} from './pages/PaymentsPage';
import {SyncPage} from './pages/SyncPage';
import {TimelinePage} from './pages/TimelinePage';
import {createOrder, createPayment} from './support/sales';
import {createClient} from './support/visits';

const OPENING_BALANCE = {openingBalance: 500, openingBalanceDate: '2027-03-01'};

function expectStoredPayments({manager}, items) {
  return expect.poll(() => manager.get('/payments')).toMatchObject({items});
}

test("syncs a payment recorded offline to the manager's timeline", async ({
  company,
  openPhone,
}) => {
  const client = await createClient(company);
  const phone = await openPhone({
    member: company.employee,
    link: `new-payment?clientId=${client.id}`,
  });
  const employee = new PaymentsPage(phone);
  const sync = new SyncPage(phone);
  const timeline = new TimelinePage(
    await openPhone({
      member: company.manager,
      link: `timeline/${company.employee.id}`,
    }),
  );
  await phone.goOffline();

  await employee.recordPayment('100');
  await employee.pressButton('Back');
  await expect(sync.getChip('1 pending')).toBeVisible();
  await phone.goOnline();

  await expect(sync.getChip('Synced')).toBeVisible();
  await expect(timeline.getRow('Harbor Street Market')).toContainText(
    '$100.00',
  );
});

test('stores one payment after a double tap', async ({company, openPhone}) => {
  const client = await createClient(company);
  const payments = new PaymentsPage(
    await openPhone({
      member: company.employee,
      link: `new-payment?clientId=${client.id}`,
    }),
  );

  await payments.enterAmount('12,50');
  await payments.getButton('Confirm').dblclick();
  await payments.getText('Payment recorded').waitFor();
  await payments.pressButton('Back');

  await expect(new SyncPage(payments.phone).getChip('Synced')).toBeVisible();
  await expectStoredPayments(company, [{amount: 12.5}]);
});

test("uploads a payment's receipt photo", async ({company, openPhone}) => {
  const client = await createClient(company);
  const phone = await openPhone({
    member: company.employee,
    link: `new-payment?clientId=${client.id}`,
  });
  await new CameraPage(phone).photographReceipt();
  const upload = phone.page.waitForResponse('**/photos');

  await new PaymentsPage(phone).recordPayment('100');

  expect((await upload).ok()).toBe(true);
});

test('warns of the same client and amount twice in a day', async ({
  company,
  openPhone,
}) => {
  const {id: clientId} = await createClient(company);
  await createPayment(company.employee, {clientId, amount: 100});
  const payments = new PaymentsPage(
    await openPhone({
      member: company.employee,
      link: `new-payment?clientId=${clientId}`,
    }),
  );

  await payments.enterAmount('100');

  await expect(payments.getText('Already recorded today?')).toBeVisible();
});

test("lowers the client's balance by a payment that is not synced", async ({
  company,
  openPhone,
}) => {
  const client = await createClient(company, OPENING_BALANCE);
  const phone = await openPhone({
    member: company.employee,
    link: `clients/${client.id}`,
  });
  const payments = new PaymentsPage(phone);
  await expect(payments.getText('$500.00')).toBeVisible();
  await phone.goOffline();

  await payments.pressButton('Payment');
  await payments.recordPayment('120');
  await payments.pressButton('Back');

  await expect(payments.getText('$380.00')).toBeVisible();
});

test('shares a receipt as text', async ({company, openPhone}) => {
  const {id: clientId} = await createClient(company);
  const paymentId = await createPayment(company.employee, {clientId});
  const phone = await openPhone({
    member: company.employee,
    link: `payments/${paymentId}`,
  });

  await new PaymentsPage(phone).pressButton('Share');

  await expect
    .poll(() => phone.getSharedItems())
    .toMatchObject([{text: expect.stringContaining('Amount: $100.00')}]);
});

test("updates the client's statement after a correction", async ({
  company,
  openPhone,
}) => {
  const {id: clientId} = await createClient(company, OPENING_BALANCE);
  await createOrder(company.employee, {clientId});
  await createPayment(company.employee, {clientId, amount: 100});
  const payments = new PaymentsPage(
    await openPhone({member: company.manager, link: 'balances'}),
  );

  await payments.getRow('$407.50').click();
  await payments.getRow('-$100.00').click();
  await payments.pressButton('Correct');
  await payments.fillField('Amount', '10');
  await payments.fillField('Reason', 'One zero too many');
  await payments.pressButton('Save correction');
  await payments.getText('Replaces payment').waitFor();
  await payments.pressButton('Back');

  await expect(payments.getText('$497.50')).toBeVisible();
});
