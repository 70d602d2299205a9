use std::io::{BufRead, BufReader, Lines};
use std::net::SocketAddr;
use std::process::{Child, ChildStdout, Command, Stdio};
use std::sync::Arc;

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio_rustls::TlsConnector;
use tokio_rustls::client::TlsStream;
use tokio_rustls::rustls::{ClientConfig, RootCertStore};

use super::parse_json;

/// The real binary, serving TLS on a loopback port with a generated certificate.
pub struct ServerProcess {
    child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
    address: SocketAddr,
    connector: TlsConnector,
    _directory: TempDir,
}

impl ServerProcess {
    pub fn start(pool: &PgPool) -> Self {
        let directory = TempDir::new().unwrap();
        let connector = generate_certificate(&directory);
        let mut child = Command::new(env!("CARGO_BIN_EXE_fieldstride-server"))
            .current_dir(&directory)
            .envs([
                (
                    "DATABASE_URL",
                    pool.connect_options().to_url_lossy().as_str(),
                ),
                ("LISTEN_ADDRESS", "127.0.0.1:0"),
                // Port 0 cannot be connected to; these tests send no mail.
                ("SMTP_URL", "smtp://127.0.0.1:0"),
                ("MAIL_FROM", "fieldstride@example.com"),
                ("PHOTO_DIRECTORY", "."),
                ("TLS_CERT_PATH", "cert.pem"),
                ("TLS_KEY_PATH", "key.pem"),
                ("RUST_LOG", "info"),
            ])
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();

        let mut log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let entry = find_log_entry(&mut log_lines, "listening");
        Self {
            child,
            log_lines,
            address: parse_json(&entry["address"]),
            connector,
            _directory: directory,
        }
    }

    pub async fn connect(&self) -> TlsStream<TcpStream> {
        let stream = TcpStream::connect(self.address).await.unwrap();
        let server_name = "localhost".try_into().unwrap();
        self.connector.connect(server_name, stream).await.unwrap()
    }

    /// Sends a request without a body and returns the status line. `head` is the request line and
    /// any headers.
    pub async fn send_request(&self, head: &str) -> String {
        let mut stream = self.connect().await;
        exchange_text(&mut stream, &format!("{head}\r\nHost: localhost\r\n\r\n")).await
    }

    pub fn send_sigterm(&self) {
        // The shell's builtin: a minimal system has no `kill` executable.
        let script = format!("kill -TERM {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub fn wait_for_log(&mut self, message: &str) -> Value {
        find_log_entry(&mut self.log_lines, message)
    }

    pub fn wait_for_exit_code(&mut self) -> Option<i32> {
        self.child.wait().unwrap().code()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

/// Writes `text` and returns the first line of the answer.
pub async fn exchange_text(stream: &mut TlsStream<TcpStream>, text: &str) -> String {
    stream.write_all(text.as_bytes()).await.unwrap();
    read_first_line(stream).await
}

pub async fn read_first_line(stream: &mut TlsStream<TcpStream>) -> String {
    let mut answer = Vec::with_capacity(4096);
    stream.read_buf(&mut answer).await.unwrap();
    answer.lines().next().unwrap().unwrap()
}

/// Writes `cert.pem` and `key.pem`, and returns a client that trusts only that certificate.
#[expect(
    deprecated,
    reason = "rustls deprecates ring, the provider that builds without CMake"
)]
fn generate_certificate(directory: &TempDir) -> TlsConnector {
    let certified_key = rcgen::generate_simple_self_signed(["localhost".to_owned()]).unwrap();
    let write_file = |name, pem| std::fs::write(directory.path().join(name), pem).unwrap();
    write_file("cert.pem", certified_key.cert.pem());
    write_file("key.pem", certified_key.signing_key.serialize_pem());

    let mut roots = RootCertStore::empty();
    roots.add(certified_key.cert.der().clone()).unwrap();
    let config = ClientConfig::builder()
        .with_root_certificates(roots)
        .with_no_client_auth();
    Arc::new(config).into()
}

fn find_log_entry(log_lines: &mut Lines<BufReader<ChildStdout>>, message: &str) -> Value {
    log_lines
        .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap())
        .find(|entry| entry["message"] == message)
        .unwrap()
}
