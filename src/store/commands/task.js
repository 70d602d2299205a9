import {v7 as uuidv7} from 'uuid';
import {
  SEEN_TASK_IDS_KEY,
  selectOwnTasks,
  selectSeenTaskIds,
} from '../selectors/task';
import {enqueueCommand} from './enqueueCommand';
import {saveUserValue} from './localRecords';
import {getEventTimestamp} from './workDay';

export const createTask =
  ({title, assigneeId, dueDate, details}) =>
  dispatch =>
    dispatch(
      enqueueCommand('task', {
        action: 'create',
        id: uuidv7(),
        assigneeId,
        title: title.trim(),
        details: details.trim() || null,
        dueDate: dueDate || null,
        createdAt: dispatch(getEventTimestamp()),
      }),
    );

export const startTask = task => dispatch =>
  dispatch(
    enqueueCommand('task', {
      action: 'start',
      id: task.id,
      startedAt: dispatch(getEventTimestamp()),
    }),
  );

export const endTask = (task, note) => dispatch =>
  dispatch(
    enqueueCommand('task', {
      action: 'end',
      id: task.id,
      endedAt: dispatch(getEventTimestamp(task.startedAt)),
      note: note || null,
    }),
  );

export const cancelTask = (task, reason) => dispatch =>
  dispatch(
    enqueueCommand('task', {
      action: 'cancel',
      id: task.id,
      cancelledAt: dispatch(getEventTimestamp()),
      reason: reason || null,
    }),
  );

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
