use super::*;

async fn start_duty(fixture: &DispatchFixture, start_at: &str) -> Uuid {
    fixture
        .app
        .start_work_day(&fixture.team.employee, start_at)
        .await
}

async fn deliver_at_point_b(fixture: &DispatchFixture, time: &str) {
    fixture
        .apply_command(add_position(create_delivery(1, time), POINT_B))
        .await;
}

#[sqlx::test(migrations = false)]
async fn on_duty_mark_stores_its_position_and_distance(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    start_duty(&fixture, "03-10 09:00").await;

    deliver_at_point_b(&fixture, "03-10 10:00").await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"lat": 48.01, "lng": 11.0, "distanceM": 1112}),
    );
}

#[sqlx::test(migrations = false)]
async fn mocked_position_is_flagged(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    start_duty(&fixture, "03-10 09:00").await;
    let skip = add_position(create_skip(1, "03-10 10:00"), POINT_A);

    fixture
        .apply_command(merge_json(skip, json!({"mocked": true})))
        .await;

    assert_eq!(fixture.get_first_stop().await["mocked"], true);
}

#[sqlx::test(migrations = false)]
async fn stop_keeps_the_position_of_its_arrival(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    start_duty(&fixture, "03-10 09:00").await;
    fixture
        .apply_command(add_position(create_arrival(1, "03-10 10:00"), POINT_A))
        .await;

    deliver_at_point_b(&fixture, "03-10 10:10").await;

    assert_eq!(fixture.get_first_stop().await["lat"], 48.0);
}

#[sqlx::test(migrations = false)]
async fn each_mark_adds_an_event_point(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let work_day_id = start_duty(&fixture, "03-10 09:00").await;
    fixture
        .apply_command(add_position(create_arrival(1, "03-10 10:00"), POINT_A))
        .await;

    deliver_at_point_b(&fixture, "03-10 10:10").await;

    assert_eq!(
        fixture.app.list_stored_points(work_day_id).await,
        ["09:00 event", "10:00 event", "10:10 event"]
    );
}

#[sqlx::test(migrations = false)]
async fn off_duty_mark_is_stored_without_its_position(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    deliver_at_point_b(&fixture, "03-10 10:00").await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"state": "delivered", "lat": null, "lng": null, "distanceM": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn late_end_clears_the_position_of_a_later_mark(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let work_day_id = start_duty(&fixture, "03-10 09:00").await;
    deliver_at_point_b(&fixture, "03-10 16:00").await;
    fixture.app.set_time("03-11 08:00");

    fixture
        .app
        .end_work_day(&fixture.team.employee, work_day_id, "03-10 15:00")
        .await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"state": "delivered", "lat": null, "lng": null, "distanceM": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn cleared_position_reaches_the_supervisors_phone(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let DispatchFixture { app, team, .. } = &fixture;
    let work_day_id = start_duty(&fixture, "03-10 09:00").await;
    deliver_at_point_b(&fixture, "03-10 16:00").await;
    let first_page = app.get_json(&team.manager, "/changes").await;

    app.end_work_day(&team.employee, work_day_id, "03-10 15:00")
        .await;

    let page = app.get_next_page(&team.manager, &first_page).await;
    assert_eq!(
        collect_field(&filter_records(&page, "dispatch"), "id"),
        json!([fixture.id])
    );
}

#[sqlx::test(migrations = false)]
async fn end_keeps_the_position_of_a_mark_at_the_same_instant(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let work_day_id = start_duty(&fixture, "03-10 09:00").await;
    deliver_at_point_b(&fixture, "03-10 15:00").await;

    fixture
        .app
        .end_work_day(&fixture.team.employee, work_day_id, "03-10 15:00")
        .await;

    assert_eq!(fixture.get_first_stop().await["lat"], 48.01);
}

#[sqlx::test(migrations = false)]
async fn late_end_keeps_the_positions_of_the_next_work_day(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let work_day_id = start_duty(&fixture, "03-09 09:00").await;
    start_duty(&fixture, "03-10 09:00").await;
    deliver_at_point_b(&fixture, "03-10 10:00").await;

    fixture
        .app
        .end_work_day(&fixture.team.employee, work_day_id, "03-09 15:00")
        .await;

    assert_eq!(fixture.get_first_stop().await["lat"], 48.01);
}
