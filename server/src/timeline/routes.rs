use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::events::{EventQuery, TimelineEvent, list_events};
use super::period::load_period;
use super::track::{AnalyzedTrack, TimelinePoint, load_analyzed_track};
use super::views::{TimelineView, list_views, record_view};
use crate::auth::Actor;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::track_analysis::{TimeRange, TrackSummary};
use crate::validation::validate_date;
use crate::visibility::require_visible;
use crate::visit_plans::{PlannedVisit, list_planned_visits};
use crate::work_days::{WorkDay, derive_work_day_id, find_work_day};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct TimelineFilter {
    /// A company date. An overnight shift is dated by its start.
    date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Timeline {
    #[schema(required)]
    work_day: Option<WorkDay>,
    /// The instants that `events` cover; `endAt` is exclusive.
    period: TimeRange,
    points: Vec<TimelinePoint>,
    events: Vec<TimelineEvent>,
    /// The visit plan that applied on this date, in its order.
    planned_visits: Vec<PlannedVisit>,
    summary: TrackSummary,
}

#[derive(Serialize, ToSchema)]
struct TimelineViews {
    views: Vec<TimelineView>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_timeline))
        .routes(routes!(list_timeline_views))
}

/// Returns the same timeline to the user and to their supervisors, and logs a supervisor's view.
#[utoipa::path(
    get,
    path = "/users/{id}/timeline",
    tag = "timeline",
    params(("id" = Uuid, Path), TimelineFilter),
    responses((status = OK, body = Timeline)),
)]
async fn get_timeline(
    State(state): State<AppState>,
    actor: Actor,
    Path(user_id): Path<Uuid>,
    Query(filter): Query<TimelineFilter>,
) -> ApiResult<Json<Timeline>> {
    let date = validate_date("date", filter.date)?;
    authorize_view(&state, &actor, user_id, date).await?;

    let now = state.clock.now();
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let timeline = load_timeline(&mut snapshot, actor.company_id, user_id, date, now).await?;
    Ok(Json(timeline))
}

/// Lists the latest 200 times that someone else opened the caller's timeline, latest first.
#[utoipa::path(
    get,
    path = "/me/timeline-views",
    tag = "timeline",
    responses((status = OK, body = TimelineViews)),
)]
async fn list_timeline_views(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<TimelineViews>> {
    let mut connection = state.pool.acquire().await?;
    let views = list_views(&mut connection, actor.user_id).await?;
    Ok(Json(TimelineViews { views }))
}

/// A supervisor gets a timeline only after their view is logged.
async fn authorize_view(
    state: &AppState,
    actor: &Actor,
    user_id: Uuid,
    date: NaiveDate,
) -> ApiResult<()> {
    let mut connection = state.pool.acquire().await?;
    let access = require_visible(&mut connection, actor, user_id, "id").await?;
    if !access.is_owner {
        record_view(&mut connection, actor, user_id, date, state.clock.now()).await?;
    }
    Ok(())
}

async fn load_timeline(
    snapshot: &mut PgConnection,
    company_id: Uuid,
    user_id: Uuid,
    date: NaiveDate,
    now: DateTime<Utc>,
) -> ApiResult<Timeline> {
    let period = load_period(snapshot, company_id, user_id, date).await?;
    let work_day = find_work_day(snapshot, derive_work_day_id(user_id, date)).await?;
    let track = match &work_day {
        Some(work_day) => load_analyzed_track(snapshot, work_day, now).await?,
        None => AnalyzedTrack::default(),
    };
    let query = EventQuery {
        company_id,
        user_id,
        period,
    };
    let events = list_events(snapshot, &query, work_day.as_ref(), track.visits).await?;
    let planned_visits = list_planned_visits(snapshot, company_id, user_id, date).await?;
    Ok(Timeline {
        work_day,
        period,
        points: track.points,
        events,
        planned_visits,
        summary: track.summary,
    })
}
