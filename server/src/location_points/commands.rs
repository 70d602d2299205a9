use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{NewPoint, PointSource};
use crate::error::ApiResult;
use crate::geo::Fix;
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

/// `[id, workDayId, deviceId, lat, lng, accuracyM, recordedAt]`: short for the item that creates
/// this point and has its id.
#[derive(Deserialize, ToSchema)]
pub struct PointTuple((Uuid, Uuid, String, f64, f64, f64, DateTime<Utc>));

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

impl From<PointTuple> for LocationPointCommand {
    fn from(PointTuple(fields): PointTuple) -> Self {
        let (id, work_day_id, device_id, lat, lng, accuracy_m, recorded_at) = fields;
        Self::Create(CreateLocationPoint {
            id,
            work_day_id,
            device_id,
            lat,
            lng,
            accuracy_m,
            recorded_at,
            mocked: None,
            source: None,
        })
    }
}
