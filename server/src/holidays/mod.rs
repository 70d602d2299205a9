//! Dates on which nobody in the company is expected to work.

mod commands;
mod record;

pub use commands::{HolidayCommand, apply_command};
pub use record::{Holiday, list_changes};
