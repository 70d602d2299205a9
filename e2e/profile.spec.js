import {expect, test} from './fixtures';
import {BasePage} from './pages/BasePage';
import {ProfilePage} from './pages/ProfilePage';
import {SignInPage} from './pages/SignInPage';

test('blocks sign-out while on duty', async ({company, openPhone}) => {
  await company.startWorkDay(company.employee);
  const profilePage = new ProfilePage(
    await openPhone({member: company.employee, link: 'profile'}),
  );

  await profilePage.pressButton('Sign out');

  await expect(profilePage.getText('End your work day first')).toBeVisible();
  await expect(profilePage.getSheetButton('Sign out')).toBeHidden();
});

test('sends work that was unsent at sign-out after the next sign-in', async ({
  company,
  openPhone,
  inbox,
}) => {
  const phone = await openPhone({member: company.employee, link: 'profile'});
  const profilePage = new ProfilePage(phone);
  await phone.goOffline();
  await profilePage.requestDeletion();

  await profilePage.pressButton('Sign out');
  await expect(profilePage.getText("1 item hasn't been sent")).toBeVisible();
  await profilePage.getSheetButton('Sign out').click();
  await profilePage.getButton('Get started').waitFor();
  await phone.goOnline();
  await new SignInPage(phone).signIn(company.employee.email, inbox);

  await expect
    .poll(company.admin.pullRecords)
    .toMatchObject({deletionRequest: [{status: 'open'}]});
});

test('moves tracking here when signing out other phones', async ({
  company,
  openPhone,
}) => {
  const member = company.employee;
  await company.startWorkDay(member);
  const lostPhone = await openPhone({member});
  const newPhone = await openPhone({
    member,
    deviceId: 'new-phone',
    link: 'profile',
  });

  await new ProfilePage(newPhone).signOutOtherPhones();

  await expect(
    new SignInPage(lostPhone).getText('You were signed out'),
  ).toBeVisible();
  await expect.poll(() => lostPhone.getNotification()).toBeNull();
  await expect.poll(() => newPhone.getNotification()).not.toBeNull();
});

test('keeps the chosen language after a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({member: company.employee, link: 'profile'});
  const profilePage = new ProfilePage(phone);

  await profilePage.choosePreference('Language', 'Español');
  await phone.waitUntilIdle();
  await phone.restart();

  await expect(profilePage.getText('Hola, Maya')).toBeVisible();
});

test('closes the account when an admin completes its deletion request', async ({
  company,
  openPhone,
}) => {
  const profilePage = new ProfilePage(
    await openPhone({member: company.employee, link: 'profile'}),
  );
  const requestsPage = new BasePage(
    await openPhone({member: company.admin, link: 'deletion-requests'}),
  );

  await profilePage.requestDeletion();
  await requestsPage.pressButton("Review Maya Okafor's request");
  await requestsPage.pressButton('Erase data');

  await expect(profilePage.getText('Your data was deleted')).toBeVisible();
});
