import {CITY_CENTER} from '../dev/streetGrid';
import {expect, test} from './fixtures';
import {TeamMapPage} from './pages/TeamMapPage';
import {WorkDayPage} from './pages/WorkDayPage';

async function openTeamMap(openPhone, member) {
  return new TeamMapPage(await openPhone({member, link: 'team'}));
}

test('shows a marker from the start of a day to its end, without a reload', async ({
  company,
  openPhone,
}) => {
  const teamMapPage = await openTeamMap(openPhone, company.manager);
  const workDayPage = new WorkDayPage(
    await openPhone({member: company.employee}),
  );
  await expect(teamMapPage.getText('No one is on duty')).toBeVisible();

  await workDayPage.startDay();
  await expect(teamMapPage.getMarker('Maya Okafor')).toBeVisible();

  await workDayPage.endDay();
  await expect(teamMapPage.getMarker('Maya Okafor')).toBeHidden();
});

test('moves a marker when the next point arrives', async ({
  clock,
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const employeePhone = await openPhone({member: company.employee});
  const teamMapPage = await openTeamMap(openPhone, company.manager);
  const getMarkerTop = () => teamMapPage.getMarkerTop('Maya Okafor');
  await expect(teamMapPage.getText('Live')).toBeVisible();
  const initialTop = await getMarkerTop();

  await employeePhone.moveTo({...CITY_CENTER, lat: CITY_CENTER.lat + 0.001});
  await clock.advance({minutes: 2});

  await expect.poll(getMarkerTop).toBeLessThan(initialTop);
});

test('marks a member whose last point is older than 6 minutes', async ({
  clock,
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee, {
    startAt: '2027-03-17T10:00:00Z',
  });
  const teamMapPage = await openTeamMap(openPhone, company.manager);
  const row = teamMapPage.getRow('Maya Okafor');
  await expect(row).toContainText('On duty');

  await clock.jumpTo('2027-03-17T10:07:00Z');

  await expect(row).toContainText('7 min ago');
  await expect(row).toContainText('No signal');
});

test('hides the marker of a member whom the search omits', async ({
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const teamMapPage = await openTeamMap(openPhone, company.admin);
  await teamMapPage.getMarker('Maya Okafor').waitFor();

  await teamMapPage.searchMembers('gra');

  await expect(teamMapPage.getMarker('Maya Okafor')).toBeHidden();
  await expect(teamMapPage.getRow('Grace Lin')).toBeVisible();
});

test('hides an off-duty member under the On duty filter', async ({
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const teamMapPage = await openTeamMap(openPhone, company.admin);
  await teamMapPage.getRow('Grace Lin').waitFor();

  await teamMapPage.selectFilter('On duty');

  await expect(teamMapPage.getRow('Grace Lin')).toBeHidden();
  await expect(teamMapPage.getMarker('Maya Okafor')).toBeVisible();
});

test('keeps the last positions while the manager is offline', async ({
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const teamMapPage = await openTeamMap(openPhone, company.manager);
  await expect(teamMapPage.getText('Live')).toBeVisible();

  await teamMapPage.phone.goOffline();

  await expect(teamMapPage.getText('Not updating')).toBeVisible();
  await expect(teamMapPage.getMarker('Maya Okafor')).toBeVisible();
});

test("denies an employee's deep link to the Team Map", async ({
  company,
  openPhone,
}) => {
  const teamMapPage = await openTeamMap(openPhone, company.employee);

  await expect(teamMapPage.getText('Access denied')).toBeVisible();
});
