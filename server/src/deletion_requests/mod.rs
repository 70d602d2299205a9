//! A user asks for their personal data to be erased, and an admin completes the request.

mod commands;
mod erasure;
mod file_removal;
mod record;

pub use commands::{DeletionRequestCommand, apply_command};
pub use file_removal::remove_erased_files;
pub use record::{DeletionRequest, list_changes};
