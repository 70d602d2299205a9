//! Sign-in codes and invitations: their texts, and the SMTP transport.

mod address;
mod smtp;
mod templates;

pub use address::validate_email;
use futures_util::future::BoxFuture;
pub use smtp::SmtpMailer;
pub use templates::{InvitationDetails, create_code_mail, create_invitation_mail};

#[derive(Clone, Debug)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub text: String,
}

pub trait Mailer: Send + Sync {
    fn send(&self, mail: Mail) -> BoxFuture<'_, anyhow::Result<()>>;
}
