import {isSupervisorOf} from './supervision';
import {MINUTE_MS, toTimeMs} from './time';

/** @typedef {import('../api/schema').components['schemas']['Task']} Task */

// Sorts after every real date.
const NO_DUE_DATE = '9999-12-31';

export const isTaskOpen = task =>
  task.status === 'todo' || task.status === 'inProgress';

export const isTaskSelfCreated = task => task.createdById === task.assigneeId;

/** @returns {'overdue' | 'today' | 'upcoming' | 'undated'} */
export function getDueCategory({dueDate}, today) {
  if (!dueDate) {
    return 'undated';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}

export function isTaskOverdue(task, today) {
  return isTaskOpen(task) && getDueCategory(task, today) === 'overdue';
}

/** At least a minute, the smallest displayed unit. */
export function calculateTaskDurationMs({startedAt, endedAt}) {
  return Math.max(toTimeMs(endedAt) - toTimeMs(startedAt), MINUTE_MS);
}

export function canWorkOnTask(task, userId) {
  return isTaskOpen(task) && task.assigneeId === userId;
}

export function canCancelTask(task, user) {
  const isSupervisor = isSupervisorOf({userId: task.assigneeId}, user);
  return isTaskOpen(task) && (isSupervisor || isTaskSelfCreated(task));
}

function compareByDueDate(left, right) {
  const getDueMs = task => toTimeMs(task.dueDate ?? NO_DUE_DATE);
  return (
    getDueMs(left) - getDueMs(right) ||
    toTimeMs(left.createdAt) - toTimeMs(right.createdAt)
  );
}

function compareByLatestChange(left, right) {
  return toTimeMs(right.statusChangedAt) - toTimeMs(left.statusChangedAt);
}

/**
 * Splits `tasks` into the three lists of the Tasks screen: open tasks by due date,
 * and done or cancelled ones latest first.
 *
 * @param {Task[]} tasks
 */
export function groupTasksByStage(tasks) {
  const openTasks = tasks.filter(isTaskOpen).sort(compareByDueDate);
  return {
    todo: openTasks.filter(task => task.status === 'todo'),
    inProgress: openTasks.filter(task => task.status === 'inProgress'),
    closed: tasks.filter(task => !isTaskOpen(task)).sort(compareByLatestChange),
  };
}

/** Today's tasks are those done today, and the open ones unless they are unstarted and due later. */
export function calculateDayProgress(tasks, today) {
  const isDeferred = task =>
    task.status === 'todo' && getDueCategory(task, today) === 'upcoming';
  const doneCount = tasks.filter(
    task => task.status === 'done' && task.date === today,
  ).length;
  const openCount = tasks.filter(
    task => isTaskOpen(task) && !isDeferred(task),
  ).length;
  return {doneCount, totalCount: doneCount + openCount};
}
