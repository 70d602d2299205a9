import {expect, test} from './fixtures';
import {ExportPage} from './pages/ExportPage';
import {createPayment} from './support/sales';
import {createClient} from './support/visits';

test("a manager shares this month's payments as CSV", async ({
  company,
  openPhone,
}) => {
  const client = await createClient(company, {name: 'Café Aurora'});
  await createPayment(company.employee, {clientId: client.id, amount: 19.99});
  const page = new ExportPage(
    await openPhone({member: company.manager, link: 'export'}),
  );

  await page.getOption('Payments').click();
  await page.getOption('CSV').click();
  const file = await page.shareFile();

  expect(file.name).toBe('payments_2027-03-01_2027-03-17.csv');
  expect(file.text).toContain('Maya Okafor,Café Aurora,,Cash,,Recorded,19.99');
});

test("an export starts with its link's range", async ({company, openPhone}) => {
  const link = 'export?from=2027-02-03&to=2027-02-09';
  const page = new ExportPage(
    await openPhone({member: company.employee, link}),
  );

  const file = await page.shareFile();

  expect(file.name).toBe('attendance_2027-02-03_2027-02-09.xlsx');
});

test('an employee is not offered the client list', async ({
  company,
  openPhone,
}) => {
  const page = new ExportPage(
    await openPhone({member: company.employee, link: 'export'}),
  );

  await expect(page.getOption('Visits')).toBeVisible();
  await expect(page.getOption('Clients')).toBeHidden();
});
