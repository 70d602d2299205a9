use super::*;

#[sqlx::test(migrations = false)]
async fn points_that_arrive_out_of_order_form_one_track(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let work_day_id = app.start_work_day(&employee, "03-10 10:00").await;
    app.add_point(&employee, work_day_id, POINT_C, "03-10 10:04")
        .await;
    app.add_point(&employee, work_day_id, POINT_B, "03-10 10:02")
        .await;

    let timeline = get_own_timeline(&app, &employee, "03-10").await;

    let points = timeline["points"].as_array().unwrap();
    assert_eq!(collect_field(points, "lat"), json!([48.0, 48.01, 48.02]));
    assert_eq!(timeline["summary"]["distanceM"], 2224.0);
}

#[sqlx::test(migrations = false)]
async fn unreliable_points_are_kept_and_flagged(pool: PgPool) {
    let (app, employee, work_day_id) = start_app_on_duty(pool).await;
    for (time, overrides) in [
        ("03-10 09:02", json!({"accuracyM": 150})),
        ("03-10 09:04", json!({"mocked": true})),
        ("03-10 09:06", json!({"lat": 52})),
    ] {
        let payload = merge_json(create_point_payload(work_day_id, POINT_B, time), overrides);
        app.apply_command(&employee, "locationPoint", payload).await;
    }

    let timeline = get_own_timeline(&app, &employee, "03-10").await;

    assert_eq!(
        collect_field(timeline["points"].as_array().unwrap(), "flag"),
        json!([null, "lowAccuracy", "mocked", "impossibleJump"])
    );
    assert_eq!(timeline["summary"]["distanceM"], 0.0);
}

#[sqlx::test(migrations = false)]
async fn hour_without_points_is_one_gap_with_its_cause(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    app.report_interruption(&team.employee, work_day_id, "appStopped", "03-10 09:02")
        .await;
    app.add_point(&team.employee, work_day_id, POINT_C, "03-10 10:00")
        .await;

    let timeline = get_own_timeline(&app, &team.employee, "03-10").await;

    let gap = json!({"startAt": "2027-03-10T09:00:00Z", "endAt": "2027-03-10T10:00:00Z", "cause": "appStopped"});
    assert_fields(
        &timeline["summary"],
        json!({"gaps": [gap], "distanceM": 0.0, "dwellPeriods": []}),
    );
}

#[sqlx::test(migrations = false)]
async fn last_gap_of_open_day_ends_at_current_time(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    let timeline = get_own_timeline(&app, &team.employee, "03-10").await;

    assert_eq!(
        timeline["summary"]["gaps"][0]["endAt"],
        "2027-03-10T10:05:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn stop_at_pin_matches_visit_checked_in_on_the_way(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    let client_id = app
        .create_client(&team.manager, json!({"lat": POINT_B.lat}))
        .await;
    let visit_id = app
        .check_in(&team.employee, work_day_id, client_id, "03-10 09:55")
        .await;
    add_stop(&app, &team.employee, work_day_id, POINT_B).await;

    let timeline = get_own_timeline(&app, &team.employee, "03-10").await;

    assert_fields(
        &timeline["summary"]["dwellPeriods"][0],
        json!({"durationS": 1200, "visitId": visit_id}),
    );
}

#[sqlx::test(migrations = false)]
async fn stop_elsewhere_during_open_visit_is_unscheduled(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.check_in(&team.employee, work_day_id, client_id, "03-10 09:55")
        .await;
    add_stop(&app, &team.employee, work_day_id, POINT_B).await;

    let timeline = get_own_timeline(&app, &team.employee, "03-10").await;

    assert_fields(
        &timeline["summary"]["dwellPeriods"][0],
        json!({"durationS": 1200, "visitId": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn manager_gets_the_same_timeline_as_its_owner(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    add_stop(&app, &team.employee, work_day_id, POINT_B).await;
    let path = create_timeline_path(&team.employee, "03-10");

    let timeline = app.get_json(&team.manager, &path).await;

    assert_eq!(timeline, app.get_json(&team.employee, &path).await);
}

#[sqlx::test(migrations = false)]
async fn timeline_is_not_found_for_users_who_do_not_supervise_its_owner(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let foreign_team = app.create_team().await;
    let path = create_timeline_path(&team.employee, "03-10");

    for viewer in [&team.peer, &team.other_manager, &foreign_team.admin] {
        app.get(viewer, &path).await.assert_status_not_found();
    }
}

#[sqlx::test(migrations = false)]
async fn date_outside_supported_years_is_rejected(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let path = format!("/users/{}/timeline?date=9999-12-31", employee.id);

    let response = app.get(&employee, &path).await;

    assert_fields(
        &response.json(),
        json!({"code": "invalidValue", "field": "date"}),
    );
}
