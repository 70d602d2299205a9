use crate::support::*;

#[sqlx::test(migrations = false)]
async fn start_creates_day_on_duty(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let id = app.start_work_day(&employee, "03-10 09:00").await;

    assert_fields(
        &app.get_record(&employee, "workDay", id).await,
        json!({
            "userId": employee.id,
            "date": "2027-03-10",
            "status": "onDuty",
            "startAt": "2027-03-10T09:00:00Z",
            "startLat": 48.0,
            "startLng": 11.0,
            "startSelfieId": null,
            "endAt": null,
            "autoEndAt": "2027-03-10T17:30:00Z",
            "trackingDeviceId": DEVICE_ID,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn start_adds_event_point(pool: PgPool) {
    let (app, _, id) = start_app_on_duty(pool).await;

    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn admin_can_start_on_day_off(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_team().await.admin;
    app.set_time("03-14 09:00");

    let id = app.start_work_day(&admin, "03-14 09:00").await;

    assert_eq!(
        app.get_record(&admin, "workDay", id).await["status"],
        "onDuty"
    );
}

#[sqlx::test(migrations = false)]
async fn start_before_window_is_rejected(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let payload = create_start_payload(&employee, "03-10 08:44:59");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_fields(
        &error,
        json!({"code": "outsideWorkHours", "field": "startAt"}),
    );
}

#[sqlx::test(migrations = false)]
async fn start_more_than_24_hours_ahead_is_rejected(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let payload = create_start_payload(&employee, "03-11 09:00:01");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_fields(&error, json!({"code": "eventInFuture", "field": "startAt"}));
}

#[sqlx::test(migrations = false)]
async fn start_with_another_users_day_id_is_rejected(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_start_payload(&team.peer, "03-10 09:00");

    let error = app.reject_command(&team.employee, "workDay", payload).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "id"}));
}

#[sqlx::test(migrations = false)]
async fn start_at_zero_coordinate_is_rejected(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let payload = merge_json(
        create_start_payload(&employee, "03-10 09:00"),
        json!({"startLat": 0, "startLng": 0}),
    );

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "startLat"}));
}

#[sqlx::test(migrations = false)]
async fn later_second_start_changes_nothing(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let expected = app.get_record(&employee, "workDay", id).await;
    let payload = merge_json(
        create_start_payload(&employee, "03-10 09:10"),
        json!({"trackingDeviceId": "second-phone"}),
    );

    app.apply_command(&employee, "workDay", payload).await;

    assert_eq!(app.list_records(&employee, "workDay").await, [expected]);
}

#[sqlx::test(migrations = false)]
async fn earlier_second_start_replaces_start(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let payload = merge_json(
        create_start_payload(&employee, "03-10 08:45"),
        json!({"trackingDeviceId": "second-phone", "startLat": 48.01}),
    );

    app.apply_command(&employee, "workDay", payload).await;

    assert_fields(
        &app.get_record(&employee, "workDay", id).await,
        json!({"startAt": "2027-03-10T08:45:00Z", "startLat": 48.01, "trackingDeviceId": DEVICE_ID}),
    );
}

#[sqlx::test(migrations = false)]
async fn second_start_after_end_is_rejected(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.end_work_day(&employee, id, "03-10 12:00").await;
    let payload = create_start_payload(&employee, "03-10 12:01");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_eq!(error["code"], "workDayEnded");
}

#[sqlx::test(migrations = false)]
async fn later_start_adds_missing_selfie(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let selfie = json!({"startSelfieId": Uuid::now_v7()});
    let payload = merge_json(
        create_start_payload(&employee, "03-10 09:10"),
        selfie.clone(),
    );

    app.apply_command(&employee, "workDay", payload).await;

    assert_fields(&app.get_record(&employee, "workDay", id).await, selfie);
}
