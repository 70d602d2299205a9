use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::calendar::WorkCalendar;
use super::day::{AttendanceDay, AttendanceLeave};
use super::user_records::{StoredWorkDay, UserRecords};
use crate::company_calendar::load_schedules;
use crate::error::ApiResult;
use crate::leave_requests::{LeaveStatus, LeaveType};
use crate::report_scope::ReportScope;
use crate::users::InactivePeriod;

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
    scope: &ReportScope,
    now: DateTime<Utc>,
) -> ApiResult<Attendance> {
    let calendar = load_calendar(connection, scope, now).await?;
    let mut work_days_by_user = load_work_days(connection, scope).await?;
    let mut leave_by_user = load_leave_requests(connection, scope).await?;
    let users = sqlx::query!(
        r#"SELECT id, joined_on, left_on, attendance_required,
                  inactive_periods AS "inactive_periods: Json<Vec<InactivePeriod>>"
           FROM users
           WHERE company_id = $1 AND id = ANY($2)
           ORDER BY name, id"#,
        scope.company_id,
        &scope.user_ids,
    )
    .map(|user| UserRecords {
        user_id: user.id,
        joined_on: user.joined_on,
        left_on: user.left_on,
        inactive_periods: user.inactive_periods.0,
        attendance_required: user.attendance_required,
        work_days: work_days_by_user.remove(&user.id).unwrap_or_default(),
        leave_requests: leave_by_user.remove(&user.id).unwrap_or_default(),
    })
    .fetch_all(connection)
    .await?;
    Ok(Attendance { calendar, users })
}

async fn load_calendar(
    connection: &mut PgConnection,
    scope: &ReportScope,
    now: DateTime<Utc>,
) -> ApiResult<WorkCalendar> {
    let schedules = load_schedules(connection, scope.company_id).await?;
    let holiday_dates = sqlx::query_scalar!(
        "SELECT date FROM holidays WHERE company_id = $1 AND date BETWEEN $2 AND $3",
        scope.company_id,
        scope.from,
        scope.to,
    )
    .fetch_all(connection)
    .await?;
    WorkCalendar::new(schedules, &holiday_dates, scope.from..=scope.to, now)
}

async fn load_work_days(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<HashMap<Uuid, HashMap<NaiveDate, StoredWorkDay>>> {
    let work_days = sqlx::query_as!(
        StoredWorkDay,
        r#"SELECT user_id, date, work_schedule_id, status AS "status: _", start_at, end_at,
                  auto_end_at
           FROM work_days
           WHERE company_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
    )
    .map(|work_day| (work_day.user_id, (work_day.date, work_day)))
    .fetch_all(connection)
    .await?;
    Ok(work_days.into_iter().into_grouping_map().collect())
}

async fn load_leave_requests(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<HashMap<Uuid, Vec<AttendanceLeave>>> {
    let requests = sqlx::query!(
        r#"SELECT id, user_id, leave_type AS "leave_type: LeaveType",
                  status AS "status: LeaveStatus", from_date, to_date
           FROM leave_requests
           WHERE company_id = $1 AND user_id = ANY($2) AND to_date >= $3 AND from_date <= $4
             AND status IN ('pending', 'approved')"#,
        scope.company_id,
        &scope.user_ids,
        scope.from,
        scope.to,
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
