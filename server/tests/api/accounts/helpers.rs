use axum_test::{TestRequest, TestResponse};
use futures_util::future::join_all;

use crate::support::*;

/// An address that belongs to no company until a test invites it.
pub const EMAIL: &str = "maya@example.com";
/// Not numeric, so it never equals a generated code.
pub const WRONG_CODE: &str = "xxxxxx";

impl TestApp {
    pub fn request_code(&self, email: &str) -> TestRequest {
        self.server
            .post("/auth/request")
            .json(&json!({"email": email}))
    }

    pub fn verify_code(&self, email: &str, code: &str) -> TestRequest {
        self.server
            .post("/auth/verify")
            .json(&json!({"email": email, "code": code}))
    }

    /// Requests a code and reads it from the mail.
    pub async fn receive_code(&self, email: &str) -> String {
        self.request_code(email)
            .await
            .assert_status(StatusCode::NO_CONTENT);
        let mail = self.mailer.list_sent_mail().pop().unwrap();
        let is_code =
            |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
        mail.text.lines().find(is_code).unwrap().to_owned()
    }

    /// Returns the response of `POST /auth/verify`.
    pub async fn sign_in(&self, email: &str) -> Value {
        let code = self.receive_code(email).await;
        self.verify_code(email, &code)
            .await
            .assert_status_ok()
            .json()
    }

    pub async fn receive_token(&self, email: &str) -> String {
        self.sign_in(email).await["token"]
            .as_str()
            .unwrap()
            .to_owned()
    }

    pub fn get_account(&self, token: &str) -> TestRequest {
        self.server.get("/me").authorization_bearer(token)
    }

    /// Returns the invited user's id.
    pub async fn invite_user(&self, admin: &TestUser, overrides: Value) -> Uuid {
        let id = Uuid::now_v7();
        self.apply(
            admin,
            "user",
            merge_json(create_invite_payload(overrides), json!({"id": id})),
        )
        .await;
        id
    }

    pub async fn update_user(&self, admin: &TestUser, id: Uuid, changes: Value) {
        self.apply(admin, "user", create_update_payload(id, changes))
            .await;
    }

    /// Returns the request's id.
    pub async fn request_deletion(&self, user: &TestUser) -> Uuid {
        let id = Uuid::now_v7();
        let payload = json!({"action": "create", "id": id, "requestedAt": self.state.clock.now()});
        self.apply(user, "deletionRequest", payload).await;
        id
    }

    /// Applies a `user` command that has no fields besides the id.
    pub async fn apply_user_action(&self, admin: &TestUser, action: &str, id: Uuid) {
        self.apply(admin, "user", json!({"action": action, "id": id}))
            .await;
    }

    pub async fn reject_user_action(&self, admin: &TestUser, action: &str, id: Uuid) -> Value {
        self.reject(admin, "user", json!({"action": action, "id": id}))
            .await
    }
}

pub fn create_invite_payload(overrides: Value) -> Value {
    let defaults = json!({"action": "invite", "id": Uuid::now_v7(), "email": EMAIL, "name": "Maya", "role": "employee"});
    merge_json(defaults, overrides)
}

pub fn create_update_payload(id: Uuid, changes: Value) -> Value {
    merge_json(json!({"action": "update", "id": id}), changes)
}

/// Sends `request_count` requests at once and returns the responses.
pub async fn send_concurrently(
    request_count: usize,
    create_request: impl Fn() -> TestRequest,
) -> Vec<TestResponse> {
    join_all((0..request_count).map(|_| create_request().into_future())).await
}

pub fn count_status(responses: &[TestResponse], status: StatusCode) -> usize {
    responses
        .iter()
        .filter(|response| response.status_code() == status)
        .count()
}

pub fn create_completion_payload(request_id: Uuid) -> Value {
    json!({"action": "complete", "id": request_id, "completedAt": parse_time("03-10 12:00")})
}

pub async fn reject_update(app: &TestApp, actor: &TestUser, id: Uuid, changes: Value) -> Value {
    app.reject(actor, "user", create_update_payload(id, changes))
        .await
}
