use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::work_window::WorkHours;

/// Returns the hours in effect at `instant`. The first schedule also covers all earlier instants.
pub async fn get_work_hours(
    connection: &mut PgConnection,
    company_id: Uuid,
    instant: DateTime<Utc>,
) -> ApiResult<WorkHours> {
    let schedule = sqlx::query!(
        "SELECT work_start, work_end, time_zone
         FROM work_schedules
         WHERE company_id = $1
           AND effective_from <= greatest(
               $2, (SELECT min(effective_from) FROM work_schedules WHERE company_id = $1))
         ORDER BY version DESC
         LIMIT 1",
        company_id,
        instant,
    )
    .fetch_one(connection)
    .await?;
    WorkHours::new(schedule.work_start, schedule.work_end, &schedule.time_zone)
}

/// Returns the calendar date of `instant` in the zone that the company had then.
pub async fn get_company_date(
    connection: &mut PgConnection,
    company_id: Uuid,
    instant: DateTime<Utc>,
) -> ApiResult<NaiveDate> {
    let hours = get_work_hours(connection, company_id, instant).await?;
    Ok(hours.get_date(instant))
}
