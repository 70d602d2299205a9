use super::PhotoFixture;
use crate::support::*;

async fn discard_photo(fixture: &PhotoFixture) {
    let payload = json!({"action": "discard", "id": fixture.photo_id});
    fixture
        .app
        .apply_command(&fixture.team.employee, "photo", payload)
        .await;
}

#[sqlx::test(migrations = false)]
async fn download_reports_discarded_photo(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    discard_photo(&fixture).await;

    let response = fixture.download_photo(&fixture.team.manager, "full").await;

    let error: Value = response.assert_status_not_found().json();
    assert_eq!(error["code"], "photoDiscarded");
}

#[sqlx::test(migrations = false)]
async fn discard_does_not_hide_uploaded_photo(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    fixture.upload_selfie(create_jpeg(30, 40)).await;

    discard_photo(&fixture).await;

    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn upload_that_arrives_after_discard_is_stored(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    discard_photo(&fixture).await;

    fixture.upload_selfie(create_jpeg(30, 40)).await;

    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}
