mod assigned_work;
mod dismissals;
mod duty;
mod list;
mod sales;

use crate::support::*;

/// Returns the group of `kind` in the user's list, or null.
async fn find_group(app: &TestApp, user: &TestUser, kind: &str) -> Value {
    let groups: Vec<Value> = parse_json(&app.get_json(user, "/attention").await["groups"]);
    groups
        .into_iter()
        .find(|group| group["kind"] == kind)
        .unwrap_or_default()
}

/// Returns the latest item of `kind` in the user's list, or null.
async fn find_item(app: &TestApp, user: &TestUser, kind: &str) -> Value {
    find_group(app, user, kind).await["items"][0].clone()
}

/// Returns `team.manager`'s latest item of `kind`, and asserts that the other team's manager has none.
async fn get_team_item(app: &TestApp, team: &Team, kind: &str) -> Value {
    assert_eq!(find_item(app, &team.other_manager, kind).await, Value::Null);
    find_item(app, &team.manager, kind).await
}

/// `team.employee` explains their record.
async fn explain_record(app: &TestApp, team: &Team, entity: &str, id: Uuid, explanation: &str) {
    let now = app.state.clock.now();
    let payload =
        json!({"action": "explain", "id": id, "explanation": explanation, "explainedAt": now});
    app.apply_command(&team.employee, entity, payload).await;
}
