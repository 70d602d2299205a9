use std::sync::Arc;

use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::{get, post, put};
use chrono::{DateTime, TimeDelta, Utc};
use fieldstride_server::auth::{SignIn, sign_in};
use fieldstride_server::error::ApiResult;
use fieldstride_server::extract::Json;
use fieldstride_server::jobs::run_due_jobs;
use fieldstride_server::mail::validate_email;
use fieldstride_server::state::AppState;
use fieldstride_server::work_days::auto_end_overdue_days;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use crate::clock::{ClockMode, SettableClock};
use crate::database;

#[derive(Clone)]
struct DevState {
    app: AppState,
    clock: Arc<SettableClock>,
}

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockOffset {
    offset_ms: i64,
}

#[derive(Deserialize)]
struct FrozenTime {
    time: DateTime<Utc>,
}

#[derive(Deserialize)]
struct SessionRequest {
    email: String,
}

pub fn create_router(state: &AppState, clock: Arc<SettableClock>) -> Router {
    Router::new()
        .route("/clock", get(get_clock).put(set_clock))
        .route("/clock/frozen", put(freeze_clock))
        .route("/database", get(describe_database))
        .route("/database/seed-mark", put(mark_as_seeded))
        .route("/sessions", post(create_session))
        .with_state(DevState {
            app: state.clone(),
            clock,
        })
}

async fn get_clock(State(state): State<DevState>) -> Json<ClockOffset> {
    Json(ClockOffset {
        offset_ms: state.clock.get_offset().num_milliseconds(),
    })
}

async fn set_clock(State(state): State<DevState>, Json(body): Json<ClockOffset>) -> StatusCode {
    let offset = TimeDelta::milliseconds(body.offset_ms);
    state.clock.set_mode(ClockMode::Offset(offset));
    run_due_jobs(&state.app).await;
    StatusCode::NO_CONTENT
}

/// Runs the one job that changes a phone's records, so that they depend on `time` alone.
async fn freeze_clock(
    State(state): State<DevState>,
    Json(FrozenTime { time }): Json<FrozenTime>,
) -> ApiResult<StatusCode> {
    state.clock.set_mode(ClockMode::Frozen(time));
    auto_end_overdue_days(&state.app).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn describe_database(State(state): State<DevState>) -> ApiResult<Json<Value>> {
    let has_company = database::has_company(&mut *state.app.pool.acquire().await?).await?;
    Ok(Json(json!({"hasCompany": has_company})))
}

async fn mark_as_seeded(State(state): State<DevState>) -> ApiResult<StatusCode> {
    database::mark_as_seeded(&mut *state.app.pool.acquire().await?).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Answers like `POST /auth/verify`, without a code or a rate limit.
async fn create_session(
    State(state): State<DevState>,
    Json(body): Json<SessionRequest>,
) -> ApiResult<Json<SignIn>> {
    Ok(Json(
        sign_in(&state.app, &validate_email(&body.email)?).await?,
    ))
}
