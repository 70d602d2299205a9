use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::geo::Fix;

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "point_source", rename_all = "camelCase")]
pub enum PointSource {
    #[default]
    Interval,
    Event,
}

/// A user's point on the team map. Of two positions, the latest has the greater
/// `min(recordedAt, receivedAt)`.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Position {
    pub user_id: Uuid,
    pub work_day_id: Uuid,
    pub lat: f64,
    pub lng: f64,
    pub accuracy_m: f64,
    pub mocked: bool,
    pub recorded_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
}

impl Position {
    pub(super) fn new(
        user_id: Uuid,
        work_day_id: Uuid,
        fix: Fix,
        recorded_at: DateTime<Utc>,
        received_at: DateTime<Utc>,
    ) -> Self {
        Self {
            user_id,
            work_day_id,
            lat: fix.coordinate.lat,
            lng: fix.coordinate.lng,
            accuracy_m: fix.accuracy_m,
            mocked: fix.mocked,
            recorded_at,
            received_at,
        }
    }
}
