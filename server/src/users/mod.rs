//! The members of a company and their managers. Only admins change them.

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
pub use hierarchy::reassign_reports_of_employees;
pub use record::{
    InactivePeriod, MEMBERSHIP_CONSTRAINT, User, find_user, list_changes, reject_second_membership,
};
pub use role::Role;
pub use routes::create_router;
