use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::feed::FeedQuery;
use crate::users::Role;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "deletion_request_status", rename_all = "camelCase")]
pub enum DeletionRequestStatus {
    Open,
    Done,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionRequest {
    pub id: Uuid,
    pub user_id: Uuid,
    pub requested_at: DateTime<Utc>,
    pub status: DeletionRequestStatus,
    pub completed_at: Option<DateTime<Utc>>,
    pub completed_by_id: Option<Uuid>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

/// Only admins and the requester see a request; the requester's managers do not. Completed
/// requests stay in the feed as the admins' record of erasures, at most one per user.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<DeletionRequest>> {
    sqlx::query_as!(
        DeletionRequest,
        r#"SELECT id, user_id, requested_at, status AS "status: DeletionRequestStatus",
                  completed_at, completed_by_id, version, updated_at
           FROM deletion_requests
           WHERE company_id = $1 AND ($2 OR user_id = $3) AND version > $4
           ORDER BY version LIMIT $5"#,
        query.actor.company_id,
        query.actor.role == Role::Admin,
        query.actor.user_id,
        query.after_version,
        query.limit,
    )
    .fetch_all(connection)
    .await
}
