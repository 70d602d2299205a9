import {expect, test} from './fixtures';
import {CameraPage} from './pages/CameraPage';
import {WorkDayPage} from './pages/WorkDayPage';

async function listWorkDays(member) {
  return (await member.pullRecords()).workDay ?? [];
}

async function countStoredIntervalPoints(member) {
  const {points} = await member.get(`/users/${member.id}/timeline`, {
    date: '2027-03-17',
  });
  return points.filter(point => point.source === 'interval').length;
}

/** Returns a set that gains the id of each interval point that the phone sends, stored or not. */
function collectSentPointIds({page}) {
  const pointIds = new Set();
  page.on('request', request => {
    if (request.url().endsWith('/sync')) {
      const pointTuples = request.postDataJSON().items.filter(Array.isArray);
      pointTuples.forEach(([id]) => pointIds.add(id));
    }
  });
  return pointIds;
}

test('starts a day with the selfie skipped', async ({
  company: {employee},
  openPhone,
}) => {
  const workDayPage = new WorkDayPage(await openPhone({member: employee}));

  await workDayPage.startDay();

  await expect(workDayPage.getText('On duty')).toBeVisible();
  await expect
    .poll(() => listWorkDays(employee))
    .toMatchObject([{status: 'onDuty', startSelfieId: null}]);
});

test('uploads the selfie of a start', async ({
  company: {employee},
  openPhone,
}) => {
  const phone = await openPhone({member: employee});
  const workDayPage = new WorkDayPage(phone);
  await workDayPage.openStartDay();
  await new CameraPage(phone).takeSelfie();
  const upload = phone.page.waitForResponse('**/photos');

  await workDayPage.confirmStart();

  expect((await upload).ok()).toBe(true);
  expect(await listWorkDays(employee)).toMatchObject([
    {startSelfieId: expect.any(String)},
  ]);
});

test('discloses tracking before it asks for both location permissions', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    member: company.employee,
    permissions: {location: 'denied', backgroundLocation: 'denied'},
  });
  const workDayPage = new WorkDayPage(phone);
  await workDayPage.openStartDay();
  await expect(phone.page.getByText('closed or not in use')).toBeVisible();

  await workDayPage.pressButton('Agree and continue');

  await expect(workDayPage.getButton('Confirm and start')).toBeEnabled();
  await expect(workDayPage.getText('Fix')).toBeHidden();
});

test('starts no day when location is denied, and links to the settings', async ({
  company: {employee},
  openPhone,
}) => {
  const phone = await openPhone({
    member: employee,
    permissions: {location: 'blocked'},
  });
  const workDayPage = new WorkDayPage(phone);

  await workDayPage.openStartDay();
  await workDayPage.pressButton('Open settings');

  await expect(workDayPage.getText('Location access is needed')).toBeVisible();
  await expect(workDayPage.getButton('Confirm and start')).toBeHidden();
  await expect.poll(() => phone.getOpenedSettings()).toEqual(['app']);
  expect(await listWorkDays(employee)).toEqual([]);
});

test('explains why location is needed after its prompt is refused', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    member: company.employee,
    permissions: {location: 'denied', backgroundLocation: 'denied'},
  });
  const workDayPage = new WorkDayPage(phone);
  await phone.setPermissionAnswer('location', 'denied');
  await workDayPage.openStartDay();

  await workDayPage.pressButton('Agree and continue');

  await expect(workDayPage.getText('Location access is needed')).toBeVisible();
});

test('stores 5 points in 10 minutes in the background', async ({
  clock,
  company: {employee},
  openPhone,
}) => {
  const phone = await openPhone({member: employee});
  await new WorkDayPage(phone).startDay();

  await phone.moveToBackground();
  await clock.advance({minutes: 10});

  await expect.poll(() => countStoredIntervalPoints(employee)).toBe(5);
});

test('stops tracking when the day is ended', async ({
  clock,
  company: {employee},
  openPhone,
}) => {
  const phone = await openPhone({member: employee});
  const workDayPage = new WorkDayPage(phone);
  const pointIds = collectSentPointIds(phone);
  await workDayPage.startDay();

  await workDayPage.endDay();
  await clock.advance({minutes: 5});

  await expect(workDayPage.getText('Ended')).toBeVisible();
  await expect.poll(() => phone.getNotification()).toBeNull();
  expect(pointIds.size).toBe(0);
});

test('auto-ends a forgotten day on the server and on an offline phone', async ({
  clock,
  company,
  openPhone,
}) => {
  const {employee} = company;
  await clock.jumpTo('2027-03-17T17:26:00Z');
  await company.startWorkDay(employee, {startAt: '2027-03-17T09:01:00Z'});
  const phone = await openPhone({member: employee});
  const workDayPage = new WorkDayPage(phone);
  const pointIds = collectSentPointIds(phone);
  await expect(
    workDayPage.getText('Your day ends automatically at 17:30'),
  ).toBeVisible();

  await phone.goOffline();
  await clock.advance({minutes: 10});

  await expect(workDayPage.getText('Ended automatically')).toBeVisible();
  expect(await listWorkDays(employee)).toMatchObject([
    {status: 'autoEnded', endAt: '2027-03-17T17:30:00Z'},
  ]);
  await expect.poll(() => phone.getNotification()).toBeNull();
  await phone.goOnline();
  await expect.poll(() => pointIds.size).toBe(2);
});

test.describe('the real end of an auto-ended day', () => {
  let workDayPage;

  test.beforeEach(async ({clock, company, openPhone}) => {
    const {employee} = company;
    await company.startWorkDay(employee, {startAt: '2027-03-17T09:00:00Z'});
    await clock.jumpTo('2027-03-18T07:00:00Z');
    workDayPage = new WorkDayPage(await openPhone({member: employee}));
    await workDayPage.pressButton('Set end time');
  });

  test('replaces the automatic end', async ({company}) => {
    await workDayPage.saveEndTime('16:10');

    await expect
      .poll(() => listWorkDays(company.employee))
      .toMatchObject([{status: 'ended', endAt: '2027-03-17T16:10:00Z'}]);
  });

  test('is refused after the automatic end', async () => {
    await workDayPage.saveEndTime('18:00');

    await expect(
      workDayPage.getText('Choose a time between 09:00 and 17:30.'),
    ).toBeVisible();
  });
});

test('moves tracking to a second phone', async ({company, openPhone}) => {
  const {employee} = company;
  await company.startWorkDay(employee);
  const firstPhone = await openPhone({member: employee});
  const secondPhone = await openPhone({member: employee, deviceId: 'second'});
  const workDayPage = new WorkDayPage(secondPhone);
  await expect.poll(() => firstPhone.getNotification()).not.toBeNull();

  await workDayPage.pressButton('Track on this phone');
  await workDayPage.pressButton('Confirm');

  await expect.poll(() => secondPhone.getNotification()).not.toBeNull();
  await expect.poll(() => firstPhone.getNotification()).toBeNull();
});

test('links to the location setting when location is switched off on duty', async ({
  clock,
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const phone = await openPhone({member: company.employee});

  await phone.setPermission('locationServices', 'blocked');
  await clock.advance({minutes: 1});
  await new WorkDayPage(phone).pressButton('Fix: turn on location');

  await expect.poll(() => phone.getOpenedSettings()).toEqual(['location']);
});
