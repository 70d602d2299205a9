use std::fs;

use fieldstride_server::{router, server};

use super::start_app_with_receipt;
use crate::support::*;

/// Runs `action` while the photo directory is missing, as it is when its volume is unmounted.
async fn run_unmounted<T>(app: &TestApp, action: impl IntoFuture<Output = T>) -> T {
    let directory = &app.state.config.photo_directory;
    let moved_directory = directory.with_extension("unmounted");
    fs::rename(directory, &moved_directory).unwrap();
    let output = action.await;
    fs::rename(&moved_directory, directory).unwrap();
    output
}

#[sqlx::test(migrations = false)]
async fn first_start_creates_the_directory(pool: PgPool) {
    let parent_directory = tempfile::TempDir::new().unwrap();
    let directory = parent_directory.path().join("photos");

    ServerProcess::start_with(&pool, &[("PHOTO_DIRECTORY", directory.to_str().unwrap())]);

    assert!(directory.is_dir());
}

#[sqlx::test(migrations = false)]
async fn server_with_photos_refuses_to_start_without_the_directory(pool: PgPool) {
    let (app, team, receipt_id) = start_app_with_receipt(pool).await;
    app.upload_photo(&team.employee, receipt_id, "receipt", create_jpeg(8, 8))
        .await;
    let listener = server::bind_listener(&app.state.config).unwrap();
    let serving = server::serve(&app.state, router::create_router(&app.state), listener);

    let error = run_unmounted(&app, await_with_timeout(serving))
        .await
        .unwrap_err();

    assert!(
        error
            .to_string()
            .starts_with("cannot write to PHOTO_DIRECTORY")
    );
}

#[sqlx::test(migrations = false)]
async fn upload_is_acknowledged_only_once_directory_is_mounted_again(pool: PgPool) {
    let (app, team, receipt_id) = start_app_with_receipt(pool).await;
    let upload = || app.upload_photo(&team.employee, receipt_id, "receipt", create_jpeg(8, 8));

    run_unmounted(&app, upload())
        .await
        .assert_status_internal_server_error();
    upload().await.assert_status(StatusCode::NO_CONTENT);

    assert_eq!(app.list_photo_files(&team.employee).len(), 2);
}

#[sqlx::test(migrations = false)]
async fn erasure_removes_files_once_directory_is_mounted_again(pool: PgPool) {
    let (app, team, receipt_id) = start_app_with_receipt(pool).await;
    app.upload_photo(&team.employee, receipt_id, "receipt", create_jpeg(8, 8))
        .await
        .assert_status_success();
    app.erase_user(&team.admin, &team.employee).await;

    run_unmounted(&app, app.run_jobs()).await;
    app.run_jobs().await;

    assert_eq!(app.list_photo_files(&team.employee), [""; 0]);
}
