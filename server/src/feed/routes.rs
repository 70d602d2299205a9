use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::page::{ChangePage, read_page};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
struct ChangesFilter {
    /// The previous page's `cursor`. Without a valid one, an initial download starts.
    since: Option<String>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_changes))
}

/// Returns the next page of changes to the caller's replica.
#[utoipa::path(
    get,
    path = "/changes",
    tag = "sync",
    params(ChangesFilter),
    responses((status = OK, body = ChangePage))
)]
async fn list_changes(
    State(state): State<AppState>,
    actor: Actor,
    Query(filter): Query<ChangesFilter>,
) -> ApiResult<Json<ChangePage>> {
    let page = read_page(&state, &actor, filter.since.as_deref()).await?;
    Ok(Json(page))
}
