import {createVisitPlanId} from '../src/domain/visitPlans';
import {expect, test} from './fixtures';
import {RoutesPage} from './pages/RoutesPage';
import {createRouteClients} from './support/routes';
import {checkIn} from './support/visits';

const WEDNESDAY = 3;

function setWednesdayPlan({manager, employee}, clients) {
  return manager.sendCommand('visitPlan', {
    action: 'set',
    id: createVisitPlanId(employee.id, WEDNESDAY),
    userId: employee.id,
    weekday: WEDNESDAY,
    clientIds: clients.map(client => client.id),
  });
}

test("shows a new plan live on the employee's Home", async ({
  company,
  openPhone,
}) => {
  await createRouteClients(company);
  const employee = new RoutesPage(await openPhone({member: company.employee}));
  const manager = new RoutesPage(
    await openPhone({member: company.manager, link: 'visit-plans'}),
  );

  await manager.getRow('Maya Okafor').click();
  await manager.getRow('Wednesday').click();
  await manager.addStops(['Near Deli', 'Far Grocers']);
  await manager.pressButton('Move Far Grocers up');
  await manager.pressButton('Save plan');

  await expect(employee.getRow('Far Grocers')).toHaveText(/^1/);
});

test("checks in from Home's route and counts the visit", async ({
  company,
  openPhone,
}) => {
  const {near, far} = await createRouteClients(company);
  await setWednesdayPlan(company, [near, far]);
  await company.startWorkDay(company.employee);
  const employee = new RoutesPage(await openPhone({member: company.employee}));
  await expect(employee.getRow('Near Deli')).toContainText('1.1 km');

  await employee.getRow('Near Deli').click();
  await employee.checkInWithSelfie();
  await employee.pressButton('Back');

  await expect(employee.getButton('Visits: 1 of 2')).toBeVisible();
});

test("shortens today's route offline", async ({company, openPhone}) => {
  const {near, middle, far} = await createRouteClients(company);
  await setWednesdayPlan(company, [far, near, middle]);
  await company.startWorkDay(company.employee);
  const phone = await openPhone({member: company.employee, link: 'route'});
  const employee = new RoutesPage(phone);
  await phone.goOffline();
  await expect(employee.getRow('Near Deli')).toContainText('1.1 km');

  await employee.pressButton('Shortest route');

  await expect(employee.getText('This route saves 3.3 km')).toBeVisible();
  await expect(employee.getRow('Near Deli')).toHaveText(/^1/);
});

test('lists the missed client of a past day after the plan has changed', async ({
  company,
  clock,
  openPhone,
}) => {
  const {employee} = company;
  const {near, middle, far} = await createRouteClients(company);
  await setWednesdayPlan(company, [near, middle]);
  const workDayId = await company.startWorkDay(employee);
  await checkIn(employee, {
    workDayId,
    clientId: near.id,
    checkInAt: await clock.getInstant(),
  });
  await clock.jumpTo('2027-03-18T10:00:00Z');
  await setWednesdayPlan(company, [far]);

  const manager = new RoutesPage(
    await openPhone({
      member: company.manager,
      link: `timeline/${employee.id}/2027-03-17`,
    }),
  );

  await expect(manager.getText('Missed')).toBeVisible();
  await expect(manager.getText('1 of 2 planned clients visited')).toBeVisible();
  await expect(manager.getRow('Middle Café')).toBeVisible();
});
