use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, merge_json, parse_json};

pub fn create_item(entity: &str, payload: Value) -> Value {
    json!({"id": Uuid::now_v7(), "entity": entity, "payload": payload})
}

pub fn create_update_payload(id: Uuid, changes: Value) -> Value {
    merge_json(json!({"action": "update", "id": id}), changes)
}

impl TestApp {
    /// Prepares a `/sync` request from a phone whose clock is correct.
    pub fn post_items(&self, user: &TestUser, items: &[Value]) -> TestRequest {
        let body = json!({"sentAt": self.state.clock.now(), "items": items});
        self.post(user, "/sync").json(&body)
    }

    /// Returns one result per item.
    pub async fn sync_items(&self, user: &TestUser, items: &[Value]) -> Vec<Value> {
        let body: Value = self.post_items(user, items).await.assert_status_ok().json();
        body["results"].as_array().unwrap().clone()
    }

    /// Sends one command and asserts that it is applied.
    pub async fn apply_command(&self, user: &TestUser, entity: &str, payload: Value) {
        let result = &self.sync_items(user, &[create_item(entity, payload)]).await[0];
        assert_eq!(result["status"], "applied", "{result}");
    }

    /// Applies a command that creates a record, and returns the record's id.
    pub async fn create_record(&self, user: &TestUser, entity: &str, payload: Value) -> Uuid {
        let id = parse_json(&payload["id"]);
        self.apply_command(user, entity, payload).await;
        id
    }

    /// Sends one command, asserts that it is rejected, and returns the error.
    pub async fn reject_command(&self, user: &TestUser, entity: &str, payload: Value) -> Value {
        let result = &self.sync_items(user, &[create_item(entity, payload)]).await[0];
        assert_eq!(result["status"], "rejected", "{result}");
        result["error"].clone()
    }

    /// Returns the page of changes that follows `previous_page`.
    pub async fn get_next_page(&self, user: &TestUser, previous_page: &Value) -> Value {
        let cursor = previous_page["cursor"].as_str().unwrap();
        self.get_json(user, &format!("/changes?since={cursor}"))
            .await
    }

    /// Returns the records of `entity` in the user's initial download, in version order.
    pub async fn list_records(&self, user: &TestUser, entity: &str) -> Vec<Value> {
        let mut page = self.get_json(user, "/changes").await;
        let mut records = filter_records(&page, entity);
        while page["hasMore"] == true {
            page = self.get_next_page(user, &page).await;
            records.extend(filter_records(&page, entity));
        }
        records
    }

    pub async fn get_record(&self, user: &TestUser, entity: &str, id: Uuid) -> Value {
        let records = self.list_records(user, entity).await;
        let record = records.into_iter().find(|record| record["id"] == json!(id));
        record.unwrap_or_else(|| panic!("the feed has no {entity} {id}"))
    }
}

/// Returns the records of `entity` in one page of changes.
pub fn filter_records(page: &Value, entity: &str) -> Vec<Value> {
    let changes = page["changes"].as_array().unwrap().iter();
    changes
        .filter(|change| change["entity"] == entity && !change["record"].is_null())
        .map(|change| change["record"].clone())
        .collect()
}
