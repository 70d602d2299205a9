use fieldstride_server::timeline::refresh_track_summaries;

use super::*;

/// Runs the jobs and returns the only row of `track_summaries`.
async fn get_refreshed_summary(app: &TestApp) -> Value {
    app.run_jobs().await;
    sqlx::query_scalar("SELECT to_jsonb(track_summaries) FROM track_summaries")
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

/// Returns an app at 18:00 and a summarized day from 09:58 at `POINT_A` to 10:30, with a stop at
/// `POINT_B` from 10:00 to 10:20.
async fn start_app_with_summary(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team) = start_app_with_team(pool).await;
    app.set_time("03-10 18:00");
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:58").await;
    add_stop(&app, &team.employee, work_day_id, POINT_B).await;
    app.end_work_day(&team.employee, work_day_id, "03-10 10:30")
        .await;
    app.run_jobs().await;
    (app, team, work_day_id)
}

#[sqlx::test(migrations = false)]
async fn summary_has_the_totals_of_the_analysis(pool: PgPool) {
    let (app, _, _) = start_app_with_summary(pool).await;

    assert_fields(
        &get_refreshed_summary(&app).await,
        json!({
            "distance_m": 1112,
            "coverage_ratio": 0.6875,
            "mocked_point_count": 0,
            "longest_stop_at": "2027-03-10T10:00:00+00:00",
            "longest_stop_duration_s": 1200,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn late_point_updates_the_distance(pool: PgPool) {
    let (app, team, work_day_id) = start_app_with_summary(pool).await;

    app.add_point(&team.employee, work_day_id, POINT_C, "03-10 10:22")
        .await;

    assert_eq!(get_refreshed_summary(&app).await["distance_m"], 2224);
}

#[sqlx::test(migrations = false)]
async fn late_mocked_point_is_counted(pool: PgPool) {
    let (app, team, work_day_id) = start_app_with_summary(pool).await;
    let payload = create_point_payload(work_day_id, POINT_C, "03-10 10:22");

    app.apply_command(
        &team.employee,
        "locationPoint",
        merge_json(payload, json!({"mocked": true})),
    )
    .await;

    assert_fields(
        &get_refreshed_summary(&app).await,
        json!({"mocked_point_count": 1, "first_mocked_at": "2027-03-10T10:22:00+00:00"}),
    );
}

#[sqlx::test(migrations = false)]
async fn late_end_shortens_the_stop(pool: PgPool) {
    let (app, team, work_day_id) = start_app_with_summary(pool).await;

    app.end_work_day(&team.employee, work_day_id, "03-10 10:12")
        .await;

    assert_eq!(
        get_refreshed_summary(&app).await["longest_stop_duration_s"],
        720
    );
}

#[sqlx::test(migrations = false)]
async fn late_visit_removes_the_unscheduled_stop(pool: PgPool) {
    let (app, team, work_day_id) = start_app_with_summary(pool).await;
    let client_id = app
        .create_client(&team.manager, json!({"lat": POINT_B.lat}))
        .await;

    app.check_in(&team.employee, work_day_id, client_id, "03-10 09:59")
        .await;

    assert_eq!(
        get_refreshed_summary(&app).await["longest_stop_duration_s"],
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn change_that_commits_during_a_refresh_is_not_lost(pool: PgPool) {
    let (app, team, work_day_id) = start_app_with_summary(pool).await;
    app.add_point(&team.employee, work_day_id, POINT_B, "03-10 10:22")
        .await;
    // The lock blocks the refresh between its read of the track and its write.
    let mut transaction = app.begin_transaction(team.company_id).await;
    let sql = "SELECT FROM track_summaries FOR UPDATE;
               UPDATE work_days SET end_at = '2027-03-10T10:22:00Z'";
    sqlx::raw_sql(sql)
        .execute(transaction.connection())
        .await
        .unwrap();

    app.race_with_commit(transaction, refresh_track_summaries(&app.state))
        .await
        .unwrap();

    assert_eq!(get_refreshed_summary(&app).await["coverage_ratio"], 1);
}

#[sqlx::test(migrations = false)]
async fn live_point_does_not_enqueue_a_refresh(pool: PgPool) {
    let (app, employee, work_day_id) = start_app_on_duty(pool).await;
    app.run_jobs().await;
    app.add_point(&employee, work_day_id, POINT_B, "03-10 09:02")
        .await;

    app.set_time("03-10 09:04");

    assert_eq!(get_refreshed_summary(&app).await["distance_m"], 0);
}

#[sqlx::test(migrations = false)]
async fn open_day_is_refreshed_after_5_minutes(pool: PgPool) {
    let (app, employee, work_day_id) = start_app_on_duty(pool).await;
    app.run_jobs().await;
    app.add_point(&employee, work_day_id, POINT_B, "03-10 09:02")
        .await;

    app.set_time("03-10 09:05");

    assert_eq!(get_refreshed_summary(&app).await["distance_m"], 1112);
}

#[sqlx::test(migrations = false)]
async fn erasure_resets_the_summary(pool: PgPool) {
    let (app, team, _) = start_app_with_summary(pool).await;

    app.erase_user(&team.admin, &team.employee).await;

    assert_fields(
        &get_refreshed_summary(&app).await,
        json!({"distance_m": 0, "longest_stop_at": null}),
    );
}
