mod cancellation;
mod creation;
mod lists;
mod transitions;

use crate::support::*;

/// A `create` payload for a new task that its sender assigns to themselves at 03-10 09:00.
fn create_task_payload(overrides: Value) -> Value {
    let defaults = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "title": "Set up spring display",
        "createdAt": parse_time("03-10 09:00"),
    });
    merge_json(defaults, overrides)
}

fn create_task_start_payload(id: Uuid) -> Value {
    json!({"action": "start", "id": id, "startedAt": parse_time("03-10 10:00")})
}

fn create_task_end_payload(id: Uuid, time: &str) -> Value {
    json!({"action": "end", "id": id, "endedAt": parse_time(time), "note": "By the door"})
}

fn create_task_cancel_payload(id: Uuid) -> Value {
    let cancelled_at = parse_time("03-10 10:10");
    json!({"action": "cancel", "id": id, "cancelledAt": cancelled_at, "reason": "Shop closed"})
}

async fn add_task(app: &TestApp, creator: &TestUser, assignee: &TestUser) -> Uuid {
    let payload = create_task_payload(json!({"assigneeId": assignee.id}));
    app.create_record(creator, "task", payload).await
}

/// Returns an app, a team, and the id of a task that `team.manager` assigned to `team.employee`.
async fn start_app_with_task(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team) = start_app_with_team(pool).await;
    let id = add_task(&app, &team.manager, &team.employee).await;
    (app, team, id)
}

async fn finish_task(app: &TestApp, assignee: &TestUser, id: Uuid, end_time: &str) {
    app.apply_command(assignee, "task", create_task_start_payload(id))
        .await;
    app.apply_command(assignee, "task", create_task_end_payload(id, end_time))
        .await;
}
