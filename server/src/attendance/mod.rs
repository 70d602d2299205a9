//! Attendance is derived on read from work days, leave, holidays and schedules. The app has the
//! same rules, and `test-vectors/attendance.json` checks both.

mod calendar;
mod day;
mod duty_status;
mod loading;
mod routes;
mod totals;
mod user_records;

pub use calendar::WorkCalendar;
pub use day::{AttendanceDay, AttendanceLeave, AttendanceStatus};
pub use duty_status::{DutyStatus, get_duty_status};
pub use loading::{Attendance, load_attendance};
pub use routes::create_router;
pub use totals::{AttendanceTotals, calculate_totals};
pub use user_records::{StoredWorkDay, UserRecords};
