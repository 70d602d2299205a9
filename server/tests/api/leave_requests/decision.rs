use super::*;

#[sqlx::test(migrations = false)]
async fn manager_approves_a_request(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;

    app.approve_leave(&team.manager, id).await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_fields(
        &request,
        json!({"status": "approved", "decidedBy": team.manager.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn rejection_stores_its_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let payload = create_rejection_payload(id, "Stock count");

    app.apply_command(&team.admin, ENTITY, payload).await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_fields(
        &request,
        json!({"status": "rejected", "rejectReason": "Stock count"}),
    );
}

#[sqlx::test(migrations = false)]
async fn rejection_requires_a_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let payload = create_rejection_payload(id, " ");

    let error = app.reject_command(&team.manager, ENTITY, payload).await;

    assert_fields(
        &error,
        json!({"code": "invalidValue", "field": "rejectReason"}),
    );
}

#[sqlx::test(migrations = false)]
async fn second_decision_is_rejected_and_names_who_decided(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.approve_leave(&team.admin, id).await;
    let payload = create_rejection_payload(id, "Stock count");

    let error = app.reject_command(&team.manager, ENTITY, payload).await;

    assert_fields(
        &error,
        json!({"code": "leaveAlreadyApproved", "details": {"userName": "Admin"}}),
    );
}

#[sqlx::test(migrations = false)]
async fn cancelled_request_cannot_be_approved(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let cancellation = create_cancellation_payload(id, "03-10 09:05", None);
    app.apply_command(&team.employee, ENTITY, cancellation)
        .await;

    let error = app
        .reject_command(&team.manager, ENTITY, create_approval_payload(id))
        .await;

    assert_eq!(error["code"], "leaveAlreadyCancelled");
}

#[sqlx::test(migrations = false)]
async fn another_manager_cannot_decide(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;

    let error = app
        .reject_command(&team.other_manager, ENTITY, create_approval_payload(id))
        .await;

    assert_eq!(error["code"], "notFound");
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_decide_their_own_request(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .request_leave(&team.manager, "2027-03-15", "2027-03-16")
        .await;

    let error = app
        .reject_command(&team.manager, ENTITY, create_approval_payload(id))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn sole_admin_decides_their_own_request(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .request_leave(&team.admin, "2027-03-15", "2027-03-16")
        .await;

    app.approve_leave(&team.admin, id).await;

    let request = app.get_record(&team.admin, ENTITY, id).await;
    assert_eq!(request["status"], "approved");
}

#[sqlx::test(migrations = false)]
async fn one_of_two_admins_cannot_decide_their_own_request(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.update_user(&team.admin, team.manager.id, json!({"role": "admin"}))
        .await;
    let id = app
        .request_leave(&team.admin, "2027-03-15", "2027-03-16")
        .await;

    let error = app
        .reject_command(&team.admin, ENTITY, create_approval_payload(id))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn decided_at_defaults_to_server_time(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.set_time("03-10 11:00");

    app.apply_command(
        &team.manager,
        ENTITY,
        json!({"action": "approve", "id": id}),
    )
    .await;

    let request = app.get_record(&team.employee, ENTITY, id).await;
    assert_eq!(request["decidedAt"], "2027-03-10T11:00:00Z");
}
