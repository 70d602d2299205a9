use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{PointSource, Position};
use crate::auth::{Actor, require_active_account};
use crate::error::{ApiError, ApiResult};
use crate::geo::Fix;
use crate::live::Event;
use crate::state::AppState;
use crate::validation::{MAX_NAME_LENGTH, validate_event_time, validate_text};

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum LocationPointCommand {
    Create(CreateLocationPoint),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateLocationPoint {
    id: Uuid,
    pub work_day_id: Uuid,
    device_id: String,
    lat: f64,
    lng: f64,
    accuracy_m: f64,
    recorded_at: DateTime<Utc>,
    mocked: Option<bool>,
    source: Option<PointSource>,
}

pub struct NewPoint {
    id: Uuid,
    device_id: String,
    fix: Fix,
    recorded_at: DateTime<Utc>,
    source: PointSource,
}

pub struct PointBatch {
    pub work_day_id: Uuid,
    pub points: Vec<NewPoint>,
}

pub struct PointInsertion {
    /// The day has ended, or a device other than the last point's tracks it.
    pub has_tracking_stopped: bool,
}

impl CreateLocationPoint {
    pub fn validate(&self, now: DateTime<Utc>) -> ApiResult<NewPoint> {
        Ok(NewPoint {
            id: self.id,
            device_id: validate_text("deviceId", &self.device_id, MAX_NAME_LENGTH)?,
            fix: Fix::validate("lat", self.lat, self.lng, self.accuracy_m, self.mocked)?,
            recorded_at: validate_event_time("recordedAt", self.recorded_at, now)?,
            source: self.source.unwrap_or_default(),
        })
    }
}

impl PointBatch {
    /// Stores the points in one statement and publishes the newest. It silently drops a repeated
    /// id, a point outside the day, and one from a phone that no longer tracks.
    ///
    /// `FOR SHARE` waits for a concurrent end, transfer or erasure and then reads its result, so
    /// the company lock is not needed.
    pub async fn insert(&self, state: &AppState, actor: &Actor) -> ApiResult<PointInsertion> {
        let received_at = state.clock.now();
        let result = sqlx::query!(
            r#"WITH day AS (
                   SELECT status, start_at, coalesce(end_at, auto_end_at) AS end_bound,
                          tracking_device_id, tracking_transferred_at, active, erased_at
                   FROM work_days JOIN users ON users.id = work_days.user_id
                   WHERE work_days.id = $1 AND users.id = $2
                   FOR SHARE OF work_days, users
               ), inserted AS (
                   INSERT INTO location_points (work_day_id, received_at, id, lat, lng, accuracy_m,
                                                mocked, recorded_at, source, device_id)
                   SELECT $1, $3, point.*
                   FROM day, (
                       -- In FROM, unnest would first copy each array into a tuple store.
                       SELECT unnest($4::uuid[]), unnest($5::float8[]), unnest($6::float8[]),
                              unnest($7::float8[]), unnest($8::bool[]), unnest($9::timestamptz[]),
                              unnest($10::point_source[]), unnest($11::text[])
                   ) AS point (id, lat, lng, accuracy_m, mocked, recorded_at, source, device_id)
                   WHERE day.active
                     AND point.recorded_at BETWEEN day.start_at AND day.end_bound
                     AND (point.device_id = day.tracking_device_id
                          OR point.recorded_at <= coalesce(day.tracking_transferred_at, 'infinity'))
                   ON CONFLICT (id) DO NOTHING
                   RETURNING id, recorded_at
               ), summary_refresh AS (
                   INSERT INTO track_summary_queue (work_day_id)
                   SELECT $1 FROM day WHERE day.status <> 'onDuty'
               )
               SELECT active AS "active!", erased_at AS "erased_at?",
                      status <> 'onDuty' OR tracking_device_id <> $11[cardinality($11)]
                          AS "has_tracking_stopped!",
                      (SELECT id FROM inserted ORDER BY recorded_at DESC LIMIT 1) AS "newest_id?"
               FROM day"#,
            self.work_day_id,
            actor.user_id,
            received_at,
            &self.collect_column(|point| point.id),
            &self.collect_column(|point| point.fix.coordinate.lat),
            &self.collect_column(|point| point.fix.coordinate.lng),
            &self.collect_column(|point| point.fix.accuracy_m),
            &self.collect_column(|point| point.fix.mocked),
            &self.collect_column(|point| point.recorded_at),
            self.collect_column(|point| point.source) as Vec<PointSource>,
            &self.collect_column(|point| point.device_id.clone()),
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::NotFound("workDayId"))?;
        require_active_account(result.active, result.erased_at)?;

        if let Some(point) = self
            .points
            .iter()
            .find(|point| Some(point.id) == result.newest_id)
        {
            let position = Position::new(
                actor.user_id,
                self.work_day_id,
                point.fix,
                point.recorded_at,
                received_at,
            );
            state
                .events
                .publish(actor.company_id, Event::Position(position));
        }
        Ok(PointInsertion {
            has_tracking_stopped: result.has_tracking_stopped,
        })
    }

    fn collect_column<T>(&self, get_value: impl Fn(&NewPoint) -> T) -> Vec<T> {
        self.points.iter().map(get_value).collect()
    }
}
