use std::io::{Cursor, Write};

use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::ImportFixture;
use crate::support::*;

async fn assert_refused(pool: PgPool, file: impl Into<Vec<u8>>, expected_code: &str) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let error = fixture.post_file(file, json!({})).await;

    assert_eq!(error["code"], expected_code);
    assert_eq!(fixture.list_values("name").await, json!([]));
}

fn create_csv(row_count: usize) -> String {
    format!("Name\n{}", "Kiosk\n".repeat(row_count))
}

/// Returns an archive of one small entry, whose size the central directory gives as `size_bytes`.
fn create_zip(size_bytes: u32) -> Vec<u8> {
    const SIZE_FIELD_OFFSET: usize = 24;
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    writer
        .start_file("xl/sharedStrings.xml", SimpleFileOptions::default())
        .unwrap();
    writer.write_all(&[b' '; 100]).unwrap();
    let mut file = writer.finish().unwrap().into_inner();

    let directory_offset = file
        .windows(4)
        .position(|bytes| bytes == b"PK\x01\x02")
        .unwrap();
    file[directory_offset + SIZE_FIELD_OFFSET..][..4].copy_from_slice(&size_bytes.to_le_bytes());
    file
}

#[sqlx::test(migrations = false)]
async fn accepts_50000_rows(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    assert_eq!(
        fixture.import_file(create_csv(50_000)).await["rowCount"],
        50_000
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_50001_rows(pool: PgPool) {
    assert_refused(pool, create_csv(50_001), "tooManyRows").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_file_over_20_mb(pool: PgPool) {
    assert_refused(pool, vec![b'a'; 20 * 1024 * 1024 + 1], "payloadTooLarge").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_archive_over_200_mb_when_decompressed(pool: PgPool) {
    assert_refused(pool, create_zip(200 * 1024 * 1024 + 1), "contentTooLarge").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_shared_string_that_expands_over_200_mb(pool: PgPool) {
    let rows = vec![vec!["a".repeat(32_000); 100]; 70];

    assert_refused(
        pool,
        create_xlsx([create_worksheet(rows.into())]),
        "contentTooLarge",
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn refuses_archive_that_is_no_workbook(pool: PgPool) {
    assert_refused(pool, create_zip(100), "notSpreadsheet").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_truncated_workbook(pool: PgPool) {
    let file = create_xlsx([create_worksheet(json!([["Name"], ["Kiosk"]]))]);

    assert_refused(pool, &file[..file.len() / 2], "notSpreadsheet").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_image(pool: PgPool) {
    assert_refused(pool, create_jpeg(40, 30), "notSpreadsheet").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_text_document_of_another_format(pool: PgPool) {
    assert_refused(pool, "%PDF-1.4\nName\nKiosk\n", "notSpreadsheet").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_empty_file(pool: PgPool) {
    assert_refused(pool, "", "noRows").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_header_without_rows(pool: PgPool) {
    assert_refused(pool, "Name,Address\n", "noRows").await;
}

#[sqlx::test(migrations = false)]
async fn refuses_region_that_is_no_region_code(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let error = fixture
        .post_file(create_csv(1), json!({"region": "co.uk"}))
        .await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "region"}));
}
