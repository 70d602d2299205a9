import {createEmail, expect, test} from './fixtures';
import {SignInPage} from './pages/SignInPage';
import {TeamMapPage} from './pages/TeamMapPage';
import {TimelinePage} from './pages/TimelinePage';
import {UsersPage} from './pages/UsersPage';
import {WorkDayPage} from './pages/WorkDayPage';

test('a new company sees each point of a day that goes offline and restarts, once and live', async ({
  clock,
  inbox,
  openPhone,
}) => {
  test.slow();
  const adminPhone = await openPhone();
  const employeePhone = await openPhone();
  const employeeEmail = createEmail('Leo');
  const teamMapPage = new TeamMapPage(adminPhone);
  const timelinePage = new TimelinePage(adminPhone);

  /** The day starts at latitude 48, and each 0.01 degrees is 1,112 m. */
  async function recordPointAt(lat) {
    await employeePhone.moveTo({lat, lng: 11});
    await clock.advance({minutes: 2});
  }

  await test.step('the admin creates a company and invites an employee', async () => {
    const signInPage = new SignInPage(adminPhone);
    const usersPage = new UsersPage(adminPhone);
    await signInPage.signIn(createEmail('Rosa'), inbox);
    await signInPage.createCompany({
      name: 'Vega Foods',
      adminName: 'Rosa Vega',
    });
    await usersPage.inviteUser({name: 'Leo Park', email: employeeEmail});
    await inbox.waitForMessage(employeeEmail);
    await usersPage.pressButton('Back');
    await usersPage.openTab('Team');
  });

  await test.step('the employee signs in, starts a day and moves', async () => {
    await new SignInPage(employeePhone).signIn(employeeEmail, inbox);
    await new WorkDayPage(employeePhone).startDay();
    await teamMapPage.getMarker('Leo Park').click();
    await recordPointAt(48.01);
    await expect(
      timelinePage.getText('2 location points recorded'),
    ).toBeVisible();
  });

  await test.step('the employee moves offline, restarts and reconnects', async () => {
    await employeePhone.goOffline();
    await recordPointAt(48.02);
    await employeePhone.restart();
    await recordPointAt(48.03);
    await expect(
      timelinePage.getText('2 location points recorded'),
    ).toBeVisible();
    await employeePhone.goOnline();
  });

  await expect(
    timelinePage.getText('4 location points recorded'),
  ).toBeVisible();
  await expect(timelinePage.getButton('Est. distance: 3.3 km')).toBeVisible();
  await timelinePage.pressButton('Back');
  await expect(teamMapPage.getRow('Leo Park')).toContainText('just now');
});
