use fieldstride_server::geo::Coordinate;
use fieldstride_server::work_days::end_open_work_days;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn points_outside_open_day_are_applied_but_not_stored(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let times = ["03-10 08:59:59", "03-10 17:30", "03-10 17:30:01"];

    let results = app
        .sync_items(&employee, &times.map(|time| create_point_item(id, time)))
        .await;

    assert_eq!(
        collect_field(&results, "status"),
        json!(["applied", "applied", "applied"])
    );
    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "17:30 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn late_points_are_stored_up_to_end(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.end_work_day(&employee, id, "03-10 12:00").await;

    app.add_point(&employee, id, POINT_B, "03-10 11:58").await;
    app.add_point(&employee, id, POINT_B, "03-10 12:01").await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "11:58 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn repeated_point_is_stored_once(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let items = vec![create_point_item(id, "03-10 09:02"); 2];

    tokio::join!(
        app.sync_items(&employee, &items),
        app.sync_items(&employee, &items)
    );

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn batch_assigns_points_to_their_own_days(pool: PgPool) {
    let (app, employee, today_id) = start_app_on_duty(pool).await;
    let yesterday_id = app.start_work_day(&employee, "03-09 09:00").await;
    let items = [
        create_point_item(yesterday_id, "03-09 16:00"),
        create_point_item(today_id, "03-10 09:02"),
    ];

    app.sync_items(&employee, &items).await;

    assert_eq!(
        app.list_stored_points(yesterday_id).await[1],
        "16:00 interval"
    );
    assert_eq!(app.list_stored_points(today_id).await[1], "09:02 interval");
}

#[sqlx::test(migrations = false)]
async fn invalid_point_is_rejected_alone(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let mut items =
        ["03-10 09:02", "03-10 09:04", "03-10 09:06"].map(|time| create_point_item(id, time));
    items[1]["payload"]["lng"] = json!(180.01);

    let results = app.sync_items(&employee, &items).await;

    assert_fields(
        &results[1]["error"],
        json!({"code": "invalidValue", "field": "lng"}),
    );
    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval", "09:06 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn point_on_equator_is_stored(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let coordinate = Coordinate {
        lat: 0.0,
        lng: 32.5,
    };

    app.add_point(&employee, id, coordinate, "03-10 09:02")
        .await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn negative_accuracy_is_rejected(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let payload = merge_json(
        create_point_payload(id, POINT_B, "03-10 09:02"),
        json!({"accuracyM": -1}),
    );

    let error = app
        .reject_command(&employee, "locationPoint", payload)
        .await;

    assert_fields(
        &error,
        json!({"code": "invalidValue", "field": "accuracyM"}),
    );
}

#[sqlx::test(migrations = false)]
async fn point_for_another_users_day_is_rejected(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.start_work_day(&team.employee, "03-10 09:00").await;
    let payload = create_point_payload(id, POINT_B, "03-10 09:02");

    let error = app
        .reject_command(&team.admin, "locationPoint", payload)
        .await;

    assert_fields(&error, json!({"code": "notFound", "field": "workDayId"}));
    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn point_does_not_wait_for_company_lock(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let _transaction = app.begin_transaction(employee.company_id).await;

    await_with_timeout(app.add_point(&employee, id, POINT_B, "03-10 09:02")).await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn point_racing_with_earlier_end_is_dropped(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let mut transaction = app.begin_transaction(employee.company_id).await;
    end_open_work_days(&mut transaction, employee.id)
        .await
        .unwrap();

    let request = app.add_point(&employee, id, POINT_B, "03-10 09:02");
    app.race_with_commit(transaction, request).await;

    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn batch_racing_with_its_repeat_stores_its_other_points(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let items = ["03-10 09:02", "03-10 09:04"].map(|time| create_point_item(id, time));
    let mut transaction = app.begin_transaction(employee.company_id).await;
    sqlx::query(
        "INSERT INTO location_points (id, work_day_id, lat, lng, accuracy_m, recorded_at,
                                      received_at, source, mocked)
         VALUES ($1, $2, 0, 0, 10, $3, $3, 'interval', false)",
    )
    .bind(parse_json::<Uuid>(&items[0]["payload"]["id"]))
    .bind(id)
    .bind(parse_time("03-10 09:02"))
    .execute(transaction.connection())
    .await
    .unwrap();

    app.race_with_commit(transaction, app.sync_items(&employee, &items))
        .await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval", "09:04 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn point_racing_with_deactivation_answers_401(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let transaction = app.begin_deactivation(&employee).await;

    let request = app.post_items(&employee, &[create_point_item(id, "03-10 09:02")]);
    let response = app.race_with_commit(transaction, request).await;

    response.assert_status_unauthorized();
    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

/// Sends a point that is inside the day, so that it is stored.
async fn post_valid_point(app: &TestApp, user: &TestUser, work_day_id: Uuid) -> Value {
    let items = [create_point_item(work_day_id, "03-10 09:02")];
    app.post_items(user, &items).await.json()
}

#[sqlx::test(migrations = false)]
async fn point_from_tracking_device_omits_requires_pull(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;

    let body = post_valid_point(&app, &employee, id).await;

    assert_eq!(body.get("requiresPull"), None);
}

#[sqlx::test(migrations = false)]
async fn point_for_ended_day_requires_pull(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.end_work_day(&employee, id, "03-10 12:00").await;

    let body = post_valid_point(&app, &employee, id).await;

    assert_eq!(body["requiresPull"], true);
}

#[sqlx::test(migrations = false)]
async fn point_from_replaced_device_requires_pull(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 09:03");
    app.transfer_tracking(&employee, id, "second-phone", "03-10 09:03")
        .await;

    let body = post_valid_point(&app, &employee, id).await;

    assert_eq!(body["requiresPull"], true);
}
