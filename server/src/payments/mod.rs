//! Records of money collected from clients; no money is moved. A payment is never edited: it is
//! voided, or corrected by a replacement.

mod commands;
mod creation;
mod queries;
mod record;
mod routes;
mod voiding;

pub use commands::{PaymentCommand, apply_command};
pub use queries::{list_changes, load_payments};
pub use record::{Payment, PaymentMethod, PaymentStatus};
pub use routes::create_router;
