//! A company's dates, each in the time zone of the schedule that the company had then.

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::work_window::WorkHours;

pub struct CalendarSchedule {
    pub id: Uuid,
    pub hours: WorkHours,
    /// ISO weekdays: 1 is Monday.
    pub working_days: Vec<i16>,
    pub effective_from: DateTime<Utc>,
}

/// Returns the schedules oldest first.
pub async fn load_schedules(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> ApiResult<Vec<CalendarSchedule>> {
    let rows = sqlx::query!(
        "SELECT id, work_start, work_end, time_zone, working_days, effective_from
         FROM work_schedules
         WHERE company_id = $1
         ORDER BY version",
        company_id,
    )
    .fetch_all(connection)
    .await?;

    let schedules = rows.into_iter().map(|row| {
        Ok(CalendarSchedule {
            id: row.id,
            hours: WorkHours::new(row.work_start, row.work_end, &row.time_zone)?,
            working_days: row.working_days,
            effective_from: row.effective_from,
        })
    });
    schedules.collect()
}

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

/// Returns the instant at which [`get_company_date`] reaches `date`. `schedules` are oldest first.
/// The app has the same rule, and `test-vectors/dateStart.json` checks both.
pub fn get_date_start(schedules: &[CalendarSchedule], date: NaiveDate) -> ApiResult<DateTime<Utc>> {
    let (first, successors) = schedules
        .split_first()
        .context("schedules must not be empty")?;
    let mut start_at = first.hours.get_midnight(date);
    for schedule in successors {
        if schedule.effective_from <= start_at {
            start_at = schedule
                .effective_from
                .max(schedule.hours.get_midnight(date));
        }
    }
    Ok(start_at)
}
