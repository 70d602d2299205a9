use serde_json::{Value, json};
use uuid::Uuid;

use super::{POINT_A, TestApp, TestUser, merge_json};

/// The client is pinned at `POINT_A`.
pub fn create_client_payload(overrides: Value) -> Value {
    let defaults = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "name": "Harbor Street Market",
        "lat": POINT_A.lat,
        "lng": POINT_A.lng,
    });
    merge_json(defaults, overrides)
}

impl TestApp {
    pub async fn create_client(&self, manager: &TestUser, overrides: Value) -> Uuid {
        let payload = create_client_payload(overrides);
        self.create_record(manager, "client", payload).await
    }

    pub async fn archive_client(&self, manager: &TestUser, id: Uuid) {
        let payload = json!({"action": "archive", "id": id});
        self.apply_command(manager, "client", payload).await;
    }
}
