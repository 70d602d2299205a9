use super::*;

/// Returns an app, a team, and the id of an order that `team.employee` submitted.
async fn start_app_with_order(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app.create_order(&team.employee, client_id, json!({})).await;
    (app, team, id)
}

#[sqlx::test(migrations = false)]
async fn acknowledgement_reaches_owner(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;

    app.apply_command(&team.manager, "order", create_acknowledge_payload(id))
        .await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"status": "acknowledged", "acknowledgedAt": "2027-03-10T11:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn acknowledge_requires_supervisor(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;

    for (actor, expected) in [
        (&team.employee, "forbidden"),
        (&team.other_manager, "notFound"),
    ] {
        let error = app
            .reject_command(actor, "order", create_acknowledge_payload(id))
            .await;

        assert_eq!(error["code"], expected);
    }
}

#[sqlx::test(migrations = false)]
async fn first_acknowledgement_stands(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;
    app.apply_command(&team.manager, "order", create_acknowledge_payload(id))
        .await;

    app.apply_command(&team.admin, "order", create_acknowledge_payload(id))
        .await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_eq!(order["acknowledgedById"], json!(team.manager.id));
}

#[sqlx::test(migrations = false)]
async fn acknowledge_rejects_unsubmitted_order(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;

    let error = app
        .reject_command(&team.manager, "order", create_acknowledge_payload(id))
        .await;

    assert_eq!(error["code"], "orderNotSubmitted");
}

#[sqlx::test(migrations = false)]
async fn acknowledge_rejects_cancelled_order(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;
    app.cancel_order(&team.employee, id).await;

    let error = app
        .reject_command(&team.manager, "order", create_acknowledge_payload(id))
        .await;

    assert_eq!(error["code"], "orderCancelled");
}

#[sqlx::test(migrations = false)]
async fn cancel_requires_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;

    let payload = merge_json(create_order_cancel_payload(id), json!({"reason": " "}));
    let error = app.reject_command(&team.employee, "order", payload).await;

    assert_eq!(error["field"], "reason");
}

#[sqlx::test(migrations = false)]
async fn owner_cannot_cancel_acknowledged_order(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;
    app.apply_command(&team.manager, "order", create_acknowledge_payload(id))
        .await;

    let error = app
        .reject_command(&team.employee, "order", create_order_cancel_payload(id))
        .await;

    assert_eq!(error["code"], "orderAcknowledged");
}

#[sqlx::test(migrations = false)]
async fn supervisor_cancels_acknowledged_order(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;
    app.apply_command(&team.manager, "order", create_acknowledge_payload(id))
        .await;

    app.cancel_order(&team.manager, id).await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"status": "cancelled", "cancelReason": "Out of stock"}),
    );
}

#[sqlx::test(migrations = false)]
async fn first_cancellation_stands(pool: PgPool) {
    let (app, team, id) = start_app_with_order(pool).await;
    app.cancel_order(&team.employee, id).await;

    app.cancel_order(&team.manager, id).await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_eq!(order["cancelledById"], json!(team.employee.id));
}
