//! Attendance is derived on read from work days, leave, holidays and schedules. The app has the
//! same rules, and `test-vectors/attendance.json` checks both.

mod calendar;
mod day;
mod loading;
mod routes;
mod totals;
mod user_records;

pub use calendar::{CalendarDate, CalendarSchedule, WorkCalendar};
pub use day::{AttendanceDay, AttendanceLeave, AttendanceStatus, AttendanceWorkDay};
pub use loading::{Attendance, AttendanceQuery, load_attendance, load_calendar};
pub use routes::create_router;
pub use totals::{AttendanceTotals, calculate_totals};
pub use user_records::{StoredWorkDay, UserRecords};
