use futures_util::future::join_all;
use tokio::io::AsyncWriteExt;
use tokio::net::{TcpListener, TcpStream};

use super::smtp_server::{GREETING, answer_commands};
use crate::support::*;

const IMPLICIT_TLS_URL: &str = "smtps://user:p%40ss@localhost:PORT";
const STARTTLS_URL: &str = "smtp://user:p%40ss@localhost:PORT?tls=required";
/// The Base64 form of the URLs' credentials.
const AUTH_COMMAND: &str = "AUTH PLAIN AHVzZXIAcEBzcw==";

struct MailFixture {
    process: ServerProcess,
    listener: TcpListener,
}

impl MailFixture {
    /// `PORT` in `url_template` is replaced with the port of the test's SMTP listener.
    async fn create(pool: &PgPool, url_template: &str) -> Self {
        let listener = TcpListener::bind("localhost:0").await.unwrap();
        let port = listener.local_addr().unwrap().port();
        let smtp_url = url_template.replace("PORT", &port.to_string());
        let process = ServerProcess::start_with(
            pool,
            &[("SMTP_URL", &smtp_url), ("SSL_CERT_FILE", "cert.pem")],
        );
        Self { process, listener }
    }

    /// Returns the error, or null on success.
    async fn request_code(&self) -> Value {
        let body = json!({"email": format!("{}@example.com", Uuid::now_v7())});
        self.process
            .post_json("/auth/request", "", body)
            .await
            .unwrap()
    }

    async fn accept_connection(&self) -> TcpStream {
        await_with_timeout(self.listener.accept()).await.unwrap().0
    }

    async fn receive_over_implicit_tls(&self) -> String {
        let acceptor = self.process.certificate.create_acceptor();
        let mut stream = acceptor
            .accept(self.accept_connection().await)
            .await
            .unwrap();
        stream.write_all(GREETING).await.unwrap();
        answer_commands(stream, "AUTH PLAIN").await
    }

    async fn accept_plaintext_session(&self) -> TcpStream {
        let mut stream = self.accept_connection().await;
        stream.write_all(GREETING).await.unwrap();
        stream
    }
}

#[track_caller]
fn assert_delivered((error, transcript): (Value, String)) {
    assert_eq!(error, Value::Null);
    assert!(transcript.contains(AUTH_COMMAND), "{transcript}");
    assert!(transcript.contains("Subject: Your Fieldstride sign-in code"));
}

#[sqlx::test(migrations = false)]
async fn code_is_delivered_over_implicit_tls(pool: PgPool) {
    let fixture = MailFixture::create(&pool, IMPLICIT_TLS_URL).await;

    assert_delivered(tokio::join!(
        fixture.request_code(),
        fixture.receive_over_implicit_tls()
    ));
}

#[sqlx::test(migrations = false)]
async fn code_is_delivered_over_starttls(pool: PgPool) {
    let fixture = MailFixture::create(&pool, STARTTLS_URL).await;
    let session = async {
        let mut stream = fixture.accept_plaintext_session().await;
        answer_commands(&mut stream, "STARTTLS").await;
        let handshake = fixture.process.certificate.create_acceptor().accept(stream);
        answer_commands(handshake.await.unwrap(), "AUTH PLAIN").await
    };

    assert_delivered(tokio::join!(fixture.request_code(), session));
}

#[sqlx::test(migrations = false)]
async fn server_without_starttls_receives_no_credentials(pool: PgPool) {
    let fixture = MailFixture::create(&pool, STARTTLS_URL).await;
    let session =
        async { answer_commands(fixture.accept_plaintext_session().await, "AUTH PLAIN").await };

    let (error, transcript) = tokio::join!(fixture.request_code(), session);

    assert_eq!(error["code"], "mailUnavailable");
    assert!(!transcript.contains("AUTH"), "{transcript}");
}

#[sqlx::test(migrations = false)]
async fn untrusted_certificate_fails_the_handshake(pool: PgPool) {
    let fixture = MailFixture::create(&pool, IMPLICIT_TLS_URL).await;
    let acceptor = TestCertificate::generate().create_acceptor();
    let handshake = async { acceptor.accept(fixture.accept_connection().await).await };

    let (error, handshake) = tokio::join!(fixture.request_code(), handshake);

    assert_eq!(error["code"], "mailUnavailable");
    assert!(handshake.is_err());
}

#[sqlx::test(migrations = false)]
async fn request_succeeds_after_silent_server_times_out(pool: PgPool) {
    let fixture = MailFixture::create(&pool, IMPLICIT_TLS_URL).await;

    let (error, _silent_connection) =
        tokio::join!(fixture.request_code(), fixture.accept_connection());

    assert_eq!(error["code"], "mailUnavailable");
    assert_delivered(tokio::join!(
        fixture.request_code(),
        fixture.receive_over_implicit_tls()
    ));
}

#[sqlx::test(migrations = false)]
async fn requests_waiting_for_smtp_hold_no_database_connection(pool: PgPool) {
    let fixture = MailFixture::create(&pool, IMPLICIT_TLS_URL).await;
    let request_indexes = 0..=fieldstride_server::database::MAX_CONNECTIONS;
    let requests = request_indexes
        .clone()
        .map(|_| Box::pin(fixture.request_code()));
    let health_check = async {
        let _silent_connections =
            join_all(request_indexes.map(|_| fixture.accept_connection())).await;
        fixture.process.send_request("GET /health HTTP/1.1").await
    };

    let first_response = tokio::select! {
        (error, ..) = futures_util::future::select_all(requests) => error.to_string(),
        status_line = health_check => status_line,
    };

    assert_eq!(first_response, "HTTP/1.1 204 No Content");
}
