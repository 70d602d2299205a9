//! An invitation is an active user whose `joined_on` is NULL; its id is that user's id.

mod acceptance;
mod mail_queue;

pub use acceptance::{Invitation, create_router, join_company, list_invitations};
pub use mail_queue::{enqueue_invitation_mails, send_invitation_mails};
