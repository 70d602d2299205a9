use std::net::IpAddr;
use std::time::Duration;

use anyhow::{Context, ensure};
use futures_util::future::BoxFuture;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use super::{Mail, Mailer};

/// lettre's own timeout does not cover a server that accepts the connection and stays silent.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, mail_from: &str) -> anyhow::Result<Self> {
        let url = Url::parse(smtp_url).context("SMTP_URL is not a valid URL")?;
        ensure!(
            is_confidential(&url),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is a loopback address"
        );
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not a valid SMTP address")?
            .build();
        let sender = mail_from
            .parse()
            .with_context(|| format!("MAIL_FROM must be a mailbox, got {mail_from:?}"))?;
        Ok(Self { transport, sender })
    }
}

impl Mailer for SmtpMailer {
    fn send(&self, mail: Mail) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            let message = Message::builder()
                .message_id(None)
                .from(self.sender.clone())
                .to(Mailbox::new(None, mail.to.parse()?))
                .subject(mail.subject)
                .header(ContentType::TEXT_PLAIN)
                .body(mail.text)?;
            tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
                .await
                .with_context(|| format!("SMTP server did not answer within {SEND_TIMEOUT:?}"))??;
            Ok(())
        })
    }
}

/// True when mail sent to `url` is always encrypted or never leaves this host.
fn is_confidential(url: &Url) -> bool {
    let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    let is_loopback = host == "localhost" || host.parse().is_ok_and(|ip: IpAddr| ip.is_loopback());
    requires_tls || is_loopback
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_accepted(smtp_url: &str) -> bool {
        is_confidential(&Url::parse(smtp_url).unwrap())
    }

    #[test]
    fn plaintext_is_accepted_for_loopback_hosts() {
        assert!(is_accepted("smtp://127.0.0.1:2525"));
        assert!(is_accepted("smtp://localhost:2525"));
    }

    #[test]
    fn plaintext_is_refused_for_remote_host() {
        assert!(!is_accepted("smtp://mail.example.com"));
    }

    #[test]
    fn opportunistic_tls_is_refused_for_remote_host() {
        assert!(!is_accepted("smtp://mail.example.com?tls=opportunistic"));
    }

    #[test]
    fn required_tls_is_accepted_for_remote_host() {
        assert!(is_accepted("smtps://mail.example.com"));
        assert!(is_accepted("smtp://mail.example.com?tls=required"));
    }
}
