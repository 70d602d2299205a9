use fieldstride_server::visit_plans::derive_visit_plan_id;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{POINT_A, TestApp, TestUser, parse_time};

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

pub fn create_visit_plan_payload(user: &TestUser, weekday: i16, client_ids: &[Uuid]) -> Value {
    json!({
        "action": "set",
        "id": derive_visit_plan_id(user.id, weekday),
        "userId": user.id,
        "weekday": weekday,
        "clientIds": client_ids,
    })
}

impl TestApp {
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
        self.apply_command(user, "visit", payload).await;
    }

    pub async fn set_visit_plan(
        &self,
        supervisor: &TestUser,
        user: &TestUser,
        weekday: i16,
        client_ids: &[Uuid],
    ) {
        let payload = create_visit_plan_payload(user, weekday, client_ids);
        self.apply_command(supervisor, "visitPlan", payload).await;
    }
}
