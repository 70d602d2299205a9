use super::*;

#[sqlx::test(migrations = false)]
async fn list_orders_by_latest_status_change(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    let later_id = add_task(&app, &team.manager, &team.peer).await;
    finish_task(&app, &team.employee, id, "03-10 10:30").await;

    let ids = app.list_page_ids(&team.manager, "/tasks").await;

    assert_eq!(ids, json!([id, later_id]));
}

#[sqlx::test(migrations = false)]
async fn list_filters_by_assignee(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    add_task(&app, &team.manager, &team.peer).await;
    let path = format!("/tasks?userId={}", team.employee.id);

    let ids = app.list_page_ids(&team.manager, &path).await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_filters_by_the_date_of_the_latest_status_change(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    add_task(&app, &team.manager, &team.peer).await;
    finish_task(&app, &team.employee, id, "03-11 08:00").await;

    let ids = app
        .list_page_ids(&team.manager, "/tasks?from=2027-03-11&to=2027-03-11")
        .await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_continues_from_its_cursor(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    for _ in 0..50 {
        add_task(&app, &team.manager, &team.employee).await;
    }
    let first_page = app.get_json(&team.employee, "/tasks").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let ids = app
        .list_page_ids(&team.employee, &format!("/tasks?cursor={cursor}"))
        .await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_hides_the_task_from_another_manager(pool: PgPool) {
    let (app, team, _) = start_app_with_task(pool).await;

    let ids = app.list_page_ids(&team.other_manager, "/tasks").await;

    assert_eq!(ids, json!([]));
}

#[sqlx::test(migrations = false)]
async fn supervisor_gets_one_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    let task = app.get_json(&team.admin, &format!("/tasks/{id}")).await;

    assert_eq!(task["title"], "Set up spring display");
}

#[sqlx::test(migrations = false)]
async fn peer_cannot_get_the_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    let response = app.get(&team.peer, &format!("/tasks/{id}")).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn another_company_cannot_get_the_task(pool: PgPool) {
    let (app, _, id) = start_app_with_task(pool).await;
    let foreign_admin = app.create_team().await.admin;

    let response = app.get(&foreign_admin, &format!("/tasks/{id}")).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn feed_hides_the_task_from_a_peer(pool: PgPool) {
    let (app, team, _) = start_app_with_task(pool).await;

    let tasks = app.list_records(&team.peer, "task").await;

    assert_eq!(collect_field(&tasks, "id"), json!([]));
}

#[sqlx::test(migrations = false)]
async fn supervisors_download_omits_a_task_done_three_days_ago(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    let open_id = add_task(&app, &team.manager, &team.employee).await;
    finish_task(&app, &team.employee, id, "03-10 10:30").await;
    app.set_time("03-13 09:00");

    let tasks = app.list_records(&team.manager, "task").await;

    assert_eq!(collect_field(&tasks, "id"), json!([open_id]));
}

#[sqlx::test(migrations = false)]
async fn assignees_download_keeps_a_task_done_three_days_ago(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    finish_task(&app, &team.employee, id, "03-10 10:30").await;
    app.set_time("03-13 09:00");

    let tasks = app.list_records(&team.employee, "task").await;

    assert_eq!(collect_field(&tasks, "id"), json!([id]));
}
