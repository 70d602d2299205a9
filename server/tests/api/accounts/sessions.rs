use crate::support::*;

#[sqlx::test(migrations = false)]
async fn token_with_wrong_secret_is_refused(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let (session_id, _) = team.employee.token.split_once('.').unwrap();

    let response = app
        .get_account(&format!("{session_id}.{}", "0".repeat(64)))
        .await;

    assert_error(&response, 401, "unauthorized");
}

#[sqlx::test(migrations = false)]
async fn session_without_company_cannot_read_changes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.receive_token(EMAIL).await;

    let response = app.server.get("/changes").authorization_bearer(token).await;

    assert_error(&response, 403, "forbidden");
}

#[sqlx::test(migrations = false)]
async fn session_expires_after_thirty_idle_days(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.set_time("04-09 09:01");

    assert_error(
        &app.get_account(&team.employee.token).await,
        401,
        "unauthorized",
    );
}

#[sqlx::test(migrations = false)]
async fn request_restarts_idle_period(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.set_time("04-01 09:00");
    app.get_account(&team.employee.token).await;

    app.set_time("04-30 09:00");

    app.get_account(&team.employee.token)
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn sign_out_revokes_only_that_session(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let other_token = app.create_token(&team.employee).await;

    app.delete(&team.employee, "/auth/session")
        .await
        .assert_status(StatusCode::NO_CONTENT);

    assert_error(
        &app.get_account(&team.employee.token).await,
        401,
        "unauthorized",
    );
    app.get_account(&other_token).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn signing_out_other_phones_keeps_only_this_session(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let other_token = app.create_token(&team.employee).await;

    app.delete(&team.employee, "/auth/other-sessions")
        .await
        .assert_status(StatusCode::NO_CONTENT);

    assert_error(&app.get_account(&other_token).await, 401, "unauthorized");
    app.get_account(&team.employee.token)
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn signing_out_other_phones_keeps_other_users_signed_in(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.delete(&team.employee, "/auth/other-sessions").await;

    app.get_account(&team.peer.token).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn signing_out_other_phones_closes_their_sockets(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let mut socket = app.open_socket(&team.employee).await;
    let new_token = app.create_token(&team.employee).await;

    app.server
        .delete("/auth/other-sessions")
        .authorization_bearer(new_token)
        .await;

    assert_eq!(socket.receive_close_code().await, Some(4401));
}

#[sqlx::test(migrations = false)]
async fn last_sync_is_latest_request_of_any_phone(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let other_token = app.create_token(&team.employee).await;
    app.set_time("03-10 11:30");
    app.get_account(&other_token).await;

    app.set_time("03-10 15:00");
    let last_sync = app
        .get_json(
            &team.admin,
            &format!("/users/{}/last-sync", team.employee.id),
        )
        .await;

    assert_eq!(last_sync, json!({"lastSyncedAt": "2027-03-10T11:30:00Z"}));
}

#[sqlx::test(migrations = false)]
async fn last_sync_is_forbidden_to_manager(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let response = app
        .get(
            &team.manager,
            &format!("/users/{}/last-sync", team.employee.id),
        )
        .await;

    assert_error(&response, 403, "forbidden");
}

#[sqlx::test(migrations = false)]
async fn last_sync_is_hidden_from_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    let response = app
        .get(
            &foreign.admin,
            &format!("/users/{}/last-sync", team.employee.id),
        )
        .await;

    assert_error(&response, 404, "notFound");
}
