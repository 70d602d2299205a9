use crate::support::*;

#[sqlx::test(migrations = false)]
async fn request_mails_code_to_unknown_address(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.request_code(EMAIL)
        .await
        .assert_status(StatusCode::NO_CONTENT);

    let mail = &app.list_mail().await[0];
    assert_eq!(mail.to, EMAIL);
    assert_eq!(mail.subject, "Your Fieldstride sign-in code");
}

#[sqlx::test(migrations = false)]
async fn request_mails_code_in_requested_language(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.server
        .post("/auth/request")
        .json(&json!({"email": EMAIL, "language": "es"}))
        .await;

    assert_eq!(
        app.list_mail().await[0].subject,
        "Tu código de acceso a Fieldstride"
    );
}

#[sqlx::test(migrations = false)]
async fn request_rejects_malformed_addresses(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for email in [
        "maya",
        "maya@",
        "maya@example.com\r\nBcc: x@example.com",
        "ma\0ya@example.com",
    ] {
        assert_error(&app.request_code(email).await, 422, "invalidValue");
    }
}

#[sqlx::test(migrations = false)]
async fn request_reports_mail_outage(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mailer.set_failing(true);

    assert_error(&app.request_code(EMAIL).await, 503, "mailUnavailable");
}

#[sqlx::test(migrations = false)]
async fn member_signs_in_as_their_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let token = app.receive_token(&team.employee.email).await;

    let account: Value = app.get_account(&token).await.json();
    assert_eq!(account["user"]["id"], json!(team.employee.id));
}

#[sqlx::test(migrations = false)]
async fn uninvited_address_signs_in_without_user(pool: PgPool) {
    let app = TestApp::start(pool).await;

    assert_fields(
        &app.sign_in(EMAIL).await,
        json!({"user": null, "invitations": []}),
    );
}

#[sqlx::test(migrations = false)]
async fn email_is_trimmed_and_case_insensitive(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(" Maya@Example.COM ").await;

    app.verify_code("MAYA@example.com", &code)
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn wrong_code_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.receive_code(EMAIL).await;

    assert_error(
        &app.verify_code(EMAIL, WRONG_CODE).await,
        422,
        "codeIncorrect",
    );
}

#[sqlx::test(migrations = false)]
async fn code_is_rejected_for_another_address(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;

    assert_error(
        &app.verify_code("omar@example.com", &code).await,
        422,
        "codeExpired",
    );
}

#[sqlx::test(migrations = false)]
async fn code_is_accepted_just_before_ten_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;

    app.set_time("03-10 09:09:59");

    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;

    app.set_time("03-10 09:10");

    assert_error(&app.verify_code(EMAIL, &code).await, 422, "codeExpired");
}

#[sqlx::test(migrations = false)]
async fn code_is_accepted_once_among_concurrent_attempts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;

    let responses = send_concurrently(5, || app.verify_code(EMAIL, &code)).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 1);
}

#[sqlx::test(migrations = false)]
async fn new_code_replaces_previous_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let previous_code = app.receive_code(EMAIL).await;

    app.receive_code(EMAIL).await;

    assert_error(
        &app.verify_code(EMAIL, &previous_code).await,
        422,
        "codeIncorrect",
    );
}

#[sqlx::test(migrations = false)]
async fn code_is_stored_as_argon2_hash(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.receive_code(EMAIL).await;

    let code_hash: String = sqlx::query_scalar("SELECT code_hash FROM sign_in_codes")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert!(code_hash.starts_with("$argon2id$"));
}

#[sqlx::test(migrations = false)]
async fn job_deletes_expired_codes_and_limit_entries(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.receive_code(EMAIL).await;

    app.set_time("03-10 09:15");
    app.run_jobs().await;

    let row_count: i64 = sqlx::query_scalar(
        "SELECT (SELECT count(*) FROM sign_in_codes) + (SELECT count(*) FROM rate_limit_entries)",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap();
    assert_eq!(row_count, 0);
}
