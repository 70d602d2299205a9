import {expect, test} from './fixtures';
import {BasePage} from './pages/BasePage';
import {CheckInPage} from './pages/CheckInPage';
import {ClientsPage} from './pages/ClientsPage';
import {SyncPage} from './pages/SyncPage';
import {checkIn, createClient, importUnpinnedClient} from './support/visits';

const LAT_500_M_NORTH = 48.004497;

/** The employee has been checked in since 09:50. */
async function openVisit(company) {
  const workDayId = await company.startWorkDay(company.employee, {
    startAt: '2027-03-17T09:45:00Z',
  });
  const {id: clientId} = await createClient(company);
  const checkInAt = '2027-03-17T09:50:00Z';
  return checkIn(company.employee, {workDayId, clientId, checkInAt});
}

const getPhoto = (phone, name) =>
  phone.page.getByRole('img', {name, exact: true});

test('a check-in 500 m away is announced, saved and flagged', async ({
  company,
  openPhone,
}) => {
  const {name} = await createClient(company, {lat: LAT_500_M_NORTH});
  await company.startWorkDay(company.employee);
  const visitPage = new CheckInPage(
    await openPhone({member: company.employee}),
  );

  await visitPage.chooseClient(name);
  await expect(
    visitPage.getText("You're 500 m from this client"),
  ).toBeVisible();
  await visitPage.checkInWithSelfie();

  await expect(visitPage.getText('Away from client · 500 m')).toBeVisible();
  await expect
    .poll(() => company.manager.get('/visits'))
    .toMatchObject({
      items: [{status: 'open', distanceM: 500, awayFromClient: true}],
    });
});

test('a second check-in is blocked until the user checks out', async ({
  company,
  openPhone,
}) => {
  await openVisit(company);
  await createClient(company, {name: 'Café Aurora'});
  const phone = await openPhone({member: company.employee, link: 'clients'});
  const visitPage = new CheckInPage(phone);

  await new ClientsPage(phone).openClient('Café Aurora');
  await visitPage.pressButton('Check in');
  await expect(visitPage.getText('Check out first')).toBeVisible();

  await visitPage.checkOut('Restocked the cooler');
  await expect(visitPage.getButton('Take selfie')).toBeVisible();
});

test('a check-in takes five taps from Home, selfie included', async ({
  company,
  openPhone,
}) => {
  const {name} = await createClient(company);
  await company.startWorkDay(company.employee);
  const visitPage = new BasePage(await openPhone({member: company.employee}));

  await visitPage.pressButton('Check in');
  await visitPage.getText(name).click();
  await visitPage.pressButton('Take selfie');
  await visitPage.pressButton('Take photo');
  await visitPage.pressButton('Check in');

  await expect(visitPage.getText('In visit')).toBeVisible();
});

test('checking out leads to the visit with its outcome and duration', async ({
  company,
  clock,
  openPhone,
}) => {
  await openVisit(company);
  const visitPage = new CheckInPage(
    await openPhone({member: company.employee}),
  );
  await clock.jumpTo('2027-03-17T10:10:00Z');

  await visitPage.checkOut('Restocked the cooler');

  await expect(visitPage.getText('Restocked the cooler')).toBeVisible();
  await expect(visitPage.getText('20 min')).toBeVisible();
});

test("a manager sets an imported client's pin from a visit", async ({
  company,
  clock,
  openPhone,
}) => {
  const client = await importUnpinnedClient(company.manager);
  const visit = await checkIn(company.employee, {
    workDayId: await company.startWorkDay(company.employee),
    clientId: client.id,
    checkInAt: await clock.getInstant(),
    checkInLat: 48.001,
    checkInLng: 11.002,
  });
  const visitPage = new BasePage(
    await openPhone({member: company.manager, link: `visits/${visit.id}`}),
  );

  await visitPage.pressButton('Set pin from this visit');

  await expect
    .poll(company.employee.pullRecords)
    .toMatchObject({client: [{lat: 48.001, lng: 11.002}]});
});

test('a selfie shows as waiting until it is uploaded', async ({
  company,
  openPhone,
}) => {
  const visit = await openVisit(company);
  const phone = await openPhone({
    member: company.manager,
    link: `visits/${visit.id}`,
  });
  await expect(getPhoto(phone, 'Waiting for photo')).toBeVisible();

  await company.employee.uploadPhoto({
    id: visit.checkInSelfieId,
    kind: 'selfie',
    takenAt: visit.checkInAt,
  });

  await expect(getPhoto(phone, 'Selfie').locator('img')).toBeAttached();
});

test.describe('a refused selfie that the user discards', () => {
  let phone;
  let syncPage;

  test.beforeEach(async ({company, openPhone}) => {
    const {name} = await createClient(company);
    await company.startWorkDay(company.employee);
    phone = await openPhone({member: company.employee});
    await phone.page.route('**/photos', route =>
      route.fulfill({status: 422, json: {code: 'invalidPhoto'}}),
    );
    const visitPage = new CheckInPage(phone);
    await visitPage.chooseClient(name);
    await visitPage.checkInWithSelfie();
    await phone.openLink('sync');
    syncPage = new SyncPage(phone);
  });

  test('offers no retry', async () => {
    await expect(syncPage.getButton('Discard')).toBeVisible();
    await expect(syncPage.getButton('Try again')).toBeHidden();
  });

  test("shows as discarded on the manager's open timeline", async ({
    company,
    openPhone,
  }) => {
    const managerPhone = await openPhone({
      member: company.manager,
      link: `timeline/${company.employee.id}`,
    });
    await expect(getPhoto(managerPhone, 'Waiting for photo')).toBeVisible();

    await syncPage.discardFailedItem();

    await expect(getPhoto(managerPhone, 'Photo discarded')).toBeVisible();
  });

  test("shows as discarded on the user's own Home", async () => {
    await syncPage.discardFailedItem();

    await phone.openLink('home');

    await expect(getPhoto(phone, 'Photo discarded')).toBeVisible();
  });
});

test('a denied camera is explained and stops the check-in', async ({
  company,
  openPhone,
}) => {
  const {name} = await createClient(company);
  await company.startWorkDay(company.employee);
  const phone = await openPhone({
    member: company.employee,
    permissions: {camera: 'blocked'},
  });
  const visitPage = new CheckInPage(phone);

  await visitPage.chooseClient(name);
  await visitPage.pressButton('Take selfie');
  await expect(
    visitPage.getText(/can't check in without the camera/),
  ).toBeVisible();
  await visitPage.pressButton('Open settings');
  await expect.poll(() => phone.getOpenedSettings()).toEqual(['app']);

  await visitPage.pressButton('Close');
  await visitPage.pressButton('Check in');
  await expect(visitPage.getText('Take a selfie to check in.')).toBeVisible();
});
