use super::*;

#[sqlx::test(migrations = false)]
async fn create_assigns_the_actor_by_default(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = Uuid::now_v7();
    let payload = create_task_payload(json!({"id": id, "title": " Count stock "}));

    app.apply_command(&team.employee, "task", payload).await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({
            "title": "Count stock",
            "status": "todo",
            "assigneeId": team.employee.id,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn manager_assigns_a_task_to_a_report(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let id = add_task(&app, &team.manager, &team.employee).await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({"assigneeId": team.employee.id, "createdById": team.manager.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_assign_a_peer(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_task_payload(json!({"assigneeId": team.peer.id}));

    let error = app.reject_command(&team.employee, "task", payload).await;

    assert_fields(&error, json!({"code": "notFound", "field": "assigneeId"}));
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_assign_another_managers_report(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_task_payload(json!({"assigneeId": team.other_employee.id}));

    let error = app.reject_command(&team.manager, "task", payload).await;

    assert_fields(&error, json!({"code": "notFound", "field": "assigneeId"}));
}

#[sqlx::test(migrations = false)]
async fn admin_cannot_assign_a_user_of_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign_team = app.create_team().await;
    let payload = create_task_payload(json!({"assigneeId": foreign_team.employee.id}));

    let error = app.reject_command(&team.admin, "task", payload).await;

    assert_fields(&error, json!({"code": "notFound", "field": "assigneeId"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_a_deactivated_assignee(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.deactivate_employee(&team).await;
    let payload = create_task_payload(json!({"assigneeId": team.employee.id}));

    let error = app.reject_command(&team.manager, "task", payload).await;

    assert_fields(
        &error,
        json!({"code": "assigneeInactive", "field": "assigneeId"}),
    );
}

#[sqlx::test(migrations = false)]
async fn create_rejects_a_blank_title(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_task_payload(json!({"title": "  "}));

    let error = app.reject_command(&team.employee, "task", payload).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "title"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_a_title_over_200_characters(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_task_payload(json!({"title": "a".repeat(201)}));

    let error = app.reject_command(&team.employee, "task", payload).await;

    assert_fields(&error, json!({"code": "limitExceeded", "field": "title"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_an_existing_id(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    let payload = create_task_payload(json!({"id": id}));

    let error = app.reject_command(&team.peer, "task", payload).await;

    assert_eq!(error["code"], "alreadyExists");
}
