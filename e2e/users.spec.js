import {createEmail, expect, test} from './fixtures';
import {SignInPage} from './pages/SignInPage';
import {UsersPage} from './pages/UsersPage';

test('shows an invited user as active once they sign in', async ({
  company,
  openPhone,
  inbox,
}) => {
  const email = createEmail('Rosa');
  const usersPage = new UsersPage(
    await openPhone({member: company.admin, link: 'users'}),
  );
  await usersPage.inviteUser({
    name: 'Rosa Vega',
    email,
    managerName: 'Grace Lin',
  });
  await inbox.waitForMessage(email);
  await expect(usersPage.getRow('Rosa Vega')).toContainText('Invited');

  await new SignInPage(await openPhone()).signIn(email, inbox);

  await expect(usersPage.getRow('Rosa Vega')).toContainText('Active');
});

test('mails a corrected invitation to the new address', async ({
  company,
  openPhone,
  inbox,
}) => {
  const email = createEmail('Rosa');
  const usersPage = new UsersPage(
    await openPhone({member: company.admin, link: 'users'}),
  );
  await usersPage.inviteUser({name: 'Rosa Vega', email: createEmail('Rsoa')});

  await usersPage.openUser('Rosa Vega');
  await usersPage.pressButton('Edit');
  await usersPage.fillField('Email', email);
  await usersPage.pressButton('Save');

  const {subject} = await inbox.waitForMessage(email);
  expect(subject).toBe('Join Bluewater Beverages on Fieldstride');
});

test('signs a deactivated user out and says why', async ({
  company,
  openPhone,
}) => {
  const signInPage = new SignInPage(
    await openPhone({member: company.employee}),
  );
  const usersPage = new UsersPage(
    await openPhone({member: company.admin, link: 'users'}),
  );

  await usersPage.openUser('Maya Okafor');
  await usersPage.pressButton('Deactivate user');
  await expect(usersPage.getText(/^Last synced/)).toBeVisible();
  await usersPage.pressButton('Deactivate');

  await expect(
    signInPage.getText('Your account was deactivated'),
  ).toBeVisible();
});

test('admits a deactivated user only after reactivation', async ({
  company,
  openPhone,
  inbox,
}) => {
  const {id, email} = company.employee;
  await company.admin.sendCommand('user', {action: 'deactivate', id});
  const signInPage = new SignInPage(await openPhone());
  await signInPage.signIn(email, inbox);
  await expect(signInPage.getError()).toContainText(
    'This account is deactivated',
  );

  const adminPhone = await openPhone({
    member: company.admin,
    link: `users/${id}`,
  });
  await new UsersPage(adminPhone).pressButton('Reactivate user');
  await adminPhone.waitUntilIdle();
  await signInPage.pressButton('Use a different email');
  await signInPage.submitEmail(email);
  await signInPage.enterCode(await inbox.waitForCode(email));

  await expect(signInPage.getText('Hi, Maya')).toBeVisible();
});
