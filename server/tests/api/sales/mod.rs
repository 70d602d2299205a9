mod allocations;
mod balances;
mod drafts;
mod money;
mod order_creation;
mod order_lists;
mod order_review;
mod payment_creation;
mod payment_lists;
mod payment_voiding;
mod products;

use crate::support::*;

/// An allocation of 3 × 2.50 and 1 × 10.
fn create_assign_payload(client_id: Uuid, assignee: &TestUser) -> Value {
    create_order_payload(
        client_id,
        json!({"action": "assign", "userId": assignee.id}),
    )
}

/// `team.manager` assigns the allocation to `team.employee`.
async fn assign_order(app: &TestApp, team: &Team, client_id: Uuid) -> Uuid {
    let payload = create_assign_payload(client_id, &team.employee);
    app.create_record(&team.manager, "order", payload).await
}

fn create_submit_payload(id: Uuid, changes: Value) -> Value {
    let payload = json!({"action": "submit", "id": id, "submittedAt": parse_time("03-10 10:00")});
    merge_json(payload, changes)
}

fn create_acknowledge_payload(id: Uuid) -> Value {
    json!({"action": "acknowledge", "id": id, "acknowledgedAt": parse_time("03-10 11:00")})
}
