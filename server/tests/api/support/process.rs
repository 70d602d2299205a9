use std::io::{self, BufRead, BufReader};
use std::net::SocketAddr;
use std::process::{Child, ChildStdout, Command, Stdio};
use std::sync::mpsc::{self, Receiver};

use fieldstride_server::clock::{Clock, SystemClock};
use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio_rustls::client::TlsStream;
use tokio_tungstenite::WebSocketStream;

use super::{HANG_TIMEOUT, TestApp, TestCertificate, await_with_timeout, parse_json};

/// The real binary, serving TLS on a loopback port with a generated certificate.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub certificate: TestCertificate,
    child: Child,
    log_lines: Receiver<String>,
    _directory: TempDir,
}

impl ServerProcess {
    pub fn start(pool: &PgPool) -> Self {
        Self::start_with(pool, &[])
    }

    pub fn start_with(pool: &PgPool, variables: &[(&str, &str)]) -> Self {
        let directory = TempDir::new().unwrap();
        let certificate = TestCertificate::generate();
        certificate.write_files(directory.path());
        let mut child = Command::new(env!("CARGO_BIN_EXE_fieldstride-server"))
            .current_dir(&directory)
            .envs([
                (
                    "DATABASE_URL",
                    pool.connect_options().to_url_lossy().as_str(),
                ),
                ("LISTEN_ADDRESS", "127.0.0.1:0"),
                // Port 0 cannot be connected to.
                ("SMTP_URL", "smtp://127.0.0.1:0"),
                ("MAIL_FROM", "fieldstride@example.com"),
                ("PHOTO_DIRECTORY", "."),
                ("TLS_CERT_PATH", "cert.pem"),
                ("TLS_KEY_PATH", "key.pem"),
                ("RUST_LOG", "info"),
                ("PGAPPNAME", "server_process"),
            ])
            .envs(variables.iter().copied())
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();

        let log_lines = read_log_lines(child.stdout.take().unwrap());
        let entry = find_log_entry(&log_lines, "listening");
        Self {
            child,
            log_lines,
            address: parse_json(&entry["address"]),
            certificate,
            _directory: directory,
        }
    }

    pub async fn connect(&self) -> TlsStream<TcpStream> {
        self.try_connect().await.unwrap()
    }

    pub async fn connect_socket(&self) -> WebSocketStream<TlsStream<TcpStream>> {
        let handshake = tokio_tungstenite::client_async("wss://localhost/ws", self.connect().await);
        handshake.await.unwrap().0
    }

    /// Returns the response's body, or null if it has none.
    pub async fn post_json(&self, path: &str, token: &str, body: Value) -> io::Result<Value> {
        let request = format!(
            "POST {path} HTTP/1.0\r\nAuthorization: Bearer {token}\r\n\
             Content-Type: application/json\r\nContent-Length: {}\r\n\r\n{body}",
            body.to_string().len()
        );
        let mut stream = self.try_connect().await?;
        stream.write_all(request.as_bytes()).await?;
        let mut response = String::new();
        await_with_timeout(stream.read_to_string(&mut response)).await?;
        match response.split_once("\r\n\r\n").unwrap() {
            (_, "") => Ok(Value::Null),
            (_, json) => Ok(json.parse()?),
        }
    }

    /// Sends a request without a body and returns the status line. `head` is the request line and
    /// any headers.
    pub async fn send_request(&self, head: &str) -> String {
        let mut stream = self.connect().await;
        exchange_text(&mut stream, &format!("{head}\r\nHost: localhost\r\n\r\n")).await
    }

    pub fn send_signal(&self, name: &str) {
        // The shell's builtin: a minimal system has no `kill` executable.
        let script = format!("kill -{name} {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub fn wait_for_log(&self, message: &str) -> Value {
        find_log_entry(&self.log_lines, message)
    }

    pub fn wait_for_exit_code(&mut self) -> Option<i32> {
        self.child.wait().unwrap().code()
    }

    async fn try_connect(&self) -> io::Result<TlsStream<TcpStream>> {
        let stream = TcpStream::connect(self.address).await?;
        let connector = self.certificate.create_connector();
        connector
            .connect("localhost".try_into().unwrap(), stream)
            .await
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

/// Returns the running binary and an employee's token that is valid by the system clock.
pub async fn start_process_with_token(pool: PgPool) -> (ServerProcess, String) {
    let app = TestApp::start(pool).await;
    app.clock.set(SystemClock.now());
    let token = app.create_team().await.employee.token;
    (ServerProcess::start(&app.pool), token)
}

/// Writes `text` and returns the first line of the response.
pub async fn exchange_text(stream: &mut TlsStream<TcpStream>, text: &str) -> String {
    stream.write_all(text.as_bytes()).await.unwrap();
    read_first_line(stream).await
}

pub async fn read_first_line(stream: &mut TlsStream<TcpStream>) -> String {
    let mut response = Vec::with_capacity(4096);
    await_with_timeout(stream.read_buf(&mut response))
        .await
        .unwrap();
    response.lines().next().unwrap().unwrap()
}

/// Reads continuously, because a full pipe would block the server.
fn read_log_lines(stdout: ChildStdout) -> Receiver<String> {
    let (sender, receiver) = mpsc::channel();
    let mut lines = BufReader::new(stdout).lines().map_while(Result::ok);
    std::thread::spawn(move || lines.try_for_each(|line| sender.send(line)));
    receiver
}

fn find_log_entry(log_lines: &Receiver<String>, message: &str) -> Value {
    std::iter::from_fn(|| log_lines.recv_timeout(HANG_TIMEOUT).ok())
        .map(|line| serde_json::from_str::<Value>(&line).unwrap())
        .find(|entry| entry["message"] == message)
        .unwrap()
}
