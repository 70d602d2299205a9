//! A user's duty on one company date. Commands are judged by their event time, so they give the
//! same result however late they arrive.

mod clock_skew;
mod commands;
mod ending;
mod record;
mod starting;
mod tracking;

pub use clock_skew::{flag_clock_skew, is_clock_skewed};
pub use commands::{WorkDayCommand, apply_command};
pub use ending::{auto_end_days, auto_end_overdue_days, end_open_work_days};
pub use record::{
    WorkDay, WorkDayStatus, derive_work_day_id, find_own_work_day, find_work_day, list_changes,
};
pub use tracking::InterruptionCause;
