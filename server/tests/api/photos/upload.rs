use std::fs;

use axum_test::multipart::MultipartForm;

use super::PhotoFixture;
use crate::support::*;

const MAX_FILE_BYTES: usize = 8 * 1024 * 1024;

/// A TIFF header with one entry, "rotate 90° clockwise", followed by private text.
const EXIF: &[u8] =
    b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS 48N 11E";

/// Returns a small JPEG whose frame header declares other dimensions.
fn create_jpeg_declaring(width: u16, height: u16) -> Vec<u8> {
    let mut file = create_jpeg(8, 8);
    let header_index = file
        .windows(2)
        .position(|marker| marker == b"\xff\xc0")
        .unwrap();
    let dimensions = [height.to_be_bytes(), width.to_be_bytes()].concat();
    file[header_index + 5..header_index + 9].copy_from_slice(&dimensions);
    file
}

#[sqlx::test(migrations = false)]
async fn upload_leaves_only_photo_and_thumbnail(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    let response = fixture.upload_selfie(create_jpeg(30, 40)).await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert_eq!(
        fixture.app.list_photo_files(&fixture.team.employee),
        ["jpg", "thumbnail.jpg"].map(|extension| format!("{}.{extension}", fixture.photo_id))
    );
}

#[sqlx::test(migrations = false)]
async fn upload_applies_exif_orientation(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    fixture
        .upload_selfie(create_jpeg_with_exif(40, 30, EXIF))
        .await;

    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn upload_strips_metadata(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    fixture
        .upload_selfie(create_jpeg_with_exif(40, 30, EXIF))
        .await;

    let response = fixture.download_photo(&fixture.team.employee, "full").await;
    assert!(!response.assert_status_ok().text().contains("GPS 48N"));
}

#[sqlx::test(migrations = false)]
async fn upload_accepts_greyscale_jpeg(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let mut file = Vec::new();
    let encoder = image::codecs::jpeg::JpegEncoder::new(&mut file);
    image::GrayImage::new(30, 40)
        .write_with_encoder(encoder)
        .unwrap();

    fixture.upload_selfie(file).await;

    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn repeated_upload_succeeds_and_keeps_first_file(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    fixture.upload_selfie(create_jpeg(30, 40)).await;

    let response = fixture.upload_selfie(create_jpeg(8, 8)).await;

    response.assert_status(StatusCode::NO_CONTENT);
    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn upload_rejects_corrupt_file(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let jpeg = create_jpeg(120, 160);
    let truncated_jpeg = jpeg[..jpeg.len() / 2].to_vec();
    let png = b"\x89PNG\r\n\x1a\n".to_vec();

    for file in [Vec::new(), png, truncated_jpeg, create_jpeg_declaring(8, 0)] {
        let error: Value = fixture.upload_selfie(file).await.json();

        assert_fields(&error, json!({"code": "invalidPhoto", "field": "file"}));
    }
}

#[sqlx::test(migrations = false)]
async fn rejected_file_does_not_block_next_upload(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    fixture.upload_selfie(b"not a photo".to_vec()).await;

    fixture.upload_selfie(create_jpeg(30, 40)).await;

    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn upload_names_pixel_limit(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    let response = fixture
        .upload_selfie(create_jpeg_declaring(5001, 5000))
        .await;

    assert_eq!(
        response.json::<Value>()["message"],
        "file must have <= 25000000 pixels, got 5001 x 5000"
    );
}

#[sqlx::test(migrations = false)]
async fn upload_names_size_limit(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;

    // The second size also exceeds the limit of the whole request body.
    for file_size in [MAX_FILE_BYTES + 1, MAX_FILE_BYTES + 16 * 1024] {
        let error: Value = fixture.upload_selfie(vec![0; file_size]).await.json();

        assert_eq!(error["message"], "file must be <= 8388608 bytes (8 MB)");
    }
}

#[sqlx::test(migrations = false)]
async fn upload_names_missing_part(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let form = MultipartForm::new().add_text("id", fixture.photo_id);

    let response = fixture
        .app
        .post(&fixture.team.employee, "/photos")
        .multipart(form)
        .await;

    assert_eq!(response.json::<Value>()["message"], "file is required");
}

#[sqlx::test(migrations = false)]
async fn upload_rejects_other_kind(pool: PgPool) {
    let PhotoFixture {
        app,
        team,
        photo_id,
    } = PhotoFixture::create(pool).await;

    let response = app
        .upload_photo(&team.employee, photo_id, "receipt", create_jpeg(8, 8))
        .await;

    assert_eq!(response.json::<Value>()["field"], "kind");
}

#[sqlx::test(migrations = false)]
async fn upload_rejects_unreferenced_id(pool: PgPool) {
    let PhotoFixture { app, team, .. } = PhotoFixture::create(pool).await;

    let response = app
        .upload_photo(&team.employee, Uuid::now_v7(), "selfie", create_jpeg(8, 8))
        .await;

    response.assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn admin_cannot_upload_employees_photo(pool: PgPool) {
    let PhotoFixture {
        app,
        team,
        photo_id,
    } = PhotoFixture::create(pool).await;

    let response = app
        .upload_photo(&team.admin, photo_id, "selfie", create_jpeg(8, 8))
        .await;

    response.assert_status_not_found();
}

#[sqlx::test(migrations = false)]
async fn upload_succeeds_after_photo_directory_failure(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let photo_directory = &fixture.app.state.config.photo_directory;
    let owner_directory = photo_directory.join(fixture.team.employee.id.to_string());
    fs::write(&owner_directory, "a file in place of the directory").unwrap();
    let response = fixture.upload_selfie(create_jpeg(30, 40)).await;
    response.assert_status_internal_server_error();
    fs::remove_file(&owner_directory).unwrap();

    fixture.upload_selfie(create_jpeg(30, 40)).await;

    assert_eq!(fixture.get_dimensions("full").await, (30, 40));
}

#[sqlx::test(migrations = false)]
async fn upload_writes_no_file_for_concurrently_deleted_photo(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let mut deletion = fixture.app.begin_transaction(fixture.team.company_id).await;
    let delete_photos = sqlx::query("DELETE FROM photos");
    delete_photos.execute(deletion.connection()).await.unwrap();

    let upload = fixture.upload_selfie(create_jpeg(30, 40));
    fixture.app.race_with_commit(deletion, upload).await;

    assert!(
        fixture
            .app
            .list_photo_files(&fixture.team.employee)
            .is_empty()
    );
}

#[sqlx::test(migrations = false)]
async fn upload_does_not_notify_its_own_session(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let mut socket = fixture.app.open_socket(&fixture.team.employee).await;

    fixture.upload_selfie(create_jpeg(30, 40)).await;

    assert!(socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn upload_notifies_manager(pool: PgPool) {
    let fixture = PhotoFixture::create(pool).await;
    let mut socket = fixture.app.open_socket(&fixture.team.manager).await;

    fixture.upload_selfie(create_jpeg(30, 40)).await;

    assert_eq!(socket.take_messages().await, [json!({"type": "changes"})]);
}
