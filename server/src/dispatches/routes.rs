use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{self, find_visible_dispatch};
use super::record::Dispatch;
use crate::auth::Actor;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::paging::{ListFilter, Page, to_sort_time};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_dispatches))
        .routes(routes!(get_dispatch))
}

/// Lists the dispatches of the caller and of everyone they supervise, latest planned date first.
///
/// `userId` filters by assignee; `clientId` keeps the dispatches with a stop at that client.
#[utoipa::path(
    get,
    path = "/dispatches",
    tag = "dispatches",
    params(ListFilter),
    responses((status = OK, body = Page<Dispatch>)),
)]
async fn list_dispatches(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ListFilter>,
) -> ApiResult<Json<Page<Dispatch>>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = filter.resolve(&mut snapshot, &actor).await?;
    let dispatches = queries::list_dispatches(&mut snapshot, &query).await?;
    Ok(Json(Page::from_rows(dispatches, |dispatch| {
        (to_sort_time(dispatch.date), dispatch.id)
    })))
}

/// Returns one dispatch to its assignee or one of their supervisors.
#[utoipa::path(
    get,
    path = "/dispatches/{id}",
    tag = "dispatches",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Dispatch)),
)]
async fn get_dispatch(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Dispatch>> {
    let mut connection = state.pool.acquire().await?;
    let (dispatch, _access) = find_visible_dispatch(&mut connection, &actor, id).await?;
    Ok(Json(dispatch))
}
