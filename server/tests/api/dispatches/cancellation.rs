use super::*;

#[sqlx::test(migrations = false)]
async fn supervisor_cancels_with_a_reason(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let manager = &fixture.team.manager;

    fixture
        .apply_command_as(manager, create_cancellation())
        .await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"status": "cancelled", "cancelledById": manager.id, "cancelReason": "Van broke down"}),
    );
}

#[sqlx::test(migrations = false)]
async fn assignee_cannot_cancel(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let error = fixture.reject_command(create_cancellation()).await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn cancel_rejects_a_completed_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(1, "03-10 09:10"))
        .await;
    fixture
        .apply_command(create_delivery(2, "03-10 09:20"))
        .await;

    let error = fixture
        .reject_command_as(&fixture.team.manager, create_cancellation())
        .await;

    assert_eq!(error["code"], "dispatchCompleted");
}

#[sqlx::test(migrations = false)]
async fn first_cancellation_stands(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let Team { admin, manager, .. } = &fixture.team;
    fixture
        .apply_command_as(manager, create_cancellation())
        .await;

    fixture.apply_command_as(admin, create_cancellation()).await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"cancelledById": manager.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn late_mark_clears_the_cancellation_and_flags_the_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command_as(&fixture.team.manager, create_cancellation())
        .await;

    fixture
        .apply_command(create_delivery(1, "03-10 10:00"))
        .await;

    assert_fields(
        &fixture.get_dispatch().await,
        json!({"status": "inProgress", "cancelledAt": null, "workedAfterCancellation": true}),
    );
}
