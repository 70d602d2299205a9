import {createSelector} from '@reduxjs/toolkit';
import {selectOwnLeaveRequests} from './leaveRequest';
import {selectCurrentUser} from './session';
import {selectWorkCalendar} from './workCalendar';
import {selectOwnWorkDays} from './workDay';

/** The `records` argument of `deriveAttendanceDays` for the current user. */
export const selectOwnAttendanceRecords = createSelector(
  [
    selectWorkCalendar,
    selectCurrentUser,
    selectOwnWorkDays,
    selectOwnLeaveRequests,
  ],
  (calendar, user, workDays, leaveRequests) => ({
    calendar,
    user,
    workDays,
    leaveRequests,
  }),
);
