mod discarding;
mod download;
mod upload;

use axum_test::TestRequest;

use crate::support::*;

/// The employee's work day references the selfie `photo_id`, which is not uploaded.
struct PhotoFixture {
    app: TestApp,
    team: Team,
    photo_id: Uuid,
}

impl PhotoFixture {
    async fn create(pool: PgPool) -> Self {
        let (app, team) = start_app_with_team(pool).await;
        let photo_id = Uuid::now_v7();
        let payload = merge_json(
            create_start_payload(&team.employee, "03-10 09:00"),
            json!({"startSelfieId": photo_id}),
        );
        app.apply_command(&team.employee, "workDay", payload).await;
        Self {
            app,
            team,
            photo_id,
        }
    }

    fn upload_selfie(&self, file: Vec<u8>) -> TestRequest {
        self.app
            .upload_photo(&self.team.employee, self.photo_id, "selfie", file)
    }

    fn download_photo(&self, user: &TestUser, size: &str) -> TestRequest {
        self.app
            .get(user, &format!("/photos/{}?size={size}", self.photo_id))
    }

    async fn get_dimensions(&self, size: &str) -> (u32, u32) {
        let response = self.download_photo(&self.team.employee, size).await;
        let image = image::load_from_memory(response.as_bytes()).unwrap();
        (image.width(), image.height())
    }
}
