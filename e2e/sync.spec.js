import {createDevSession} from '../dev/api/members';
import {createEmail, createId, expect, test} from './fixtures';
import {SyncPage} from './pages/SyncPage';

async function inviteUser(syncPage, email) {
  await syncPage.phone.openLink('users/edit');
  await syncPage.fillField('Name', 'Noah Brandt');
  await syncPage.fillField('Email', email);
  await syncPage.pressButton('Send invitation');
}

const listUserNames = async (company, email) =>
  (await company.admin.pullRecords()).user
    .filter(user => user.email === email)
    .map(user => user.name);

test.describe('a write', () => {
  let email;
  let phone;
  let syncPage;

  test.beforeEach(async ({company, openPhone}) => {
    email = createEmail('Noah');
    phone = await openPhone({member: company.admin});
    syncPage = new SyncPage(phone);
  });

  test('survives an offline restart and is sent on reconnection', async ({
    company,
  }) => {
    await phone.goOffline();
    await inviteUser(syncPage, email);
    await expect(syncPage.getChip('1 pending')).toBeVisible();

    await phone.restart();
    await expect(
      syncPage.getText("You're offline. Work is saved on this phone."),
    ).toBeVisible();
    await syncPage.getChip('1 pending').click();
    await expect(syncPage.getText(/^Noah Brandt · 10:/)).toBeVisible();
    await phone.goOnline();

    await expect(syncPage.getText('Nothing waiting to send')).toBeVisible();
    expect(await listUserNames(company, email)).toEqual(['Noah Brandt']);
  });

  test('is stored once when its response is lost', async ({clock, company}) => {
    await phone.setServerFault('lostResponse');
    await inviteUser(syncPage, email);
    await syncPage.getChip('1 pending').click();
    await expect(syncPage.getText("Can't reach server")).toBeVisible();

    await phone.setServerFault(null);
    await clock.advance({minutes: 2});

    await expect(syncPage.getText('Nothing waiting to send')).toBeVisible();
    expect(await listUserNames(company, email)).toEqual(['Noah Brandt']);
  });

  test.describe('that is rejected', () => {
    let conflictingUserId;

    // Another phone invites the same address while this one is offline.
    test.beforeEach(async ({company}) => {
      conflictingUserId = createId();
      await phone.goOffline();
      await inviteUser(syncPage, email);
      await company.admin.sendCommand('user', {
        action: 'invite',
        id: conflictingUserId,
        email,
        name: 'Nora Brandt',
        role: 'employee',
      });
      await phone.goOnline();
      await syncPage.getText("1 item wasn't accepted").click();
      await expect(
        syncPage.getText('Someone in your company already has this email.'),
      ).toBeVisible();
    });

    test('is applied by Try again once the conflict is gone', async ({
      company,
    }) => {
      await company.admin.sendCommand('user', {
        action: 'update',
        id: conflictingUserId,
        email: createEmail('Nora'),
      });

      await syncPage.pressButton('Try again');

      await expect(syncPage.getText('Nothing waiting to send')).toBeVisible();
      expect(await listUserNames(company, email)).toEqual(['Noah Brandt']);
    });

    test('stays deleted after Discard and a restart', async () => {
      await syncPage.discardFailedItem();
      await expect(syncPage.getText('Nothing waiting to send')).toBeVisible();

      await phone.restart();

      await expect(syncPage.getChip('Synced')).toBeVisible();
    });
  });
});

test('completes the first download after a server failure', async ({
  backend,
  clock,
  company,
  openPhone,
}) => {
  const phone = await openPhone({serverFault: 'error'});
  const syncPage = new SyncPage(phone);
  const signIn = phone.signIn(
    await createDevSession(backend.apiUrl, company.employee.email),
  );
  await expect(syncPage.getText('The server has a problem')).toBeVisible();

  await phone.setServerFault(null);
  await clock.advance({minutes: 2});
  await signIn;

  await expect(syncPage.getChip('Synced')).toBeVisible();
});
