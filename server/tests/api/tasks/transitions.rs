use super::*;

#[sqlx::test(migrations = false)]
async fn start_sets_the_task_in_progress(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    app.apply_command(&team.employee, "task", create_task_start_payload(id))
        .await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({"status": "inProgress", "startedAt": "2027-03-10T10:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn end_stores_the_time_and_note(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    finish_task(&app, &team.employee, id, "03-10 10:30").await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(
        &task,
        json!({
            "status": "done",
            "endedAt": "2027-03-10T10:30:00Z",
            "note": "By the door",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn end_is_clamped_to_the_start(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    finish_task(&app, &team.employee, id, "03-10 09:55").await;

    let task = app.get_record(&team.employee, "task", id).await;
    assert_fields(&task, json!({"endedAt": "2027-03-10T10:00:00Z"}));
}

#[sqlx::test(migrations = false)]
async fn end_rejects_a_task_that_has_not_started(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    let error = app
        .reject_command(
            &team.employee,
            "task",
            create_task_end_payload(id, "03-10 10:30"),
        )
        .await;

    assert_eq!(error["code"], "taskNotStarted");
}

#[sqlx::test(migrations = false)]
async fn end_rejects_a_done_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    finish_task(&app, &team.employee, id, "03-10 10:30").await;

    let error = app
        .reject_command(
            &team.employee,
            "task",
            create_task_end_payload(id, "03-10 10:30"),
        )
        .await;

    assert_eq!(error["code"], "taskAlreadyDone");
}

#[sqlx::test(migrations = false)]
async fn start_rejects_a_task_in_progress(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    app.apply_command(&team.employee, "task", create_task_start_payload(id))
        .await;

    let error = app
        .reject_command(&team.employee, "task", create_task_start_payload(id))
        .await;

    assert_eq!(error["code"], "taskAlreadyStarted");
}

#[sqlx::test(migrations = false)]
async fn supervisor_cannot_start_a_reports_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    let error = app
        .reject_command(&team.manager, "task", create_task_start_payload(id))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn supervisor_cannot_end_a_reports_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;
    app.apply_command(&team.employee, "task", create_task_start_payload(id))
        .await;

    let error = app
        .reject_command(
            &team.manager,
            "task",
            create_task_end_payload(id, "03-10 10:30"),
        )
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn peer_cannot_start_the_task(pool: PgPool) {
    let (app, team, id) = start_app_with_task(pool).await;

    let error = app
        .reject_command(&team.peer, "task", create_task_start_payload(id))
        .await;

    assert_eq!(error["code"], "notFound");
}
