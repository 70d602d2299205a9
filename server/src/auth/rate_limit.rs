//! Sliding-window limits, stored as rows so that all server instances share them.

use chrono::TimeDelta;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const REQUESTS_PER_ADDRESS: RateLimit = RateLimit {
    name: "requestsPerAddress",
    max_count: 300,
    window: TimeDelta::minutes(15),
};

pub const CODES_PER_EMAIL: RateLimit = RateLimit {
    name: "codesPerEmail",
    max_count: 5,
    window: TimeDelta::minutes(15),
};

pub const FAILED_ATTEMPTS_PER_EMAIL: RateLimit = RateLimit {
    name: "failedAttemptsPerEmail",
    max_count: 15,
    window: TimeDelta::hours(1),
};

pub struct RateLimit {
    name: &'static str,
    max_count: i64,
    window: TimeDelta,
}

/// One counted request. It counts until its window ends, unless it is released.
pub struct RateLimitEntry {
    id: Uuid,
}

impl RateLimit {
    /// Counts one request of `subject`, or fails with `RateLimited`.
    pub async fn acquire(&self, state: &AppState, subject: &str) -> ApiResult<RateLimitEntry> {
        let now = state.clock.now();
        let mut transaction = state.pool.begin().await?;
        // Without the lock, concurrent requests would all read a count below max_count.
        sqlx::query!(
            "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
            subject
        )
        .execute(&mut *transaction)
        .await?;

        let blocked_until = sqlx::query_scalar!(
            r#"SELECT min(expires_at) AS "expires_at!" FROM rate_limit_entries
               WHERE subject = $1 AND limit_name = $2 AND expires_at > $3
               HAVING count(*) >= $4"#,
            subject,
            self.name,
            now,
            self.max_count,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        if let Some(blocked_until) = blocked_until {
            let retry_after_s = (blocked_until - now).as_seconds_f64().ceil() as u64;
            return Err(ApiError::RateLimited { retry_after_s });
        }

        let id = Uuid::now_v7();
        sqlx::query!(
            "INSERT INTO rate_limit_entries (id, limit_name, subject, expires_at)
             VALUES ($1, $2, $3, $4)",
            id,
            self.name,
            subject,
            now + self.window,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(RateLimitEntry { id })
    }
}

impl RateLimitEntry {
    pub async fn release(self, state: &AppState) -> ApiResult<()> {
        sqlx::query!("DELETE FROM rate_limit_entries WHERE id = $1", self.id)
            .execute(&state.pool)
            .await?;
        Ok(())
    }
}
