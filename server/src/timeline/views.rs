//! The log of who opened a user's timeline. The server derives it from the requests themselves,
//! so a viewer cannot opt out of it.

use anyhow::Context;
use chrono::{DateTime, DurationRound, NaiveDate, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;

/// A request this soon after the viewer's previous one continues the same view.
const VIEW_IDLE_TIMEOUT: TimeDelta = TimeDelta::minutes(30);
const MAX_LISTED_VIEWS: i64 = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineView {
    viewer_id: Uuid,
    /// An employee's replica lacks the admins and the managers above their own.
    viewer_name: String,
    /// The date of the timeline.
    date: NaiveDate,
    opened_at: DateTime<Utc>,
    last_fetched_at: DateTime<Utc>,
}

pub async fn record_view(
    connection: &mut PgConnection,
    viewer: &Actor,
    user_id: Uuid,
    date: NaiveDate,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    // Whole minutes give concurrent requests one key, and let `HAVING` skip repeated writes.
    let minute = now
        .duration_trunc(TimeDelta::minutes(1))
        .context("now is out of range")?;
    sqlx::query!(
        "INSERT INTO timeline_views (company_id, user_id, viewer_id, date, opened_at, last_fetched_at)
         SELECT $1, $2, $3, $4, coalesce(max(opened_at), $5), $5
         FROM timeline_views
         WHERE user_id = $2 AND viewer_id = $3 AND date = $4 AND last_fetched_at >= $6
         HAVING max(last_fetched_at) IS DISTINCT FROM $5
         ON CONFLICT (user_id, viewer_id, date, opened_at) DO UPDATE SET last_fetched_at = $5",
        viewer.company_id,
        user_id,
        viewer.user_id,
        date,
        minute,
        minute - VIEW_IDLE_TIMEOUT,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_views(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<TimelineView>> {
    sqlx::query_as!(
        TimelineView,
        r#"SELECT viewer_id AS "viewer_id!", users.name AS "viewer_name!", date AS "date!",
                  opened_at AS "opened_at!", last_fetched_at AS "last_fetched_at!"
           FROM timeline_views JOIN users ON users.id = viewer_id
           WHERE user_id = $1
           ORDER BY opened_at DESC, viewer_id, date
           LIMIT $2"#,
        user_id,
        MAX_LISTED_VIEWS,
    )
    .fetch_all(connection)
    .await
}
