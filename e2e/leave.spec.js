import {expect, test} from './fixtures';
import {ApprovalsPage} from './pages/ApprovalsPage';
import {AttendancePage} from './pages/AttendancePage';
import {approveLeave, requestLeave} from './support/leave';

async function openAttendance(openPhone, member, options) {
  return new AttendancePage(
    await openPhone({member, link: 'attendance', ...options}),
  );
}

async function openApprovals(openPhone, member) {
  return new ApprovalsPage(await openPhone({member, link: 'approvals'}));
}

test('refuses a request that overlaps approved leave', async ({
  company: {employee, manager},
  openPhone,
}) => {
  const id = await requestLeave(employee, '2027-03-10', '2027-03-12');
  await approveLeave(manager, id);
  const attendance = await openAttendance(openPhone, employee);

  await attendance.requestLeave({fromDate: '2027-03-12', toDate: '2027-03-14'});

  await expect(
    attendance.getText(
      'These dates overlap your approved leave on 10–12 March.',
    ),
  ).toBeVisible();
  expect(await employee.get('/leave-requests')).toMatchObject({items: [{id}]});
});

test('refuses offline a request that overlaps a queued one', async ({
  company,
  openPhone,
}) => {
  const attendance = await openAttendance(openPhone, company.employee);
  await attendance.phone.goOffline();
  await attendance.requestLeave({fromDate: '2027-03-22', toDate: '2027-03-23'});

  await attendance.requestLeave({fromDate: '2027-03-23'});

  await expect(
    attendance.getText(
      'These dates overlap your pending request for 22–23 March.',
    ),
  ).toBeVisible();
});

test('explains on the Sync screen an overlap with a request from another phone', async ({
  company: {employee},
  openPhone,
}) => {
  const attendance = await openAttendance(openPhone, employee);
  await attendance.phone.goOffline();
  await requestLeave(employee, '2027-03-22', '2027-03-23');
  await attendance.requestLeave({fromDate: '2027-03-23'});

  await attendance.phone.goOnline();
  await attendance.phone.openLink('sync');

  await expect(
    attendance.getText(
      'These dates overlap your pending request for 22–23 March.',
    ),
  ).toBeVisible();
});

test("marks approved dates as Leave in the employee's calendar", async ({
  company: {employee, manager},
  openPhone,
}) => {
  const attendance = await openAttendance(openPhone, employee);
  const approvals = await openApprovals(openPhone, manager);
  await attendance.requestLeave({fromDate: '2027-03-22', toDate: '2027-03-23'});
  await expect(approvals.tab).toContainText('1');

  await approvals.approveLeave('Maya Okafor');

  await expect(attendance.getRow('22–23 March')).toContainText('Approved');
  await expect(attendance.getDay('22 March')).toHaveAccessibleName(/Leave$/);
  await expect(attendance.getDay('23 March')).toHaveAccessibleName(/Leave$/);
  await expect(approvals.tab).not.toContainText('1');
});

test('shows a rejection to the employee with its reason', async ({
  company: {employee, manager},
  openPhone,
}) => {
  await requestLeave(employee, '2027-03-22', '2027-03-23');
  const attendance = await openAttendance(openPhone, employee);
  const approvals = await openApprovals(openPhone, manager);

  await approvals.rejectLeave('Maya Okafor', 'Stock count that day');

  await expect(attendance.getRow('22–23 March')).toContainText(
    /“Stock count that day”.*Rejected/,
  );
});

test('names who else is off on the requested dates', async ({
  company: {addMember, employee, manager},
  openPhone,
}) => {
  const colleague = await addMember({
    name: 'Luis Soto',
    role: 'employee',
    managerId: manager.id,
  });
  const id = await requestLeave(colleague, '2027-03-23', '2027-03-26');
  await approveLeave(manager, id);
  await requestLeave(employee, '2027-03-22', '2027-03-23');

  const approvals = await openApprovals(openPhone, manager);

  await expect(approvals.getText('Also off: Luis Soto')).toBeVisible();
});

test('tells a manager who decided first while they were offline', async ({
  company: {admin, employee, manager},
  openPhone,
}) => {
  const id = await requestLeave(employee, '2027-03-22', '2027-03-23');
  const approvals = await openApprovals(openPhone, manager);
  await approvals.phone.goOffline();
  await approveLeave(admin, id);
  await approvals.rejectLeave('Maya Okafor', 'Stock count that day');

  await approvals.phone.goOnline();
  await approvals.phone.openLink('sync');

  await expect(
    approvals.getText('Daniel Reyes already approved this request.'),
  ).toBeVisible();
});

test('removes cancelled leave from the calendar', async ({
  company: {employee, manager},
  openPhone,
}) => {
  const id = await requestLeave(employee, '2027-03-22', '2027-03-23');
  await approveLeave(manager, id);
  const attendance = await openAttendance(openPhone, employee);

  await attendance.cancelLeave('22–23 March');

  await expect(attendance.getRow('22–23 March')).toContainText('Cancelled');
  await expect(attendance.getText('0 leave')).toBeVisible();
});

test('sends the chosen date from a phone in another zone', async ({
  company: {employee},
  openPhone,
}) => {
  const attendance = await openAttendance(openPhone, employee, {
    timeZone: 'Pacific/Auckland',
  });

  await attendance.requestLeave({fromDate: '2027-03-10'});

  await expect
    .poll(() => employee.get('/leave-requests'))
    .toMatchObject({items: [{fromDate: '2027-03-10', toDate: '2027-03-10'}]});
});
