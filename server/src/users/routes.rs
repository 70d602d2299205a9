use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::visibility;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_last_sync))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LastSync {
    /// Null when no phone of the user has reached the server within the last year.
    #[schema(required)]
    last_synced_at: Option<DateTime<Utc>>,
}

/// Tells an admin when any of the user's phones last reached the server.
#[utoipa::path(
    get,
    path = "/users/{id}/last-sync",
    tag = "users",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = LastSync))
)]
async fn get_last_sync(
    State(state): State<AppState>,
    actor: Actor,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LastSync>> {
    actor.require_admin()?;
    let mut connection = state.pool.acquire().await?;
    visibility::require_visible(&mut connection, &actor, id, "id").await?;
    let last_synced_at = sqlx::query_scalar!(
        r#"SELECT max(last_used_at) AS "last_used_at?" FROM sessions WHERE user_id = $1"#,
        id,
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(Json(LastSync { last_synced_at }))
}
