import {expect, test} from './fixtures';
import {BasePage} from './pages/BasePage';
import {CheckInPage} from './pages/CheckInPage';
import {ClientsPage} from './pages/ClientsPage';
import {SyncPage} from './pages/SyncPage';
import {checkIn, createClient, importUnpinnedClient} from './support/visits';

const LAT_500_M_NORTH = 48.004497;

async function openVisit(company, clock) {
  const workDayId = await company.startWorkDay(company.employee);
  const {id: clientId} = await createClient(company);
  const checkInAt = await clock.getInstant();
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
  const app = new CheckInPage(await openPhone({member: company.employee}));

  await app.chooseClient(name);
  await expect(app.getText("You're 500 m from this client")).toBeVisible();
  await app.checkInWithSelfie();

  await expect(app.getText('Away from client · 500 m')).toBeVisible();
  await expect
    .poll(() => company.manager.get('/visits'))
    .toMatchObject({
      items: [{status: 'open', distanceM: 500, awayFromClient: true}],
    });
});

test('a second check-in is blocked until the user checks out', async ({
  company,
  clock,
  openPhone,
}) => {
  await openVisit(company, clock);
  await createClient(company, {name: 'Café Aurora'});
  const phone = await openPhone({member: company.employee, link: 'clients'});
  const app = new CheckInPage(phone);

  await new ClientsPage(phone).openClient('Café Aurora');
  await app.pressButton('Check in');
  await expect(app.getText('Check out first')).toBeVisible();

  await app.checkOut('Restocked the cooler');
  await expect(app.getButton('Take selfie')).toBeVisible();
});

test('a check-in takes five taps from Home, selfie included', async ({
  company,
  openPhone,
}) => {
  const {name} = await createClient(company);
  await company.startWorkDay(company.employee);
  const app = new BasePage(await openPhone({member: company.employee}));

  await app.pressButton('Check in');
  await app.getText(name).click();
  await app.pressButton('Take selfie');
  await app.pressButton('Take photo');
  await app.pressButton('Check in');

  await expect(app.getText('In visit')).toBeVisible();
});

test('checking out leads to the visit with its outcome and duration', async ({
  company,
  clock,
  openPhone,
}) => {
  await openVisit(company, clock);
  await clock.jumpTo('2027-03-17T10:20:10Z');
  const app = new CheckInPage(await openPhone({member: company.employee}));

  await app.checkOut('Restocked the cooler');

  await expect(app.getText('Restocked the cooler')).toBeVisible();
  await expect(app.getText('20 min')).toBeVisible();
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
  const app = new BasePage(
    await openPhone({member: company.manager, link: `visits/${visit.id}`}),
  );

  await app.pressButton('Set pin from this visit');

  await expect
    .poll(company.employee.pullRecords)
    .toMatchObject({client: [{lat: 48.001, lng: 11.002}]});
});

test('a selfie shows as waiting until it is uploaded', async ({
  company,
  clock,
  openPhone,
}) => {
  const visit = await openVisit(company, clock);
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

test('a refused selfie that the user discards shows as discarded to the manager', async ({
  company,
  openPhone,
}) => {
  const {name} = await createClient(company);
  await company.startWorkDay(company.employee);
  const phone = await openPhone({member: company.employee});
  await phone.page.route('**/photos', route =>
    route.fulfill({status: 422, json: {code: 'invalidPhoto'}}),
  );
  const app = new CheckInPage(phone);
  await app.chooseClient(name);
  await app.checkInWithSelfie();
  const managerPhone = await openPhone({
    member: company.manager,
    link: `timeline/${company.employee.id}`,
  });
  await expect(getPhoto(managerPhone, 'Waiting for photo')).toBeVisible();

  await phone.openLink('sync');
  await new SyncPage(phone).discardFailedItem();

  await expect(getPhoto(managerPhone, 'Photo discarded')).toBeVisible();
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
  const app = new CheckInPage(phone);

  await app.chooseClient(name);
  await app.pressButton('Take selfie');
  await expect(app.getText(/can't check in without the camera/)).toBeVisible();
  await app.pressButton('Open settings');
  await expect.poll(() => phone.getOpenedSettings()).toEqual(['app']);

  await app.pressButton('Close');
  await app.pressButton('Check in');
  await expect(app.getText('Take a selfie to check in.')).toBeVisible();
});
