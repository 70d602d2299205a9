use axum::http::StatusCode;
use axum_test::TestRequest;
use serde_json::{Value, json};

use super::TestApp;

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
}
