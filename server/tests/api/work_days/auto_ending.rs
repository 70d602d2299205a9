use crate::support::*;

#[sqlx::test(migrations = false)]
async fn job_leaves_day_open_before_auto_end_time(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 17:29:59");

    app.run_jobs().await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["status"],
        "onDuty"
    );
}

#[sqlx::test(migrations = false)]
async fn job_ends_day_at_auto_end_time(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 17:30");

    app.run_jobs().await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["status"],
        "autoEnded"
    );
}

#[sqlx::test(migrations = false)]
async fn job_backdates_end_after_server_downtime(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-12 08:00");

    app.run_jobs().await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["endAt"], "2027-03-10T17:30:00Z");
}

#[sqlx::test(migrations = false)]
async fn concurrent_job_runs_end_day_once(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let open_day = app.get_record(&employee, "workDay", id).await;
    app.set_time("03-10 18:00");

    tokio::join!(app.run_jobs(), app.run_jobs());

    let ended_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(
        ended_day["version"],
        open_day["version"].as_i64().unwrap() + 1
    );
}

#[sqlx::test(migrations = false)]
async fn next_start_auto_ends_previous_day(pool: PgPool) {
    let (app, employee, _) = start_app_on_duty(pool).await;

    app.start_work_day(&employee, "03-11 09:00").await;

    let work_days = app.list_records(&employee, "workDay").await;
    assert_fields(
        &work_days[0],
        json!({"date": "2027-03-11", "status": "onDuty"}),
    );
    assert_fields(
        &work_days[1],
        json!({"date": "2027-03-10", "status": "autoEnded"}),
    );
}

#[sqlx::test(migrations = false)]
async fn rejected_command_still_auto_ends_overdue_day(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-11 06:00");
    let payload = create_start_payload(&employee, "03-11 06:00");

    app.reject_command(&employee, "workDay", payload).await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["status"],
        "autoEnded"
    );
}

#[sqlx::test(migrations = false)]
async fn day_that_fails_to_end_does_not_stop_the_job(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    app.start_work_day(&team.other_employee, "03-10 09:00")
        .await;
    let id = app.start_work_day(&team.peer, "03-10 10:00").await;
    app.execute_sql(
        "ALTER TABLE work_days ADD CHECK (end_at IS NULL OR start_at > '2027-03-10 09:00Z')",
    )
    .await;
    app.set_time("03-10 17:30");

    app.run_jobs().await;

    let work_day = app.get_record(&team.peer, "workDay", id).await;
    assert_eq!(work_day["status"], "autoEnded");
}
