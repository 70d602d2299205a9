//! Work that users set for themselves or supervisors assign. A task goes from `todo` through
//! `inProgress` to `done`, unless it is cancelled.

mod commands;
mod queries;
mod record;
mod routes;
mod transitions;

pub use commands::{TaskCommand, apply_command};
pub use queries::{list_changes, load_tasks};
pub use record::Task;
pub use routes::create_router;
