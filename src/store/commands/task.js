import {v7 as uuidv7} from 'uuid';
import {
  SEEN_TASK_IDS_KEY,
  selectOwnTasks,
  selectSeenTaskIds,
} from '../selectors/task';
import {enqueueTimedCommand} from './enqueueTimedCommand';
import {saveUserValue} from './localRecords';

export const createTask = ({title, assigneeId, dueDate, details}) =>
  enqueueTimedCommand('task', 'createdAt', {
    action: 'create',
    id: uuidv7(),
    assigneeId,
    title: title.trim(),
    details: details.trim() || null,
    dueDate: dueDate || null,
  });

export const startTask = ({id}) =>
  enqueueTimedCommand('task', 'startedAt', {action: 'start', id});

export const endTask = ({id, startedAt}, note) =>
  enqueueTimedCommand(
    'task',
    'endedAt',
    {action: 'end', id, note: note || null},
    {earliestInstant: startedAt},
  );

export const cancelTask = ({id}, reason) =>
  enqueueTimedCommand('task', 'cancelledAt', {
    action: 'cancel',
    id,
    reason: reason || null,
  });

/** Also drops the ids of tasks that have left `todo`, so the list stays short. */
export const markTaskSeen = taskId => (dispatch, getState) => {
  const seenIds = [...selectSeenTaskIds(getState()), taskId];
  const seenTasks = selectOwnTasks(getState()).filter(
    task => task.status === 'todo' && seenIds.includes(task.id),
  );
  return dispatch(
    saveUserValue(
      SEEN_TASK_IDS_KEY,
      seenTasks.map(task => task.id),
    ),
  );
};
