//! What a supervisor should look at. Items are derived on read from the records of the users whom
//! they supervise; a dismissal hides one from all of that user's supervisors.

mod dismissals;
mod duty_events;
mod item;
mod record_events;
mod routes;
mod scope;

pub use dismissals::{AttentionItemCommand, apply_command};
pub use routes::create_router;
