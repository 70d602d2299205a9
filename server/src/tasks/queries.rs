use sqlx::PgConnection;
use uuid::Uuid;

use super::record::Task;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::feed::FeedQuery;
use crate::paging::ListQuery;
use crate::visibility::{Access, require_visible};

/// Returns the company's tasks in the order of `ids`. It checks no visibility.
pub async fn load_tasks(
    connection: &mut PgConnection,
    company_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Task>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Task,
        r#"SELECT id, assignee_id, created_by_id, title, details, due_date, status AS "status: _",
                  status_changed_at, date, created_at, started_at, ended_at, note, cancelled_at,
                  cancelled_by_id, cancel_reason, worked_after_cancellation, version, updated_at
           FROM tasks WHERE company_id = $1 AND id = ANY($2) ORDER BY array_position($2, id)"#,
        company_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// A task that the actor may not see answers as if it did not exist.
pub async fn find_visible_task(
    connection: &mut PgConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<(Task, Access)> {
    let mut tasks = load_tasks(connection, actor.company_id, &[id]).await?;
    let task = tasks.pop().ok_or(ApiError::NotFound("id"))?;
    let access = require_visible(connection, actor, task.assignee_id, "id").await?;
    Ok((task, access))
}

pub async fn list_tasks(snapshot: &mut PgConnection, query: &ListQuery) -> sqlx::Result<Vec<Task>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM tasks
         WHERE company_id = $1 AND matches_user_filter(assignee_id, $2)
           AND date BETWEEN $3 AND $4 AND (status_changed_at, id) < ($5, $6)
         ORDER BY status_changed_at DESC, id DESC
         LIMIT $7",
        query.company_id,
        query.user_ids.as_deref(),
        query.from,
        query.to,
        query.before_time,
        query.before_id,
        query.limit,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_tasks(snapshot, query.company_id, &ids).await
}

/// A user replicates their own tasks and those of everyone they supervise.
pub async fn list_changes(
    snapshot: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<Task>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM tasks
         WHERE company_id = $1 AND assignee_id = ANY($2) AND version > $3 AND version < $8
           AND (status IN ('todo', 'inProgress')
                OR updated_at >= CASE WHEN assignee_id = $4 THEN $5::timestamptz ELSE $6 END)
         ORDER BY version
         LIMIT $7",
        query.actor.company_id,
        &query.visible_user_ids,
        query.after_version,
        query.actor.user_id,
        query.own_cutoff,
        query.others_cutoff,
        query.limit,
        query.before_version,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    load_tasks(snapshot, query.actor.company_id, &ids).await
}
