//! The company's client list: every user reads it; managers and admins edit it.

mod commands;
mod fields;
mod record;

pub use commands::{ClientCommand, apply_command};
pub use fields::ClientFields;
pub use record::{Client, find_client, get_next_ordinal, list_changes, require_clients};
