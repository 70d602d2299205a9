//! The tenant that owns every other record.

mod commands;
mod record;
mod routes;

pub use commands::{CompanyCommand, apply_command, lock_currency};
pub use record::{Company, get_last_version, list_changes};
pub use routes::create_router;
