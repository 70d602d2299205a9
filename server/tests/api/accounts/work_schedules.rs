use crate::support::*;

fn create_schedule_payload(overrides: Value) -> Value {
    let defaults = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "workStart": "07:00",
        "workEnd": "20:00",
        "timeZone": "UTC",
        "workingDays": [1, 2, 3, 4, 5, 6],
    });
    merge_json(defaults, overrides)
}

fn create_early_start_payload(user: &TestUser, schedule: &Value) -> Value {
    merge_json(
        create_start_payload(user, "03-11 07:00"),
        json!({"workScheduleId": schedule["id"]}),
    )
}

/// Returns the new schedule as an employee receives it.
async fn create_schedule(app: &TestApp, team: &Team, overrides: Value) -> Value {
    app.apply_command(
        &team.admin,
        "workSchedule",
        create_schedule_payload(overrides),
    )
    .await;
    app.list_records(&team.employee, "workSchedule")
        .await
        .pop()
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn change_keeps_previous_schedule(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    create_schedule(&app, &team, json!({})).await;

    let schedules = app.list_records(&team.employee, "workSchedule").await;
    assert_eq!(
        collect_field(&schedules, "workStart"),
        json!(["09:00", "07:00"])
    );
}

#[sqlx::test(migrations = false)]
async fn working_days_are_sorted_and_deduplicated(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let schedule = create_schedule(&app, &team, json!({"workingDays": [7, 1, 7]})).await;

    assert_eq!(schedule["workingDays"], json!([1, 7]));
}

#[sqlx::test(migrations = false)]
async fn change_takes_effect_at_server_time(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.set_time("03-10 12:00");

    let schedule = create_schedule(&app, &team, json!({})).await;

    assert_eq!(schedule["effectiveFrom"], "2027-03-10T12:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn offline_change_covers_day_that_its_author_then_started(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.set_time("03-11 15:00");
    let schedule = create_schedule(&app, &team, json!({})).await;

    app.apply_command(
        &team.admin,
        "workDay",
        create_early_start_payload(&team.admin, &schedule),
    )
    .await;

    assert_eq!(
        app.list_records(&team.admin, "workDay").await[0]["autoEndAt"],
        "2027-03-11T20:30:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn change_does_not_cover_earlier_start_of_another_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.set_time("03-11 15:00");
    let schedule = create_schedule(&app, &team, json!({})).await;

    let error = app
        .reject_command(
            &team.employee,
            "workDay",
            create_early_start_payload(&team.employee, &schedule),
        )
        .await;

    assert_eq!(error["code"], "scheduleOutdated");
}

#[sqlx::test(migrations = false)]
async fn open_day_keeps_its_auto_end(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:00").await;

    create_schedule(&app, &team, json!({})).await;

    assert_eq!(
        app.get_record(&team.employee, "workDay", work_day_id).await["autoEndAt"],
        "2027-03-10T17:30:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn impossible_time_is_rejected(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(
            &team.admin,
            "workSchedule",
            create_schedule_payload(json!({"workEnd": "24:30"})),
        )
        .await;

    assert_eq!(error["code"], "malformed");
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_change_schedule(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(
            &team.manager,
            "workSchedule",
            create_schedule_payload(json!({})),
        )
        .await;

    assert_eq!(error["code"], "forbidden");
}
