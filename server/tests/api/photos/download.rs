use super::PhotoTest;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn owner_and_supervisors_download_photo(pool: PgPool) {
    let test = PhotoTest::start(pool).await;
    test.upload_selfie(create_jpeg(30, 40)).await;

    for user in [&test.team.employee, &test.team.manager, &test.team.admin] {
        let response = test.download_photo(user, "full").await;

        assert_eq!(response.content_type(), "image/jpeg");
    }
}

#[sqlx::test(migrations = false)]
async fn photo_is_hidden_from_everyone_else(pool: PgPool) {
    let test = PhotoTest::start(pool).await;
    let foreign = test.app.create_team().await;
    test.upload_selfie(create_jpeg(30, 40)).await;

    for user in [&test.team.peer, &test.team.other_manager, &foreign.admin] {
        for size in ["full", "thumbnail"] {
            let error: Value = test.download_photo(user, size).await.json();

            assert_eq!(error["code"], "notFound");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn download_requires_token(pool: PgPool) {
    let test = PhotoTest::start(pool).await;

    let response = test
        .app
        .server
        .get(&format!("/photos/{}", test.photo_id))
        .await;

    response.assert_status_unauthorized();
}

#[sqlx::test(migrations = false)]
async fn download_reports_photo_that_is_not_uploaded(pool: PgPool) {
    let test = PhotoTest::start(pool).await;

    let response = test.download_photo(&test.team.manager, "full").await;

    let error: Value = response.assert_status_not_found().json();
    assert_eq!(error["code"], "photoNotUploaded");
}

#[sqlx::test(migrations = false)]
async fn thumbnail_fits_256_px(pool: PgPool) {
    let test = PhotoTest::start(pool).await;

    test.upload_selfie(create_jpeg(300, 400)).await;

    assert_eq!(test.get_dimensions("thumbnail").await, (192, 256));
}
