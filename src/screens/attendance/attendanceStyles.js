import {
  LEAVE_STATUS_STYLES,
  LEAVE_STYLE,
} from '../../components/leave/leaveStyles';

/** Keyed by display status: an attendance status, `late`, `pendingLeave` or `upcoming`. */
export const ATTENDANCE_STYLES = {
  present: {icon: 'check', tone: 'success'},
  late: {icon: 'clock-alert-outline', tone: 'warning'},
  leave: LEAVE_STYLE,
  pendingLeave: LEAVE_STATUS_STYLES.pending,
  holiday: {icon: 'star-outline', tone: 'info'},
  dayOff: {tone: 'neutral'},
  absent: {icon: 'close', tone: 'error'},
  none: {tone: 'neutral'},
  upcoming: {icon: 'calendar-blank-outline', tone: 'neutral'},
};

/** In the calendar a late day has the tone of `present`, whose total includes it. */
export const CALENDAR_STYLES = {
  ...ATTENDANCE_STYLES,
  late: {...ATTENDANCE_STYLES.late, tone: ATTENDANCE_STYLES.present.tone},
};

/** @param {import('../../domain/attendance').AttendanceDay} day */
export function getDisplayStatus({status, workDay, leave}) {
  if (workDay?.isLate) {
    return 'late';
  }
  return status === 'none' && leave ? 'pendingLeave' : status;
}
