import {ClockSkewBanner} from '../../components/sync/ClockSkewBanner';
import {FailedItemsBanner} from '../../components/sync/FailedItemsBanner';
import {HomeDispatchSection} from '../dispatches/HomeDispatchSection';
import {AssignedOrdersSection} from '../orders/AssignedOrdersSection';
import {CollectionsSection} from '../payments/CollectionsSection';
import {NewTasksSection} from '../tasks/NewTasksSection';
import {HomeRouteSection} from '../visitPlans/HomeRouteSection';
import {HomeVisitSection} from '../visits/HomeVisitSection';
import {
  EmployeeDutySection,
  SupervisorDutySection,
} from '../workDay/DutySection';
import {HomeStats} from './HomeStats';

/** Home's content, in order. A section renders nothing when it doesn't apply. */
export const HOME_SECTIONS = [
  FailedItemsBanner,
  ClockSkewBanner,
  EmployeeDutySection,
  HomeStats,
  HomeVisitSection,
  HomeRouteSection,
  HomeDispatchSection,
  AssignedOrdersSection,
  NewTasksSection,
  CollectionsSection,
  SupervisorDutySection,
];
