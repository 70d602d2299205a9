use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{self, PaymentMethodTotal, find_visible_payment};
use super::record::Payment;
use crate::auth::Actor;
use crate::database::begin_filtered_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::paging::{ListFilter, Page};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct PaymentTotals {
    totals: Vec<PaymentMethodTotal>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_payments))
        .routes(routes!(get_payment))
        .routes(routes!(get_payment_totals))
}

/// Lists the payments of the caller and of everyone they supervise, latest first.
#[utoipa::path(
    get,
    path = "/payments",
    tag = "payments",
    params(ListFilter),
    responses((status = OK, body = Page<Payment>)),
)]
async fn list_payments(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ListFilter>,
) -> ApiResult<Json<Page<Payment>>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = filter.resolve(&mut snapshot, &actor).await?;
    let payments = queries::list_payments(&mut snapshot, &query).await?;
    Ok(Json(Page::from_rows(payments, |payment| {
        (payment.recorded_at, payment.id)
    })))
}

/// Returns one payment to its owner or one of their supervisors.
#[utoipa::path(
    get,
    path = "/payments/{id}",
    tag = "payments",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Payment)),
)]
async fn get_payment(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    let mut connection = state.pool.acquire().await?;
    let (payment, _access) = find_visible_payment(&mut connection, &actor, id).await?;
    Ok(Json(payment))
}

/// Totals by method every page of `GET /payments` for the same filters, without voided payments.
#[utoipa::path(
    get,
    path = "/payment-totals",
    tag = "payments",
    params(ListFilter),
    responses((status = OK, body = PaymentTotals)),
)]
async fn get_payment_totals(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ListFilter>,
) -> ApiResult<Json<PaymentTotals>> {
    let mut snapshot = begin_filtered_snapshot(&state.pool).await?;
    let query = filter.resolve(&mut snapshot, &actor).await?;
    let totals = queries::sum_by_method(&mut snapshot, &query).await?;
    Ok(Json(PaymentTotals { totals }))
}
