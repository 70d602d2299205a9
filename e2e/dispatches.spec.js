import {createId, expect, test} from './fixtures';
import {RoutesPage} from './pages/RoutesPage';
import {createRouteClients} from './support/routes';

/** Assigns Near Deli and Middle Café to the employee. Resolves to the dispatch's link. */
async function assignDispatch(company) {
  const {near, middle} = await createRouteClients(company);
  const id = createId();
  await company.manager.sendCommand('dispatch', {
    action: 'create',
    id,
    assigneeId: company.employee.id,
    date: '2027-03-17',
    stops: [{clientId: near.id}, {clientId: middle.id}],
    createdAt: '2027-03-17T09:00:00Z',
  });
  return `dispatches/${id}`;
}

test('assigns a dispatch in the shortest order', async ({
  company,
  openPhone,
}) => {
  const {near, middle, far} = await createRouteClients(company);
  const manager = new RoutesPage(
    await openPhone({member: company.manager, link: 'dispatches'}),
  );

  await manager.pressButton('New dispatch');
  await manager.chooseAssignee('Maya Okafor');
  await manager.addStops([near.name, far.name, middle.name]);
  await manager.pressButton('Shortest route');
  await expect(manager.getText('This route saves 1.1 km')).toBeVisible();
  await manager.pressButton('Assign dispatch');

  await expect
    .poll(() => company.employee.get('/dispatches'))
    .toMatchObject({
      items: [{stops: [near, middle, far].map(({id}) => ({clientId: id}))}],
    });
});

test('shows the manager the stops that were marked offline', async ({
  company,
  openPhone,
}) => {
  const link = await assignDispatch(company);
  await company.startWorkDay(company.employee);
  const phone = await openPhone({member: company.employee});
  const employee = new RoutesPage(phone);
  const manager = new RoutesPage(
    await openPhone({member: company.manager, link}),
  );
  await phone.goOffline();

  await employee.getRow('Starts at Near Deli').click();
  await employee.arriveAtStop(1);
  await employee.deliverStop(1);
  await employee.skipStop(2, 'Shop closed');
  await phone.goOnline();

  await expect(manager.getText('Completed')).toBeVisible();
  await expect(manager.getRow('Near Deli')).toContainText(
    'Away from client · 1.1 km',
  );
  await expect(manager.getRow('Middle Café')).toContainText('Shop closed');
});

test('lists a reopened stop on the timeline of a date without a work day', async ({
  company,
  openPhone,
}) => {
  const link = await assignDispatch(company);
  const phone = await openPhone({member: company.employee, link});
  const employee = new RoutesPage(phone);

  await employee.getRow('Middle Café').click();
  await employee.skipStop(2, 'Shop closed');
  await employee.pressButton('Reopen stop');
  await employee.getText('Stop 2 reopened').waitFor();
  await employee.deliverStop(2);
  await phone.openLink('my-day');

  await expect(employee.getRow('Middle Café')).toContainText('Delivered');
});

test('flags a delivery made offline after the cancellation', async ({
  company,
  openPhone,
}) => {
  const link = await assignDispatch(company);
  const phone = await openPhone({member: company.employee, link});
  const manager = new RoutesPage(
    await openPhone({member: company.manager, link}),
  );
  await phone.goOffline();
  await manager.pressButton('Cancel dispatch');
  await manager.pressSheetButton('Cancel dispatch');
  await expect
    .poll(() => company.manager.get(`/${link}`))
    .toMatchObject({status: 'cancelled'});

  await new RoutesPage(phone).deliverStop(1);
  await phone.goOnline();

  await expect(manager.getText('Worked on after cancellation')).toBeVisible();
});
