//! A schedule is never edited: a change adds a record, so past dates keep the schedule they had.

mod commands;
mod record;

pub use commands::{ScheduleSettings, WorkScheduleCommand, apply_command};
pub use record::{WorkSchedule, insert_schedule, list_changes};
