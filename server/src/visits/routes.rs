use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{self, find_visible_visit};
use super::record::Visit;
use crate::auth::Actor;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::paging::{ListFilter, Page};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_visits))
        .routes(routes!(get_visit))
}

/// Lists the visits of the caller and of everyone they supervise, latest check-in first.
#[utoipa::path(
    get,
    path = "/visits",
    tag = "visits",
    params(ListFilter),
    responses((status = OK, body = Page<Visit>)),
)]
async fn list_visits(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ListFilter>,
) -> ApiResult<Json<Page<Visit>>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = filter.resolve(&mut snapshot, &actor).await?;
    let visits = queries::list_visits(&mut snapshot, &query).await?;
    Ok(Json(Page::from_rows(visits, |visit| {
        (visit.check_in_at, visit.id)
    })))
}

/// Returns one visit to its owner or one of their supervisors.
#[utoipa::path(
    get,
    path = "/visits/{id}",
    tag = "visits",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Visit)),
)]
async fn get_visit(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Visit>> {
    let mut connection = state.pool.acquire().await?;
    let (visit, _access) = find_visible_visit(&mut connection, &actor, id).await?;
    Ok(Json(visit))
}
