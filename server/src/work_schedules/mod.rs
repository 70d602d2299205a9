//! A schedule is never edited: a change adds a record, so past dates keep the schedule they had.

mod commands;
mod record;

pub use commands::{ScheduleMetadata, ScheduleSettings, WorkScheduleCommand, apply_command};
pub use record::{WorkSchedule, list_changes};
