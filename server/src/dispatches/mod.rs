//! Delivery routes. A supervisor plans the stops; the assignee marks each one arrived, delivered
//! or skipped, in any order.

mod commands;
mod marking;
mod planning;
mod positions;
mod queries;
mod record;
mod routes;
mod transitions;

pub use commands::{DispatchCommand, apply_command};
pub use positions::{clear_all_stop_positions, clear_off_duty_stop_positions};
pub use queries::{list_changes, load_dispatches};
pub use record::Dispatch;
pub use routes::create_router;
