use sqlx::PgConnection;
use uuid::Uuid;

use super::record::Visit;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};
use crate::work_days::WorkDay;

/// Returns the company's visits in the order of `ids`. It checks no visibility.
async fn load_visits(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Visit>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Visit,
        r#"SELECT id, user_id, client_id, work_day_id, date, check_in_at, check_in_lat, check_in_lng,
                  check_in_selfie_id, accuracy_m, mocked, distance_m, away_from_client, note,
                  check_out_at, check_out_lat, check_out_lng, outcome_note,
                  status AS "status: _", auto_closed, explanation, explained_at, version,
                  updated_at
           FROM visits WHERE company_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// A visit that the actor may not see answers as if it did not exist.
pub async fn find_visible_visit(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(Visit, Access)> {
    let mut visits = load_visits(connection, actor.company_id, &[id]).await?;
    let visit = visits.pop().ok_or(ApiError::NotFound("id"))?;
    let access = require_visible(connection, actor, visit.user_id, "id").await?;
    Ok((visit, access))
}

pub async fn list_visits(
    snapshot: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<Visit>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM visits
         WHERE company_id = $1 AND matches_user_filter(user_id, $2)
           AND ($3::uuid IS NULL OR client_id = $3)
           AND date BETWEEN $4 AND $5 AND (check_in_at, id) < ($6, $7)
         ORDER BY check_in_at DESC, id DESC LIMIT $8",
        query.company_id,
        query.user_ids.as_deref(),
        query.client_id,
        query.from,
        query.to,
        query.before_time,
        query.before_id,
        query.limit,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_visits(snapshot, query.company_id, &ids).await
}

/// The caller checks visibility.
pub async fn list_work_day_visits(
    connection: &mut PgConnection,
    work_day: &WorkDay,
) -> sqlx::Result<Vec<Visit>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM visits WHERE work_day_id = $1 ORDER BY check_in_at, id",
        work_day.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_visits(connection, work_day.company_id, &ids).await
}

/// The feed carries only the actor's own visits; supervisors page through `GET /visits`.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Visit>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM visits
         WHERE user_id = $1 AND version > $2 AND version < $5
           AND (status = 'open' OR updated_at >= $3)
         ORDER BY version LIMIT $4",
        query.actor.user_id,
        query.after_version,
        query.own_cutoff,
        query.limit,
        query.before_version,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_visits(snapshot, query.actor.company_id, &ids).await
}
