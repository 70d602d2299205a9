use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::location_points::Position;

/// A socket's first message. In the URL, the token would end up in proxy logs.
#[derive(Deserialize, ToSchema)]
pub struct SocketCredentials {
    pub token: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    /// JavaScript cannot send or observe protocol-level pings.
    Ping,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerMessage {
    /// The socket receives every event from now on.
    Ready,
    /// A record that the user may see has changed.
    Changes,
    Position(Position),
    Pong,
}
