//! Selfies and receipts. A command registers a photo's id, and its owner uploads the file later.

mod commands;
mod files;
mod jpeg;
mod record;
mod routes;
mod upload_form;

pub use commands::{PhotoCommand, apply_command};
pub use files::{prepare_photo_directory, remove_owner_files};
pub use record::{PhotoKind, register_photo};
pub use routes::create_router;
