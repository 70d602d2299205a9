use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{find_visible_request, list_requests};
use super::record::LeaveRequest;
use crate::auth::Actor;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::paging::{ListFilter, Page, to_sort_time};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_leave_requests))
        .routes(routes!(get_leave_request))
}

/// Lists the requests of the caller and of everyone they supervise, latest `fromDate` first.
///
/// `from` and `to` match a request that covers any date between them. A request has no client, so
/// `clientId` matches none.
#[utoipa::path(
    get,
    path = "/leave-requests",
    tag = "attendance",
    params(ListFilter),
    responses((status = OK, body = Page<LeaveRequest>)),
)]
async fn list_leave_requests(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ListFilter>,
) -> ApiResult<Json<Page<LeaveRequest>>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = filter.resolve(&mut snapshot, &actor).await?;
    let requests = match query.client_id {
        None => list_requests(&mut snapshot, &query).await?,
        Some(_) => Vec::new(),
    };
    Ok(Json(Page::from_rows(requests, |request| {
        (to_sort_time(request.from_date), request.id)
    })))
}

/// Returns one request to its owner or one of their supervisors.
#[utoipa::path(
    get,
    path = "/leave-requests/{id}",
    tag = "attendance",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = LeaveRequest)),
)]
async fn get_leave_request(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LeaveRequest>> {
    let mut connection = state.pool.acquire().await?;
    let (request, _access) = find_visible_request(&mut connection, &actor, id).await?;
    Ok(Json(request))
}
