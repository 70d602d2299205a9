use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::location_points::Position;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Audience {
    Company,
    /// This user and their supervisors.
    Owner(Uuid),
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Event {
    /// A record changed.
    Changes {
        audience: Audience,
        /// The session that made the change, if its phone needs no prompt to learn the result.
        excluded_session_id: Option<Uuid>,
    },
    /// A location point was stored.
    Position(Position),
    /// A user was added, or a role or manager changed: sockets reload whom they may see.
    VisibilityChanged,
    /// This user's sockets check their session again.
    SessionsRevoked { user_id: Uuid },
}

#[derive(Serialize, Deserialize)]
pub struct CompanyEvent {
    pub company_id: Uuid,
    pub event: Event,
}
