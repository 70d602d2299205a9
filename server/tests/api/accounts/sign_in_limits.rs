use axum_test::TestRequest;

use crate::support::*;

/// An invalid email counts against the address limit only, and costs no hash.
fn send_request_from(app: &TestApp, forwarded_for: &str) -> TestRequest {
    app.request_code("invalid")
        .add_header("x-forwarded-for", forwarded_for)
}

async fn exhaust_address_limit(app: &TestApp, forwarded_for: &str) {
    for _ in 0..300 {
        send_request_from(app, forwarded_for)
            .await
            .assert_status(StatusCode::UNPROCESSABLE_ENTITY);
    }
}

async fn start_app_behind_proxy(pool: PgPool) -> TestApp {
    TestApp::start_with(pool, |config| config.behind_tls_proxy = true).await
}

#[sqlx::test(migrations = false)]
async fn code_is_accepted_on_fifth_attempt(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;

    send_concurrently(4, || app.verify_code(EMAIL, WRONG_CODE)).await;

    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn correct_code_is_rejected_on_sixth_attempt(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;

    send_concurrently(5, || app.verify_code(EMAIL, WRONG_CODE)).await;

    assert_error(
        &app.verify_code(EMAIL, &code).await,
        422,
        "codeAttemptsExceeded",
    );
}

#[sqlx::test(migrations = false)]
async fn only_five_concurrent_attempts_are_compared_with_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.receive_code(EMAIL).await;

    let responses = send_concurrently(12, || app.verify_code(EMAIL, WRONG_CODE)).await;

    let comparisons = responses
        .iter()
        .filter(|response| response.json::<Value>()["code"] == "codeIncorrect");
    assert_eq!(comparisons.count(), 5);
}

#[sqlx::test(migrations = false)]
async fn only_five_concurrent_requests_mail_a_code(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let responses = send_concurrently(12, || app.request_code(EMAIL)).await;

    assert_eq!(count_status(&responses, StatusCode::TOO_MANY_REQUESTS), 7);
    assert_eq!(app.list_mail().await.len(), 5);
}

#[sqlx::test(migrations = false)]
async fn refusal_states_when_to_retry(pool: PgPool) {
    let app = TestApp::start(pool).await;
    send_concurrently(5, || app.request_code(EMAIL)).await;

    app.set_time("03-10 09:14");

    app.request_code(EMAIL)
        .await
        .assert_header("retry-after", "60");
}

#[sqlx::test(migrations = false)]
async fn code_limit_ends_after_fifteen_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    send_concurrently(5, || app.request_code(EMAIL)).await;

    app.set_time("03-10 09:15");

    app.request_code(EMAIL)
        .await
        .assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test(migrations = false)]
async fn code_limit_is_shared_between_instances(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let other_instance = TestApp::start(app.pool.clone()).await;

    send_concurrently(5, || app.request_code(EMAIL)).await;

    assert_error(
        &other_instance.request_code(EMAIL).await,
        429,
        "rateLimited",
    );
}

#[sqlx::test(migrations = false)]
async fn unsent_codes_do_not_count(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mailer.set_failing(true);
    send_concurrently(5, || app.request_code(EMAIL)).await;

    app.mailer.set_failing(false);

    app.request_code(EMAIL)
        .await
        .assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test(migrations = false)]
async fn only_fifteen_concurrent_attempts_are_admitted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.receive_code(EMAIL).await;

    let responses = send_concurrently(25, || app.verify_code(EMAIL, WRONG_CODE)).await;

    assert_eq!(count_status(&responses, StatusCode::TOO_MANY_REQUESTS), 10);
}

#[sqlx::test(migrations = false)]
async fn new_code_does_not_reset_failed_attempts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    send_concurrently(15, || app.verify_code(EMAIL, WRONG_CODE)).await;

    app.set_time("03-10 09:59");
    let code = app.receive_code(EMAIL).await;

    assert_error(&app.verify_code(EMAIL, &code).await, 429, "rateLimited");
}

#[sqlx::test(migrations = false)]
async fn failed_attempt_limit_ends_after_one_hour(pool: PgPool) {
    let app = TestApp::start(pool).await;
    send_concurrently(15, || app.verify_code(EMAIL, WRONG_CODE)).await;

    app.set_time("03-10 10:00");
    let code = app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn successful_attempt_does_not_count_as_failed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    send_concurrently(14, || app.verify_code(EMAIL, WRONG_CODE)).await;
    app.sign_in(EMAIL).await;

    let code = app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn address_limit_covers_requests_and_verifications(pool: PgPool) {
    let app = TestApp::start(pool).await;

    exhaust_address_limit(&app, "192.0.2.1").await;

    assert_error(
        &app.verify_code(EMAIL, WRONG_CODE).await,
        429,
        "rateLimited",
    );
}

#[sqlx::test(migrations = false)]
async fn forwarded_address_is_ignored_without_proxy_setting(pool: PgPool) {
    let app = TestApp::start(pool).await;

    exhaust_address_limit(&app, "192.0.2.1").await;

    assert_error(
        &send_request_from(&app, "192.0.2.2").await,
        429,
        "rateLimited",
    );
}

#[sqlx::test(migrations = false)]
async fn forwarded_addresses_are_limited_separately_behind_proxy(pool: PgPool) {
    let app = start_app_behind_proxy(pool).await;

    exhaust_address_limit(&app, "192.0.2.1").await;

    assert_error(
        &send_request_from(&app, "192.0.2.2").await,
        422,
        "invalidValue",
    );
}

#[sqlx::test(migrations = false)]
async fn only_last_forwarded_entry_counts_behind_proxy(pool: PgPool) {
    let app = start_app_behind_proxy(pool).await;

    exhaust_address_limit(&app, "192.0.2.1").await;

    assert_error(
        &send_request_from(&app, "192.0.2.2, 192.0.2.1").await,
        429,
        "rateLimited",
    );
}

#[sqlx::test(migrations = false)]
async fn ipv6_addresses_of_one_prefix_share_limit(pool: PgPool) {
    let app = start_app_behind_proxy(pool).await;

    exhaust_address_limit(&app, "2001:db8::1").await;

    assert_error(
        &send_request_from(&app, "2001:db8::2").await,
        429,
        "rateLimited",
    );
}
