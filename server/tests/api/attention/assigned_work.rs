use super::*;

const EVENT_TIME: &str = "2027-03-10T09:00:00Z";

/// `team.manager` assigns a task or a dispatch to `team.employee`.
async fn assign_work(app: &TestApp, team: &Team, entity: &str, fields: Value) -> Uuid {
    let defaults = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "assigneeId": team.employee.id,
        "createdAt": EVENT_TIME,
    });
    app.create_record(&team.manager, entity, merge_json(defaults, fields))
        .await
}

async fn assign_task(app: &TestApp, team: &Team, due_date: &str) -> Uuid {
    let fields = json!({"title": "Check the cooler", "dueDate": due_date});
    assign_work(app, team, "task", fields).await
}

async fn assign_dispatch(app: &TestApp, team: &Team) -> Uuid {
    let client_id = app.create_client(&team.manager, json!({})).await;
    let fields = json!({"date": "2027-03-10", "stops": [{"clientId": client_id}]});
    assign_work(app, team, "dispatch", fields).await
}

fn create_cancellation(id: Uuid) -> Value {
    json!({"action": "cancel", "id": id, "cancelledAt": EVENT_TIME, "reason": "Postponed"})
}

#[sqlx::test(migrations = false)]
async fn open_task_is_overdue_after_its_due_date(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = assign_task(&app, &team, "2027-03-09").await;

    let item = get_team_item(&app, &team, "overdueTask").await;

    let expected =
        json!({"recordId": id, "details": {"taskTitle": "Check the cooler", "date": "2027-03-09"}});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn task_due_today_is_not_overdue(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    assign_task(&app, &team, "2027-03-10").await;

    assert_eq!(
        find_item(&app, &team.manager, "overdueTask").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn cancelled_task_is_not_overdue(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = assign_task(&app, &team, "2027-03-09").await;

    app.apply_command(&team.manager, "task", create_cancellation(id))
        .await;

    assert_eq!(
        find_item(&app, &team.manager, "overdueTask").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn task_started_after_cancellation_is_flagged(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = assign_task(&app, &team, "2027-03-10").await;
    app.apply_command(&team.manager, "task", create_cancellation(id))
        .await;
    let start = json!({"action": "start", "id": id, "startedAt": EVENT_TIME});
    app.apply_command(&team.employee, "task", start).await;

    let item = get_team_item(&app, &team, "taskAfterCancellation").await;

    let expected = json!({"recordId": id});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn delivery_after_cancellation_is_flagged(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = assign_dispatch(&app, &team).await;
    app.apply_command(&team.manager, "dispatch", create_cancellation(id))
        .await;
    let delivery = json!({"action": "deliver", "id": id, "seq": 1, "deliveredAt": EVENT_TIME});
    app.apply_command(&team.employee, "dispatch", delivery)
        .await;

    let item = get_team_item(&app, &team, "dispatchAfterCancellation").await;

    let expected = json!({"recordId": id});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn skipped_delivery_has_its_reason(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = assign_dispatch(&app, &team).await;
    let skip =
        json!({"action": "skip", "id": id, "seq": 1, "skippedAt": EVENT_TIME, "reason": "Closed"});
    app.apply_command(&team.employee, "dispatch", skip).await;

    let item = get_team_item(&app, &team, "skippedDelivery").await;

    let expected = json!({"recordId": id, "explanation": "Closed"});
    assert_fields(&item, expected);
}
