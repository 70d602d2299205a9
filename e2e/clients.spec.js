import {expect, test} from './fixtures';
import {ClientsPage} from './pages/ClientsPage';
import {createClient} from './support/visits';

test('a manager adds a client from pasted coordinates', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({member: company.manager, link: 'clients'});
  const clients = new ClientsPage(phone);

  await clients.pressButton('Add client');
  await clients.saveClient({Name: 'Café Aurora', Pin: '48,01; 11,02'});

  await expect(clients.getText('Client saved')).toBeVisible();
  await expect
    .poll(company.employee.pullRecords)
    .toMatchObject({client: [{name: 'Café Aurora', lat: 48.01, lng: 11.02}]});
});

test('a client is not saved without a pin', async ({company, openPhone}) => {
  const phone = await openPhone({member: company.manager, link: 'client-form'});
  const clients = new ClientsPage(phone);

  await clients.saveClient({Name: 'Café Aurora'});

  await expect(clients.getText(/^Place the pin/)).toBeVisible();
});

test('a manager moves a pin to their own position', async ({
  company,
  openPhone,
}) => {
  const {id} = await createClient(company);
  const phone = await openPhone({
    member: company.manager,
    link: `clients/${id}`,
    position: {lat: 48.02, lng: 11},
  });
  const clients = new ClientsPage(phone);

  await clients.pressButton('Edit');
  await clients.pressButton('Use my position');
  await expect(clients.getField('Map pin')).toHaveValue('48.020000, 11.000000');
  await clients.pressButton('Save client');

  await expect
    .poll(company.employee.pullRecords)
    .toMatchObject({client: [{lat: 48.02, lng: 11}]});
});

test("an archived client leaves an employee's list until it is restored", async ({
  company,
  openPhone,
}) => {
  const {id, name} = await createClient(company);
  const managerPage = new ClientsPage(
    await openPhone({member: company.manager, link: `clients/${id}`}),
  );
  const employeePage = new ClientsPage(
    await openPhone({member: company.employee, link: 'clients'}),
  );

  await managerPage.pressButton('Archive client');
  await managerPage.pressButton('Archive');
  await expect(employeePage.getText('No clients yet')).toBeVisible();

  await managerPage.pressButton('Restore client');
  await expect(employeePage.getText(name)).toBeVisible();
});

test('on duty, a search without accents lists the nearest match first', async ({
  company,
  openPhone,
}) => {
  await createClient(company, {name: 'Café Aurora', lat: 48.02});
  await createClient(company, {name: 'Café Zenith', lat: 48.01});
  await createClient(company, {name: 'Linden Corner Shop'});
  await company.startWorkDay(company.employee);
  const phone = await openPhone({member: company.employee, link: 'clients'});
  const clients = new ClientsPage(phone);

  await clients.searchClients('CAFE');

  await expect(clients.getClientRows(/Café|Shop/)).toHaveText([
    /Café Zenith.*1\.1\skm/,
    /Café Aurora.*2\.2\skm/,
  ]);
});
