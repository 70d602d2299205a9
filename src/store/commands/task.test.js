import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {createTaskRecord} from '../../../dev/testing/taskRecords';
import {selectNewTasks, selectOwnTasks} from '../selectors/task';
import {cancelTask, createTask, endTask, markTaskSeen, startTask} from './task';

function createContextWithTasks(...tasks) {
  return createTestContext({
    user: createUser({id: 'employee'}),
    records: {task: tasks},
  });
}

it('sends a new task with trimmed text and null for empty fields', async () => {
  const context = await createContextWithTasks();

  await context.dispatch(
    createTask({
      title: ' Count stock ',
      assigneeId: 'employee',
      dueDate: '',
      details: ' ',
    }),
  );

  expect(context.server.getRecords('task')).toMatchObject([
    {title: 'Count stock', dueDate: null, details: null},
  ]);
});

it('keeps an offline start across a restart', async () => {
  const task = createTaskRecord();
  const context = await createContextWithTasks(task);
  await context.setOnline(false);

  await context.dispatch(startTask(task));
  await context.restart();

  expect(context.select(selectOwnTasks)).toMatchObject([
    {status: 'inProgress', startedAt: '2027-03-10T10:00:00.000Z'},
  ]);
});

it('clamps the end to the start when the clock has moved back', async () => {
  const task = createTaskRecord({
    status: 'inProgress',
    startedAt: '2027-03-10T11:00:00Z',
  });
  const context = await createContextWithTasks(task);

  await context.dispatch(endTask(task, ''));

  expect(context.server.getRecords('task')).toMatchObject([
    {status: 'done', endedAt: '2027-03-10T11:00:00.000Z'},
  ]);
});

it('sends a cancellation with its reason', async () => {
  const task = createTaskRecord({createdById: 'employee'});
  const context = await createContextWithTasks(task);

  await context.dispatch(cancelTask(task, 'Shop closed'));

  expect(context.server.getRecords('task')).toMatchObject([
    {status: 'cancelled', cancelReason: 'Shop closed'},
  ]);
});

it('does not count a self-created task as new', async () => {
  const context = await createContextWithTasks(
    createTaskRecord({createdById: 'employee'}),
  );

  expect(context.select(selectNewTasks)).toEqual([]);
});

it('counts an assignment as new until it is seen', async () => {
  const context = await createContextWithTasks(
    createTaskRecord({id: 'seen'}),
    createTaskRecord({id: 'unseen'}),
  );

  await context.dispatch(markTaskSeen('seen'));

  expect(context.select(selectNewTasks)).toMatchObject([{id: 'unseen'}]);
});
