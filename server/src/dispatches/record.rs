use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "dispatch_status", rename_all = "camelCase")]
pub enum DispatchStatus {
    Planned,
    InProgress,
    Completed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "stop_state", rename_all = "camelCase")]
pub enum StopState {
    #[default]
    Pending,
    Arrived,
    Delivered,
    Skipped,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dispatch {
    pub id: Uuid,
    pub assignee_id: Uuid,
    pub created_by_id: Uuid,
    /// The planned date. Stops can be marked on other dates too.
    pub date: NaiveDate,
    pub note: Option<String>,
    pub status: DispatchStatus,
    /// In the order of `seq`.
    #[schema(value_type = Vec<DispatchStop>)]
    pub stops: Json<Vec<DispatchStop>>,
    pub created_at: DateTime<Utc>,
    /// The time of the earliest mark.
    pub started_at: Option<DateTime<Utc>>,
    /// The time of the latest mark, once every stop is delivered or skipped.
    pub completed_at: Option<DateTime<Utc>>,
    pub cancelled_at: Option<DateTime<Utc>>,
    pub cancelled_by_id: Option<Uuid>,
    pub cancel_reason: Option<String>,
    /// A stop changed while the dispatch was cancelled, which cleared the cancellation.
    pub worked_after_cancellation: bool,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

#[derive(Clone, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DispatchStop {
    /// The stop's number in the planned order, from 1.
    pub seq: i32,
    pub client_id: Uuid,
    pub state: StopState,
    /// Null for a stop that was delivered or skipped without an arrival.
    pub arrived_at: Option<DateTime<Utc>>,
    pub delivered_at: Option<DateTime<Utc>>,
    pub skipped_at: Option<DateTime<Utc>>,
    pub skip_reason: Option<String>,
    /// `lat` and `lng` are the first on-duty position among the stop's marks.
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    /// The time of the mark that carried the position.
    pub located_at: Option<DateTime<Utc>>,
    pub mocked: bool,
    /// From the position to the pin that the client had then.
    pub distance_m: Option<i32>,
}

impl DispatchStop {
    /// Returns the time of the delivery or the skip.
    pub fn get_closed_at(&self) -> Option<DateTime<Utc>> {
        self.delivered_at.or(self.skipped_at)
    }
}
