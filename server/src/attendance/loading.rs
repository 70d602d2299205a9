use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::calendar::{CalendarSchedule, WorkCalendar};
use super::day::{AttendanceDay, AttendanceLeave};
use super::user_records::{StoredWorkDay, UserRecords};
use crate::error::ApiResult;
use crate::leave_requests::{LeaveStatus, LeaveType};
use crate::work_window::WorkHours;

pub struct AttendanceQuery<'a> {
    pub company_id: Uuid,
    /// The caller applies visibility.
    pub user_ids: &'a [Uuid],
    pub from: NaiveDate,
    /// Inclusive.
    pub to: NaiveDate,
    pub now: DateTime<Utc>,
}

/// Holds stored records only. Days are derived on demand, so a long range costs little memory.
pub struct Attendance {
    pub calendar: WorkCalendar,
    /// Ordered by name.
    pub users: Vec<UserRecords>,
}

impl Attendance {
    /// Yields the days of each user in turn.
    pub fn derive_days(&self) -> impl Iterator<Item = AttendanceDay> {
        let users = self.users.iter();
        users.flat_map(|user| user.derive_days(&self.calendar))
    }
}

/// Runs five queries for any number of users and dates. `connection` should be in a snapshot.
pub async fn load_attendance(
    connection: &mut PgConnection,
    query: &AttendanceQuery<'_>,
) -> ApiResult<Attendance> {
    let calendar = load_calendar(connection, query).await?;
    let mut work_days_by_user = load_work_days(connection, query).await?;
    let mut leave_by_user = load_leave_requests(connection, query).await?;
    let users = sqlx::query!(
        "SELECT id, joined_on, left_on, attendance_required
         FROM users
         WHERE company_id = $1 AND id = ANY($2)
         ORDER BY name, id",
        query.company_id,
        query.user_ids,
    )
    .map(|user| UserRecords {
        user_id: user.id,
        joined_on: user.joined_on,
        left_on: user.left_on,
        attendance_required: user.attendance_required,
        work_days: work_days_by_user.remove(&user.id).unwrap_or_default(),
        leave_requests: leave_by_user.remove(&user.id).unwrap_or_default(),
    })
    .fetch_all(connection)
    .await?;
    Ok(Attendance { calendar, users })
}

/// Ignores `query.user_ids`.
pub async fn load_calendar(
    connection: &mut PgConnection,
    query: &AttendanceQuery<'_>,
) -> ApiResult<WorkCalendar> {
    let schedules = load_schedules(connection, query.company_id).await?;
    let holiday_dates = sqlx::query_scalar!(
        "SELECT date FROM holidays WHERE company_id = $1 AND date BETWEEN $2 AND $3",
        query.company_id,
        query.from,
        query.to,
    )
    .fetch_all(connection)
    .await?;
    WorkCalendar::new(schedules, &holiday_dates, query.from..=query.to, query.now)
}

async fn load_schedules(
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

async fn load_work_days(
    connection: &mut PgConnection,
    query: &AttendanceQuery<'_>,
) -> sqlx::Result<HashMap<Uuid, HashMap<NaiveDate, StoredWorkDay>>> {
    let work_days = sqlx::query_as!(
        StoredWorkDay,
        r#"SELECT user_id, date, work_schedule_id, status AS "status: _", start_at, end_at,
                  auto_end_at
           FROM work_days
           WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4"#,
        query.company_id,
        query.user_ids,
        query.from,
        query.to,
    )
    .map(|work_day| (work_day.user_id, (work_day.date, work_day)))
    .fetch_all(connection)
    .await?;
    Ok(work_days.into_iter().into_grouping_map().collect())
}

async fn load_leave_requests(
    connection: &mut PgConnection,
    query: &AttendanceQuery<'_>,
) -> sqlx::Result<HashMap<Uuid, Vec<AttendanceLeave>>> {
    let requests = sqlx::query!(
        r#"SELECT id, user_id, leave_type AS "leave_type: LeaveType",
                  status AS "status: LeaveStatus", from_date, to_date
           FROM leave_requests
           WHERE company_id = $1 AND user_id = ANY($2) AND to_date >= $3 AND from_date <= $4
             AND status IN ('pending', 'approved')"#,
        query.company_id,
        query.user_ids,
        query.from,
        query.to,
    )
    .map(|row| {
        let leave = AttendanceLeave {
            id: row.id,
            leave_type: row.leave_type,
            status: row.status,
            from_date: row.from_date,
            to_date: row.to_date,
        };
        (row.user_id, leave)
    })
    .fetch_all(connection)
    .await?;
    Ok(requests.into_iter().into_group_map())
}
