import {ClockSkewNotice} from '../../components/sync/ClockSkewNotice';
import {FailedItemsNotice} from '../../components/sync/FailedItemsNotice';
import {SetupChecklist} from '../dashboard/SetupChecklist';
import {TeamDashboard} from '../dashboard/TeamDashboard';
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
import {EmptyDayState} from './EmptyDayState';
import {HomeStats} from './HomeStats';

// Home's content, in order. A section renders nothing when it doesn't apply.

const WARNING_SECTIONS = [FailedItemsNotice, ClockSkewNotice];

const OTHER_WORK_SECTIONS = [
  HomeRouteSection,
  HomeDispatchSection,
  AssignedOrdersSection,
  NewTasksSection,
  CollectionsSection,
];

export const EMPLOYEE_SECTIONS = [
  ...WARNING_SECTIONS,
  EmployeeDutySection,
  HomeStats,
  HomeVisitSection,
  ...OTHER_WORK_SECTIONS,
  EmptyDayState,
];

/** Keeps Check in and Check out in view without scrolling. */
export const NARROW_EMPLOYEE_SECTIONS = [
  ...WARNING_SECTIONS,
  EmployeeDutySection,
  HomeVisitSection,
  HomeStats,
  ...OTHER_WORK_SECTIONS,
  EmptyDayState,
];

export const SUPERVISOR_SECTIONS = [
  ...WARNING_SECTIONS,
  SetupChecklist,
  TeamDashboard,
  SupervisorDutySection,
  HomeVisitSection,
  ...OTHER_WORK_SECTIONS,
];
