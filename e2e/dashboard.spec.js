import {CITY_CENTER} from '../dev/streetGrid';
import {expect, test} from './fixtures';
import {DashboardPage} from './pages/DashboardPage';
import {createOrder, createPayment, createProduct} from './support/sales';
import {checkIn, createClient} from './support/visits';

const VOID_TITLE = 'Payment of $100.00 voided';

async function openDashboard(openPhone, member) {
  return new DashboardPage(await openPhone({member}));
}

async function voidPayment(company) {
  const client = await createClient(company);
  await company.employee.sendCommand('payment', {
    action: 'void',
    id: await createPayment(company.employee, {clientId: client.id}),
    voidedAt: '2027-03-17T09:05:00Z',
    reason: 'Entered twice',
  });
}

test("updates the team's figures without a reload", async ({
  company,
  openPhone,
}) => {
  const {id: clientId} = await createClient(company);
  const dashboardPage = await openDashboard(openPhone, company.manager);
  await expect(dashboardPage.getText('2 not started')).toBeVisible();

  const workDayId = await company.startWorkDay(company.employee, {
    startAt: '2027-03-17T09:00:00Z',
  });
  await checkIn(company.employee, {
    workDayId,
    clientId,
    checkInAt: '2027-03-17T10:00:00Z',
  });
  await createOrder(company.employee, {clientId});
  await createPayment(company.employee, {clientId});

  await expect(dashboardPage.getText('1 on duty')).toBeVisible();
  await expect(dashboardPage.getButton('Visits: 1')).toBeVisible();
  await expect(dashboardPage.getButton('Net sales: $8')).toBeVisible();
  await expect(dashboardPage.getButton('Collected: $100')).toBeVisible();
});

test('flags a lost location as time passes', async ({
  clock,
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee, {
    startAt: '2027-03-17T10:00:00Z',
  });
  const dashboardPage = await openDashboard(openPhone, company.manager);
  await expect(dashboardPage.getRow('Started late')).toBeVisible();

  await clock.jumpTo('2027-03-17T10:26:00Z');

  await expect(dashboardPage.getRow('No location for 26 min')).toContainText(
    'Maya Okafor · last seen 10:00',
  );
});

test("opens a flagged visit from its row with the employee's explanation", async ({
  company,
  openPhone,
}) => {
  const client = await createClient(company, {lat: CITY_CENTER.lat + 0.0045});
  const visit = await checkIn(company.employee, {
    workDayId: await company.startWorkDay(company.employee, {
      startAt: '2027-03-17T09:00:00Z',
    }),
    clientId: client.id,
    checkInAt: '2027-03-17T10:00:00Z',
  });
  await company.employee.sendCommand('visit', {
    action: 'explain',
    id: visit.id,
    explanation: 'Met the owner at the depot',
    explainedAt: '2027-03-17T10:00:00Z',
  });
  const dashboardPage = await openDashboard(openPhone, company.manager);
  const row = dashboardPage.getRow('Checked in 500 m away');
  await expect(row).toContainText('Met the owner at the depot');

  await row.click();

  await expect(dashboardPage.getText('Harbor Street Market')).toBeVisible();
});

test('dismisses a flag offline, and then for the other supervisors', async ({
  company,
  openPhone,
}) => {
  await voidPayment(company);
  const adminPage = await openDashboard(openPhone, company.admin);
  const managerPage = await openDashboard(openPhone, company.manager);
  await managerPage.openAttentionList();
  await managerPage.phone.goOffline();

  await managerPage.dismissItem(VOID_TITLE);
  await expect(managerPage.getRow(VOID_TITLE)).toBeHidden();
  await expect(adminPage.getRow(VOID_TITLE)).toBeVisible();

  await managerPage.phone.goOnline();
  await expect(adminPage.getRow(VOID_TITLE)).toBeHidden();
});

test('brings a dismissed flag back with Undo', async ({company, openPhone}) => {
  await voidPayment(company);
  const dashboardPage = await openDashboard(openPhone, company.manager);
  await dashboardPage.openAttentionList();
  await dashboardPage.dismissItem(VOID_TITLE);
  await expect(dashboardPage.getRow(VOID_TITLE)).toBeHidden();

  await dashboardPage.pressButton('Undo');

  await expect(dashboardPage.getRow(VOID_TITLE)).toBeVisible();
});

test("ticks off a new company's checklist until it disappears", async ({
  company,
  openPhone,
}) => {
  const dashboardPage = await openDashboard(openPhone, company.admin);
  await expect(dashboardPage.getText('1 of 3 done')).toBeVisible();

  await createClient(company);
  await expect(dashboardPage.getRow('Add or import clients')).toContainText(
    'Done',
  );

  await createProduct(company, {name: 'Iced tea', price: 2.5});
  await expect(dashboardPage.getText('Set up your company')).toBeHidden();
});

test('keeps a hidden checklist hidden after a restart', async ({
  company,
  openPhone,
}) => {
  const dashboardPage = await openDashboard(openPhone, company.admin);
  await dashboardPage.pressButton('Hide');
  await expect(dashboardPage.getText('Set up your company')).toBeHidden();

  await dashboardPage.phone.restart();

  await expect(dashboardPage.getText('Team today')).toBeVisible();
  await expect(dashboardPage.getText('Set up your company')).toBeHidden();
});
