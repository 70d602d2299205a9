//! A user's request for whole days off. It is `pending` until a supervisor approves or rejects it,
//! and can be cancelled unless it is rejected.

mod cancellation;
mod commands;
mod creation;
mod decision;
mod queries;
mod record;
mod routes;

pub use commands::{LeaveRequestCommand, apply_command};
pub use queries::list_changes;
pub use record::{LeaveRequest, LeaveStatus, LeaveType};
pub use routes::create_router;
