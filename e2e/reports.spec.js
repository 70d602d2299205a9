import {expect, test} from './fixtures';
import {ReportsPage} from './pages/ReportsPage';
import {createOrder, createPayment} from './support/sales';
import {createClient} from './support/visits';

async function openReports(openPhone, member) {
  return new ReportsPage(await openPhone({member, link: 'reports'}));
}

// The employee sells 100 on 03-09 and 120 on 03-17, and the manager 30 on 03-16.
test.beforeEach(async ({company}) => {
  const {id: clientId} = await createClient(company);
  const sellTea = (member, qty, date) =>
    createOrder(member, {
      clientId,
      items: [{product: 'Iced tea', qty, unitPrice: 10}],
      createdAt: `${date}T09:00:00Z`,
    });
  await sellTea(company.employee, 10, '2027-03-09');
  await sellTea(company.manager, 3, '2027-03-16');
  await sellTea(company.employee, 12, '2027-03-17');
  await createPayment(company.employee, {clientId, amount: 45});
});

test("charts the team's 7 days against the 7 before", async ({
  company,
  openPhone,
}) => {
  const reportsPage = await openReports(openPhone, company.manager);

  await expect(reportsPage.getMetric('Net sales')).toContainText('$150.00');
  await expect(reportsPage.getText('+50% on prior 7 days')).toBeVisible();
  await expect(reportsPage.getBar('Tuesday, 16 March: $30.00')).toBeVisible();
  await expect(reportsPage.getRow('Harbor Street Market')).toContainText(
    '$150',
  );
  await expect(reportsPage.getText('15 units')).toBeVisible();
});

for (const [periodName, expectedTotal] of [
  ['Today', '$120.00'],
  ['Month', '$250.00'],
]) {
  test(`totals ${expectedTotal} under ${periodName}`, async ({
    company,
    openPhone,
  }) => {
    const reportsPage = await openReports(openPhone, company.manager);

    await reportsPage.openTab(periodName);

    await expect(reportsPage.getMetric('Net sales')).toContainText(
      expectedTotal,
    );
  });
}

test('shows the empty state for a month without records', async ({
  company,
  openPhone,
}) => {
  const reportsPage = await openReports(openPhone, company.manager);
  await reportsPage.openTab('Month');

  await reportsPage.pressButton('Previous month');

  await expect(reportsPage.getText('Nothing in this period')).toBeVisible();
});

test('omits the sales after the end of a custom range', async ({
  company,
  openPhone,
}) => {
  const reportsPage = await openReports(openPhone, company.manager);
  await reportsPage.openTab('Custom');

  await reportsPage.setRangeEnd('2027-03-16');

  await expect(reportsPage.getMetric('Net sales')).toContainText('$130.00');
});

test('ranks the employees by the chosen figure', async ({
  company,
  openPhone,
}) => {
  const reportsPage = await openReports(openPhone, company.manager);

  await reportsPage.rankEmployeesBy('Collected');

  await expect(reportsPage.getRow('Maya Okafor')).toContainText('$45');
});

test('shows whose hours ended automatically', async ({company, openPhone}) => {
  await company.startWorkDay(company.employee, {
    startAt: '2027-03-16T09:00:00Z',
  });
  const reportsPage = await openReports(openPhone, company.manager);

  await reportsPage.pressButton('By employee');

  await expect(reportsPage.getRow('Maya Okafor')).toContainText('8 h 30 min');
});

test("opens an employee's report from the ranking", async ({
  company,
  openPhone,
}) => {
  const reportsPage = await openReports(openPhone, company.manager);

  await reportsPage.getRow('Maya Okafor').click();

  await expect(reportsPage.getMetric('Net sales')).toContainText('$120.00');
});

test('shows an employee their own figures under More', async ({
  company,
  openPhone,
}) => {
  const reportsPage = new ReportsPage(
    await openPhone({member: company.employee}),
  );

  await reportsPage.openTab('More');
  await reportsPage.getRow('Reports').click();

  await expect(reportsPage.getMetric('Net sales')).toContainText('$120.00');
  await expect(reportsPage.getText('By employee')).toBeHidden();
});

test('loads a period that was chosen offline after reconnecting', async ({
  company,
  openPhone,
}) => {
  const reportsPage = await openReports(openPhone, company.manager);
  await expect(reportsPage.getMetric('Net sales')).toContainText('$150.00');
  await reportsPage.phone.goOffline();

  await reportsPage.openTab('Today');
  await expect(reportsPage.getText("You're offline")).toBeVisible();

  await reportsPage.phone.goOnline();
  await expect(reportsPage.getMetric('Net sales')).toContainText('$120.00');
});

test("opens the export on the report's dates", async ({company, openPhone}) => {
  const reportsPage = await openReports(openPhone, company.manager);

  await reportsPage.pressButton('Export');

  await expect(reportsPage.getRow('11 March')).toBeVisible();
});
