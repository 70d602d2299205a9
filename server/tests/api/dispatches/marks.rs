use super::*;

#[sqlx::test(migrations = false)]
async fn arrival_records_its_time(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    fixture
        .apply_command(create_arrival(1, "03-10 10:00"))
        .await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"state": "arrived", "arrivedAt": "2027-03-10T10:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn delivery_needs_no_arrival(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"state": "delivered", "arrivedAt": null, "deliveredAt": "2027-03-10T10:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn delivery_is_clamped_to_the_arrival(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_arrival(1, "03-10 10:00"))
        .await;

    fixture
        .apply_command(create_delivery(1, "03-10 09:50"))
        .await;

    assert_eq!(
        fixture.get_first_stop().await["deliveredAt"],
        "2027-03-10T10:00:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn skip_records_its_reason(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    fixture.apply_command(create_skip(1, "03-10 10:00")).await;

    assert_fields(
        &fixture.get_first_stop().await,
        json!({"state": "skipped", "skipReason": "Shop closed"}),
    );
}

#[sqlx::test(migrations = false)]
async fn skip_rejects_a_blank_reason(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let skip = merge_json(create_skip(1, "03-10 10:00"), json!({"reason": " "}));

    let error = fixture.reject_command(skip).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "reason"}));
}

#[sqlx::test(migrations = false)]
async fn mark_on_any_stop_starts_the_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    fixture
        .apply_command(create_delivery(2, "03-10 10:00"))
        .await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"status": "inProgress", "startedAt": "2027-03-10T10:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn dispatch_completes_when_every_stop_is_delivered_or_skipped(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(2, "03-10 10:00"))
        .await;

    fixture.apply_command(create_skip(1, "03-10 10:30")).await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"status": "completed", "completedAt": "2027-03-10T10:30:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn arrived_stop_keeps_the_dispatch_in_progress(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    fixture
        .apply_command(create_arrival(2, "03-10 10:30"))
        .await;

    assert_eq!(fixture.get_dispatch().await["status"], "inProgress");
}

#[sqlx::test(migrations = false)]
async fn start_and_completion_follow_event_times_not_arrival_order(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(2, "03-10 11:00"))
        .await;

    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"startedAt": "2027-03-10T10:00:00Z", "completedAt": "2027-03-10T11:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn first_of_two_deliveries_stands(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    fixture
        .apply_command(create_delivery(1, "03-10 10:05"))
        .await;

    assert_eq!(
        fixture.get_first_stop().await["deliveredAt"],
        "2027-03-10T10:00:00Z"
    );
}

#[sqlx::test(migrations = false)]
async fn skip_rejects_a_delivered_stop(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    let error = fixture.reject_command(create_skip(1, "03-10 10:05")).await;

    assert_eq!(error["code"], "stopAlreadyDelivered");
}

#[sqlx::test(migrations = false)]
async fn delivery_rejects_a_skipped_stop(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture.apply_command(create_skip(1, "03-10 10:00")).await;

    let error = fixture
        .reject_command(create_delivery(1, "03-10 10:05"))
        .await;

    assert_eq!(error["code"], "stopSkipped");
}

#[sqlx::test(migrations = false)]
async fn mark_rejects_an_unknown_seq(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let error = fixture
        .reject_command(create_arrival(3, "03-10 10:00"))
        .await;

    assert_fields(&error, json!({"code": "notFound", "field": "seq"}));
}

#[sqlx::test(migrations = false)]
async fn supervisor_cannot_mark_a_stop(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let error = fixture
        .reject_command_as(&fixture.team.manager, create_delivery(1, "03-10 10:00"))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn peer_cannot_find_the_dispatch_to_mark_it(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let error = fixture
        .reject_command_as(&fixture.team.peer, create_delivery(1, "03-10 10:00"))
        .await;

    assert_eq!(error["code"], "notFound");
}

#[sqlx::test(migrations = false)]
async fn mark_prompts_the_supervisor_to_pull(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let mut socket = fixture.app.open_socket(&fixture.team.manager).await;

    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    assert_eq!(socket.take_messages().await, [json!({"type": "changes"})]);
}
