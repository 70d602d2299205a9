use serde_json::{Value, json};
use uuid::Uuid;

use super::{POINT_A, TestApp, TestUser, merge_json, parse_time};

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

/// The user is at `POINT_A`.
pub fn create_check_in_payload(work_day_id: Uuid, client_id: Uuid, check_in_at: &str) -> Value {
    json!({
        "action": "checkIn",
        "id": Uuid::now_v7(),
        "clientId": client_id,
        "workDayId": work_day_id,
        "checkInAt": parse_time(check_in_at),
        "checkInLat": POINT_A.lat,
        "checkInLng": POINT_A.lng,
        "accuracyM": 10,
        "checkInSelfieId": Uuid::now_v7(),
    })
}

pub fn create_check_out_payload(visit_id: Uuid, check_out_at: &str) -> Value {
    json!({"action": "checkOut", "id": visit_id, "checkOutAt": parse_time(check_out_at)})
}

pub fn parse_id(value: &Value) -> Uuid {
    value.as_str().unwrap().parse().unwrap()
}

impl TestApp {
    pub async fn create_client(&self, manager: &TestUser, overrides: Value) -> Uuid {
        let payload = create_client_payload(overrides);
        self.create_record(manager, "client", payload).await
    }

    pub async fn check_in(
        &self,
        user: &TestUser,
        work_day_id: Uuid,
        client_id: Uuid,
        check_in_at: &str,
    ) -> Uuid {
        let payload = create_check_in_payload(work_day_id, client_id, check_in_at);
        self.create_record(user, "visit", payload).await
    }

    pub async fn check_out(&self, user: &TestUser, visit_id: Uuid, check_out_at: &str) {
        let payload = create_check_out_payload(visit_id, check_out_at);
        self.apply(user, "visit", payload).await;
    }
}
