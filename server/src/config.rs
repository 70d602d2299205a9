use std::net::SocketAddr;
use std::path::PathBuf;

use clap::Parser;
use clap::builder::BoolishValueParser;

/// The Fieldstride API server.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL address. Migrations run at start.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// A non-loopback address requires a certificate or BEHIND_TLS_PROXY.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Mail server address. Plaintext SMTP is accepted for a loopback host only.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of sign-in codes and invitations.
    #[arg(long, env)]
    pub mail_from: String,

    /// Directory of the photo files, shared by all instances.
    #[arg(long, env)]
    pub photo_directory: PathBuf,

    /// PEM certificate chain.
    #[arg(long, env, requires = "tls_key_path")]
    pub tls_cert_path: Option<PathBuf>,

    /// PEM private key.
    #[arg(long, env, requires = "tls_cert_path")]
    pub tls_key_path: Option<PathBuf>,

    /// A reverse proxy terminates TLS and sets X-Forwarded-For.
    #[arg(long, env, value_parser = BoolishValueParser::new())]
    pub behind_tls_proxy: bool,

    /// Refuses new companies, so that only invited addresses can use the server.
    #[arg(long, env, value_parser = BoolishValueParser::new())]
    pub invitation_only: bool,

    /// A page of GET /changes ends with the record that exceeds this size, before compression.
    #[arg(long, env, default_value_t = 500_000)]
    pub feed_page_bytes: usize,
}
