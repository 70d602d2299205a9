use std::collections::HashMap;

use chrono::{DateTime, Utc};
use futures_util::stream;
use rust_decimal::{Decimal, RoundingStrategy};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::attendance::{
    AttendanceDay, AttendanceStatus, AttendanceTotals, UserRecords, WorkCalendar, calculate_totals,
    load_attendance,
};
use crate::error::ApiResult;
use crate::exports::column;
use crate::exports::export_file::ExportFile;
use crate::exports::labels::{DATE, EMAIL, EMPLOYEE, Label, STATUS};
use crate::exports::value::Amount;
use crate::leave_requests::{LeaveStatus, LeaveType};
use crate::report_scope::ReportScope;

const MS_PER_HOUR: i64 = 3_600_000;

type Column = column::Column<Period>;

#[derive(Clone)]
struct Employee {
    name: String,
    email: Option<String>,
}

/// One employee's days: the whole range on the first sheet, and a single day on the second.
struct Period {
    employee: Employee,
    days: Vec<AttendanceDay>,
    totals: AttendanceTotals,
}

pub async fn write_attendance(
    connection: &mut PgConnection,
    scope: &ReportScope,
    now: DateTime<Utc>,
    file: &ExportFile,
) -> ApiResult<()> {
    let attendance = load_attendance(connection, scope, now).await?;
    let employees = load_employees(connection, &scope.user_ids).await?;
    let calendar = &attendance.calendar;
    let users = attendance
        .users
        .iter()
        .filter(|user| has_attendance(user, calendar));
    let create_period = |user_id: Uuid, days: Vec<AttendanceDay>| {
        Ok(Period {
            employee: employees[&user_id].clone(),
            totals: calculate_totals(days.iter().copied()),
            days,
        })
    };

    let periods = users
        .clone()
        .map(|user| create_period(user.user_id, user.derive_days(calendar).collect()));
    let sheet_name = Label("Attendance", "Asistencia");
    file.write_sheet(
        sheet_name,
        list_range_columns(calendar),
        stream::iter(periods),
    )
    .await?;

    if file.supports_multiple_sheets() {
        let periods = users
            .flat_map(|user| user.derive_days(calendar))
            .filter(|day| get_status_label(day).is_some())
            .map(|day| create_period(day.user_id, vec![day]));
        file.write_sheet(
            Label("Days", "Días"),
            list_day_columns(),
            stream::iter(periods),
        )
        .await?;
    }
    Ok(())
}

async fn load_employees(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Employee>> {
    let employees = sqlx::query!(
        "SELECT id, name, email FROM users WHERE id = ANY($1)",
        user_ids
    )
    .map(|user| {
        (
            user.id,
            Employee {
                name: user.name,
                email: user.email,
            },
        )
    })
    .fetch_all(connection)
    .await?;
    Ok(employees.into_iter().collect())
}

fn has_attendance(user: &UserRecords, calendar: &WorkCalendar) -> bool {
    user.derive_days(calendar).any(|day| {
        day.work_day.is_some() || day.leave.is_some() || user.is_attendance_required_on(day.date)
    })
}

fn list_range_columns(calendar: &WorkCalendar) -> Vec<Column> {
    let mut columns = list_employee_columns();
    columns.extend([
        Column::new(Label("Days present", "Días trabajados"), |period| {
            period.totals.present_count
        }),
        Column::new(Label("Late starts", "Retrasos"), |period| {
            period.totals.late_count
        }),
        Column::new(Label("Days absent", "Faltas"), |period| {
            period.totals.absent_count
        }),
        Column::new(Label("Leave days", "Días de permiso"), |period| {
            period.totals.leave_count
        }),
        Column::new(
            Label("Pending leave days", "Días de permiso pendiente"),
            |period| period.totals.pending_leave_count,
        ),
    ]);
    columns.extend(list_hour_columns());
    for (index, calendar_date) in calendar.dates.iter().enumerate() {
        columns.push(Column::new(calendar_date.date, move |period| {
            get_status_label(&period.days[index])
        }));
    }
    columns
}

fn list_day_columns() -> Vec<Column> {
    let mut columns = list_employee_columns();
    columns.extend([
        Column::new(DATE, |period| period.days[0].date),
        Column::new(STATUS, |period| get_status_label(&period.days[0])),
        Column::new(Label("Leave type", "Tipo de permiso"), |period| {
            Some(get_leave_label(period.days[0].leave?.leave_type))
        }),
        Column::new(Label("Start", "Inicio"), |period| {
            Some(period.days[0].work_day?.start_at)
        }),
        Column::new(Label("End", "Fin"), |period| {
            period.days[0].work_day?.end_at
        }),
        Column::new(Label("Late start", "Retraso"), |period| {
            Some(period.days[0].work_day?.is_late)
        }),
    ]);
    columns.extend(list_hour_columns());
    columns
}

fn list_employee_columns() -> Vec<Column> {
    vec![
        Column::new_wide(EMPLOYEE, |period| period.employee.name.clone()),
        Column::new_wide(EMAIL, |period| period.employee.email.clone()),
    ]
}

fn list_hour_columns() -> Vec<Column> {
    vec![
        Column::new(Label("Confirmed hours", "Horas confirmadas"), |period| {
            convert_to_hours(period.totals.confirmed_duration_ms)
        }),
        Column::new(
            Label("Auto-ended hours", "Horas con cierre automático"),
            |period| convert_to_hours(period.totals.auto_ended_duration_ms),
        ),
    ]
}

fn convert_to_hours(duration_ms: i64) -> Amount {
    let hours = Decimal::from(duration_ms) / Decimal::from(MS_PER_HOUR);
    Amount(hours.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero))
}

fn get_status_label(day: &AttendanceDay) -> Option<Label> {
    let has_pending_leave = day
        .leave
        .is_some_and(|leave| leave.status == LeaveStatus::Pending);
    Some(match day.status {
        AttendanceStatus::Present => Label("Present", "Presente"),
        AttendanceStatus::Leave => Label("Leave", "Permiso"),
        AttendanceStatus::Holiday => Label("Holiday", "Festivo"),
        AttendanceStatus::DayOff => Label("Day off", "Día libre"),
        AttendanceStatus::Absent if has_pending_leave => {
            Label("Absent, leave pending", "Falta, permiso pendiente")
        }
        AttendanceStatus::Absent => Label("Absent", "Falta"),
        AttendanceStatus::None if has_pending_leave => Label("Leave pending", "Permiso pendiente"),
        AttendanceStatus::None => return None,
    })
}

fn get_leave_label(leave_type: LeaveType) -> Label {
    match leave_type {
        LeaveType::Casual => Label("Casual", "Personal"),
        LeaveType::Sick => Label("Sick", "Enfermedad"),
        LeaveType::Other => Label("Other", "Otro"),
    }
}
