//! Client visits: a check-in with a position and a selfie, and its check-out.

mod auto_close;
mod check_in;
mod check_out;
mod commands;
mod queries;
mod record;
mod routes;

pub use auto_close::{close_work_day_visits, get_last_visit_event_time};
pub use check_in::CLIENT_RADIUS_M;
pub use commands::{VisitCommand, apply_command};
pub use queries::{find_visible_visit, list_changes, list_work_day_visits};
pub use record::{Visit, VisitStatus};
pub use routes::create_router;
