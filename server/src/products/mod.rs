//! The company's product catalogue: every user reads it; managers and admins edit it.

mod commands;
mod fields;
mod record;

pub use commands::{ProductCommand, apply_command};
pub use fields::ProductFields;
pub use record::{Product, get_prices_at, list_changes};
