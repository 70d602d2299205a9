use super::*;

#[sqlx::test(migrations = false)]
async fn dashboard_counts_each_duty_status(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let dashboard = company
        .app
        .get_json(&company.team.admin, "/dashboard")
        .await;

    assert_eq!(
        dashboard["team"],
        json!({"onDuty": 1, "notStarted": 2, "ended": 1, "onLeave": 1})
    );
}

#[sqlx::test(migrations = false)]
async fn dashboard_keeps_overnight_shift_after_midnight(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    company.app.set_time("03-30 00:00");

    let dashboard = company
        .app
        .get_json(&company.team.manager, "/dashboard")
        .await;

    assert_fields(
        &dashboard,
        json!({"date": "2027-03-30", "shiftDate": "2027-03-29", "visitCount": 1}),
    );
    assert_eq!(dashboard["team"]["onDuty"], 1);
}

#[sqlx::test(migrations = false)]
async fn nobody_is_expected_on_holiday(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.add_holiday(&team.admin, "2027-03-10").await;

    let dashboard = app.get_json(&team.admin, "/dashboard").await;

    assert_eq!(dashboard["team"]["notStarted"], 0);
}

#[sqlx::test(migrations = false)]
async fn overdue_day_counts_as_ended_before_job_runs(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    app.set_time("03-10 17:30");

    let dashboard = app.get_json(&team.admin, "/dashboard").await;

    assert_fields(&dashboard["team"], json!({"onDuty": 0, "ended": 1}));
}
