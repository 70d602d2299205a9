use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::Order;
use super::queries::{self, OrderFilter, find_visible_order};
use crate::auth::Actor;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::paging::{ListFilter, Page};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_orders))
        .routes(routes!(get_order))
}

/// Lists the orders of the caller and of everyone they supervise, latest submission first.
#[utoipa::path(
    get,
    path = "/orders",
    tag = "orders",
    params(ListFilter, OrderFilter),
    responses((status = OK, body = Page<Order>)),
)]
async fn list_orders(
    State(state): State<AppState>,
    actor: Actor,
    Query(list_filter): Query<ListFilter>,
    Query(order_filter): Query<OrderFilter>,
) -> ApiResult<Json<Page<Order>>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = list_filter.resolve(&mut snapshot, &actor).await?;
    let orders = queries::list_orders(&mut snapshot, &query, &order_filter).await?;
    Ok(Json(Page::from_rows(orders, |order| {
        (order.get_ordered_at(), order.id)
    })))
}

/// Returns one order to its owner or one of their supervisors.
#[utoipa::path(
    get,
    path = "/orders/{id}",
    tag = "orders",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Order)),
)]
async fn get_order(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    let mut connection = state.pool.acquire().await?;
    let (order, _access) = find_visible_order(&mut connection, &actor, id).await?;
    Ok(Json(order))
}
