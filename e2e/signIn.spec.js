import {createEmail, createId, expect, test} from './fixtures';
import {SignInPage} from './pages/SignInPage';
import {UsersPage} from './pages/UsersPage';

const getDifferentCode = code =>
  `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

test('opens Users after a new admin creates a company', async ({
  openPhone,
  inbox,
}) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);

  await signInPage.signIn(createEmail('Rosa'), inbox);
  await signInPage.createCompany({name: 'Vega Foods', adminName: 'Rosa Vega'});

  await expect(new UsersPage(phone).getButton('Invite user')).toBeVisible();
});

test('signs in with the right code after a wrong one', async ({
  company,
  openPhone,
  inbox,
}) => {
  const signInPage = new SignInPage(await openPhone());
  await signInPage.requestCode(company.employee.email);
  const code = await inbox.waitForCode(company.employee.email);

  await signInPage.enterCode(getDifferentCode(code));
  await expect(signInPage.getError()).toContainText("That code isn't right");
  await signInPage.enterCode(code);

  await expect(signInPage.getText('Hi, Maya')).toBeVisible();
});

test('signs in with a new code after the first one expires', async ({
  company,
  openPhone,
  clock,
  inbox,
}) => {
  const {email} = company.employee;
  const signInPage = new SignInPage(await openPhone());
  await signInPage.requestCode(email);
  const expiredCode = await inbox.waitForCode(email);
  await signInPage.getField('Sign-in code').waitFor();
  await clock.jumpTo('2027-03-17T10:15:00Z');

  await signInPage.enterCode(expiredCode);
  await expect(signInPage.getError()).toContainText('That code has expired');
  await signInPage.pressButton('Send a new code');
  await signInPage.enterCode(await inbox.waitForCode(email));

  await expect(signInPage.getText('Hi, Maya')).toBeVisible();
});

test('says how long to wait after five codes', async ({company, openPhone}) => {
  const {email} = company.employee;
  await Promise.all(
    Array.from({length: 5}, () =>
      company.employee.post('/auth/request', {email}),
    ),
  );
  const signInPage = new SignInPage(await openPhone());

  await signInPage.requestCode(email);

  await expect(signInPage.getError()).toContainText('Try again in 15 min');
});

test('lets the user retry when the server is unreachable', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const signInPage = new SignInPage(phone);
  await phone.goOffline();

  await signInPage.requestCode(createEmail('Rosa'));
  await expect(signInPage.getError()).toContainText("Can't reach server");
  await phone.goOnline();
  await signInPage.pressButton('Send code');

  await expect(signInPage.getText('Check your email')).toBeVisible();
});

test('joins through an invitation that arrives after sign-in', async ({
  company,
  openPhone,
  inbox,
}) => {
  const email = createEmail('Rosa');
  const signInPage = new SignInPage(await openPhone());
  await signInPage.signIn(email, inbox);
  await signInPage.getButton('Check again').waitFor();

  await company.admin.sendCommand('user', {
    action: 'invite',
    id: createId(),
    email,
    name: 'Rosa Vega',
    role: 'employee',
  });
  await signInPage.pressButton('Check again');
  await signInPage.pressButton('Join Bluewater Beverages');

  await expect(signInPage.getText('Hi, Rosa')).toBeVisible();
});
