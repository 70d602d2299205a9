use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, parse_time};

/// `from_date` and `to_date` are `YYYY-MM-DD`.
pub fn create_leave_payload(from_date: &str, to_date: &str) -> Value {
    json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "type": "casual",
        "fromDate": from_date,
        "toDate": to_date,
        "reason": "Family visit",
        "createdAt": parse_time("03-10 09:00"),
    })
}

pub fn create_approval_payload(id: Uuid) -> Value {
    json!({"action": "approve", "id": id, "decidedAt": parse_time("03-10 09:10")})
}

pub fn create_holiday_payload(date: &str) -> Value {
    json!({"action": "create", "id": Uuid::now_v7(), "date": date, "name": "Founders' Day"})
}

impl TestApp {
    pub async fn request_leave(&self, user: &TestUser, from_date: &str, to_date: &str) -> Uuid {
        let payload = create_leave_payload(from_date, to_date);
        self.create_record(user, "leaveRequest", payload).await
    }

    pub async fn approve_leave(&self, supervisor: &TestUser, id: Uuid) {
        self.apply_command(supervisor, "leaveRequest", create_approval_payload(id))
            .await;
    }

    pub async fn add_holiday(&self, admin: &TestUser, date: &str) -> Uuid {
        let payload = create_holiday_payload(date);
        self.create_record(admin, "holiday", payload).await
    }
}
