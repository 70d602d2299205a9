use crate::support::*;

async fn list_days(app: &TestApp, user: &TestUser, query: &str) -> Vec<Value> {
    let body = app.get_json(user, &format!("/attendance?{query}")).await;
    parse_json(&body["days"])
}

async fn set_working_days(app: &TestApp, admin: &TestUser, working_days: &[u8]) {
    let payload = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "workStart": "09:00",
        "workEnd": "17:00",
        "timeZone": "UTC",
        "workingDays": working_days,
    });
    app.apply_command(admin, "workSchedule", payload).await;
}

#[sqlx::test(migrations = false)]
async fn month_has_each_of_its_dates(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let days = list_days(&app, &employee, "month=2028-02").await;

    assert_eq!(days.len(), 29);
    assert_eq!(days[28]["date"], "2028-02-29");
}

#[sqlx::test(migrations = false)]
async fn month_combines_work_days_leave_and_holidays(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.start_work_day(&team.employee, "03-01 09:00").await;
    let id = app
        .request_leave(&team.employee, "2027-02-26", "2027-03-03")
        .await;
    app.approve_leave(&team.manager, id).await;
    app.add_holiday(&team.admin, "2027-03-04").await;

    let days = list_days(&app, &team.employee, "month=2027-03").await;

    assert_eq!(
        collect_field(&days[..6], "status"),
        json!(["present", "leave", "leave", "holiday", "absent", "dayOff"])
    );
}

#[sqlx::test(migrations = false)]
async fn day_has_its_times_and_late_mark(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let id = app.start_work_day(&employee, "03-09 09:20").await;
    app.end_work_day(&employee, id, "03-09 16:50").await;

    let days = list_days(&app, &employee, "date=2027-03-09").await;

    assert_eq!(
        days[0]["workDay"],
        json!({
            "status": "ended",
            "startAt": "2027-03-09T09:20:00Z",
            "endAt": "2027-03-09T16:50:00Z",
            "isLate": true,
        })
    );
}

#[sqlx::test(migrations = false)]
async fn cancelled_leave_is_absent_again(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .request_leave(&team.employee, "2027-03-09", "2027-03-09")
        .await;
    app.approve_leave(&team.manager, id).await;
    let cancelled_at = parse_time("03-10 09:30");
    let payload =
        json!({"action": "cancel", "id": id, "cancelledAt": cancelled_at, "reason": "Error"});
    app.apply_command(&team.manager, "leaveRequest", payload)
        .await;

    let days = list_days(&app, &team.employee, "date=2027-03-09").await;

    assert_fields(&days[0], json!({"status": "absent", "leave": null}));
}

#[sqlx::test(migrations = false)]
async fn changing_the_working_days_alters_no_past_month(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let days_before = list_days(&app, &team.employee, "month=2027-02").await;

    set_working_days(&app, &team.admin, &[6, 7]).await;

    let days = list_days(&app, &team.employee, "month=2027-02").await;
    assert_eq!(days, days_before);
}

#[sqlx::test(migrations = false)]
async fn changing_the_working_days_applies_today(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    set_working_days(&app, &team.admin, &[6, 7]).await;

    let days = list_days(&app, &team.employee, "date=2027-03-10").await;
    assert_eq!(days[0]["status"], "dayOff");
}

#[sqlx::test(migrations = false)]
async fn holiday_of_another_company_is_a_working_day(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let foreign_admin = app.create_team().await.admin;
    app.add_holiday(&foreign_admin, "2027-03-09").await;

    let days = list_days(&app, &employee, "date=2027-03-09").await;

    assert_eq!(days[0]["status"], "absent");
}

#[sqlx::test(migrations = false)]
async fn manager_gets_their_team_by_name(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let days = list_days(&app, &team.manager, "date=2027-03-09").await;

    assert_eq!(
        collect_field(&days, "userId"),
        json!([team.employee.id, team.manager.id, team.peer.id])
    );
}

#[sqlx::test(migrations = false)]
async fn user_id_selects_one_report(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let query = format!("date=2027-03-09&userId={}", team.peer.id);

    let days = list_days(&app, &team.manager, &query).await;

    assert_eq!(collect_field(&days, "userId"), json!([team.peer.id]));
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_get_the_attendance_of_a_peer(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let path = format!("/attendance?month=2027-03&userId={}", team.peer.id);

    let response = app.get(&team.employee, &path).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn invalid_period_is_rejected(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    for query in ["", "month=2027-13", "month=2027-03&date=2027-03-09"] {
        let response = app.get(&employee, &format!("/attendance?{query}")).await;

        assert_fields(
            &response.json(),
            json!({"code": "invalidValue", "field": "month"}),
        );
    }
}
