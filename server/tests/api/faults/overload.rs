//! A test's pool has five connections, so a dozen waiting requests could exhaust it.

use std::time::Duration;

use axum_test::TestRequest;
use futures_util::future::join_all;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

use crate::support::*;

const BLOCKED_REQUEST_COUNT: usize = 12;

fn create_task_item() -> Value {
    let created_at = parse_time("03-10 09:00");
    create_item(
        "task",
        json!({"action": "create", "id": Uuid::now_v7(), "title": "Call", "createdAt": created_at}),
    )
}

/// Sends `request` once `blocked_requests` wait for a lock, and returns its status.
async fn send_while_blocked(
    app: &TestApp,
    blocked_requests: Vec<TestRequest>,
    request: TestRequest,
) -> StatusCode {
    let send_request = async {
        app.wait_for_blocked_query().await;
        // The requests that wait inside the server are not observable.
        tokio::time::sleep(Duration::from_millis(500)).await;
        request.await.status_code()
    };
    tokio::select! {
        _ = join_all(blocked_requests.into_iter().map(TestRequest::into_future)) => panic!("no request waited"),
        status = await_with_timeout(send_request) => status,
    }
}

#[sqlx::test(migrations = false)]
async fn locked_company_does_not_delay_another_company(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let foreign_employee = app.create_team().await.employee;
    let _company_lock = app.begin_transaction(employee.company_id).await;
    let post_task = |user| app.post_items(user, &[create_task_item()]);
    let blocked_requests = (0..BLOCKED_REQUEST_COUNT)
        .map(|_| post_task(&employee))
        .collect();

    let status = send_while_blocked(&app, blocked_requests, post_task(&foreign_employee)).await;

    assert_eq!(status, StatusCode::OK);
}

/// A locked row simulates a photo directory that hangs: both block inside the transaction.
#[sqlx::test(migrations = false)]
async fn hanging_photo_writes_do_not_delay_commands(pool: PgPool) {
    let (app, team, receipt_id) = super::start_app_with_receipt(pool).await;
    let mut row_lock = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM photos FOR UPDATE")
        .execute(&mut *row_lock)
        .await
        .unwrap();
    let upload = |_| app.upload_photo(&team.employee, receipt_id, "receipt", create_jpeg(8, 8));
    let uploads = (0..BLOCKED_REQUEST_COUNT).map(upload).collect();

    let command = app.post_items(&team.employee, &[create_task_item()]);
    let status = send_while_blocked(&app, uploads, command).await;

    assert_eq!(status, StatusCode::OK);
}

#[sqlx::test(migrations = false)]
async fn slow_reports_do_not_delay_commands(_: PgPoolOptions, options: PgConnectOptions) {
    let pool = create_full_size_pool(options);
    let (app, employee) = start_app_with_employee(pool).await;
    let mut table_lock = app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE orders")
        .execute(&mut *table_lock)
        .await
        .unwrap();
    let get_report = |_| app.get(&employee, &format!("/reports/summary?{MARCH_RANGE}"));
    let reports = (0..BLOCKED_REQUEST_COUNT).map(get_report).collect();

    let command = app.post_items(&employee, &[create_task_item()]);
    let status = send_while_blocked(&app, reports, command).await;
    table_lock.rollback().await.unwrap();
    app.pool.close().await;

    assert_eq!(status, StatusCode::OK);
}

/// Leaves 512 KB of the budget for request bodies.
async fn start_app_with_small_budget(pool: PgPool) -> (TestApp, TestUser) {
    let (app, employee) = start_app_with_employee(pool).await;
    let blocks = &app.state.capacity.body_blocks;
    blocks.forget_permits(blocks.available_permits() - 2);
    (app, employee)
}

#[sqlx::test(migrations = false)]
async fn body_past_memory_budget_answers_408(pool: PgPool) {
    let (app, employee) = start_app_with_small_budget(pool).await;

    let response = app
        .upload_photo(&employee, Uuid::now_v7(), "selfie", vec![0; 800_000])
        .await;

    response.assert_status(StatusCode::REQUEST_TIMEOUT);
}

#[sqlx::test(migrations = false)]
async fn finished_request_returns_its_memory_budget(pool: PgPool) {
    let (app, employee) = start_app_with_small_budget(pool).await;
    let items = [json!("x".repeat(700_000))];
    app.post_items(&employee, &items).await;

    app.post_items(&employee, &items).await.assert_status_ok();
}
