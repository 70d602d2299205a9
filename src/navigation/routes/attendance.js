import {ADMIN_ROLES, SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {AttendanceScreen} from '../../screens/attendance/AttendanceScreen';
import {useAttendanceCaption} from '../../screens/attendance/useAttendanceCaption';
import {UserAttendanceScreen} from '../../screens/attendance/UserAttendanceScreen';
import {HolidayFormScreen} from '../../screens/holidays/HolidayFormScreen';
import {HolidaysScreen} from '../../screens/holidays/HolidaysScreen';
import {
  ApprovalsScreen,
  usePendingLeaveCount,
} from '../../screens/leave/ApprovalsScreen';
import {LeaveDetailScreen} from '../../screens/leave/LeaveDetailScreen';
import {LeaveFormScreen} from '../../screens/leave/LeaveFormScreen';

export const attendanceRoutes = [
  {
    name: ROUTES.attendance,
    getComponent: () => AttendanceScreen,
    path: 'attendance',
    tile: {
      labelKey: 'attendance:title',
      icon: 'calendar-month-outline',
      tone: 'accent',
      useCaption: useAttendanceCaption,
    },
  },
  {
    name: ROUTES.userAttendance,
    getComponent: () => UserAttendanceScreen,
    path: 'attendance/:userId/:date?',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.leaveForm,
    getComponent: () => LeaveFormScreen,
    path: 'leave/new',
  },
  {
    name: ROUTES.leaveDetail,
    getComponent: () => LeaveDetailScreen,
    path: 'leave/:requestId',
  },
  {
    name: ROUTES.approvals,
    getComponent: () => ApprovalsScreen,
    path: 'approvals',
    roles: SUPERVISOR_ROLES,
    tab: {
      labelKey: 'leave:approvals.title',
      icon: 'check-decagram-outline',
      activeIcon: 'check-decagram',
      useBadgeCount: usePendingLeaveCount,
    },
  },
  {
    name: ROUTES.holidays,
    getComponent: () => HolidaysScreen,
    path: 'company/holidays',
    roles: ADMIN_ROLES,
  },
  {
    name: ROUTES.holidayForm,
    getComponent: () => HolidayFormScreen,
    path: 'company/holidays/new',
    roles: ADMIN_ROLES,
  },
];
