use crate::support::*;

fn create_end_payload_with_fix(work_day_id: Uuid, end_at: &str) -> Value {
    merge_json(
        create_end_payload(work_day_id, end_at),
        json!({"endLat": 48.02, "endLng": 11.0, "accuracyM": 10}),
    )
}

#[sqlx::test(migrations = false)]
async fn end_without_fix_ends_day(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;

    app.end_work_day(&employee, id, "03-10 17:00").await;

    assert_fields(
        &app.get_record(&employee, "workDay", id).await,
        json!({"status": "ended", "endAt": "2027-03-10T17:00:00Z", "endLat": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn end_stores_its_position(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let payload = create_end_payload_with_fix(id, "03-10 17:00");

    app.apply_command(&employee, "workDay", payload).await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_fields(&work_day, json!({"endLat": 48.02, "endLng": 11.0}));
}

#[sqlx::test(migrations = false)]
async fn end_adds_event_point(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let payload = create_end_payload_with_fix(id, "03-10 17:00");

    app.apply_command(&employee, "workDay", payload).await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "17:00 event"]
    );
}

#[sqlx::test(migrations = false)]
async fn end_before_start_is_clamped_to_start(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;

    app.end_work_day(&employee, id, "03-10 08:00").await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["endAt"], "2027-03-10T09:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn end_after_auto_end_time_is_clamped_and_loses_its_position(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let payload = create_end_payload_with_fix(id, "03-10 19:00");

    app.apply_command(&employee, "workDay", payload).await;

    assert_fields(
        &app.get_record(&employee, "workDay", id).await,
        json!({"status": "autoEnded", "endAt": "2027-03-10T17:30:00Z", "endLat": null}),
    );
    assert_eq!(app.list_stored_points(id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn late_end_replaces_auto_end(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-11 09:00");
    app.run_jobs().await;

    app.end_work_day(&employee, id, "03-10 15:00").await;

    assert_fields(
        &app.get_record(&employee, "workDay", id).await,
        json!({"status": "ended", "endAt": "2027-03-10T15:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn end_at_auto_end_time_confirms_auto_ended_day(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.set_time("03-11 09:00");

    app.end_work_day(&employee, id, "03-10 17:30").await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["status"],
        "ended"
    );
}

#[sqlx::test(migrations = false)]
async fn end_deletes_later_points(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.add_point(&employee, id, POINT_B, "03-10 15:00").await;
    app.add_point(&employee, id, POINT_C, "03-10 15:02").await;

    app.end_work_day(&employee, id, "03-10 15:00").await;

    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "15:00 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn second_end_does_not_extend_day(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.end_work_day(&employee, id, "03-10 15:00").await;

    app.end_work_day(&employee, id, "03-10 16:00").await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["endAt"], "2027-03-10T15:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn only_owner_can_end_day(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign_admin = app.create_team().await.admin;
    let id = app.start_work_day(&team.employee, "03-10 09:00").await;
    let end_as = |user| app.reject_command(user, "workDay", create_end_payload(id, "03-10 12:00"));

    assert_eq!(end_as(&team.manager).await["code"], "forbidden");
    assert_eq!(end_as(&team.peer).await["code"], "notFound");
    assert_eq!(end_as(&foreign_admin).await["code"], "notFound");
}
