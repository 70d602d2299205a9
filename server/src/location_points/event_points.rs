use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::Position;
use crate::error::ApiResult;
use crate::geo::Fix;
use crate::live::Event;
use crate::transaction::CompanyTransaction;

/// Adds the position that a command carries to the user's track. Returns false if they were off
/// duty at `occurred_at`; the caller must then not store the position either.
pub async fn add_event_point(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    fix: Fix,
    occurred_at: DateTime<Utc>,
) -> ApiResult<bool> {
    let received_at = transaction.now();
    // The date range only narrows the index scan: it covers every zone and an overnight shift.
    let work_day_id = sqlx::query_scalar!(
        "INSERT INTO location_points (id, work_day_id, lat, lng, accuracy_m, mocked, recorded_at,
                                      received_at, source)
         SELECT $1, id, $2, $3, $4, $5, $6, $7, 'event'
         FROM work_days
         WHERE user_id = $8
           AND date BETWEEN $9::date - 2 AND $9::date + 1
           AND $6 BETWEEN start_at AND coalesce(end_at, auto_end_at)
         ORDER BY start_at DESC
         LIMIT 1
         RETURNING work_day_id",
        Uuid::now_v7(),
        fix.coordinate.lat,
        fix.coordinate.lng,
        fix.accuracy_m,
        fix.mocked,
        occurred_at,
        received_at,
        user_id,
        occurred_at.date_naive(),
    )
    .fetch_optional(transaction.connection())
    .await?;

    let Some(work_day_id) = work_day_id else {
        return Ok(false);
    };
    let position = Position::new(user_id, work_day_id, fix, occurred_at, received_at);
    transaction.publish(Event::Position(position));
    Ok(true)
}
