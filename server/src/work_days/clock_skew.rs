use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::state::AppState;
use crate::transaction::CompanyTransaction;

pub const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

pub fn is_clock_skewed(phone_time: DateTime<Utc>, server_time: DateTime<Utc>) -> bool {
    (phone_time - server_time).abs() > MAX_CLOCK_SKEW
}

/// Flags the actor's open day and their days among `work_day_ids`.
pub async fn flag_clock_skew(
    state: &AppState,
    actor: &Actor,
    work_day_ids: &[Uuid],
) -> ApiResult<()> {
    // Read before locking: a phone with a wrong clock gets here with every point.
    let unflagged_ids = sqlx::query_scalar!(
        "SELECT id FROM work_days
         WHERE user_id = $1 AND (status = 'onDuty' OR id = ANY($2)) AND NOT has_clock_skew",
        actor.user_id,
        work_day_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    if unflagged_ids.is_empty() {
        return Ok(());
    }

    let (mut transaction, actor) = CompanyTransaction::begin_as(state, actor).await?;
    for id in unflagged_ids {
        sqlx::query!(
            "UPDATE work_days SET has_clock_skew = true, version = $2, updated_at = $3 WHERE id = $1",
            id,
            transaction.allocate_version(Audience::Owner(actor.user_id)),
            transaction.now(),
        )
        .execute(transaction.connection())
        .await?;
    }
    transaction.commit().await
}
