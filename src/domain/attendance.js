import {listOverlappingRequests} from './leave';
import {listDates} from './time';
import {isPastDate, isWorkingDay} from './workCalendar';
import {applyAutoEnd, getDutyDurationMs} from './workDay';
import {isLateStart} from './workWindow';

// The server has the same rules, and test-vectors/attendance.json checks both.

/** @typedef {import('../api/schema').components['schemas']['AttendanceDay']} AttendanceDay */

/** Whether missing work on `date` is an absence. `joinedOn` and `leftOn` are inclusive. */
function isAttendanceRequiredOn(user, date) {
  const {attendanceRequired, joinedOn, leftOn, inactivePeriods = []} = user;
  const hasJoined = Boolean(joinedOn) && joinedOn <= date;
  const hasLeft = Boolean(leftOn) && leftOn < date;
  const wasInactive = inactivePeriods.some(
    ({fromDate, toDate}) => fromDate <= date && date <= toDate,
  );
  return attendanceRequired && hasJoined && !hasLeft && !wasInactive;
}

function summarizeWorkDay(workDay, {schedules}, timeMs) {
  const {status, startAt, endAt} = applyAutoEnd(workDay, timeMs);
  // The schedule is missing if it was a queued change that the server rejected.
  const schedule = schedules.find(({id}) => id === workDay.workScheduleId);
  const isLate = Boolean(schedule) && isLateStart(schedule, workDay);
  return {status, startAt, endAt, isLate};
}

function deriveStatus(day, {calendar, user}, timeMs) {
  if (day.workDay) {
    return 'present';
  }
  if (day.leave?.status === 'approved') {
    return 'leave';
  }
  if (calendar.holidayDates.has(day.date)) {
    return 'holiday';
  }
  if (!day.isWorkingDay) {
    return 'dayOff';
  }
  const isAbsent =
    isPastDate(calendar, day.date, timeMs) &&
    isAttendanceRequiredOn(user, day.date);
  return isAbsent ? 'absent' : 'none';
}

/**
 * @param {{calendar: import('./workCalendar').WorkCalendar, user: object, workDays: object[], leaveRequests: object[]}} records
 * @returns {AttendanceDay[]} One day for each date from `from` to `to`.
 */
export function deriveAttendanceDays(records, {from, to}, timeMs) {
  const {calendar, user, workDays, leaveRequests} = records;
  return listDates(from, to).map(date => {
    const workDay = workDays.find(candidate => candidate.date === date);
    const [leave = null] = listOverlappingRequests(leaveRequests, {
      fromDate: date,
      toDate: date,
    });
    const day = {
      userId: user.id,
      date,
      isWorkingDay: isWorkingDay(calendar, date),
      workDay: workDay ? summarizeWorkDay(workDay, calendar, timeMs) : null,
      leave,
    };
    return {...day, status: deriveStatus(day, records, timeMs)};
  });
}

/** A day that would count as leave if its request were approved. */
function isPendingLeaveDay(day) {
  return day.leave?.status === 'pending' && day.isWorkingDay && !day.workDay;
}

function sumDurationsMs(days, workDayStatus) {
  return days
    .filter(({workDay}) => workDay?.status === workDayStatus)
    .reduce((sumMs, {workDay}) => sumMs + getDutyDurationMs(workDay), 0);
}

/**
 * Leave counts working days only, and a day still on duty adds no time.
 *
 * @param {AttendanceDay[]} days
 */
export function calculateAttendanceTotals(days) {
  const countDays = isCounted => days.filter(isCounted).length;
  return {
    presentCount: countDays(day => day.status === 'present'),
    lateCount: countDays(day => day.workDay?.isLate),
    leaveCount: countDays(day => day.status === 'leave' && day.isWorkingDay),
    pendingLeaveCount: countDays(isPendingLeaveDay),
    absentCount: countDays(day => day.status === 'absent'),
    confirmedDurationMs: sumDurationsMs(days, 'ended'),
    autoEndedDurationMs: sumDurationsMs(days, 'autoEnded'),
  };
}

/**
 * Adds each day's `user`. It omits the days of users who are neither expected
 * nor present nor on leave, such as admins and former employees.
 */
export function listTeamDays(days, usersById) {
  return days
    .map(day => ({...day, user: usersById[day.userId]}))
    .filter(
      ({user, date, status}) =>
        user &&
        (status === 'present' ||
          status === 'leave' ||
          isAttendanceRequiredOn(user, date)),
    );
}
