use rustls::HandshakeKind;
use tokio::net::TcpStream;
use tokio_rustls::TlsConnector;

use crate::support::*;

/// Also sends a request, because a client receives its session tickets with the first response.
async fn perform_handshake(process: &ServerProcess, connector: &TlsConnector) -> HandshakeKind {
    let tcp_stream = TcpStream::connect(process.address).await.unwrap();
    tcp_stream.set_nodelay(true).unwrap();
    let connection = connector.connect("localhost".try_into().unwrap(), tcp_stream);
    let mut stream = connection.await.unwrap();
    exchange_text(&mut stream, "GET / HTTP/1.1\r\nHost: localhost\r\n\r\n").await;
    let (_, tls_connection) = stream.get_ref();
    tls_connection.handshake_kind().unwrap()
}

#[sqlx::test(migrations = false)]
async fn session_is_resumed_after_200_other_clients(pool: PgPool) {
    let process = ServerProcess::start(&pool);
    let connector = process.certificate.create_connector();
    perform_handshake(&process, &connector).await;
    for _ in 0..200 {
        perform_handshake(&process, &process.certificate.create_connector()).await;
    }

    let handshake_kind = perform_handshake(&process, &connector).await;

    assert_eq!(handshake_kind, HandshakeKind::Resumed);
}
