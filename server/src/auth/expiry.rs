use chrono::TimeDelta;

use crate::error::ApiResult;
use crate::state::AppState;

/// An unusable session is kept this long after its last request. It still tells a returning phone
/// that its account was erased, and admins when the user last synced.
const SESSION_RETENTION: TimeDelta = TimeDelta::days(365);

/// Deletes the codes, rate limit entries and sessions that no request can use any more.
pub async fn delete_expired_credentials(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= $1", now)
        .execute(&state.pool)
        .await?;
    sqlx::query!("DELETE FROM rate_limit_entries WHERE expires_at <= $1", now)
        .execute(&state.pool)
        .await?;
    sqlx::query!(
        "DELETE FROM sessions WHERE last_used_at <= $1",
        now - SESSION_RETENTION
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
