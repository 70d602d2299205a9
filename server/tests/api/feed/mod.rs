mod after_push;
mod paging;

use std::iter::zip;

use fieldstride_server::feed::{Entity, record_deletion};
use fieldstride_server::work_days::end_open_work_days;
use futures_util::future::join_all;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn missing_cursor_requires_reset(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let page = app.get_json(&employee, "/changes").await;

    assert_fields(&page, json!({"requiresReset": true, "hasMore": false}));
}

#[sqlx::test(migrations = false)]
async fn invalid_cursor_restarts_download(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let page = app.get_json(&employee, "/changes?since=1.%00.x").await;

    assert_eq!(page, app.get_json(&employee, "/changes").await);
}

#[sqlx::test(migrations = false)]
async fn cursor_ahead_of_server_requires_reset(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let first_page = app.get_json(&employee, "/changes").await;
    app.execute_sql("UPDATE companies SET last_version = last_version - 1")
        .await;

    let page = app.get_next_page(&employee, &first_page).await;

    assert_eq!(page["requiresReset"], true);
}

#[sqlx::test(migrations = false)]
async fn another_users_cursor_requires_reset(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let peer_page = app.get_json(&team.peer, "/changes").await;

    let page = app.get_next_page(&team.employee, &peer_page).await;

    assert_eq!(page["requiresReset"], true);
}

#[sqlx::test(migrations = false)]
async fn manager_change_resets_only_affected_replicas(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let users = [
        &team.employee,
        &team.manager,
        &team.other_manager,
        &team.peer,
        &team.admin,
    ];
    let first_pages = join_all(users.map(|user| app.get_json(user, "/changes"))).await;
    let changes = json!({"managerId": team.other_manager.id});

    app.update_user(&team.admin, team.employee.id, changes)
        .await;

    let requests = zip(users, &first_pages).map(|(user, page)| app.get_next_page(user, page));
    assert_eq!(
        collect_field(&join_all(requests).await, "requiresReset"),
        json!([true, true, true, false, false])
    );
}

#[sqlx::test(migrations = false)]
async fn role_change_requires_reset(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let first_page = app.get_json(&team.employee, "/changes").await;
    let changes = json!({"role": "admin"});

    app.update_user(&team.admin, team.employee.id, changes)
        .await;

    let page = app.get_next_page(&team.employee, &first_page).await;
    assert_eq!(page["requiresReset"], true);
}

#[sqlx::test(migrations = false)]
async fn current_cursor_returns_empty_page(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let first_page = app.get_json(&employee, "/changes").await;

    let page = app.get_next_page(&employee, &first_page).await;

    assert_fields(
        &page,
        json!({"changes": [], "hasMore": false, "requiresReset": false}),
    );
}

#[sqlx::test(migrations = false)]
async fn change_committed_after_pull_arrives_with_next_pull(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let mut transaction = app.begin_transaction(employee.company_id).await;
    end_open_work_days(&mut transaction, employee.id)
        .await
        .unwrap();
    let first_page = app.get_json(&employee, "/changes").await;
    transaction.commit().await.unwrap();

    let page = app.get_next_page(&employee, &first_page).await;

    let record = app.get_record(&employee, "workDay", id).await;
    assert_eq!(
        page["changes"],
        json!([{"entity": "workDay", "id": id, "record": record}])
    );
}

#[sqlx::test(migrations = false)]
async fn deletion_arrives_as_null_record(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let first_page = app.get_json(&employee, "/changes").await;
    let mut transaction = app.begin_transaction(employee.company_id).await;
    record_deletion(&mut transaction, Entity::WorkDay, id)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    let page = app.get_next_page(&employee, &first_page).await;

    assert_eq!(
        page["changes"],
        json!([{"entity": "workDay", "id": id, "record": null}])
    );
}

#[sqlx::test(migrations = false)]
async fn work_days_replicate_only_to_their_owner(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.start_work_day(&team.employee, "03-10 09:00").await;

    assert!(app.list_records(&team.peer, "workDay").await.is_empty());
    assert!(app.list_records(&team.admin, "workDay").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn initial_download_omits_days_ended_over_62_days_ago(pool: PgPool) {
    let (app, mut employee) = start_app_with_employee(pool).await;
    app.start_work_day(&employee, "03-08 09:00").await;
    app.set_time("03-10 09:01");
    app.start_work_day(&employee, "03-09 09:00").await;
    app.set_time("05-11 09:01");
    employee.token = app.create_token(&employee).await;

    let work_days = app.list_records(&employee, "workDay").await;

    assert_eq!(collect_field(&work_days, "date"), json!(["2027-03-09"]));
}

#[sqlx::test(migrations = false)]
async fn incremental_pull_includes_changes_of_any_age(pool: PgPool) {
    let (app, mut employee) = start_app_with_employee(pool).await;
    let first_page = app.get_json(&employee, "/changes").await;
    app.start_work_day(&employee, "03-09 09:00").await;
    app.set_time("09-01 09:00");
    employee.token = app.create_token(&employee).await;

    let page = app.get_next_page(&employee, &first_page).await;

    assert_eq!(filter_records(&page, "workDay").len(), 1);
}
