use crate::support::*;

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
    app.transfer_tracking(&employee, id, "second-phone", "03-10 12:00")
        .await;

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
    app.transfer_tracking(&employee, id, "second-phone", "03-10 09:00")
        .await;
    let payload = merge_json(
        create_point_payload(id, POINT_B, "03-10 09:02"),
        json!({"deviceId": "second-phone"}),
    );

    app.apply_command(&employee, "locationPoint", payload).await;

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

    app.transfer_tracking(&employee, id, "second-phone", "03-10 12:00")
        .await;

    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn latest_transfer_stands_whatever_arrives_last(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-10 13:00");
    app.transfer_tracking(&employee, id, "third-phone", "03-10 12:30")
        .await;

    app.transfer_tracking(&employee, id, "second-phone", "03-10 12:00")
        .await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["trackingDeviceId"], "third-phone");
}

#[sqlx::test(migrations = false)]
async fn future_dated_transfer_can_be_reversed(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.transfer_tracking(&employee, id, "second-phone", "03-10 15:00")
        .await;
    app.set_time("03-10 10:00");

    app.transfer_tracking(&employee, id, DEVICE_ID, "03-10 10:00")
        .await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["trackingDeviceId"], DEVICE_ID);
}

#[sqlx::test(migrations = false)]
async fn interruption_is_stored_only_inside_day(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;

    app.report_interruption(&employee, id, "locationOff", "03-10 10:00")
        .await;
    app.report_interruption(&employee, id, "appStopped", "03-10 18:00")
        .await;

    assert_eq!(list_interruption_causes(&app).await, ["locationOff"]);
}

#[sqlx::test(migrations = false)]
async fn end_deletes_later_interruptions(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.report_interruption(&employee, id, "noSignal", "03-10 10:00")
        .await;
    app.report_interruption(&employee, id, "locationOff", "03-10 16:00")
        .await;

    app.end_work_day(&employee, id, "03-10 15:00").await;

    assert_eq!(list_interruption_causes(&app).await, ["noSignal"]);
}
