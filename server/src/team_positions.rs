use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;
use crate::visibility::list_visible_user_ids;

#[derive(Serialize, ToSchema)]
struct TeamPositions {
    positions: Vec<TeamPosition>,
}

/// An open work day and its latest point.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamPosition {
    pub user_id: Uuid,
    work_day_id: Uuid,
    pub date: NaiveDate,
    start_at: DateTime<Utc>,
    auto_end_at: DateTime<Utc>,
    lat: f64,
    lng: f64,
    accuracy_m: f64,
    mocked: bool,
    pub recorded_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
    /// Includes the open visit.
    visit_count: i64,
    open_visit_client_id: Option<Uuid>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_team_positions))
}

/// Returns the latest position of each on-duty user whom the caller sees.
#[utoipa::path(
    get,
    path = "/team/positions",
    tag = "team",
    responses((status = OK, body = TeamPositions))
)]
async fn list_team_positions(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<TeamPositions>> {
    actor.require_manager_or_admin()?;
    let mut connection = state.pool.acquire().await?;
    let user_ids = list_visible_user_ids(&mut connection, &actor).await?;
    let now = state.clock.now();
    let positions = list_positions(&mut connection, actor.company_id, &user_ids, now).await?;
    Ok(Json(TeamPositions { positions }))
}

/// The caller applies visibility to `user_ids`.
pub async fn list_positions(
    connection: &mut PgConnection,
    company_id: Uuid,
    user_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<TeamPosition>> {
    sqlx::query_as!(
        TeamPosition,
        r#"SELECT day.user_id AS "user_id!", day.id AS "work_day_id!", day.date AS "date!",
                  day.start_at AS "start_at!", day.auto_end_at AS "auto_end_at!",
                  point.lat AS "lat!", point.lng AS "lng!", point.accuracy_m AS "accuracy_m!",
                  point.mocked AS "mocked!", point.recorded_at AS "recorded_at!",
                  point.received_at AS "received_at!",
                  (SELECT count(*) FROM visits WHERE work_day_id = day.id) AS "visit_count!",
                  (SELECT client_id FROM visits WHERE work_day_id = day.id AND status = 'open')
                      AS "open_visit_client_id?"
           FROM work_days AS day
           CROSS JOIN LATERAL (
               SELECT * FROM location_points
               WHERE work_day_id = day.id
               ORDER BY least(recorded_at, received_at) DESC, recorded_at DESC
               LIMIT 1
           ) AS point
           WHERE day.company_id = $1 AND day.user_id = ANY($2)
             AND day.status = 'onDuty' AND day.auto_end_at > $3
           ORDER BY day.user_id"#,
        company_id,
        user_ids,
        now,
    )
    .fetch_all(connection)
    .await
}
