use super::*;

/// Also returns the item of `team.employee`'s late start.
async fn start_app_with_late_start(pool: PgPool) -> (TestApp, Team, Value) {
    let (app, team) = start_app_with_team(pool).await;
    app.start_work_day(&team.employee, "03-10 09:30").await;
    let item = find_item(&app, &team.manager, "lateStart").await;
    (app, team, item)
}

fn create_dismissal(item: &Value) -> Value {
    json!({
        "action": "dismiss",
        "id": item["id"],
        "userId": item["userId"],
        "dismissedAt": parse_time("03-10 10:00"),
    })
}

async fn dismiss_item(app: &TestApp, user: &TestUser, item: &Value) {
    app.apply_command(user, "attentionItem", create_dismissal(item))
        .await;
}

#[sqlx::test(migrations = false)]
async fn dismissal_hides_item_from_every_supervisor(pool: PgPool) {
    let (app, team, item) = start_app_with_late_start(pool).await;

    dismiss_item(&app, &team.manager, &item).await;

    assert_eq!(
        find_item(&app, &team.manager, "lateStart").await,
        Value::Null
    );
    assert_eq!(find_item(&app, &team.admin, "lateStart").await, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn second_dismissal_is_accepted(pool: PgPool) {
    let (app, team, item) = start_app_with_late_start(pool).await;
    dismiss_item(&app, &team.manager, &item).await;

    dismiss_item(&app, &team.admin, &item).await;

    assert_eq!(
        find_item(&app, &team.manager, "lateStart").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn restore_undoes_dismissal(pool: PgPool) {
    let (app, team, item) = start_app_with_late_start(pool).await;
    dismiss_item(&app, &team.manager, &item).await;

    let payload = json!({"action": "restore", "id": item["id"], "userId": item["userId"]});
    app.apply_command(&team.manager, "attentionItem", payload)
        .await;

    assert_eq!(find_item(&app, &team.manager, "lateStart").await, item);
}

#[sqlx::test(migrations = false)]
async fn dismissal_prompts_other_supervisors_to_refetch(pool: PgPool) {
    let (app, team, item) = start_app_with_late_start(pool).await;
    let mut socket = app.open_socket(&team.admin).await;

    dismiss_item(&app, &team.manager, &item).await;

    assert_eq!(socket.take_messages().await, [json!({"type": "changes"})]);
}

#[sqlx::test(migrations = false)]
async fn dismissal_requires_supervisor(pool: PgPool) {
    let (app, team, item) = start_app_with_late_start(pool).await;
    let foreign_admin = app.create_team().await.admin;

    for (user, expected) in [
        (&team.employee, "forbidden"),
        (&team.other_manager, "notFound"),
        (&foreign_admin, "notFound"),
    ] {
        let error = app
            .reject_command(user, "attentionItem", create_dismissal(&item))
            .await;

        assert_eq!(error["code"], expected);
    }
}

#[sqlx::test(migrations = false)]
async fn dismissal_under_another_user_id_hides_nothing(pool: PgPool) {
    let (app, team, item) = start_app_with_late_start(pool).await;
    let mislabelled_item = merge_json(item.clone(), json!({"userId": team.other_employee.id}));

    dismiss_item(&app, &team.other_manager, &mislabelled_item).await;

    assert_eq!(find_item(&app, &team.manager, "lateStart").await, item);
}

#[sqlx::test(migrations = false)]
async fn dismissal_does_not_hide_pending_leave(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.request_leave(&team.employee, "2027-03-22", "2027-03-23")
        .await;
    let item = find_item(&app, &team.manager, "pendingLeave").await;

    dismiss_item(&app, &team.manager, &item).await;

    assert_eq!(find_item(&app, &team.manager, "pendingLeave").await, item);
}

#[sqlx::test(migrations = false)]
async fn next_loss_of_location_is_flagged_again(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let first_item = find_item(&app, &team.manager, "noLocation").await;
    dismiss_item(&app, &team.manager, &first_item).await;
    app.add_point(&team.employee, day_id, POINT_A, "03-10 09:50")
        .await;

    let item = find_item(&app, &team.manager, "noLocation").await;

    let expected = json!({"occurredAt": "2027-03-10T09:50:00Z"});
    assert_fields(&item, expected);
}
