import {expect, test} from './fixtures';
import {AttendancePage} from './pages/AttendancePage';

/** Today, from 09:20 to 09:55. */
async function addLateWorkDay({employee, startWorkDay}) {
  const id = await startWorkDay(employee, {startAt: '2027-03-17T09:20:00Z'});
  await employee.sendCommand('workDay', {
    action: 'end',
    id,
    endAt: '2027-03-17T09:55:00Z',
  });
}

test("shows a day's times, hours and late mark offline", async ({
  company,
  openPhone,
}) => {
  await addLateWorkDay(company);
  const phone = await openPhone({member: company.employee});
  const attendance = new AttendancePage(phone);
  await phone.goOffline();
  await phone.openLink('attendance');

  await attendance.getDay('17 March').click();

  await expect(attendance.sheet).toContainText(
    /Present.*Late.*09:20.*09:55.*35\smin/,
  );
});

test('loads a month outside the replica after reconnection', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({member: company.employee, link: 'attendance'});
  const attendance = new AttendancePage(phone);
  await phone.goOffline();
  await attendance.pressButton('Previous month');
  await attendance.pressButton('Previous month');
  await expect(attendance.getText("You're offline")).toBeVisible();

  await phone.goOnline();

  await expect(attendance.getDay('2 January')).toHaveAccessibleName(/Day off$/);
});

test("opens an employee's month and timeline from the team's attendance", async ({
  company,
  openPhone,
}) => {
  await addLateWorkDay(company);
  const attendance = new AttendancePage(
    await openPhone({member: company.manager, link: 'attendance'}),
  );

  await attendance.getRow('09:20–09:55 · 35 min').click();
  await attendance.getDay('17 March').click();
  await attendance.pressButton('View timeline');

  await expect(attendance.getText('Started the day')).toBeVisible();
});

test("shows a holiday in the employee's calendar until the admin removes it", async ({
  company,
  openPhone,
}) => {
  const employee = new AttendancePage(
    await openPhone({member: company.employee, link: 'attendance'}),
  );
  const admin = new AttendancePage(
    await openPhone({member: company.admin, link: 'company/holidays'}),
  );

  await admin.addHoliday('Spring Day', '2027-03-22');
  await expect(employee.getDay('22 March')).toHaveAccessibleName(/Holiday$/);

  await admin.removeHoliday('Spring Day');
  await expect(employee.getDay('22 March')).toHaveAccessibleName(
    /Not started$/,
  );
});
