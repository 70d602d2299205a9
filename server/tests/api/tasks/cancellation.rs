use super::*;

#[sqlx::test(migrations = false)]
async fn supervisor_cancels_with_a_reason(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    app.apply_command(&team.manager, "task", create_task_cancel_payload(id))
        .await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({
            "status": "cancelled",
            "cancelledById": team.manager.id,
            "cancelReason": "Shop closed",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn assignee_cancels_a_self_created_task(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = add_task(&app, &team.employee, &team.employee).await;

    app.apply_command(&team.employee, "task", create_task_cancel_payload(id))
        .await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(&task, json!({"status": "cancelled"}));
}

#[sqlx::test(migrations = false)]
async fn assignee_cannot_cancel_an_assigned_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    let error = app
        .reject_command(&team.employee, "task", create_task_cancel_payload(id))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn cancel_rejects_a_done_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    finish_task(&app, &team.employee, id, "03-10 10:30").await;

    let error = app
        .reject_command(&team.manager, "task", create_task_cancel_payload(id))
        .await;

    assert_eq!(error["code"], "taskAlreadyDone");
}

#[sqlx::test(migrations = false)]
async fn first_cancellation_stands(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    app.apply_command(&team.manager, "task", create_task_cancel_payload(id))
        .await;

    app.apply_command(&team.admin, "task", create_task_cancel_payload(id))
        .await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(&task, json!({"cancelledById": team.manager.id}));
}

#[sqlx::test(migrations = false)]
async fn late_start_clears_the_cancellation_and_flags_the_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    app.apply_command(&team.manager, "task", create_task_cancel_payload(id))
        .await;

    app.apply_command(&team.employee, "task", create_task_start_payload(id))
        .await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({
            "status": "inProgress",
            "cancelledAt": null,
            "cancelReason": null,
            "workedAfterCancellation": true,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn late_end_clears_the_cancellation_and_flags_the_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    app.apply_command(&team.employee, "task", create_task_start_payload(id))
        .await;
    app.apply_command(&team.manager, "task", create_task_cancel_payload(id))
        .await;

    app.apply_command(
        &team.employee,
        "task",
        create_task_end_payload(id, "03-10 10:30"),
    )
    .await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({
            "status": "done",
            "cancelledAt": null,
            "workedAfterCancellation": true,
        }),
    );
}
