use calamine::Data;

use super::start_app_after_shift;
use crate::support::*;

const WEEK_RANGE: &str = "from=2027-03-08&to=2027-03-13";

/// Monday is approved leave, Tuesday pending leave, Wednesday 09:30–17:00 and Thursday auto-ended.
async fn record_week(app: &TestApp, team: &Team) {
    let leave_id = app
        .request_leave(&team.employee, "2027-03-08", "2027-03-08")
        .await;
    app.approve_leave(&team.manager, leave_id).await;
    app.request_leave(&team.employee, "2027-03-09", "2027-03-09")
        .await;
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:30").await;
    app.end_work_day(&team.employee, work_day_id, "03-10 17:00")
        .await;
    app.start_work_day(&team.employee, "03-11 09:00").await;
    app.set_time("03-14 09:00");
}

#[sqlx::test(migrations = false)]
async fn has_each_days_status_and_payroll_totals(pool: PgPool) {
    let (app, team, _) = start_app_after_shift(pool).await;
    record_week(&app, &team).await;

    let rows = app
        .export_csv(&team.employee, "attendance", WEEK_RANGE)
        .await;

    assert_eq!(
        rows,
        [json!({
            "Employee": "Employee",
            "Email": team.employee.email,
            "Days present": "2",
            "Late starts": "1",
            "Days absent": "2",
            "Leave days": "1",
            "Pending leave days": "1",
            "Confirmed hours": "7.50",
            "Auto-ended hours": "8.50",
            "2027-03-08": "Leave",
            "2027-03-09": "Absent, leave pending",
            "2027-03-10": "Present",
            "2027-03-11": "Present",
            "2027-03-12": "Absent",
            "2027-03-13": "Day off",
        })]
    );
}

#[sqlx::test(migrations = false)]
async fn second_sheet_has_each_days_hours(pool: PgPool) {
    let (app, team, _) = start_app_after_shift(pool).await;
    record_week(&app, &team).await;

    let response = app
        .get(&team.employee, &format!("/exports/attendance?{WEEK_RANGE}"))
        .await;

    let rows = read_xlsx_rows(&response, 1);
    assert_eq!(rows[0][8..], ["Confirmed hours", "Auto-ended hours"]);
    assert_eq!(rows[3][8..], [Data::Float(7.5), Data::Float(0.0)]);
    assert_eq!(rows[4][8..], [Data::Float(0.0), Data::Float(8.5)]);
}

#[sqlx::test(migrations = false)]
async fn omits_users_outside_their_employment(pool: PgPool) {
    let (app, team, _) = start_app_after_shift(pool).await;

    let rows = app
        .export_csv(&team.admin, "attendance", "from=2026-12-01&to=2026-12-31")
        .await;

    assert_eq!(rows.len(), 0);
}
