import {applyAttentionItemCommand} from './attentionItem';
import {applyClientCommand} from './client';
import {applyCompanyCommand} from './company';
import {applyDeletionRequestCommand} from './deletionRequest';
import {applyDispatchCommand} from './dispatch';
import {applyHolidayCommand} from './holiday';
import {applyLeaveRequestCommand} from './leaveRequest';
import {applyOrderCommand} from './order';
import {addReplacementPayment, applyPaymentCommand} from './payment';
import {applyProductCommand} from './product';
import {applyTaskCommand} from './task';
import {applyUserCommand, eraseUser, reassignReports} from './user';
import {applyVisitCommand} from './visit';
import {applyVisitPlanCommand} from './visitPlan';
import {applyWorkDayCommand} from './workDay';
import {applyWorkScheduleCommand} from './workSchedule';

/**
 * The command function of each entity: `(record, payload, context) => record`.
 * `undefined` stands for a record that is absent or deleted. A function is
 * pure, and idempotent because `record` may already include the command.
 */
export const COMMAND_FUNCTIONS = {
  attentionItem: applyAttentionItemCommand,
  client: applyClientCommand,
  visit: applyVisitCommand,
  company: applyCompanyCommand,
  deletionRequest: applyDeletionRequestCommand,
  task: applyTaskCommand,
  holiday: applyHolidayCommand,
  leaveRequest: applyLeaveRequestCommand,
  order: applyOrderCommand,
  payment: applyPaymentCommand,
  product: applyProductCommand,
  user: applyUserCommand,
  dispatch: applyDispatchCommand,
  visitPlan: applyVisitPlanCommand,
  workDay: applyWorkDayCommand,
  workSchedule: applyWorkScheduleCommand,
};

/**
 * What a command does to records other than its own. `getChangedRecords`
 * returns the changed and new records of `targetEntity`, and is pure and
 * idempotent too.
 *
 * @type {Array<{
 *   entity: string,
 *   action: string,
 *   targetEntity: string,
 *   getChangedRecords: (recordsById: object, payload: object, context: object) => object[],
 * }>}
 */
export const COMMAND_EFFECTS = [
  {
    entity: 'deletionRequest',
    action: 'complete',
    targetEntity: 'user',
    getChangedRecords: eraseUser,
  },
  {
    entity: 'payment',
    action: 'correct',
    targetEntity: 'payment',
    getChangedRecords: addReplacementPayment,
  },
  {
    entity: 'user',
    action: 'update',
    targetEntity: 'user',
    getChangedRecords: reassignReports,
  },
];
