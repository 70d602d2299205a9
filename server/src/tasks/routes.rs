use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{self, find_visible_task};
use super::record::Task;
use crate::auth::Actor;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::paging::{ListFilter, Page};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_tasks))
        .routes(routes!(get_task))
}

/// Lists the tasks of the caller and of everyone they supervise, latest status change first.
///
/// `userId` filters by assignee. A task has no client, so `clientId` matches none.
#[utoipa::path(
    get,
    path = "/tasks",
    tag = "tasks",
    params(ListFilter),
    responses((status = OK, body = Page<Task>)),
)]
async fn list_tasks(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ListFilter>,
) -> ApiResult<Json<Page<Task>>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = filter.resolve(&mut snapshot, &actor).await?;
    let tasks = match query.client_id {
        None => queries::list_tasks(&mut snapshot, &query).await?,
        Some(_) => Vec::new(),
    };
    let page = Page::from_rows(tasks, |task| (task.status_changed_at, task.id));
    Ok(Json(page))
}

/// Returns one task to its assignee or one of their supervisors.
#[utoipa::path(
    get,
    path = "/tasks/{id}",
    tag = "tasks",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Task)),
)]
async fn get_task(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Task>> {
    let mut connection = state.pool.acquire().await?;
    let (task, _access) = find_visible_task(&mut connection, &actor, id).await?;
    Ok(Json(task))
}
