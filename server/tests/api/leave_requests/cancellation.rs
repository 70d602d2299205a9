use super::*;

#[sqlx::test(migrations = false)]
async fn owner_cancels_a_pending_request_after_its_dates(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.set_time("03-20 09:00");
    let payload = create_cancellation_payload(id, "03-20 09:00", None);

    app.apply_command(&team.employee, ENTITY, payload).await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_fields(
        &request,
        json!({"status": "cancelled", "cancelledById": team.employee.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn cancellation_made_before_the_leave_began_applies_when_it_arrives_late(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.approve_leave(&team.manager, id).await;
    app.set_time("03-16 09:00");
    let payload = create_cancellation_payload(id, "03-14 23:59", None);

    app.apply_command(&team.employee, ENTITY, payload).await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_eq!(request["status"], "cancelled");
}

#[sqlx::test(migrations = false)]
async fn owner_cannot_cancel_leave_that_has_begun(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.approve_leave(&team.manager, id).await;
    app.set_time("03-15 00:00");
    let payload = create_cancellation_payload(id, "03-15 00:00", Some("Plans changed"));

    let error = app.reject_command(&team.employee, ENTITY, payload).await;

    assert_eq!(error["code"], "leaveAlreadyBegun");
}

#[sqlx::test(migrations = false)]
async fn supervisor_cancels_past_leave_with_a_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.approve_leave(&team.manager, id).await;
    app.set_time("03-20 09:00");
    let payload = create_cancellation_payload(id, "03-20 09:00", Some("Wrong dates"));

    app.apply_command(&team.manager, ENTITY, payload).await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_fields(
        &request,
        json!({"status": "cancelled", "cancelReason": "Wrong dates"}),
    );
}

#[sqlx::test(migrations = false)]
async fn supervisor_cannot_cancel_without_a_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let payload = create_cancellation_payload(id, "03-10 09:30", None);

    let error = app.reject_command(&team.manager, ENTITY, payload).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "reason"}));
}

#[sqlx::test(migrations = false)]
async fn peer_cannot_cancel(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let payload = create_cancellation_payload(id, "03-10 09:30", Some("Wrong dates"));

    let error = app.reject_command(&team.peer, ENTITY, payload).await;

    assert_eq!(error["code"], "notFound");
}

#[sqlx::test(migrations = false)]
async fn cancellation_does_not_replace_a_rejection(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let rejection = create_rejection_payload(id, "Stock count");
    app.apply_command(&team.manager, ENTITY, rejection).await;
    let payload = create_cancellation_payload(id, "03-10 09:30", None);

    app.apply_command(&team.employee, ENTITY, payload).await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_eq!(request["status"], "rejected");
}
