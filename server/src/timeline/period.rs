//! Which instants belong to a date's timeline. The app has the same rule, and
//! `test-vectors/timelinePeriod.json` checks both.

use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::company_calendar::{get_date_start, load_schedules};
use crate::error::ApiResult;
use crate::track_analysis::TimeRange;

/// A period starts at midnight, unless that would split the previous date's duty or its own.
pub fn get_period_start(
    midnight: DateTime<Utc>,
    previous_duty_end: Option<DateTime<Utc>>,
    duty_start: Option<DateTime<Utc>>,
) -> DateTime<Utc> {
    let start = previous_duty_end.map_or(midnight, |end| {
        midnight.max(end + TimeDelta::milliseconds(1))
    });
    duty_start.map_or(start, |duty_start| start.min(duty_start))
}

/// The result's `end_at` is exclusive: it is the start of the next date's period.
pub async fn load_period(
    connection: &mut PgConnection,
    company_id: Uuid,
    user_id: Uuid,
    date: NaiveDate,
) -> ApiResult<TimeRange> {
    let schedules = load_schedules(connection, company_id).await?;
    let work_days = sqlx::query!(
        r#"SELECT date, start_at, coalesce(end_at, auto_end_at) AS "end_at!"
           FROM work_days WHERE user_id = $1 AND date BETWEEN $2::date - 1 AND $2::date + 1"#,
        user_id,
        date,
    )
    .fetch_all(connection)
    .await?;

    let find_work_day = |date| work_days.iter().find(|work_day| work_day.date == date);
    let get_start = |date| -> ApiResult<_> {
        Ok(get_period_start(
            get_date_start(&schedules, date)?,
            find_work_day(date - Days::new(1)).map(|work_day| work_day.end_at),
            find_work_day(date).map(|work_day| work_day.start_at),
        ))
    };
    Ok(TimeRange::new(
        get_start(date)?,
        get_start(date + Days::new(1))?,
    ))
}
