use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "visit_status", rename_all = "camelCase")]
pub enum VisitStatus {
    Open,
    Closed,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visit {
    pub id: Uuid,
    pub user_id: Uuid,
    pub client_id: Uuid,
    pub work_day_id: Uuid,
    /// The work day's date.
    pub date: NaiveDate,
    pub check_in_at: DateTime<Utc>,
    /// The coordinates and the selfie are null after the owner's erasure.
    pub check_in_lat: Option<f64>,
    pub check_in_lng: Option<f64>,
    pub check_in_selfie_id: Option<Uuid>,
    /// `accuracyM` and `mocked` describe the check-in position.
    pub accuracy_m: f64,
    pub mocked: bool,
    /// From the check-in position to the pin that the client had then; null if it had none.
    pub distance_m: Option<i32>,
    pub away_from_client: bool,
    pub note: Option<String>,
    pub check_out_at: Option<DateTime<Utc>>,
    pub check_out_lat: Option<f64>,
    pub check_out_lng: Option<f64>,
    pub outcome_note: Option<String>,
    pub status: VisitStatus,
    /// When true, `checkOutAt` is only an upper bound and the duration is unknown.
    pub auto_closed: bool,
    /// The owner's own account, for their supervisors.
    pub explanation: Option<String>,
    pub explained_at: Option<DateTime<Utc>>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}
