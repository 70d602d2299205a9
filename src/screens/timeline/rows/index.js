import {EndRow, LatestPositionRow, StartRow} from './dutyRows';
import {StopEventRow} from './StopEventRow';
import {FlaggedPointsRow, GapRow, UnscheduledStopRow} from './trackRows';
import {VisitEventRow} from './VisitEventRow';
import {OrderEventRow, PaymentEventRow, TaskEventRow} from './workRows';

/** The component of each row type. Each passes its props on to TimelineRow. */
export const ROW_COMPONENTS = {
  start: StartRow,
  end: EndRow,
  latestPosition: LatestPositionRow,
  visit: VisitEventRow,
  task: TaskEventRow,
  order: OrderEventRow,
  payment: PaymentEventRow,
  dispatchStop: StopEventRow,
  gap: GapRow,
  unscheduledStop: UnscheduledStopRow,
  mocked: FlaggedPointsRow,
  lowAccuracy: FlaggedPointsRow,
  impossibleJump: FlaggedPointsRow,
};
