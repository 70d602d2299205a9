use axum::http::Method;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn health_answers_get_and_head(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let get_status = async |method| app.server.method(method, "/health").await.status_code();

    assert_eq!(get_status(Method::GET).await, StatusCode::NO_CONTENT);
    assert_eq!(get_status(Method::HEAD).await, StatusCode::NO_CONTENT);
}

#[sqlx::test(migrations = false)]
async fn health_answers_503_without_database(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.pool.close().await;

    let response = app.server.get("/health").await;

    assert_error(&response, 503, "unavailable");
}

#[sqlx::test(migrations = false)]
async fn missing_token_answers_401(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.get("/changes").await;

    assert_error(&response, 401, "unauthorized");
}

#[sqlx::test(migrations = false)]
async fn unknown_path_answers_json_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.get("/invoices").await;

    assert_error(&response, 404, "notFound");
}

#[sqlx::test(migrations = false)]
async fn wrong_method_answers_json_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.get("/sync").await;

    assert_error(&response, 405, "malformed");
}

#[sqlx::test(migrations = false)]
async fn socket_route_without_upgrade_answers_json_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.get("/ws").await;

    assert_error(&response, 400, "malformed");
}

#[sqlx::test(migrations = false)]
async fn body_of_wrong_shape_answers_json_error(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let response = app
        .post(&employee, "/sync")
        .json(&json!({"items": 1}))
        .await;

    assert_error(&response, 400, "malformed");
}

#[sqlx::test(migrations = false)]
async fn repeated_query_parameter_answers_json_error(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let response = app.get(&employee, "/changes?since=1&since=2").await;

    assert_error(&response, 400, "malformed");
}

#[sqlx::test(migrations = false)]
async fn body_over_2_mb_is_refused_with_its_limit(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let response = app
        .post_items(&employee, &[json!("x".repeat(2 * 1024 * 1024))])
        .await;

    response.assert_status(StatusCode::PAYLOAD_TOO_LARGE);
    assert_eq!(
        response.json::<Value>()["message"],
        "the request body must be <= 2 MB"
    );
}

#[sqlx::test(migrations = false)]
async fn large_response_is_compressed(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let request = app.get(&employee, "/changes");

    let response = request.add_header("accept-encoding", "gzip").await;

    response.assert_header("content-encoding", "gzip");
}

#[sqlx::test(migrations = false)]
async fn small_response_is_not_compressed(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let request = app.post_items(&employee, &[]);

    let response = request.add_header("accept-encoding", "gzip").await;

    assert_eq!(response.maybe_header("content-encoding"), None);
}

#[sqlx::test(migrations = false)]
async fn response_forbids_caching(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let response = app.get(&employee, "/changes").await;

    response.assert_header("cache-control", "no-store");
}
