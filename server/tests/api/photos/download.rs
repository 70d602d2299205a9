use super::PhotoFixture;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn owner_and_supervisors_download_photo(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    fixture.upload_selfie(create_jpeg(30, 40)).await;

    for user in [
        &fixture.team.employee,
        &fixture.team.manager,
        &fixture.team.admin,
    ] {
        let response = fixture.download_photo(user, "full").await;

        assert_eq!(response.content_type(), "image/jpeg");
    }
}

#[sqlx::test(migrations = false)]
async fn photo_is_hidden_from_everyone_else(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let foreign = fixture.app.create_team().await;
    fixture.upload_selfie(create_jpeg(30, 40)).await;

    for user in [
        &fixture.team.peer,
        &fixture.team.other_manager,
        &foreign.admin,
    ] {
        for size in ["full", "thumbnail"] {
            let error: Value = fixture.download_photo(user, size).await.json();

            assert_eq!(error["code"], "notFound");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn download_requires_token(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    let response = fixture
        .app
        .server
        .get(&format!("/photos/{}", fixture.photo_id))
        .await;

    response.assert_status_unauthorized();
}

#[sqlx::test(migrations = false)]
async fn download_reports_photo_that_is_not_uploaded(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    let response = fixture.download_photo(&fixture.team.manager, "full").await;

    let error: Value = response.assert_status_not_found().json();
    assert_eq!(error["code"], "photoNotUploaded");
}

#[sqlx::test(migrations = false)]
async fn thumbnail_fits_256_px(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    fixture.upload_selfie(create_jpeg(300, 400)).await;

    assert_eq!(fixture.get_dimensions("thumbnail").await, (192, 256));
}
