import assert from 'node:assert/strict';
import {DAY_MS, toTimeMs} from '../../../src/domain/time';
import {describeItem, getCommandName} from '../createItemLog';
import {getOwnerId} from './records';

const REPLACED_SCHEDULE_GRACE_MS = 7 * DAY_MS;

const changesSameRecord = (cause, item) => cause.payload.id === item.payload.id;

const changesSameEntity = (cause, item) => cause.entity === item.entity;

const isSameUsersCommand = (cause, item) =>
  getCommandName(cause) === getCommandName(item) &&
  cause.context.userId === item.context.userId;

const changesHierarchy = cause => getCommandName(cause) === 'user.update';

const deactivatesUser = (cause, userId) =>
  getCommandName(cause) === 'user.deactivate'
    ? cause.payload.id === userId
    : cause.context.erasedUserId === userId;

const deactivatesAssignee = (cause, item) =>
  deactivatesUser(cause, getOwnerId(item.payload));

function endsWorkDay(cause, {payload, context}) {
  return getCommandName(cause) === 'workDay.end'
    ? cause.payload.id === (payload.workDayId ?? payload.id)
    : deactivatesUser(cause, context.userId);
}

const expiresSchedule = (cause, item) =>
  cause.entity === 'workSchedule' &&
  cause.receivedAtMs + REPLACED_SCHEDULE_GRACE_MS <
    toTimeMs(item.payload.startAt);

// The errors that a conflict can cause, each with the test of whether the applied
// item `cause` explains the rejection of `item`. Any other error is a defect.
const CONFLICT_PREDICATES = {
  assigneeInactive: deactivatesAssignee,
  checkInOffDuty: endsWorkDay,
  deletionAlreadyRequested: isSameUsersCommand,
  dispatchCompleted: changesSameRecord,
  forbidden: changesHierarchy,
  leaveAlreadyApproved: changesSameRecord,
  leaveAlreadyBegun: changesSameRecord,
  leaveAlreadyCancelled: changesSameRecord,
  leaveAlreadyRejected: changesSameRecord,
  notFound: changesHierarchy,
  orderAcknowledged: changesSameRecord,
  orderAlreadySubmitted: changesSameRecord,
  orderCancelled: changesSameRecord,
  overlapsApprovedLeave: changesSameEntity,
  overlapsPendingLeave: isSameUsersCommand,
  paymentAlreadyVoided: changesSameRecord,
  scheduleOutdated: expiresSchedule,
  stopAlreadyDelivered: changesSameRecord,
  stopSkipped: changesSameRecord,
  taskAlreadyDone: changesSameRecord,
  taskAlreadyStarted: changesSameRecord,
  visitAlreadyClosed: changesSameRecord,
  visitAlreadyOpen: isSameUsersCommand,
  workDayEnded: endsWorkDay,
};

const isSameQueue = (left, right) =>
  left.phoneName === right.phoneName &&
  left.context.userId === right.context.userId;

function isConflict(item, appliedItem) {
  return (
    !isSameQueue(item, appliedItem) &&
    CONFLICT_PREDICATES[item.result.error.code]?.(appliedItem, item)
  );
}

function isDependent({id, payload, result}, rejectedItem) {
  return (
    result.error.code === 'notFound' &&
    rejectedItem.id < id &&
    [rejectedItem.payload.id, rejectedItem.payload.replacementId].includes(
      payload[result.error.field],
    )
  );
}

/**
 * An item is rejected only after a conflicting command from another queue, or
 * because the item that creates its record was rejected.
 */
export function checkRejections(itemLog) {
  const rejectedItems = itemLog.listItems().filter(item => item.result?.error);
  for (const item of rejectedItems) {
    const earlierItems = itemLog.appliedItems.slice(
      0,
      item.earlierAppliedCount,
    );
    assert(
      earlierItems.some(other => isConflict(item, other)) ||
        rejectedItems.some(other => isDependent(item, other)),
      `${describeItem(item)} was rejected without a conflict: ${JSON.stringify(item.result.error)}`,
    );
  }
}
