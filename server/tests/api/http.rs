use crate::support::*;

#[sqlx::test(migrations = false)]
async fn health_answers_get(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.server
        .get("/health")
        .await
        .assert_status(StatusCode::NO_CONTENT);
}
