use super::*;

/// `team.employee` starts at 09:00 and stays at `POINT_A` for `minute_count` minutes.
async fn start_app_with_stop(pool: PgPool, minute_count: u32) -> (TestApp, Team) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    for minute in (2..=minute_count).step_by(2) {
        let time = format!("03-10 {:02}:{:02}", 9 + minute / 60, minute % 60);
        app.add_point(&team.employee, day_id, POINT_A, &time).await;
    }
    app.run_jobs().await;
    (app, team)
}

#[sqlx::test(migrations = false)]
async fn position_older_than_6_minutes_is_flagged(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    app.set_time("03-10 09:06:01");

    let item = get_team_item(&app, &team, "noLocation").await;

    let expected = json!({
        "userId": team.employee.id,
        "occurredAt": "2027-03-10T09:00:00Z",
        "details": {"date": "2027-03-10", "durationS": 361},
    });
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn position_of_exactly_6_minutes_is_not_flagged(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    app.set_time("03-10 09:06");

    assert_eq!(
        find_item(&app, &team.manager, "noLocation").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn ended_day_is_not_flagged_for_stale_position(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;

    app.end_work_day(&team.employee, day_id, "03-10 09:30")
        .await;

    assert_eq!(
        find_item(&app, &team.manager, "noLocation").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn missing_start_is_flagged_once_late(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    app.set_time("03-10 09:16");

    let group = find_group(&app, &team.manager, "notStarted").await;

    let items = group["items"].as_array().unwrap();
    assert_eq!(collect_field(items, "userId"), json!([team.peer.id]));
}

#[sqlx::test(migrations = false)]
async fn missing_start_is_not_flagged_within_grace(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.set_time("03-10 09:15");

    assert_eq!(
        find_item(&app, &team.manager, "notStarted").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn user_on_leave_is_not_expected_to_start(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let id = app
        .request_leave(&team.peer, "2027-03-10", "2027-03-10")
        .await;

    app.approve_leave(&team.manager, id).await;

    assert_eq!(
        find_item(&app, &team.manager, "notStarted").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn late_start_has_days_explanation(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let day_id = app.start_work_day(&team.employee, "03-10 09:16").await;
    explain_record(&app, &team, "workDay", day_id, "Flat tyre").await;

    let item = get_team_item(&app, &team, "lateStart").await;

    let expected = json!({
        "occurredAt": "2027-03-10T09:16:00Z",
        "explanation": "Flat tyre",
        "details": {"date": "2027-03-10"},
    });
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn late_start_on_holiday_is_not_flagged(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.add_holiday(&team.admin, "2027-03-10").await;

    app.start_work_day(&team.employee, "03-10 11:00").await;

    assert_eq!(
        find_item(&app, &team.manager, "lateStart").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn distant_check_in_has_distance_and_explanation(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let client_id = app
        .create_client(&team.manager, json!({"lat": POINT_B.lat}))
        .await;
    let id = app
        .check_in(&team.employee, day_id, client_id, "03-10 10:00")
        .await;
    explain_record(&app, &team, "visit", id, "Met at the depot").await;

    let item = get_team_item(&app, &team, "awayFromClient").await;

    let expected = json!({
        "recordId": id,
        "clientId": client_id,
        "explanation": "Met at the depot",
        "details": {"distanceM": 1112},
    });
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn mocked_point_flags_its_day(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let point = create_point_payload(day_id, POINT_A, "03-10 09:02");
    let mocked_point = merge_json(point, json!({"mocked": true}));
    app.apply_command(&team.employee, "locationPoint", mocked_point)
        .await;
    app.run_jobs().await;

    let item = get_team_item(&app, &team, "mockedLocation").await;

    let expected = json!({"recordId": day_id, "occurredAt": "2027-03-10T09:02:00Z"});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn wrong_phone_clock_flags_its_day(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let item = create_item(
        "locationPoint",
        create_point_payload(day_id, POINT_A, "03-10 09:02"),
    );
    let body = json!({"sentAt": parse_time("03-10 09:02"), "items": [item]});
    app.post(&team.employee, "/sync")
        .json(&body)
        .await
        .assert_status_ok();

    let item = get_team_item(&app, &team, "clockSkew").await;

    let expected = json!({"recordId": day_id});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn unscheduled_stop_over_one_hour_is_flagged(pool: PgPool) {
    let (app, team) = start_app_with_stop(pool, 62).await;

    let item = get_team_item(&app, &team, "longStop").await;

    let expected = json!({"details": {"date": "2027-03-10", "durationS": 3720}});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn unscheduled_stop_of_one_hour_is_not_flagged(pool: PgPool) {
    let (app, team) = start_app_with_stop(pool, 60).await;

    assert_eq!(
        find_item(&app, &team.manager, "longStop").await,
        Value::Null
    );
}
