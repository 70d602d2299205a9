mod activation;
mod commands;
mod hierarchy;
mod invite;
mod record;
mod role;
mod routes;
mod update;

pub use activation::deactivate_user;
pub use commands::{UserCommand, apply_command};
pub use hierarchy::reassign_reports;
pub use record::{MEMBERSHIP_CONSTRAINT, User, create_membership_error, find_user, list_changes};
pub use role::Role;
pub use routes::create_router;
