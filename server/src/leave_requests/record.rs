use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "leave_type", rename_all = "camelCase")]
pub enum LeaveType {
    Casual,
    Sick,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "leave_status", rename_all = "camelCase")]
pub enum LeaveStatus {
    Pending,
    Approved,
    Rejected,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LeaveRequest {
    pub id: Uuid,
    pub user_id: Uuid,
    #[serde(rename = "type")]
    pub leave_type: LeaveType,
    pub from_date: NaiveDate,
    /// Inclusive.
    pub to_date: NaiveDate,
    pub reason: String,
    pub status: LeaveStatus,
    pub created_at: DateTime<Utc>,
    pub decided_at: Option<DateTime<Utc>>,
    /// The id of the user who approved or rejected the request.
    pub decided_by: Option<Uuid>,
    pub reject_reason: Option<String>,
    pub cancelled_at: Option<DateTime<Utc>>,
    pub cancelled_by_id: Option<Uuid>,
    pub cancel_reason: Option<String>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

/// A request that the actor may not see answers as if it did not exist.
pub async fn find_visible_request(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(LeaveRequest, Access)> {
    let request = sqlx::query_as!(
        LeaveRequest,
        r#"SELECT id, user_id, leave_type AS "leave_type: _", from_date, to_date, reason,
                  status AS "status: _", created_at, decided_at, decided_by, reject_reason,
                  cancelled_at, cancelled_by_id, cancel_reason, version, updated_at
           FROM leave_requests
           WHERE company_id = $1 AND id = $2"#,
        actor.company_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::NotFound("id"))?;

    let access = require_visible(connection, actor, request.user_id, "id").await?;
    Ok((request, access))
}

pub async fn list_requests(
    connection: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<LeaveRequest>> {
    sqlx::query_as!(
        LeaveRequest,
        r#"SELECT id, user_id, leave_type AS "leave_type: _", from_date, to_date, reason,
                  status AS "status: _", created_at, decided_at, decided_by, reject_reason,
                  cancelled_at, cancelled_by_id, cancel_reason, version, updated_at
           FROM leave_requests
           WHERE company_id = $1 AND user_id = ANY($2) AND to_date >= $3 AND from_date <= $4
             AND (from_date, id) < ($5, $6)
           ORDER BY from_date DESC, id DESC
           LIMIT $7"#,
        query.company_id,
        &query.user_ids,
        query.from,
        query.to,
        query.before_time.date_naive(),
        query.before_id,
        query.limit,
    )
    .fetch_all(connection)
    .await
}

/// A user replicates all of their own requests. A supervisor also keeps their team's pending
/// requests and the approved leave that is not over, to see offline who else is off.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<LeaveRequest>> {
    sqlx::query_as!(
        LeaveRequest,
        r#"SELECT id, user_id, leave_type AS "leave_type: _", from_date, to_date, reason,
                  status AS "status: _", created_at, decided_at, decided_by, reject_reason,
                  cancelled_at, cancelled_by_id, cancel_reason, version, updated_at
           FROM leave_requests
           WHERE company_id = $1 AND user_id = ANY($2) AND version > $3
             AND (user_id = $4 OR status = 'pending' OR updated_at >= $5
                  OR (status = 'approved' AND to_date > $6))
           ORDER BY version
           LIMIT $7"#,
        query.actor.company_id,
        &query.visible_user_ids,
        query.after_version,
        query.actor.user_id,
        query.others_cutoff,
        query.others_cutoff.date_naive(),
        query.limit,
    )
    .fetch_all(connection)
    .await
}
