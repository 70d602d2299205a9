use axum::extract::State;
use axum::http::StatusCode;
use sqlx::Connection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

/// Reports whether the database answers.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    security(()),
    responses((status = NO_CONTENT))
)]
async fn check_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    state.pool.acquire().await?.ping().await?;
    Ok(StatusCode::NO_CONTENT)
}
