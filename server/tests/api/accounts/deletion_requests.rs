use crate::support::*;

async fn start_app_with_request(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team) = start_app_with_team(pool).await;
    let request_id = app.request_deletion(&team.employee).await;
    (app, team, request_id)
}

#[sqlx::test(migrations = false)]
async fn request_is_visible_only_to_requester_and_admins(pool: PgPool) {
    let (app, team, _) = start_app_with_request(pool).await;

    let count_requests = async |user| app.list_records(user, "deletionRequest").await.len();

    assert_eq!(count_requests(&team.employee).await, 1);
    assert_eq!(count_requests(&team.admin).await, 1);
    assert_eq!(count_requests(&team.manager).await, 0);
}

#[sqlx::test(migrations = false)]
async fn second_request_is_rejected(pool: PgPool) {
    let (app, team, _) = start_app_with_request(pool).await;
    let payload =
        json!({"action": "create", "id": Uuid::now_v7(), "requestedAt": parse_time("03-10 09:00")});

    let error = app
        .reject_command(&team.employee, "deletionRequest", payload)
        .await;

    assert_eq!(error["code"], "deletionAlreadyRequested");
}

#[sqlx::test(migrations = false)]
async fn first_completion_is_recorded(pool: PgPool) {
    let (app, team, request_id) = start_app_with_request(pool).await;
    app.update_user(&team.admin, team.manager.id, json!({"role": "admin"}))
        .await;

    for admin in [&team.admin, &team.manager] {
        app.complete_deletion(admin, request_id).await;
    }

    assert_fields(
        &app.get_record(&team.admin, "deletionRequest", request_id)
            .await,
        json!({"status": "done", "completedById": team.admin.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_complete_request(pool: PgPool) {
    let (app, team, request_id) = start_app_with_request(pool).await;
    let payload = create_completion_payload(request_id);

    let error = app
        .reject_command(&team.manager, "deletionRequest", payload)
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn admin_of_another_company_cannot_complete_request(pool: PgPool) {
    let (app, _, request_id) = start_app_with_request(pool).await;
    let foreign = app.create_team().await;
    let payload = create_completion_payload(request_id);

    let error = app
        .reject_command(&foreign.admin, "deletionRequest", payload)
        .await;

    assert_eq!(error["code"], "notFound");
}

#[sqlx::test(migrations = false)]
async fn last_admin_cannot_be_erased_while_others_remain(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_completion_payload(app.request_deletion(&team.admin).await);

    let error = app
        .reject_command(&team.admin, "deletionRequest", payload)
        .await;

    assert_eq!(error["code"], "lastAdmin");
}

#[sqlx::test(migrations = false)]
async fn token_answers_account_erased_even_after_earlier_deactivation(pool: PgPool) {
    let (app, team, request_id) = start_app_with_request(pool).await;
    app.apply_user_action(&team.admin, "deactivate", team.employee.id)
        .await;

    app.complete_deletion(&team.admin, request_id).await;

    assert_error(
        &app.get(&team.employee, "/changes").await,
        401,
        "accountErased",
    );
}

#[sqlx::test(migrations = false)]
async fn erased_user_cannot_be_reactivated(pool: PgPool) {
    let (app, team, request_id) = start_app_with_request(pool).await;
    app.complete_deletion(&team.admin, request_id).await;

    let error = app
        .reject_user_action(&team.admin, "reactivate", team.employee.id)
        .await;

    assert_eq!(error["code"], "userErased");
}
