use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::calendar::{CalendarDate, WorkCalendar};
use super::day::{AttendanceDay, AttendanceLeave, AttendanceStatus, AttendanceWorkDay};
use crate::leave_requests::LeaveStatus;
use crate::users::InactivePeriod;
use crate::work_days::WorkDayStatus;

/// The records from which one user's attendance is derived.
pub struct UserRecords {
    pub user_id: Uuid,
    pub joined_on: Option<NaiveDate>,
    pub left_on: Option<NaiveDate>,
    pub inactive_periods: Vec<InactivePeriod>,
    pub attendance_required: bool,
    pub work_days: HashMap<NaiveDate, StoredWorkDay>,
    /// Pending and approved requests only, so they do not overlap.
    pub leave_requests: Vec<AttendanceLeave>,
}

pub struct StoredWorkDay {
    pub user_id: Uuid,
    pub date: NaiveDate,
    pub work_schedule_id: Uuid,
    pub status: WorkDayStatus,
    pub start_at: DateTime<Utc>,
    pub end_at: Option<DateTime<Utc>>,
    pub auto_end_at: DateTime<Utc>,
}

impl UserRecords {
    /// Yields one day for each date of `calendar`, in order.
    pub fn derive_days(&self, calendar: &WorkCalendar) -> impl Iterator<Item = AttendanceDay> {
        let dates = calendar.dates.iter();
        dates.map(|calendar_date| self.derive_day(calendar, *calendar_date))
    }

    /// Whether missing work on `date` is an absence. `joined_on` and `left_on` are inclusive.
    pub fn is_attendance_required_on(&self, date: NaiveDate) -> bool {
        self.attendance_required
            && self.joined_on.is_some_and(|joined_on| joined_on <= date)
            && self.left_on.is_none_or(|left_on| date <= left_on)
            && !self
                .inactive_periods
                .iter()
                .any(|period| period.contains(date))
    }

    fn derive_day(&self, calendar: &WorkCalendar, calendar_date: CalendarDate) -> AttendanceDay {
        let date = calendar_date.date;
        let work_day = self.work_days.get(&date);
        AttendanceDay {
            user_id: self.user_id,
            date,
            status: self.derive_status(calendar_date),
            is_working_day: calendar_date.is_working_day,
            work_day: work_day.map(|work_day| summarize_work_day(work_day, calendar)),
            leave: self.find_leave(date),
        }
    }

    fn derive_status(&self, calendar_date: CalendarDate) -> AttendanceStatus {
        let date = calendar_date.date;
        let leave_status = self.find_leave(date).map(|leave| leave.status);
        if self.work_days.contains_key(&date) {
            AttendanceStatus::Present
        } else if leave_status == Some(LeaveStatus::Approved) {
            AttendanceStatus::Leave
        } else if calendar_date.is_holiday {
            AttendanceStatus::Holiday
        } else if !calendar_date.is_working_day {
            AttendanceStatus::DayOff
        } else if calendar_date.is_past && self.is_attendance_required_on(date) {
            AttendanceStatus::Absent
        } else {
            AttendanceStatus::None
        }
    }

    fn find_leave(&self, date: NaiveDate) -> Option<AttendanceLeave> {
        let mut requests = self.leave_requests.iter().copied();
        requests.find(|request| (request.from_date..=request.to_date).contains(&date))
    }
}

/// Derives a due auto-end, which the background job may not have stored yet.
fn summarize_work_day(work_day: &StoredWorkDay, calendar: &WorkCalendar) -> AttendanceWorkDay {
    let (status, end_at) = match work_day.status {
        WorkDayStatus::OnDuty if work_day.auto_end_at <= calendar.now => {
            (WorkDayStatus::AutoEnded, Some(work_day.auto_end_at))
        }
        status => (status, work_day.end_at),
    };
    let shift = calendar.find_shift(work_day.work_schedule_id, work_day.date);
    AttendanceWorkDay {
        status,
        start_at: work_day.start_at,
        end_at,
        is_late: shift.is_some_and(|shift| shift.is_late_start(work_day.start_at)),
    }
}
