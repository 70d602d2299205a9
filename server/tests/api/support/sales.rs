use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, merge_json, parse_time};

pub fn create_order_item(product: &str, qty: i64, unit_price: f64) -> Value {
    json!({"product": product, "qty": qty, "unitPrice": unit_price})
}

/// An ad-hoc order of 3 × 2.50 and 1 × 10, submitted at 03-10 09:00.
pub fn create_order_payload(client_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "clientId": client_id,
        "type": "adhoc",
        "status": "submitted",
        "items": [create_order_item("Iced tea", 3, 2.5), create_order_item("Juice", 1, 10.0)],
        "createdAt": parse_time("03-10 09:00"),
    });
    merge_json(defaults, overrides)
}

/// A cash payment of 100, recorded at 03-10 09:00.
pub fn create_payment_payload(client_id: Uuid, overrides: Value) -> Value {
    let defaults = json!({
        "action": "create",
        "id": Uuid::now_v7(),
        "clientId": client_id,
        "amount": 100,
        "method": "cash",
        "recordedAt": parse_time("03-10 09:00"),
    });
    merge_json(defaults, overrides)
}

pub fn create_product_payload(overrides: Value) -> Value {
    let defaults =
        json!({"action": "create", "id": Uuid::now_v7(), "name": "Iced tea", "price": 2.5});
    merge_json(defaults, overrides)
}

pub fn create_order_cancel_payload(id: Uuid) -> Value {
    json!({"action": "cancel", "id": id, "cancelledAt": parse_time("03-10 12:00"), "reason": "Out of stock"})
}

pub fn create_payment_void_payload(id: Uuid, voided_at: &str) -> Value {
    json!({"action": "void", "id": id, "voidedAt": parse_time(voided_at), "reason": "Entered twice"})
}

impl TestApp {
    pub async fn create_order(&self, user: &TestUser, client_id: Uuid, overrides: Value) -> Uuid {
        self.create_record(user, "order", create_order_payload(client_id, overrides))
            .await
    }

    pub async fn cancel_order(&self, user: &TestUser, id: Uuid) {
        let payload = create_order_cancel_payload(id);
        self.apply_command(user, "order", payload).await;
    }

    pub async fn create_payment(&self, user: &TestUser, client_id: Uuid, overrides: Value) -> Uuid {
        self.create_record(
            user,
            "payment",
            create_payment_payload(client_id, overrides),
        )
        .await
    }

    pub async fn void_payment(&self, user: &TestUser, id: Uuid, voided_at: &str) {
        let payload = create_payment_void_payload(id, voided_at);
        self.apply_command(user, "payment", payload).await;
    }

    pub async fn create_product(&self, manager: &TestUser, overrides: Value) -> Uuid {
        self.create_record(manager, "product", create_product_payload(overrides))
            .await
    }
}
