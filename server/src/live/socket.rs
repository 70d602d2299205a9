use std::convert::Infallible;
use std::time::Duration;

use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::http::StatusCode;
use axum::response::Response;
use tokio::time::{Instant, interval_at, timeout};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::subscription::Subscription;
use super::{ClientMessage, ServerMessage, SocketCredentials};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const CREDENTIALS_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(60);
/// Exceeds the 2-minute tracking interval, at which a phone in the background sends a keep-alive,
/// so that no ping wakes its radio in between.
const PING_DELAY: Duration = Duration::from_secs(150);
/// Leaves at least 30 s to answer the first ping.
const IDLE_TIMEOUT: Duration = Duration::from_secs(240);
/// Also the size of the read buffer, whose default costs 128 KB per socket.
const MAX_MESSAGE_BYTES: usize = 4096;
const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;

enum CloseReason {
    Disconnected,
    ShuttingDown,
    Failed(ApiError),
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// Opens the live update socket.
///
/// The client sends `SocketCredentials`, then any `ClientMessage`; the server sends
/// `ServerMessage`. A refused or revoked token closes the socket with code 4401.
#[utoipa::path(
    get,
    path = "/ws",
    tag = "sync",
    security(()),
    responses((status = SWITCHING_PROTOCOLS))
)]
async fn open_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let tasks = state.tasks.clone();
    Ok(upgrade?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| tasks.track_future(serve_socket(state, socket))))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let reason = tokio::select! {
        Err(reason) = exchange_messages(&state, &mut socket) => reason,
        () = state.shutdown.cancelled() => CloseReason::ShuttingDown,
    };
    // A failure means that the peer has already gone.
    let _ = send_frame(&mut socket, Message::Close(reason.into_frame())).await;
}

async fn exchange_messages(
    state: &AppState,
    socket: &mut WebSocket,
) -> Result<Infallible, CloseReason> {
    let token = receive_token(socket).await?;
    let mut subscription = Subscription::open(state, token).await?;
    send_message(socket, ServerMessage::Ready).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let mut last_received = Instant::now();
    loop {
        tokio::select! {
            // A pong follows every event that was delivered before its ping.
            biased;
            _ = heartbeat.tick() => {
                probe_peer(socket, last_received.elapsed()).await?;
                // Covers an expired session, and a revocation whose event was lost in a crash.
                subscription.refresh_access().await?;
            }
            event = subscription.receive_event() => {
                if let Some(message) = subscription.handle_event(event).await? {
                    send_message(socket, message).await?;
                }
            }
            frame = receive_frame(socket) => {
                last_received = Instant::now();
                if let Ok(ClientMessage::Ping) = serde_json::from_slice(&frame?) {
                    send_message(socket, ServerMessage::Pong).await?;
                }
            }
        }
    }
}

/// A timeout does not close with 4401, which would sign a phone out for a slow connection.
async fn receive_token(socket: &mut WebSocket) -> Result<String, CloseReason> {
    let frame = timeout(CREDENTIALS_TIMEOUT, receive_frame(socket))
        .await
        .map_err(|_| CloseReason::Disconnected)??;
    let credentials: SocketCredentials =
        serde_json::from_slice(&frame).map_err(|_| ApiError::Unauthorized)?;
    Ok(credentials.token)
}

async fn probe_peer(socket: &mut WebSocket, idle_duration: Duration) -> Result<(), CloseReason> {
    if idle_duration >= IDLE_TIMEOUT {
        return Err(CloseReason::Disconnected);
    }
    if idle_duration >= PING_DELAY {
        send_frame(socket, Message::Ping(Bytes::new())).await?;
    }
    Ok(())
}

/// Returns the payload of a frame of any type, since each one shows that the peer is alive.
async fn receive_frame(socket: &mut WebSocket) -> Result<Bytes, CloseReason> {
    match socket.recv().await {
        Some(Ok(message)) => Ok(message.into_data()),
        _ => Err(CloseReason::Disconnected),
    }
}

async fn send_message(socket: &mut WebSocket, message: ServerMessage) -> Result<(), CloseReason> {
    send_frame(
        socket,
        Message::text(serde_json::json!(message).to_string()),
    )
    .await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseReason> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseReason::Disconnected),
    }
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        Self::Failed(error)
    }
}

impl CloseReason {
    fn into_frame(self) -> Option<CloseFrame> {
        let (code, reason) = match self {
            Self::Disconnected => return None,
            Self::ShuttingDown => (close_code::AWAY, "shuttingDown"),
            Self::Failed(error) => match error.get_status_and_code() {
                (StatusCode::UNAUTHORIZED, error_code) => (UNAUTHORIZED_CLOSE_CODE, error_code),
                (_, error_code) => {
                    tracing::error!(error = error.describe_cause(), "socket failed");
                    (close_code::AGAIN, error_code)
                }
            },
        };
        Some(CloseFrame {
            code,
            reason: reason.into(),
        })
    }
}
