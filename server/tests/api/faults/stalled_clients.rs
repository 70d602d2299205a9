//! These tests wait for the binary's real timeouts, of up to 30 seconds.

use futures_util::{SinkExt, StreamExt};
use tokio::io::{AsyncRead, AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;

use crate::support::*;

/// Returns what the server sends before it closes or resets the connection.
async fn read_until_closed(mut stream: impl AsyncRead + Unpin) -> Vec<u8> {
    let mut response = Vec::new();
    let _ = await_with_timeout(stream.read_to_end(&mut response)).await;
    response
}

#[sqlx::test(migrations = false)]
async fn connection_without_complete_request_is_closed(pool: PgPool) {
    let process = ServerProcess::start(&pool);

    let without_handshake = TcpStream::connect(process.address).await.unwrap();
    let without_request = process.connect().await;
    let mut with_partial_headers = process.connect().await;
    with_partial_headers
        .write_all(b"GET /health HTTP/1.1\r\nHost: ")
        .await
        .unwrap();

    assert_eq!(read_until_closed(without_handshake).await, b"");
    assert_eq!(read_until_closed(without_request).await, b"");
    assert_eq!(read_until_closed(with_partial_headers).await, b"");
}

#[sqlx::test(migrations = false)]
async fn stalled_body_answers_408(pool: PgPool) {
    let (process, token) = start_process_with_token(pool).await;
    let send_head = async |path: &str, content_type: &str| {
        let head = format!(
            "POST {path} HTTP/1.1\r\nAuthorization: Bearer {token}\r\n\
             Content-Type: {content_type}\r\nContent-Length: 100"
        );
        process.send_request(&head).await
    };

    let (json_status, multipart_status) = tokio::join!(
        send_head("/sync", "application/json"),
        send_head("/photos", "multipart/form-data; boundary=b"),
    );

    assert_eq!(json_status, "HTTP/1.1 408 Request Timeout");
    assert_eq!(multipart_status, "HTTP/1.1 408 Request Timeout");
}

#[sqlx::test(migrations = false)]
async fn socket_without_token_is_closed(pool: PgPool) {
    let process = ServerProcess::start(&pool);

    let mut socket = process.connect_socket().await;

    let message = await_with_timeout(socket.next()).await;
    assert_eq!(message.unwrap().unwrap(), Message::Close(None));
}

#[sqlx::test(migrations = false)]
async fn socket_message_over_4_kb_closes_the_socket(pool: PgPool) {
    let (process, token) = start_process_with_token(pool).await;
    let mut socket = process.connect_socket().await;

    let credentials = format!("{:4097}", json!({"token": token}).to_string());
    socket.send(credentials.into()).await.unwrap();

    assert_eq!(socket.next().await.unwrap().unwrap(), Message::Close(None));
}
