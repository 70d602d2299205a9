mod commands;
mod record;
mod routes;

pub use commands::{CompanyCommand, apply_command, lock_currency};
pub use record::{Company, find_company, list_changes};
pub use routes::create_router;
