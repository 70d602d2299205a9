use axum::extract::State;
use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::filter::ReportFilter;
use super::rankings::{ClientSales, ProductSales, Ranking, list_client_sales, list_product_sales};
use super::summary::ReportSummary;
use super::summary_rows::load_summary_rows;
use super::totals::{PeriodTotals, load_totals};
use super::unvisited_clients::{UnvisitedClient, UnvisitedQuery, list_unvisited_clients};
use crate::auth::Actor;
use crate::company_calendar::get_company_date;
use crate::database::begin_aggregation;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::report_scope::ReportScope;
use crate::state::AppState;
use crate::users::Role;
use crate::validation::validate_date_range;
use crate::visibility::resolve_user_ids;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PreviousPeriod {
    /// With `previousTo`, the period of `previousTotals`.
    previous_from: Option<NaiveDate>,
    previous_to: Option<NaiveDate>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct UnvisitedFilter {
    /// By default, the caller and everyone they supervise.
    user_id: Option<Uuid>,
}

impl PreviousPeriod {
    fn resolve(&self, scope: &ReportScope) -> ApiResult<Option<ReportScope>> {
        match (self.previous_from, self.previous_to) {
            (None, None) => Ok(None),
            (Some(from), Some(to)) => {
                validate_date_range(("previousFrom", from), ("previousTo", to))?;
                Ok(Some(scope.with_dates(from, to)))
            }
            _ => Err(ApiError::invalid(
                "previousTo",
                "previousFrom and previousTo must be given together",
            )),
        }
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_report_summary))
        .routes(routes!(get_client_sales))
        .routes(routes!(get_product_sales))
        .routes(routes!(get_unvisited_clients))
}

/// Returns a period's sales, collections, visits, attendance and distance.
#[utoipa::path(
    get,
    path = "/reports/summary",
    tag = "reports",
    params(ReportFilter, PreviousPeriod),
    responses((status = OK, body = ReportSummary)),
)]
async fn get_report_summary(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ReportFilter>,
    Query(previous_period): Query<PreviousPeriod>,
) -> ApiResult<Json<ReportSummary>> {
    let scope = filter
        .resolve(&mut *state.pool.acquire().await?, &actor)
        .await?;
    let previous_scope = previous_period.resolve(&scope)?;
    let (rows, previous_totals) = tokio::try_join!(
        load_summary_rows(&state.pool, &scope, state.clock.now()),
        load_previous_totals(&state.pool, previous_scope),
    )?;
    Ok(Json(ReportSummary::new(&rows, previous_totals)))
}

async fn load_previous_totals(
    pool: &PgPool,
    scope: Option<ReportScope>,
) -> ApiResult<Option<PeriodTotals>> {
    let Some(scope) = scope else {
        return Ok(None);
    };
    let mut snapshot = begin_aggregation(pool).await?;
    Ok(Some(load_totals(&mut snapshot, &scope).await?))
}

/// Ranks clients by a period's net sales.
#[utoipa::path(
    get,
    path = "/reports/clients",
    tag = "reports",
    params(ReportFilter),
    responses((status = OK, body = Ranking<ClientSales>)),
)]
async fn get_client_sales(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<Json<Ranking<ClientSales>>> {
    let mut snapshot = begin_aggregation(&state.pool).await?;
    let scope = filter.resolve(&mut snapshot, &actor).await?;
    let sales = list_client_sales(&mut snapshot, &scope).await?;
    Ok(Json(Ranking::from(sales)))
}

/// Ranks products by a period's net sales.
#[utoipa::path(
    get,
    path = "/reports/products",
    tag = "reports",
    params(ReportFilter),
    responses((status = OK, body = Ranking<ProductSales>)),
)]
async fn get_product_sales(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ReportFilter>,
) -> ApiResult<Json<Ranking<ProductSales>>> {
    let mut snapshot = begin_aggregation(&state.pool).await?;
    let scope = filter.resolve(&mut snapshot, &actor).await?;
    let sales = list_product_sales(&mut snapshot, &scope).await?;
    Ok(Json(Ranking::from(sales)))
}

/// Lists the clients without a visit in the last 30 days.
#[utoipa::path(
    get,
    path = "/reports/unvisited-clients",
    tag = "reports",
    params(UnvisitedFilter),
    responses((status = OK, body = Ranking<UnvisitedClient>)),
)]
async fn get_unvisited_clients(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<UnvisitedFilter>,
) -> ApiResult<Json<Ranking<UnvisitedClient>>> {
    let mut snapshot = begin_aggregation(&state.pool).await?;
    let query = UnvisitedQuery {
        company_id: actor.company_id,
        user_ids: resolve_user_ids(&mut snapshot, &actor, filter.user_id).await?,
        includes_all_clients: actor.role == Role::Admin && filter.user_id.is_none(),
        today: get_company_date(&mut snapshot, actor.company_id, state.clock.now()).await?,
    };
    let clients = list_unvisited_clients(&mut snapshot, &query).await?;
    Ok(Json(Ranking::from(clients)))
}
