use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::PgPool;
use uuid::Uuid;

use super::{PointSource, Position};
use crate::auth::{Actor, require_active_account};
use crate::error::{ApiError, ApiResult};
use crate::geo::Fix;
use crate::live::Event;
use crate::state::AppState;

pub struct NewPoint {
    pub(super) id: Uuid,
    pub(super) device_id: String,
    pub(super) fix: Fix,
    pub(super) recorded_at: DateTime<Utc>,
    pub(super) source: PointSource,
}

/// Points of one work day, with distinct ids.
pub struct PointBatch {
    work_day_id: Uuid,
    points: Vec<NewPoint>,
}

pub struct PointInsertion {
    /// The day has ended, or a device other than the last point's tracks it.
    pub has_tracking_stopped: bool,
    active: bool,
    erased_at: Option<DateTime<Utc>>,
    newest_id: Option<Uuid>,
}

impl PointBatch {
    pub fn new(work_day_id: Uuid, points: Vec<NewPoint>) -> Self {
        let points = points.into_iter().unique_by(|point| point.id).collect();
        Self {
            work_day_id,
            points,
        }
    }

    /// Stores the points and publishes the newest. It silently drops a stored id, a point outside
    /// the day, and one from a phone that no longer tracks.
    pub async fn insert(&self, state: &AppState, actor: &Actor) -> ApiResult<PointInsertion> {
        let received_at = state.clock.now();
        let insertion = loop {
            match self.insert_rows(&state.pool, actor, received_at).await {
                // A concurrent request has stored one of the ids, which the next attempt skips.
                Err(sqlx::Error::Database(error))
                    if error.constraint() == Some("location_points_pkey") =>
                {
                    continue;
                }
                result => break result?.ok_or(ApiError::NotFound("workDayId"))?,
            }
        };
        require_active_account(insertion.active, insertion.erased_at)?;

        let is_newest = |point: &&NewPoint| Some(point.id) == insertion.newest_id;
        if let Some(point) = self.points.iter().find(is_newest) {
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
        Ok(insertion)
    }

    /// `FOR SHARE` waits for a concurrent end, transfer or erasure and then reads its result, so
    /// the company lock is not needed.
    async fn insert_rows(
        &self,
        pool: &PgPool,
        actor: &Actor,
        received_at: DateTime<Utc>,
    ) -> sqlx::Result<Option<PointInsertion>> {
        sqlx::query_as!(
            PointInsertion,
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
                     -- ON CONFLICT would cost more per row. `SELECT $4` hides the array's length,
                     -- for which PostgreSQL would otherwise plan each request again.
                     AND point.id <> ALL(ARRAY(
                         SELECT id FROM location_points WHERE id = ANY((SELECT $4)::uuid[])))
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
        .fetch_optional(pool)
        .await
    }

    fn collect_column<T>(&self, get_value: impl Fn(&NewPoint) -> T) -> Vec<T> {
        self.points.iter().map(get_value).collect()
    }
}
