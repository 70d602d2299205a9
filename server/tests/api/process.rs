use std::path::Path;

use fieldstride_server::config::Config;
use fieldstride_server::server::require_encryption;
use futures_util::{SinkExt, StreamExt};
use tokio::io::AsyncWriteExt;

use crate::support::*;

const SYNC_BODY: &str = r#"{"sentAt": "2027-03-10T09:00:00Z", "items": []}"#;

/// The server answers `100 Continue` once its handler is waiting for the body.
fn format_sync_head(token: &str) -> String {
    format!(
        "POST /sync HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\
         Content-Type: application/json\r\nContent-Length: {}\r\nExpect: 100-continue\r\n\r\n",
        SYNC_BODY.len()
    )
}

fn create_public_config() -> Config {
    Config {
        listen_address: "0.0.0.0:0".parse().unwrap(),
        ..create_config(Path::new(""))
    }
}

#[test]
fn plaintext_is_refused_off_loopback() {
    let error = require_encryption(&create_public_config()).unwrap_err();

    assert!(error.to_string().contains("is not a loopback address"));
}

#[test]
fn plaintext_is_accepted_behind_tls_proxy() {
    let config = Config {
        behind_tls_proxy: true,
        ..create_public_config()
    };

    assert!(require_encryption(&config).is_ok());
}

#[sqlx::test(migrations = false)]
async fn binary_serves_https_on_empty_database(pool: PgPool) {
    let process = ServerProcess::start(&pool);

    let status_line = process.send_request("GET /health HTTP/1.1").await;

    assert_eq!(status_line, "HTTP/1.1 204 No Content");
}

#[sqlx::test(migrations = false)]
async fn binary_serves_wss(pool: PgPool) {
    let (process, token) = start_process_with_token(pool).await;
    let mut socket = process.connect_socket().await;

    socket
        .send(json!({"token": token}).to_string().into())
        .await
        .unwrap();

    assert_eq!(
        socket.next().await.unwrap().unwrap(),
        r#"{"type":"ready"}"#.into()
    );
}

#[sqlx::test(migrations = false)]
async fn request_log_names_route_without_query_or_token(pool: PgPool) {
    let (process, token) = start_process_with_token(pool).await;
    let head = format!("GET /changes?since=private HTTP/1.1\r\nAuthorization: Bearer {token}");

    process.send_request(&head).await;

    let entry = process.wait_for_log("request finished");
    assert_eq!(entry["span"]["route"], "/changes");
    assert!(!entry.to_string().contains("private"));
    assert!(!entry.to_string().contains(&token));
}

#[sqlx::test(migrations = false)]
async fn interrupted_body_answers_408(pool: PgPool) {
    let (process, token) = start_process_with_token(pool).await;
    let mut stream = process.connect().await;
    exchange_text(&mut stream, &format_sync_head(&token)).await;

    stream.shutdown().await.unwrap();

    assert_eq!(
        read_first_line(&mut stream).await,
        "HTTP/1.1 408 Request Timeout"
    );
}

#[sqlx::test(migrations = false)]
async fn sigterm_lets_request_in_progress_finish(pool: PgPool) {
    let (mut process, token) = start_process_with_token(pool).await;
    let mut stream = process.connect().await;
    exchange_text(&mut stream, &format_sync_head(&token)).await;

    process.send_signal("TERM");
    process.wait_for_log("shutting down");

    assert_eq!(
        exchange_text(&mut stream, SYNC_BODY).await,
        "HTTP/1.1 200 OK"
    );
    assert_eq!(process.wait_for_exit_code(), Some(0));
}
