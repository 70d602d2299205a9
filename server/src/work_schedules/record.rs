use chrono::{DateTime, NaiveTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::feed::FeedQuery;

const TIME_FORMAT: &str = "%H:%M";

serde_with::serde_conv!(
    pub HourMinute,
    NaiveTime,
    |time: &NaiveTime| time.format(TIME_FORMAT).to_string(),
    |text: String| NaiveTime::parse_from_str(&text, TIME_FORMAT)
        .map_err(|error| format!("workStart and workEnd must be HH:mm: {error}"))
);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkSchedule {
    pub id: Uuid,
    #[serde(with = "HourMinute")]
    #[schema(value_type = String, example = "09:00")]
    pub work_start: NaiveTime,
    #[serde(with = "HourMinute")]
    #[schema(value_type = String, example = "17:00")]
    pub work_end: NaiveTime,
    pub time_zone: String,
    /// ISO weekdays in ascending order: 1 is Monday.
    pub working_days: Vec<i16>,
    pub effective_from: DateTime<Utc>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

pub async fn list_changes(
    connection: &mut PgConnection,
    query: &FeedQuery,
) -> sqlx::Result<Vec<WorkSchedule>> {
    sqlx::query_as!(
        WorkSchedule,
        "SELECT id, work_start, work_end, time_zone, working_days, effective_from, version, updated_at
         FROM work_schedules WHERE company_id = $1 AND version > $2
         ORDER BY version LIMIT $3",
        query.actor.company_id,
        query.after_version,
        query.limit,
    )
    .fetch_all(connection)
    .await
}
