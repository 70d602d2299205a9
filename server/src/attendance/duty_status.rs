use super::day::{AttendanceDay, AttendanceStatus};
use super::user_records::UserRecords;
use crate::work_days::WorkDayStatus;

/// How a user counts on the date of the current shift.
#[derive(PartialEq)]
pub enum DutyStatus {
    OnDuty,
    NotStarted,
    Ended,
    OnLeave,
    /// A holiday, a day off, or a user whose attendance is not required.
    NotExpected,
}

pub fn get_duty_status(user: &UserRecords, day: &AttendanceDay) -> DutyStatus {
    match (day.work_day, day.status) {
        (Some(work_day), _) if work_day.status == WorkDayStatus::OnDuty => DutyStatus::OnDuty,
        (Some(_), _) => DutyStatus::Ended,
        _ if !user.is_attendance_required_on(day.date) => DutyStatus::NotExpected,
        (None, AttendanceStatus::Leave) => DutyStatus::OnLeave,
        (None, _) if day.is_working_day => DutyStatus::NotStarted,
        (None, _) => DutyStatus::NotExpected,
    }
}
