use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::visibility::require_visible;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "work_day_status", rename_all = "camelCase")]
pub enum WorkDayStatus {
    OnDuty,
    Ended,
    AutoEnded,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkDay {
    pub id: Uuid,
    #[serde(skip)]
    pub company_id: Uuid,
    pub user_id: Uuid,
    pub date: NaiveDate,
    pub work_schedule_id: Uuid,
    pub tracking_device_id: String,
    pub start_at: DateTime<Utc>,
    /// Null after the user's data is erased.
    pub start_lat: Option<f64>,
    pub start_lng: Option<f64>,
    pub start_selfie_id: Option<Uuid>,
    pub end_at: Option<DateTime<Utc>>,
    pub end_lat: Option<f64>,
    pub end_lng: Option<f64>,
    pub auto_end_at: DateTime<Utc>,
    pub status: WorkDayStatus,
    /// The phone's clock was more than 5 minutes off while it synced this day.
    pub has_clock_skew: bool,
    /// The owner's own account, for their supervisors.
    pub explanation: Option<String>,
    pub explained_at: Option<DateTime<Utc>>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

impl WorkDay {
    /// Returns the last instant of duty, as far as it is known.
    pub fn get_end_bound(&self) -> DateTime<Utc> {
        self.end_at.unwrap_or(self.auto_end_at)
    }
}

/// The id is derived, so that two phones of one user name the same day.
pub fn derive_work_day_id(user_id: Uuid, date: NaiveDate) -> Uuid {
    Uuid::new_v5(&user_id, date.to_string().as_bytes())
}

/// `field` names `id` in the request.
pub async fn find_own_work_day(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
    field: &'static str,
) -> ApiResult<WorkDay> {
    let work_day = find_work_day(connection, id)
        .await?
        .ok_or(ApiError::NotFound(field))?;
    require_visible(connection, actor, work_day.user_id, field)
        .await?
        .require_owner()?;
    Ok(work_day)
}

/// The caller checks visibility.
pub async fn find_work_day(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<WorkDay>> {
    sqlx::query_as!(
        WorkDay,
        r#"SELECT id, company_id, user_id, date, work_schedule_id, tracking_device_id, start_at,
                  start_lat, start_lng, start_selfie_id, end_at, end_lat, end_lng, auto_end_at,
                  status AS "status: _", has_clock_skew, explanation, explained_at, version,
                  updated_at
           FROM work_days
           WHERE id = $1"#,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_open_work_days(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<WorkDay>> {
    sqlx::query_as!(
        WorkDay,
        r#"SELECT id, company_id, user_id, date, work_schedule_id, tracking_device_id, start_at,
                  start_lat, start_lng, start_selfie_id, end_at, end_lat, end_lng, auto_end_at,
                  status AS "status: _", has_clock_skew, explanation, explained_at, version,
                  updated_at
           FROM work_days
           WHERE user_id = $1 AND status = 'onDuty'"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// A user replicates only their own work days.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<WorkDay>> {
    sqlx::query_as!(
        WorkDay,
        r#"SELECT id, company_id, user_id, date, work_schedule_id, tracking_device_id, start_at,
                  start_lat, start_lng, start_selfie_id, end_at, end_lat, end_lng, auto_end_at,
                  status AS "status: _", has_clock_skew, explanation, explained_at, version,
                  updated_at
           FROM work_days
           WHERE user_id = $1 AND version > $2 AND version < $5
             AND (status = 'onDuty' OR updated_at >= $3)
           ORDER BY version
           LIMIT $4"#,
        query.actor.user_id,
        query.after_version,
        query.own_cutoff,
        query.limit,
        query.before_version,
    )
    .fetch_all(connection)
    .await
}
