use super::*;

#[sqlx::test(migrations = false)]
async fn reopening_resets_the_stop(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_arrival(1, "03-10 09:55"))
        .await;
    fixture.apply_command(create_skip(1, "03-10 10:00")).await;

    fixture
        .apply_command(create_reopening(1, "03-10 23:59"))
        .await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"state": "pending", "arrivedAt": null, "skippedAt": null, "skipReason": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn reopening_resumes_a_completed_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture.apply_command(create_skip(1, "03-10 10:00")).await;
    fixture
        .apply_command(create_delivery(2, "03-10 10:30"))
        .await;

    fixture
        .apply_command(create_reopening(1, "03-10 15:00"))
        .await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"status": "inProgress", "completedAt": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn reopening_is_rejected_on_the_next_date(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture.apply_command(create_skip(1, "03-10 10:00")).await;

    let error = fixture
        .reject_command(create_reopening(1, "03-11 00:00"))
        .await;

    assert_eq!(error["code"], "stopReopenExpired");
}

#[sqlx::test(migrations = false)]
async fn reopening_is_judged_by_its_event_time(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture.apply_command(create_skip(1, "03-10 10:00")).await;
    fixture.app.set_time("03-12 09:00");

    fixture
        .apply_command(create_reopening(1, "03-10 15:00"))
        .await;

    assert_eq!(fixture.get_first_stop().await["state"], "pending");
}

#[sqlx::test(migrations = false)]
async fn overnight_shift_allows_reopening_after_midnight(pool: PgPool) {
    let schedule = TestSchedule {
        work_start: "22:00",
        work_end: "06:00",
        time_zone: "UTC",
    };
    let fixture = DispatchFixture::create_with(pool, schedule).await;
    fixture.apply_command(create_skip(1, "03-10 23:00")).await;

    fixture
        .apply_command(create_reopening(1, "03-11 02:00"))
        .await;

    assert_eq!(fixture.get_first_stop().await["state"], "pending");
}

#[sqlx::test(migrations = false)]
async fn reopening_rejects_a_delivered_stop(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    let error = fixture
        .reject_command(create_reopening(1, "03-10 10:05"))
        .await;

    assert_eq!(error["code"], "stopAlreadyDelivered");
}

#[sqlx::test(migrations = false)]
async fn reopening_leaves_an_arrived_stop_unchanged(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_arrival(1, "03-10 10:00"))
        .await;

    fixture
        .apply_command(create_reopening(1, "03-10 10:05"))
        .await;

    assert_eq!(fixture.get_first_stop().await["state"], "arrived");
}
