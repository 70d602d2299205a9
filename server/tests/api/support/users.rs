use serde_json::{Value, json};
use uuid::Uuid;

use super::{Team, TestApp, TestUser, create_update_payload, merge_json, parse_time};

/// An address that belongs to no company until a test invites it.
pub const EMAIL: &str = "maya@example.com";

pub fn create_invite_payload(overrides: Value) -> Value {
    let defaults = json!({
        "action": "invite",
        "id": Uuid::now_v7(),
        "email": EMAIL,
        "name": "Maya",
        "role": "employee",
    });
    merge_json(defaults, overrides)
}

pub fn create_completion_payload(request_id: Uuid) -> Value {
    json!({"action": "complete", "id": request_id, "completedAt": parse_time("03-10 12:00")})
}

impl TestApp {
    pub async fn invite_user(&self, admin: &TestUser, overrides: Value) -> Uuid {
        let payload = create_invite_payload(overrides);
        self.create_record(admin, "user", payload).await
    }

    pub async fn update_user(&self, admin: &TestUser, id: Uuid, changes: Value) {
        let payload = create_update_payload(id, changes);
        self.apply_command(admin, "user", payload).await;
    }

    pub async fn reject_user_update(&self, actor: &TestUser, id: Uuid, changes: Value) -> Value {
        let payload = create_update_payload(id, changes);
        self.reject_command(actor, "user", payload).await
    }

    /// Applies a `user` command that has no fields besides the id.
    pub async fn apply_user_action(&self, admin: &TestUser, action: &str, id: Uuid) {
        self.apply_command(admin, "user", json!({"action": action, "id": id}))
            .await;
    }

    pub async fn reject_user_action(&self, admin: &TestUser, action: &str, id: Uuid) -> Value {
        self.reject_command(admin, "user", json!({"action": action, "id": id}))
            .await
    }

    pub async fn deactivate_employee(&self, team: &Team) {
        self.apply_user_action(&team.admin, "deactivate", team.employee.id)
            .await;
    }

    /// Deactivates `team.employee` at `start_time` and reactivates them at `end_time`.
    pub async fn deactivate_employee_between(&self, team: &Team, start_time: &str, end_time: &str) {
        self.set_time(start_time);
        self.deactivate_employee(team).await;
        self.set_time(end_time);
        self.apply_user_action(&team.admin, "reactivate", team.employee.id)
            .await;
    }

    /// Returns the request's id.
    pub async fn request_deletion(&self, user: &TestUser) -> Uuid {
        let now = self.state.clock.now();
        let payload = json!({"action": "create", "id": Uuid::now_v7(), "requestedAt": now});
        self.create_record(user, "deletionRequest", payload).await
    }

    pub async fn complete_deletion(&self, admin: &TestUser, request_id: Uuid) {
        let payload = create_completion_payload(request_id);
        self.apply_command(admin, "deletionRequest", payload).await;
    }

    pub async fn erase_user(&self, admin: &TestUser, user: &TestUser) {
        let request_id = self.request_deletion(user).await;
        self.complete_deletion(admin, request_id).await;
    }
}
