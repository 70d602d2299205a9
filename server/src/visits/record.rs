use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "visit_status", rename_all = "camelCase")]
pub enum VisitStatus {
    Open,
    Closed,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visit {
    pub id: Uuid,
    pub user_id: Uuid,
    pub client_id: Uuid,
    pub work_day_id: Uuid,
    /// The work day's date.
    pub date: NaiveDate,
    pub check_in_at: DateTime<Utc>,
    /// The coordinates and the selfie are null after the owner's erasure.
    pub check_in_lat: Option<f64>,
    pub check_in_lng: Option<f64>,
    pub check_in_selfie_id: Option<Uuid>,
    /// `accuracyM` and `mocked` describe the check-in position.
    pub accuracy_m: f64,
    pub mocked: bool,
    /// From the check-in position to the pin that the client had then; null if it had none.
    pub distance_m: Option<i32>,
    pub away_from_client: bool,
    pub note: Option<String>,
    pub check_out_at: Option<DateTime<Utc>>,
    pub check_out_lat: Option<f64>,
    pub check_out_lng: Option<f64>,
    pub outcome_note: Option<String>,
    pub status: VisitStatus,
    /// When true, `checkOutAt` is only an upper bound and the duration is unknown.
    pub auto_closed: bool,
    /// The owner's own account, for their supervisors.
    pub explanation: Option<String>,
    pub explained_at: Option<DateTime<Utc>>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

/// A visit that the actor may not see answers as if it did not exist.
pub async fn find_visible_visit(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
    field: &'static str,
) -> ApiResult<(Visit, Access)> {
    let visit = sqlx::query_as!(
        Visit,
        r#"SELECT id, user_id, client_id, work_day_id, date, check_in_at, check_in_lat, check_in_lng,
                  check_in_selfie_id, accuracy_m, mocked, distance_m, away_from_client, note,
                  check_out_at, check_out_lat, check_out_lng, outcome_note,
                  status AS "status: VisitStatus", auto_closed, explanation, explained_at, version,
                  updated_at
           FROM visits WHERE company_id = $1 AND id = $2"#,
        actor.company_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::NotFound(field))?;

    let access = require_visible(connection, actor, visit.user_id, field).await?;
    Ok((visit, access))
}

pub async fn list_visits(
    connection: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<Visit>> {
    sqlx::query_as!(
        Visit,
        r#"SELECT id, user_id, client_id, work_day_id, date, check_in_at, check_in_lat, check_in_lng,
                  check_in_selfie_id, accuracy_m, mocked, distance_m, away_from_client, note,
                  check_out_at, check_out_lat, check_out_lng, outcome_note,
                  status AS "status: VisitStatus", auto_closed, explanation, explained_at, version,
                  updated_at
           FROM visits
           WHERE company_id = $1 AND user_id = ANY($2) AND (cardinality($2) > 1 OR user_id = $2[1])
             AND ($3::uuid IS NULL OR client_id = $3)
             AND date BETWEEN $4 AND $5 AND (check_in_at, id) < ($6, $7)
           ORDER BY check_in_at DESC, id DESC LIMIT $8"#,
        query.company_id,
        &query.user_ids,
        query.client_id,
        query.from,
        query.to,
        query.before_time,
        query.before_id,
        query.limit,
    )
    .fetch_all(connection)
    .await
}

/// The caller checks visibility.
pub async fn list_work_day_visits(
    connection: &mut PgConnection,
    work_day_id: Uuid,
) -> sqlx::Result<Vec<Visit>> {
    sqlx::query_as!(
        Visit,
        r#"SELECT id, user_id, client_id, work_day_id, date, check_in_at, check_in_lat, check_in_lng,
                  check_in_selfie_id, accuracy_m, mocked, distance_m, away_from_client, note,
                  check_out_at, check_out_lat, check_out_lng, outcome_note,
                  status AS "status: VisitStatus", auto_closed, explanation, explained_at, version,
                  updated_at
           FROM visits WHERE work_day_id = $1 ORDER BY check_in_at, id"#,
        work_day_id,
    )
    .fetch_all(connection)
    .await
}

/// The feed carries only the actor's own visits; supervisors page through `GET /visits`.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Visit>> {
    sqlx::query_as!(
        Visit,
        r#"SELECT id, user_id, client_id, work_day_id, date, check_in_at, check_in_lat, check_in_lng,
                  check_in_selfie_id, accuracy_m, mocked, distance_m, away_from_client, note,
                  check_out_at, check_out_lat, check_out_lng, outcome_note,
                  status AS "status: VisitStatus", auto_closed, explanation, explained_at, version,
                  updated_at
           FROM visits
           WHERE user_id = $1 AND version > $2 AND (status = 'open' OR updated_at >= $3)
           ORDER BY version LIMIT $4"#,
        query.actor.user_id,
        query.after_version,
        query.own_cutoff,
        query.limit,
    )
    .fetch_all(connection)
    .await
}
