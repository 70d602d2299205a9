import {canCancelTask, canWorkOnTask} from '../../../src/domain/tasks';
import {
  cancelTask,
  createTask,
  endTask,
  startTask,
} from '../../../src/store/commands/task';
import {requireRecord, requireReport} from './conditions';

const createTaskFor = (assignee, {createText}) =>
  createTask({title: createText(), details: '', assigneeId: assignee.id});

export const TASK_ACTIONS = {
  createTask: context => createTaskFor(context.user, context),

  assignTask: requireReport(createTaskFor),

  startOrEndTask: requireRecord(
    'task',
    (task, {user}) => canWorkOnTask(task, user.id),
    (task, {createText}) =>
      task.status === 'todo' ? startTask(task) : endTask(task, createText()),
  ),

  cancelTask: requireRecord(
    'task',
    (task, {user}) => canCancelTask(task, user),
    (task, {createText}) => cancelTask(task, createText()),
  ),
};
