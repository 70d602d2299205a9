import {createId, expect, test} from './fixtures';
import {CheckInPage} from './pages/CheckInPage';
import {TimelinePage} from './pages/TimelinePage';
import {checkIn, createClient} from './support/visits';

const toInstant = time => `2027-03-17T${time}:00Z`;

async function openEmployeeTimeline(openPhone, {manager, employee}) {
  return new TimelinePage(
    await openPhone({member: manager, link: `timeline/${employee.id}`}),
  );
}

/** @param {Array<{time: string, lat: number, accuracyM?: number}>} points */
function sendPoints(member, workDayId, points) {
  return member.sendCommands(
    points.map(({time, ...fields}) => ({
      entity: 'locationPoint',
      payload: {
        action: 'create',
        id: createId(),
        workDayId,
        deviceId: member.id,
        recordedAt: toInstant(time),
        lng: 11,
        accuracyM: 10,
        ...fields,
      },
    })),
  );
}

/** The employee starts at 09:50, checks in 500 m from the client and moves on. */
async function checkInAwayFromClient(company) {
  const client = await createClient(company, {lat: 48.004497});
  const workDayId = await company.startWorkDay(company.employee, {
    startAt: toInstant('09:50'),
  });
  await checkIn(company.employee, {
    workDayId,
    clientId: client.id,
    checkInAt: toInstant('09:55'),
  });
  await sendPoints(company.employee, workDayId, [{time: '09:58', lat: 48.01}]);
  return client;
}

test("an offline visit reaches the manager's timeline with its selfie after a restart", async ({
  company,
  openPhone,
}) => {
  const client = await createClient(company);
  await company.startWorkDay(company.employee);
  const timelinePage = await openEmployeeTimeline(openPhone, company);
  const phone = await openPhone({member: company.employee});
  const checkInPage = new CheckInPage(phone);

  await phone.goOffline();
  await checkInPage.chooseClient(client.name);
  await checkInPage.checkInWithSelfie();
  await phone.restart();
  await checkInPage.getText('Not synced').waitFor();
  await phone.goOnline();

  await expect(timelinePage.getRow(client.name)).toContainText('In visit');
  await expect(timelinePage.getSelfie()).toBeAttached();
});

test('My day shows the points on the phone while offline', async ({
  clock,
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const phone = await openPhone({member: company.employee});
  const timelinePage = new TimelinePage(phone);
  await phone.goOffline();
  await clock.advance({minutes: 4});

  await timelinePage.pressButton(/View day/);

  await expect(timelinePage.getRow('Started the day')).toContainText('Late');
  await expect(
    timelinePage.getText('3 location points on this phone'),
  ).toBeVisible();
});

test("a visit's marker selects its row, which opens the visit", async ({
  company,
  openPhone,
}) => {
  const client = await checkInAwayFromClient(company);
  const timelinePage = await openEmployeeTimeline(openPhone, company);
  await expect(timelinePage.getRow(client.name)).toContainText(
    'Away from client · 500 m',
  );

  await timelinePage.getMarker('Visit 1').click();
  await timelinePage.pressButton('Open visit');

  await expect(timelinePage.getText('Distance at check-in')).toBeVisible();
});

test('a marker scrolls to a row that is not rendered yet', async ({
  company,
  openPhone,
}) => {
  const earlierClient = await createClient(company, {name: 'Earlier client'});
  const lastClient = await createClient(company, {name: 'Last client'});
  const workDayId = await company.startWorkDay(company.employee, {
    startAt: toInstant('09:00'),
  });
  for (let minute = 10; minute < 60; minute += 1) {
    const {id, checkInAt} = await checkIn(company.employee, {
      workDayId,
      clientId: minute < 59 ? earlierClient.id : lastClient.id,
      checkInAt: toInstant(`09:${minute}`),
    });
    await company.employee.sendCommand('visit', {
      action: 'checkOut',
      id,
      checkOutAt: checkInAt,
    });
  }
  const timelinePage = await openEmployeeTimeline(openPhone, company);

  // The visits share a position, so their markers cover each other.
  await timelinePage.getMarker('Visit 50').dispatchEvent('click');

  await expect(timelinePage.getRow(lastClient.name)).toBeInViewport();
});

test('the distance lists what was not counted, and why', async ({
  company,
  openPhone,
}) => {
  const workDayId = await company.startWorkDay(company.employee, {
    startAt: toInstant('09:00'),
  });
  await sendPoints(company.employee, workDayId, [
    {time: '09:02', lat: 48.01},
    {time: '09:04', lat: 48.02, accuracyM: 300},
    {time: '09:58', lat: 48.05},
  ]);
  const timelinePage = await openEmployeeTimeline(openPhone, company);

  await timelinePage.pressButton('Est. distance: 1.1 km');

  await expect(timelinePage.sheet).toContainText(
    /Not counted.*Over 30 minutes.*4\.4\skm.*Low accuracy.*1 point/,
  );
});

test('explanations written offline reach the manager', async ({
  company,
  openPhone,
}) => {
  const client = await checkInAwayFromClient(company);
  const managerPage = await openEmployeeTimeline(openPhone, company);
  const phone = await openPhone({member: company.employee, link: 'my-day'});
  const employeePage = new TimelinePage(phone);

  await phone.goOffline();
  await employeePage.addExplanation('day', 'Flat tyre');
  await employeePage.getRow(client.name).click();
  await employeePage.addExplanation('visit', 'Met at the warehouse');
  await phone.goOnline();

  await managerPage.getRow(client.name).click();
  await expect(managerPage.getText('Flat tyre')).toBeVisible();
  await expect(managerPage.getText('Met at the warehouse')).toBeVisible();
});

test('Profile lists each date that the manager opened, once', async ({
  clock,
  company,
  openPhone,
}) => {
  await company.startWorkDay(company.employee);
  const managerPage = await openEmployeeTimeline(openPhone, company);
  const employeePage = new TimelinePage(
    await openPhone({member: company.employee, link: 'profile'}),
  );
  await clock.advance({minutes: 2});
  await managerPage.getText('2 location points recorded').waitFor();
  await managerPage.pressButton('Previous day');
  await managerPage.getText('Nothing on this date').waitFor();

  await employeePage.getText('Who viewed my day').click();

  await expect(employeePage.page.getByText('Your day of')).toHaveText([
    'Your day of 16 March',
    'Your day of 17 March',
  ]);
});

test("an employee is denied another user's timeline", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    member: company.employee,
    link: `timeline/${company.manager.id}`,
  });

  await expect(new TimelinePage(phone).getText('Access denied')).toBeVisible();
});
