import {createSelector} from '@reduxjs/toolkit';
import {
  groupTasksByStage,
  isTaskOpen,
  isTaskSelfCreated,
} from '../../domain/tasks';
import {selectRecordList, selectRecordsById, selectUserValue} from './records';
import {selectUserId} from './session';

export const SEEN_TASK_IDS_KEY = 'seenTaskIds';

const NO_IDS = [];

const selectTasks = state => selectRecordList(state, 'task');

export const selectOwnTasks = createSelector(
  [selectTasks, selectUserId],
  (tasks, userId) => tasks.filter(task => task.assigneeId === userId),
);

/** The tasks of everyone the user supervises, each with an `assigneeName`. */
export const selectTeamTasks = createSelector(
  [selectTasks, selectUserId, state => selectRecordsById(state, 'user')],
  (tasks, userId, usersById) =>
    tasks
      .filter(task => task.assigneeId !== userId)
      .map(task => ({...task, assigneeName: usersById[task.assigneeId]?.name})),
);

export const selectOpenTaskCount = createSelector(
  [selectTasks],
  tasks => tasks.filter(isTaskOpen).length,
);

export const selectSeenTaskIds = state =>
  selectUserValue(state, SEEN_TASK_IDS_KEY) ?? NO_IDS;

/** The tasks that a supervisor assigned to the user, who has neither opened nor started them. */
export const selectNewTasks = createSelector(
  [selectOwnTasks, selectSeenTaskIds],
  (tasks, seenIds) =>
    groupTasksByStage(tasks).todo.filter(
      task => !isTaskSelfCreated(task) && !seenIds.includes(task.id),
    ),
);

export const selectIsTaskNew = (state, taskId) =>
  selectNewTasks(state).some(task => task.id === taskId);
