use std::ops::Range;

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
#[sqlx(type_name = "task_status", rename_all = "camelCase")]
pub enum TaskStatus {
    Todo,
    InProgress,
    Done,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    pub id: Uuid,
    pub assignee_id: Uuid,
    pub created_by_id: Uuid,
    pub title: String,
    pub details: Option<String>,
    pub due_date: Option<NaiveDate>,
    pub status: TaskStatus,
    /// The event time of the latest command.
    pub status_changed_at: DateTime<Utc>,
    /// The company date of `statusChangedAt`.
    pub date: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    /// Written by the assignee on ending the task.
    pub note: Option<String>,
    pub cancelled_at: Option<DateTime<Utc>>,
    pub cancelled_by_id: Option<Uuid>,
    pub cancel_reason: Option<String>,
    /// A start or an end arrived while the task was cancelled, and cleared the cancellation.
    pub worked_after_cancellation: bool,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

/// A task that the actor may not see answers as if it did not exist.
pub async fn find_visible_task(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(Task, Access)> {
    let task = sqlx::query_as!(
        Task,
        r#"SELECT id, assignee_id, created_by_id, title, details, due_date, status AS "status: _",
                  status_changed_at, date, created_at, started_at, ended_at, note, cancelled_at,
                  cancelled_by_id, cancel_reason, worked_after_cancellation, version, updated_at
           FROM tasks
           WHERE company_id = $1 AND id = $2"#,
        actor.company_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::NotFound("id"))?;

    let access = require_visible(connection, actor, task.assignee_id, "id").await?;
    Ok((task, access))
}

pub async fn list_tasks(
    connection: &mut PgConnection,
    query: &ListQuery,
) -> sqlx::Result<Vec<Task>> {
    sqlx::query_as!(
        Task,
        r#"SELECT id, assignee_id, created_by_id, title, details, due_date, status AS "status: _",
                  status_changed_at, date, created_at, started_at, ended_at, note, cancelled_at,
                  cancelled_by_id, cancel_reason, worked_after_cancellation, version, updated_at
           FROM tasks
           WHERE company_id = $1 AND assignee_id = ANY($2)
             AND (cardinality($2) > 1 OR assignee_id = $2[1])
             AND date BETWEEN $3 AND $4 AND (status_changed_at, id) < ($5, $6)
           ORDER BY status_changed_at DESC, id DESC
           LIMIT $7"#,
        query.company_id,
        &query.user_ids,
        query.from,
        query.to,
        query.before_time,
        query.before_id,
        query.limit,
    )
    .fetch_all(connection)
    .await
}

/// Lists the tasks that the assignee started or ended in `period`. The caller checks visibility.
pub async fn list_worked_tasks(
    connection: &mut PgConnection,
    assignee_id: Uuid,
    period: &Range<DateTime<Utc>>,
) -> sqlx::Result<Vec<Task>> {
    sqlx::query_as!(
        Task,
        r#"SELECT id, assignee_id, created_by_id, title, details, due_date, status AS "status: _",
                  status_changed_at, date, created_at, started_at, ended_at, note, cancelled_at,
                  cancelled_by_id, cancel_reason, worked_after_cancellation, version, updated_at
           FROM tasks
           WHERE assignee_id = $1
             AND ((started_at >= $2 AND started_at < $3) OR (ended_at >= $2 AND ended_at < $3))
           ORDER BY started_at, id"#,
        assignee_id,
        period.start,
        period.end,
    )
    .fetch_all(connection)
    .await
}

/// A user replicates their own tasks and those of everyone they supervise.
pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Task>> {
    sqlx::query_as!(
        Task,
        r#"SELECT id, assignee_id, created_by_id, title, details, due_date, status AS "status: _",
                  status_changed_at, date, created_at, started_at, ended_at, note, cancelled_at,
                  cancelled_by_id, cancel_reason, worked_after_cancellation, version, updated_at
           FROM tasks
           WHERE company_id = $1 AND assignee_id = ANY($2) AND version > $3
             AND (status IN ('todo', 'inProgress')
                  OR updated_at >= CASE WHEN assignee_id = $4 THEN $5::timestamptz ELSE $6 END)
           ORDER BY version
           LIMIT $7"#,
        query.actor.company_id,
        &query.visible_user_ids,
        query.after_version,
        query.actor.user_id,
        query.own_cutoff,
        query.others_cutoff,
        query.limit,
    )
    .fetch_all(connection)
    .await
}
