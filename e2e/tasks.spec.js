import {createId, expect, test} from './fixtures';
import {TasksPage} from './pages/TasksPage';

const TITLE = 'Set up spring display';

function assignTask({manager, employee}) {
  return manager.sendCommand('task', {
    action: 'create',
    id: createId(),
    assigneeId: employee.id,
    title: TITLE,
    createdAt: '2027-03-17T09:00:00Z',
  });
}

test("shows an assignment live on the employee's Home", async ({
  company,
  openPhone,
}) => {
  const employee = new TasksPage(await openPhone({member: company.employee}));
  const manager = new TasksPage(
    await openPhone({member: company.manager, link: 'tasks'}),
  );

  await manager.assignTask({
    title: TITLE,
    assigneeName: 'Maya Okafor',
    dueDate: '2027-03-19',
  });

  await expect(employee.getRow(TITLE)).toContainText('Due 19 March');
});

test('clears the tab badge when the new task is opened', async ({
  company,
  openPhone,
}) => {
  await assignTask(company);
  const tasks = new TasksPage(await openPhone({member: company.employee}));
  await expect(tasks.tab).toContainText('1');

  await tasks.getRow(TITLE).click();
  await tasks.pressButton('Back');

  await expect(tasks.tab).not.toContainText('1');
});

test('syncs a task that was added and done offline, after a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({member: company.employee, link: 'tasks'});
  const tasks = new TasksPage(phone);
  await phone.goOffline();

  await tasks.addTask(TITLE);
  await tasks.startTask(TITLE);
  await tasks.endTask('Beside the entrance');
  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(() => company.manager.get('/tasks'))
    .toMatchObject({
      items: [{title: TITLE, status: 'done', note: 'Beside the entrance'}],
    });
});

test('flags work done offline on a task that was cancelled meanwhile', async ({
  company,
  openPhone,
}) => {
  await assignTask(company);
  const phone = await openPhone({member: company.employee, link: 'tasks'});
  const manager = new TasksPage(
    await openPhone({member: company.manager, link: 'tasks'}),
  );
  await phone.goOffline();
  await manager.cancelTask(TITLE, 'Shop closed');
  await expect
    .poll(() => company.manager.get('/tasks'))
    .toMatchObject({items: [{status: 'cancelled'}]});

  await new TasksPage(phone).startTask(TITLE);
  await phone.goOnline();

  await expect(manager.getText('Worked on after cancellation')).toBeVisible();
});
