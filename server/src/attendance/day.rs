use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::leave_requests::{LeaveStatus, LeaveType};
use crate::work_days::WorkDayStatus;

/// A date takes the first status that applies, in this order.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AttendanceStatus {
    Present,
    Leave,
    Holiday,
    DayOff,
    Absent,
    None,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceDay {
    pub user_id: Uuid,
    pub date: NaiveDate,
    pub status: AttendanceStatus,
    /// A working weekday of the date's schedule that is not a holiday.
    pub is_working_day: bool,
    pub work_day: Option<AttendanceWorkDay>,
    pub leave: Option<AttendanceLeave>,
}

/// A work day, with an auto-end that is due already applied.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceWorkDay {
    pub status: WorkDayStatus,
    pub start_at: DateTime<Utc>,
    /// Null while on duty.
    pub end_at: Option<DateTime<Utc>>,
    /// The day started more than 15 minutes after its schedule's `workStart`.
    pub is_late: bool,
}

/// The pending or approved leave request that covers a date.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceLeave {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub leave_type: LeaveType,
    pub status: LeaveStatus,
    pub from_date: NaiveDate,
    pub to_date: NaiveDate,
}

impl AttendanceWorkDay {
    /// Is zero while on duty.
    pub fn get_duration(&self) -> TimeDelta {
        self.end_at.unwrap_or(self.start_at) - self.start_at
    }
}
