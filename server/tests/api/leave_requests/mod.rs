mod cancellation;
mod creation;
mod decision;
mod lists;

use crate::support::*;

const ENTITY: &str = "leaveRequest";

fn create_rejection_payload(id: Uuid, reason: &str) -> Value {
    let decided_at = parse_time("03-10 09:20");
    json!({"action": "reject", "id": id, "decidedAt": decided_at, "rejectReason": reason})
}

fn create_cancellation_payload(id: Uuid, time: &str, reason: Option<&str>) -> Value {
    json!({"action": "cancel", "id": id, "cancelledAt": parse_time(time), "reason": reason})
}

/// Returns an app, a team, and the id of the pending request of `team.employee` for 03-15..03-16.
async fn start_app_with_request(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .request_leave(&team.employee, "2027-03-15", "2027-03-16")
        .await;
    (app, team, id)
}
