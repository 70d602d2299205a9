use crate::support::*;

async fn push_with_cursor(app: &TestApp, user: &TestUser, page: &Value, item: Value) -> Value {
    let body = json!({"sentAt": app.state.clock.now(), "items": [item], "since": page["cursor"]});
    let response = app.post(user, "/sync").json(&body).await;
    response.assert_status_ok().json()
}

#[sqlx::test(migrations = false)]
async fn push_returns_same_page_as_following_pull(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let first_page = app.get_json(&employee, "/changes").await;
    let item = create_item("workDay", create_start_payload(&employee, "03-10 09:00"));

    let body = push_with_cursor(&app, &employee, &first_page, item).await;

    let expected = app.get_next_page(&employee, &first_page).await;
    assert_eq!(body["changePage"], expected);
}

#[sqlx::test(migrations = false)]
async fn push_that_changes_own_role_requires_reset(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.update_user(&team.admin, team.peer.id, json!({"role": "admin"}))
        .await;
    let first_page = app.get_json(&team.peer, "/changes").await;
    let demotion = create_update_payload(team.peer.id, json!({"role": "employee"}));

    let body = push_with_cursor(&app, &team.peer, &first_page, create_item("user", demotion)).await;

    assert_eq!(body["changePage"]["requiresReset"], true);
}

#[sqlx::test(migrations = false)]
async fn push_returns_its_results_when_page_fails(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let first_page = app.get_json(&employee, "/changes").await;
    let item = create_item("workDay", create_start_payload(&employee, "03-10 09:00"));
    app.execute_sql("DROP TABLE deleted_records").await;

    let body = push_with_cursor(&app, &employee, &first_page, item).await;

    assert_eq!(body["results"][0]["status"], "applied");
    assert_eq!(body.get("changePage"), None);
}
