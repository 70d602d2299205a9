import {DISPATCH_ACTIONS, VISIT_PLAN_ACTIONS} from './dispatches';
import {LEAVE_ACTIONS} from './leave';
import {
  CLIENT_ACTIONS,
  COMPANY_ACTIONS,
  PRODUCT_ACTIONS,
} from './referenceData';
import {ORDER_ACTIONS, PAYMENT_ACTIONS} from './sales';
import {SYNC_SCREEN_ACTIONS} from './syncScreen';
import {TASK_ACTIONS} from './tasks';
import {DELETION_ACTIONS, USER_ACTIONS} from './users';
import {EXPLANATION_ACTIONS, VISIT_ACTIONS, WORK_DAY_ACTIONS} from './workDays';

const OPTIONAL_ACTION_GROUPS = [
  {...CLIENT_ACTIONS, ...PRODUCT_ACTIONS, ...VISIT_PLAN_ACTIONS},
  {...VISIT_ACTIONS, ...COMPANY_ACTIONS},
  {...VISIT_ACTIONS, ...EXPLANATION_ACTIONS},
  {...DELETION_ACTIONS, ...USER_ACTIONS},
  DISPATCH_ACTIONS,
  LEAVE_ACTIONS,
  ORDER_ACTIONS,
  PAYMENT_ACTIONS,
  TASK_ACTIONS,
];

/** A seed uses few features, so that its phones often act on the same records. */
export function pickActions(random) {
  return Object.assign(
    {...SYNC_SCREEN_ACTIONS, ...WORK_DAY_ACTIONS},
    ...random.pickItems(OPTIONAL_ACTION_GROUPS, random.getInteger(1, 2)),
  );
}
