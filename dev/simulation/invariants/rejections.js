import assert from 'node:assert/strict';
import {describeItem} from '../createItemLog';

// The errors that a conflict can cause, each with the entities whose commands on
// another phone cause it. Any other error is a defect.
const CONFLICTING_ENTITIES = {
  assigneeInactive: ['user', 'deletionRequest'],
  checkInOffDuty: ['workDay', 'user'],
  deletionAlreadyRequested: ['deletionRequest'],
  dispatchCompleted: ['dispatch'],
  forbidden: ['user'],
  leaveAlreadyApproved: ['leaveRequest'],
  leaveAlreadyBegun: ['leaveRequest'],
  leaveAlreadyCancelled: ['leaveRequest'],
  leaveAlreadyRejected: ['leaveRequest'],
  notFound: ['user'],
  orderAcknowledged: ['order'],
  orderAlreadySubmitted: ['order'],
  orderCancelled: ['order'],
  overlapsApprovedLeave: ['leaveRequest'],
  overlapsPendingLeave: ['leaveRequest'],
  paymentAlreadyVoided: ['payment'],
  scheduleOutdated: ['workSchedule'],
  stopAlreadyDelivered: ['dispatch'],
  stopSkipped: ['dispatch'],
  taskAlreadyDone: ['task'],
  taskAlreadyStarted: ['task'],
  visitAlreadyClosed: ['visit'],
  visitAlreadyOpen: ['visit'],
  workDayEnded: ['workDay', 'user'],
};

const isSameQueue = (left, right) =>
  left.phoneName === right.phoneName &&
  left.context.userId === right.context.userId;

function isConflict(item, appliedItem) {
  return (
    !isSameQueue(item, appliedItem) &&
    CONFLICTING_ENTITIES[item.result.error.code]?.includes(appliedItem.entity)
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
