import {attentionSeed} from './attention';
import {clientsSeed} from './clients';
import {dispatchesSeed} from './dispatches';
import {leaveSeed} from './leave';
import {ordersSeed} from './orders';
import {paymentsSeed} from './payments';
import {productsSeed} from './products';
import {tasksSeed} from './tasks';
import {timelineSeed} from './timeline';
import {usersSeed} from './users';
import {visitPlansSeed} from './visitPlans';
import {visitsSeed} from './visits';
import {workDaysSeed} from './workDays';

/**
 * Each seed has any of:
 *
 * - `createRecords(company)`: sends its reference data, once, before the
 *   history. It sees the records of the seeds listed before it.
 * - `planDay(day, company)`: returns one employee's planned commands for one
 *   day. It is pure, and draws its random values from `day.random`.
 * - `completeHistory(company)`: sends what depends on the whole history.
 */
export const FEATURE_SEEDS = {
  usersSeed,
  leaveSeed,
  clientsSeed,
  visitPlansSeed,
  workDaysSeed,
  visitsSeed,
  timelineSeed,
  tasksSeed,
  productsSeed,
  ordersSeed,
  paymentsSeed,
  dispatchesSeed,
  attentionSeed,
};
