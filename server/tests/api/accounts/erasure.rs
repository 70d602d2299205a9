use std::path::Path;

use tempfile::NamedTempFile;

use super::erasure_fixture::{ErasureFixture, POSITION};
use crate::support::*;

const EMPTY_LIST: [&str; 0] = [];

async fn start_instance(app: &TestApp, photo_directory: &Path) -> TestApp {
    TestApp::start_with(app.pool.clone(), |config| {
        config.photo_directory = photo_directory.to_owned()
    })
    .await
}

/// A new table with coordinates fails this test until `ErasureFixture` fills it, which makes the
/// other tests cover it. A client's pin is the company's data.
#[sqlx::test(migrations = false)]
async fn fixture_fills_every_table_with_user_coordinates(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;

    let tables_with_coordinates: Vec<String> = sqlx::query_scalar(
        "SELECT DISTINCT table_name::text FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name ~ '(^|_)(lat|lng)$' AND table_name <> 'clients'
         ORDER BY 1",
    )
    .fetch_all(&fixture.app.pool)
    .await
    .unwrap();

    assert_eq!(
        fixture.list_tables_with_position().await,
        tables_with_coordinates
    );
}

#[sqlx::test(migrations = false)]
async fn no_table_keeps_a_coordinate(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;

    fixture.complete_request().await;

    assert_eq!(fixture.list_tables_with_position().await, EMPTY_LIST);
}

#[sqlx::test(migrations = false)]
async fn no_table_keeps_the_email(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;

    fixture.complete_request().await;

    assert_eq!(
        fixture
            .list_tables_matching(&fixture.team.employee.email)
            .await,
        EMPTY_LIST
    );
}

#[sqlx::test(migrations = false)]
async fn user_keeps_name_and_is_deactivated(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let ErasureFixture { app, team, .. } = &fixture;

    fixture.complete_request().await;

    assert_fields(
        &app.get_record(&team.admin, "user", team.employee.id).await,
        json!({"name": "Employee", "active": false, "erasedAt": "2027-03-10T12:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn payment_stays_without_its_receipt(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;

    fixture.complete_request().await;

    let page = fixture.app.get_json(&fixture.team.admin, "/payments").await;
    assert_fields(
        &page["items"][0],
        json!({"amount": 19.99, "receiptPhotoId": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn other_users_keep_their_points(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let ErasureFixture { app, team, .. } = &fixture;
    let work_day_id = app.start_work_day(&team.peer, "03-10 09:00").await;

    fixture.complete_request().await;

    assert_eq!(app.list_stored_points(work_day_id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn crash_before_commit_erases_nothing(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let ErasureFixture { app, team, .. } = &fixture;

    drop(fixture.begin_completion().await);
    app.run_jobs().await;

    assert_eq!(app.list_stored_points(fixture.work_day_id).await.len(), 5);
    assert_eq!(app.list_photo_files(&team.employee).len(), 4);
}

#[sqlx::test(migrations = false)]
async fn another_instance_removes_files_after_crash_following_commit(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let ErasureFixture { app, team, .. } = &fixture;
    fixture.complete_request().await;

    start_instance(app, &app.state.config.photo_directory)
        .await
        .run_jobs()
        .await;

    assert_eq!(app.list_photo_files(&team.employee), EMPTY_LIST);
}

#[sqlx::test(migrations = false)]
async fn failed_file_removal_is_retried(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let ErasureFixture { app, team, .. } = &fixture;
    fixture.complete_request().await;
    let regular_file = NamedTempFile::new().unwrap();
    start_instance(app, regular_file.path())
        .await
        .run_jobs()
        .await;

    app.run_jobs().await;

    assert_eq!(app.list_photo_files(&team.employee), EMPTY_LIST);
}

#[sqlx::test(migrations = false)]
async fn photo_upload_waiting_for_erasure_writes_no_file(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let ErasureFixture { app, team, .. } = &fixture;
    let earlier_files = app.list_photo_files(&team.employee);

    app.race_with_commit(
        fixture.begin_completion().await,
        fixture.upload_pending_photo(),
    )
    .await;

    assert_eq!(app.list_photo_files(&team.employee), earlier_files);
}

#[sqlx::test(migrations = false)]
async fn photo_upload_concurrent_with_erasure_leaves_no_file(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let erase = async {
        fixture.complete_request().await;
        fixture.app.run_jobs().await;
    };

    tokio::join!(fixture.upload_pending_photo(), erase);

    assert_eq!(
        fixture.app.list_photo_files(&fixture.team.employee),
        EMPTY_LIST
    );
}

#[sqlx::test(migrations = false)]
async fn point_waiting_for_erasure_is_not_stored(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let point = create_point_payload(fixture.work_day_id, POSITION, "03-10 11:00");

    assert_item_is_refused_after_erasure(&fixture, create_item("locationPoint", point)).await;
}

#[sqlx::test(migrations = false)]
async fn check_in_waiting_for_erasure_is_not_stored(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let check_in = fixture.create_check_in_payload("03-10 11:00");

    assert_item_is_refused_after_erasure(&fixture, create_item("visit", check_in)).await;
}

async fn assert_item_is_refused_after_erasure(fixture: &ErasureFixture, item: Value) {
    let request = fixture.app.post_items(&fixture.team.employee, &[item]);
    let response = fixture
        .app
        .race_with_commit(fixture.begin_completion().await, request)
        .await;
    assert_error(&response, 401, "accountErased");
    assert_eq!(fixture.list_tables_with_position().await, EMPTY_LIST);
}

#[sqlx::test(migrations = false)]
async fn erasure_deletes_point_that_commits_while_it_waits(pool: PgPool) {
    let fixture = ErasureFixture::create(pool).await;
    let app = &fixture.app;
    // Like a point upload, this transaction does not hold the employee's company lock.
    let mut upload = app
        .begin_transaction(app.create_team().await.company_id)
        .await;
    sqlx::query(
        "INSERT INTO location_points (id, work_day_id, lat, lng, accuracy_m, recorded_at, received_at, source, mocked)
         SELECT gen_random_uuid(), id, start_lat, start_lng, 10, start_at, start_at, 'interval', false
         FROM work_days WHERE id = $1 FOR SHARE",
    )
    .bind(fixture.work_day_id)
    .execute(upload.connection())
    .await
    .unwrap();

    app.race_with_commit(upload, fixture.complete_request())
        .await;

    assert_eq!(fixture.list_tables_with_position().await, EMPTY_LIST);
}
