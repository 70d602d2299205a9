use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::actor::{Actor, require_active_account};
use super::token::Token;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(30);
/// `last_used_at` is written at most this often, so that most location points, which arrive two
/// minutes apart, cost one commit instead of two.
const LAST_USE_RESOLUTION: TimeDelta = TimeDelta::minutes(10);

/// A verified email address. Most routes extract an [`Actor`] instead.
pub struct Session {
    pub id: Uuid,
    pub email: String,
    /// `None` until the session's owner creates a company or accepts an invitation.
    pub actor: Option<Actor>,
    last_used_at: DateTime<Utc>,
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
        let session = authenticate(state, header.token()).await?;
        record_use(state, &session).await?;
        Ok(session)
    }
}

/// Returns the new session's bearer token, which is stored only as a hash.
pub async fn create_session(
    connection: &mut PgConnection,
    email: &str,
    user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<String> {
    let token = Token::generate();
    sqlx::query!(
        "INSERT INTO sessions (id, secret_hash, email, user_id, created_at, last_used_at)
         VALUES ($1, $2, $3, $4, $5, $5)",
        token.session_id,
        token.hash_secret()?,
        email,
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(token.to_string())
}

/// Reads the session on every call, so that a revocation applies at once on all instances.
pub async fn authenticate(state: &AppState, bearer_token: &str) -> ApiResult<Session> {
    let token = Token::parse(bearer_token).ok_or(ApiError::Unauthorized)?;
    let row = state
        .session_query
        .submit_input(token.session_id)
        .await?
        .filter(|row| token.matches_hash(&row.secret_hash))
        .ok_or(ApiError::Unauthorized)?;

    // Deactivation and erasure also revoke the session; the more specific error comes first.
    if let Some(active) = row.active {
        require_active_account(active, row.erased_at)?;
    }
    if row.revoked_at.is_some() || state.clock.now() - row.last_used_at > IDLE_TIMEOUT {
        return Err(ApiError::Unauthorized);
    }

    let actor = match (row.user_id, row.company_id, row.role) {
        (Some(user_id), Some(company_id), Some(role)) => Some(Actor {
            session_id: token.session_id,
            user_id,
            company_id,
            role,
            manager_id: row.manager_id,
        }),
        _ => None,
    };
    Ok(Session {
        id: token.session_id,
        email: row.email.ok_or(ApiError::Unauthorized)?,
        actor,
        last_used_at: row.last_used_at,
    })
}

async fn record_use(state: &AppState, session: &Session) -> sqlx::Result<()> {
    let now = state.clock.now();
    if now - session.last_used_at >= LAST_USE_RESOLUTION {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = $2 WHERE id = $1",
            session.id,
            now
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}
