use super::PhotoTest;
use crate::support::*;

async fn discard_photo(test: &PhotoTest) {
    let payload = json!({"action": "discard", "id": test.photo_id});
    test.app.apply(&test.team.employee, "photo", payload).await;
}

#[sqlx::test(migrations = false)]
async fn download_reports_discarded_photo(pool: PgPool) {
    let test = PhotoTest::start(pool).await;
    discard_photo(&test).await;

    let response = test.download_photo(&test.team.manager, "full").await;

    let error: Value = response.assert_status_not_found().json();
    assert_eq!(error["code"], "photoDiscarded");
}

#[sqlx::test(migrations = false)]
async fn discard_does_not_hide_uploaded_photo(pool: PgPool) {
    let test = PhotoTest::start(pool).await;
    test.upload_selfie(create_jpeg(30, 40)).await;

    discard_photo(&test).await;

    assert_eq!(test.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn upload_that_arrives_after_discard_is_stored(pool: PgPool) {
    let test = PhotoTest::start(pool).await;
    discard_photo(&test).await;

    test.upload_selfie(create_jpeg(30, 40)).await;

    assert_eq!(test.get_dimensions("full").await, (30, 40));
}
