use std::sync::Arc;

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

/// A request's points of one work day, with distinct ids.
pub struct PointBatch {
    pub(super) actor: Actor,
    pub(super) work_day_id: Uuid,
    pub(super) received_at: DateTime<Utc>,
    pub(super) points: Vec<NewPoint>,
}

pub struct PointBatchResult {
    /// The day has ended, or a device other than the last point's tracks it.
    pub has_tracking_stopped: bool,
}

impl PointBatch {
    pub fn new(
        actor: Actor,
        work_day_id: Uuid,
        received_at: DateTime<Utc>,
        points: Vec<NewPoint>,
    ) -> Self {
        Self {
            actor,
            work_day_id,
            received_at,
            points: points.into_iter().unique_by(|point| point.id).collect(),
        }
    }

    /// Stores the points and publishes the newest. It silently drops a stored id, a point outside
    /// the day, and one from a phone that no longer tracks.
    pub async fn insert(self, state: &AppState) -> ApiResult<PointBatchResult> {
        let batch = Arc::new(self);
        let insertion = loop {
            match state.point_insert.submit_input(batch.clone()).await? {
                Some(insertion) => break insertion,
                None => batch.wait_until_unlocked(&state.pool).await?,
            }
        };
        require_active_account(insertion.active, insertion.erased_at)?;

        if let Some(position) = insertion.newest_id.and_then(|id| batch.find_position(id)) {
            let event = Event::Position(position);
            state.events.publish(batch.actor.company_id, event);
        }
        let last_device_id = batch.points.last().map(|point| &point.device_id);
        Ok(PointBatchResult {
            has_tracking_stopped: !insertion.is_on_duty
                || last_device_id != Some(&insertion.tracking_device_id),
        })
    }

    /// Waits for any transaction that is changing the day or the user. Fails if the user has no
    /// such day.
    async fn wait_until_unlocked(&self, pool: &PgPool) -> ApiResult<()> {
        sqlx::query!(
            "SELECT work_days.id FROM work_days JOIN users ON users.id = work_days.user_id
             WHERE work_days.id = $1 AND users.id = $2
             FOR SHARE",
            self.work_day_id,
            self.actor.user_id,
        )
        .fetch_optional(pool)
        .await?
        .ok_or(ApiError::NotFound("workDayId"))?;
        Ok(())
    }

    fn find_position(&self, point_id: Uuid) -> Option<Position> {
        let point = self.points.iter().find(|point| point.id == point_id)?;
        Some(Position::new(
            self.actor.user_id,
            self.work_day_id,
            point.fix,
            point.recorded_at,
            self.received_at,
        ))
    }
}
