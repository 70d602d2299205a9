//! Damaged files, and small files that would expand to gigabytes or take hours to parse.

use std::collections::BTreeMap;
use std::io::{Cursor, Write, read_to_string};

use fieldstride_server::multipart::BYTES_PER_MB;
use itertools::Itertools;
use rand::prelude::*;
use rust_xlsxwriter::Format;
use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, ZipArchive, ZipWriter};

use super::bad_values::{choose_bad_value, list_generators};
use crate::support::*;

const FILES_PER_SEED: usize = 20;
const STYLES: &str = "xl/styles.xml";
const SHARED_STRINGS: &str = "xl/sharedStrings.xml";
const SHEET: &str = "xl/worksheets/sheet1.xml";
const WORKBOOK: &str = "xl/workbook.xml";
const CSV: &str =
    "Name,Code,Latitude,Longitude,Balance,Balance date\nKiosk,7,48.5,11.5,12.5,2027-03-01\n";

/// Returns the XML of each entry of a valid client list, which has custom number formats.
fn create_xlsx_entries() -> BTreeMap<String, String> {
    let mut sheet = create_worksheet(json!([
        ["Name", "Balance", "Code", "Balance date"],
        ["Kiosk", 12.5]
    ]));
    for (column, number, format) in [(2, 7, "0000"), (3, 46_447, "yyyy-mm-dd")] {
        let format = Format::new().set_num_format(format);
        sheet.write_with_format(1, column, number, &format).unwrap();
    }
    let mut archive = ZipArchive::new(Cursor::new(create_xlsx([sheet]))).unwrap();
    let indexes = 0..archive.len();
    let read_entry = |index| {
        let entry = archive.by_index(index).unwrap();
        (
            entry.name().unwrap().to_string(),
            read_to_string(entry).unwrap(),
        )
    };
    indexes.map(read_entry).collect()
}

fn edit_xlsx(entry_name: &str, edit: impl FnOnce(&str) -> String) -> Vec<u8> {
    let mut entries = create_xlsx_entries();
    entries.insert(entry_name.to_owned(), edit(&entries[entry_name]));
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    let options = SimpleFileOptions::default().compression_method(CompressionMethod::Stored);
    for (name, xml) in entries {
        writer.start_file(name, options).unwrap();
        writer.write_all(xml.as_bytes()).unwrap();
    }
    writer.finish().unwrap().into_inner()
}

/// Replaces one of the values in `text` that lie between two `delimiters` and contain a digit.
fn replace_token(text: &str, delimiters: &[char], generator: &mut StdRng) -> String {
    let offsets = text.match_indices(delimiters).map(|(offset, _)| offset);
    let ranges = offsets.tuple_windows().map(|(start, end)| start + 1..end);
    let range = ranges
        .filter(|range| text[range.clone()].contains(char::is_numeric))
        .choose(generator)
        .unwrap();
    let token = &text[range.clone()];
    let bad_value = choose_bad_value(generator, &token.parse().unwrap_or(json!(token)));
    [
        &text[..range.start],
        &format_text(&bad_value),
        &text[range.end..],
    ]
    .concat()
}

/// Returns the import's report or error.
async fn import_clients(pool: PgPool, file: impl Into<Vec<u8>>) -> Value {
    let app = TestApp::start(pool).await;
    let admin = app.create_team().await.admin;
    let request = app.post_import(&admin, "clients", file, json!({}));
    await_with_timeout(request.into_future()).await.json()
}

#[sqlx::test(migrations = false)]
async fn damaged_spreadsheet_causes_no_server_error(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_team().await.admin;

    for mut generator in list_generators() {
        for entry_name in [SHEET, STYLES, SHEET, SHARED_STRINGS, WORKBOOK]
            .iter()
            .cycle()
            .take(FILES_PER_SEED)
        {
            let xlsx = edit_xlsx(entry_name, |xml| {
                replace_token(xml, &['"', '<', '>'], &mut generator)
            });
            let csv = replace_token(CSV, &[',', '\n'], &mut generator);
            for file in [xlsx, csv.into_bytes()] {
                let response = app.post_import(&admin, "clients", file, json!({})).await;

                response.assert_status_not_in_range(500..);
            }
        }
    }
}

#[sqlx::test(migrations = false)]
async fn damaged_photo_causes_no_server_error(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_team().await.admin;
    let client_id = app.create_client(&admin, json!({})).await;

    for mut generator in list_generators() {
        for _ in 0..FILES_PER_SEED {
            let id = Uuid::now_v7();
            app.create_payment(&admin, client_id, json!({"receiptPhotoId": id}))
                .await;
            let mut file = create_jpeg(24, 24);
            *file.choose_mut(&mut generator).unwrap() = generator.random();

            let response = app.upload_photo(&admin, id, "receipt", file).await;

            response.assert_status_not_in_range(500..);
        }
    }
}

#[sqlx::test(migrations = false)]
async fn workbook_with_excess_cell_formats_is_refused(pool: PgPool) {
    let formats = "<xf/>".repeat(150_000) + "</cellXfs>";
    let file = edit_xlsx(STYLES, |xml| xml.replace("</cellXfs>", &formats));

    let error = import_clients(pool, file).await;

    assert_eq!(
        error["message"],
        "file must be CSV or XLSX: it has over 150000 <xf> elements"
    );
}

#[sqlx::test(migrations = false)]
async fn workbook_with_oversized_font_name_is_refused(pool: PgPool) {
    let file = edit_xlsx(STYLES, |xml| xml.replace("Calibri", &"a".repeat(100_000)));

    let error = import_clients(pool, file).await;

    assert_eq!(
        error["message"],
        "file must be CSV or XLSX: a <name> tag has over 1024 bytes"
    );
}

#[sqlx::test(migrations = false)]
async fn workbook_with_oversized_number_format_is_refused(pool: PgPool) {
    let file = edit_xlsx(STYLES, |xml| xml.replace("0000", &"0".repeat(100_000)));

    let error = import_clients(pool, file).await;

    assert_eq!(
        error["message"],
        "file must be CSV or XLSX: a <numFmt> tag has over 1024 bytes"
    );
}

#[sqlx::test(migrations = false)]
async fn wide_csv_row_of_line_breaks_does_not_hang(pool: PgPool) {
    let blank_fields = ",\"\n\"".repeat(100_000);
    let file = format!(
        "Name,Comment\nKiosk,{}{blank_fields}",
        "a".repeat(BYTES_PER_MB)
    );

    let report = import_clients(pool, file).await;

    assert_eq!(report["createdCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn workbook_of_20_mb_is_accepted(pool: PgPool) {
    let add_padding = |length| edit_xlsx("docProps/app.xml", |_| "\0".repeat(length));
    let file = add_padding(20 * BYTES_PER_MB - add_padding(0).len());

    let report = import_clients(pool, file).await;

    assert_eq!(report["createdCount"], 1);
}
