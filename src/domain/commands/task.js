import {isTaskOpen} from '../tasks';
import {getLocalDate} from '../time';
import {
  applyCancellation,
  clearCancellation,
  NO_CANCELLATION,
} from './cancellation';

const NEW_TASK = {
  details: null,
  dueDate: null,
  startedAt: null,
  endedAt: null,
  note: null,
  workedAfterCancellation: false,
  ...NO_CANCELLATION,
};

function createStatusFields(status, statusChangedAt, {timeZone}) {
  return {
    status,
    statusChangedAt,
    date: getLocalDate(statusChangedAt, timeZone),
  };
}

function applyCreate(fields, context) {
  return {
    ...NEW_TASK,
    ...fields,
    ...createStatusFields('todo', fields.createdAt, context),
    createdById: context.userId,
  };
}

function applyStart(task, {startedAt}, context) {
  if (task.startedAt) {
    return task;
  }
  return {
    ...clearCancellation(task),
    ...createStatusFields('inProgress', startedAt, context),
    startedAt,
  };
}

function applyEnd(task, {endedAt, note}, context) {
  if (!task.startedAt || task.endedAt) {
    return task;
  }
  return {
    ...clearCancellation(task),
    ...createStatusFields('done', endedAt, context),
    endedAt,
    note,
  };
}

function applyCancel(task, fields, context) {
  if (!isTaskOpen(task)) {
    return task;
  }
  return {
    ...applyCancellation(task, fields, context),
    ...createStatusFields('cancelled', fields.cancelledAt, context),
  };
}

const TRANSITIONS = {start: applyStart, end: applyEnd, cancel: applyCancel};

export function applyTaskCommand(task, {action, ...fields}, context) {
  if (action === 'create') {
    return task ?? applyCreate(fields, context);
  }
  return task && TRANSITIONS[action](task, fields, context);
}
