//! A stop holds its assignee's position only for a time at which they were on duty.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::record::DispatchStop;
use crate::auth::Actor;
use crate::clients::find_client;
use crate::error::ApiResult;
use crate::geo::Fix;
use crate::live::Audience;
use crate::location_points::add_event_point;
use crate::transaction::CompanyTransaction;
use crate::work_days::WorkDay;

/// Every on-duty mark adds a point to the track; `stop` keeps the first one.
pub async fn record_stop_position(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    stop: &mut DispatchStop,
    fix: Fix,
    marked_at: DateTime<Utc>,
) -> ApiResult<()> {
    let is_on_duty = add_event_point(transaction, actor.user_id, fix, marked_at).await?;
    if is_on_duty && stop.located_at.is_none() {
        let client = find_client(transaction.connection(), actor, stop.client_id, "seq").await?;
        stop.lat = Some(fix.coordinate.lat);
        stop.lng = Some(fix.coordinate.lng);
        stop.located_at = Some(marked_at);
        stop.mocked = fix.mocked;
        stop.distance_m = client.get_distance_m(fix.coordinate);
    }
    Ok(())
}

/// Clears the positions that ending `work_day` at `end_at` puts off duty.
pub async fn clear_off_duty_stop_positions(
    transaction: &mut CompanyTransaction,
    work_day: &WorkDay,
    end_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let previous_end_at = work_day.get_end_bound();
    clear_positions(
        transaction,
        work_day.user_id,
        Some(end_at),
        Some(previous_end_at),
    )
    .await
}

pub async fn clear_all_stop_positions(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
) -> sqlx::Result<()> {
    clear_positions(transaction, user_id, None, None).await
}

/// Clears the positions whose `located_at` is in `(after, until]`; `None` is unbounded.
async fn clear_positions(
    transaction: &mut CompanyTransaction,
    user_id: Uuid,
    after: Option<DateTime<Utc>>,
    until: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    let dispatch_ids = sqlx::query_scalar!(
        r#"WITH cleared_stops AS (
               UPDATE dispatch_stops
               SET lat = NULL, lng = NULL, located_at = NULL, mocked = false, distance_m = NULL
               WHERE company_id = $1
                 AND dispatch_id IN (SELECT id FROM dispatches WHERE assignee_id = $2)
                 AND located_at > coalesce($3::timestamptz, '-infinity')
                 AND located_at <= coalesce($4::timestamptz, 'infinity')
               RETURNING dispatch_id
           )
           SELECT DISTINCT dispatch_id AS "dispatch_id!" FROM cleared_stops"#,
        transaction.company_id(),
        user_id,
        after,
        until,
    )
    .fetch_all(transaction.connection())
    .await?;

    sqlx::query!(
        "UPDATE dispatches SET version = $2 + ordinal - 1, updated_at = $3
         FROM unnest($1::uuid[]) WITH ORDINALITY AS targets (target_id, ordinal)
         WHERE id = target_id",
        &dispatch_ids,
        transaction.allocate_versions(Audience::Owner(user_id), dispatch_ids.len()),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
