use serde::Serialize;
use utoipa::ToSchema;

use super::day::{AttendanceDay, AttendanceStatus, AttendanceWorkDay};
use crate::leave_requests::LeaveStatus;
use crate::work_days::WorkDayStatus;

#[derive(Clone, Copy, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceTotals {
    pub present_count: u32,
    /// These days are also in `presentCount`.
    pub late_count: u32,
    /// Working days only.
    pub leave_count: u32,
    /// The days that approving the pending requests would add to `leaveCount`. The past ones are
    /// also in `absentCount`.
    pub pending_leave_count: u32,
    pub absent_count: u32,
    /// The duty time of days that the user ended. A day still on duty adds nothing.
    pub confirmed_duration_ms: i64,
    /// The duty time of days that ended automatically, whose real end is unknown.
    pub auto_ended_duration_ms: i64,
}

/// `days` can be those of one user or of many.
pub fn calculate_totals(days: impl IntoIterator<Item = AttendanceDay>) -> AttendanceTotals {
    let mut totals = AttendanceTotals::default();
    for day in days {
        totals.add_day(&day);
    }
    totals
}

impl AttendanceTotals {
    pub fn add_day(&mut self, day: &AttendanceDay) {
        match day.work_day {
            Some(work_day) => self.add_work_day(&work_day),
            None if day.is_working_day => self.add_unworked_day(day),
            None => {}
        }
    }

    fn add_work_day(&mut self, work_day: &AttendanceWorkDay) {
        self.present_count += 1;
        self.late_count += u32::from(work_day.is_late);
        let duration_ms = work_day.get_duration().num_milliseconds();
        if work_day.status == WorkDayStatus::AutoEnded {
            self.auto_ended_duration_ms += duration_ms;
        } else {
            self.confirmed_duration_ms += duration_ms;
        }
    }

    fn add_unworked_day(&mut self, day: &AttendanceDay) {
        let leave_status = day.leave.map(|leave| leave.status);
        self.leave_count += u32::from(day.status == AttendanceStatus::Leave);
        self.pending_leave_count += u32::from(leave_status == Some(LeaveStatus::Pending));
        self.absent_count += u32::from(day.status == AttendanceStatus::Absent);
    }
}
