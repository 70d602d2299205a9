use crate::support::*;

async fn transfer_tracking(app: &TestApp, user: &TestUser, device_id: &str, time: &str) {
    let payload = json!({
        "action": "transferTracking",
        "id": get_work_day_id(user, "03-10"),
        "trackingDeviceId": device_id,
        "transferredAt": parse_time(time),
    });
    app.apply(user, "workDay", payload).await;
}

async fn report_interruption(app: &TestApp, user: &TestUser, cause: &str, time: &str) {
    let payload = json!({
        "action": "reportInterruption",
        "id": get_work_day_id(user, "03-10"),
        "cause": cause,
        "occurredAt": parse_time(time),
    });
    app.apply(user, "workDay", payload).await;
}

async fn list_interruption_causes(app: &TestApp) -> Vec<String> {
    sqlx::query_scalar("SELECT cause::text FROM tracking_interruptions")
        .fetch_all(&app.pool)
        .await
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn old_phones_points_after_transfer_are_dropped(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 13:00");
    transfer_tracking(&app, &employee, "second-phone", "03-10 12:00").await;

    app.add_point(&employee, id, POINT_B, "03-10 11:58").await;
    app.add_point(&employee, id, POINT_B, "03-10 12:02").await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "11:58 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn new_phones_points_after_transfer_are_stored(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    transfer_tracking(&app, &employee, "second-phone", "03-10 09:00").await;
    let payload = merge_json(
        create_point_payload(id, POINT_B, "03-10 09:02"),
        json!({"deviceId": "second-phone"}),
    );

    app.apply(&employee, "locationPoint", payload).await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn late_transfer_deletes_old_phones_later_points(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 13:00");
    app.add_point(&employee, id, POINT_B, "03-10 12:02").await;

    transfer_tracking(&app, &employee, "second-phone", "03-10 12:00").await;

    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn latest_transfer_stands_whatever_arrives_last(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 13:00");
    transfer_tracking(&app, &employee, "third-phone", "03-10 12:30").await;

    transfer_tracking(&app, &employee, "second-phone", "03-10 12:00").await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["trackingDeviceId"], "third-phone");
}

#[sqlx::test(migrations = false)]
async fn future_dated_transfer_can_be_reversed(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    transfer_tracking(&app, &employee, "second-phone", "03-10 15:00").await;
    app.set_time("03-10 10:00");

    transfer_tracking(&app, &employee, DEVICE_ID, "03-10 10:00").await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["trackingDeviceId"], DEVICE_ID);
}

#[sqlx::test(migrations = false)]
async fn interruption_is_stored_only_inside_day(pool: PgPool) {
    let (app, employee, _) = start_app_on_duty(pool).await;

    report_interruption(&app, &employee, "locationOff", "03-10 10:00").await;
    report_interruption(&app, &employee, "appStopped", "03-10 18:00").await;

    assert_eq!(list_interruption_causes(&app).await, ["locationOff"]);
}

#[sqlx::test(migrations = false)]
async fn end_deletes_later_interruptions(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    report_interruption(&app, &employee, "noSignal", "03-10 10:00").await;
    report_interruption(&app, &employee, "locationOff", "03-10 16:00").await;

    app.end_work_day(&employee, id, "03-10 15:00").await;

    assert_eq!(list_interruption_causes(&app).await, ["noSignal"]);
}
