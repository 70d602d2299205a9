use encoding_rs::{WINDOWS_1250, WINDOWS_1252};

use super::{ImportFixture, summarize_errors};
use crate::support::*;

const CLEAN_FILE: &str = "Code,Name,Price\n007,\"Café, molido\",1250.5\n010,Piña,3\n";

async fn assert_equals_clean_file(pool: PgPool, file: impl Into<Vec<u8>>) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture.import_file(file).await;

    assert_eq!(report["errors"], json!([]));
    assert_eq!(fixture.list_values("code").await, json!(["007", "010"]));
    assert_eq!(
        fixture.list_values("name").await,
        json!(["Café, molido", "Piña"])
    );
    assert_eq!(fixture.list_values("price").await, json!([1250.5, 3.0]));
}

#[sqlx::test(migrations = false)]
async fn reads_clean_file(pool: PgPool) {
    assert_equals_clean_file(pool, CLEAN_FILE).await;
}

#[sqlx::test(migrations = false)]
async fn reads_semicolons_with_decimal_commas(pool: PgPool) {
    assert_equals_clean_file(
        pool,
        "Code;Name;Price, EUR\n007;Café, molido;1.250,50 €\n010;Piña;3,00 €\n",
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn reads_utf16_with_tabs(pool: PgPool) {
    let text = "\u{feff}Code\tName\tPrice\r\n007\tCafé, molido\t1,250.50\r\n010\tPiña\t3\r\n";
    let file: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_equals_clean_file(pool, file).await;
}

#[sqlx::test(migrations = false)]
async fn reads_utf8_with_byte_order_mark(pool: PgPool) {
    assert_equals_clean_file(pool, format!("\u{feff}{CLEAN_FILE}")).await;
}

#[sqlx::test(migrations = false)]
async fn reads_windows_code_page(pool: PgPool) {
    assert_equals_clean_file(pool, WINDOWS_1252.encode(CLEAN_FILE).0).await;
}

#[sqlx::test(migrations = false)]
async fn reads_carriage_returns_without_final_line_end(pool: PgPool) {
    assert_equals_clean_file(pool, CLEAN_FILE.trim_end().replace('\n', "\r")).await;
}

#[sqlx::test(migrations = false)]
async fn reads_space_after_each_delimiter(pool: PgPool) {
    assert_equals_clean_file(
        pool,
        "Code, Name, Price\n007, \"Café, molido\", 1250.5\n010, Piña, 3\n",
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn normalizes_decomposed_accents_and_no_break_spaces(pool: PgPool) {
    assert_equals_clean_file(
        pool,
        CLEAN_FILE.replace('é', "e\u{301}").replace(' ', "\u{a0}"),
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn skips_titles_above_header(pool: PgPool) {
    assert_equals_clean_file(
        pool,
        format!("sep=,\nPrice list,,\nProduct:,all,March\n\n{CLEAN_FILE}"),
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn skips_empty_rows(pool: PgPool) {
    assert_equals_clean_file(pool, CLEAN_FILE.replace('\n', "\n,,\n  \n\n")).await;
}

#[sqlx::test(migrations = false)]
async fn skips_repeated_header(pool: PgPool) {
    assert_equals_clean_file(pool, CLEAN_FILE.replace("010", "Code,Name,Price\n010")).await;
}

#[sqlx::test(migrations = false)]
async fn region_selects_code_page(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    fixture
        .post_file(
            WINDOWS_1250.encode("Name\nKőbánya\n").0,
            json!({"region": "HU"}),
        )
        .await;

    assert_eq!(fixture.list_values("name").await, json!(["Kőbánya"]));
}

#[sqlx::test(migrations = false)]
async fn numbers_rows_as_spreadsheet_programs_do(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture
        .import_file("Prices\r\n\r\nName,Price\r\n\"Iced\r\ntea\",1\r\n\r\nJuice,free\r\n")
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[6, "Price", "invalidNumber"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_row_split_by_unquoted_decimal_comma(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture
        .import_file("Name,Price\nJuice,1,50\nWater,2\n")
        .await;

    assert_eq!(summarize_errors(&report), json!([[2, null, "extraCells"]]));
}

#[sqlx::test(migrations = false)]
async fn rejects_total_in_last_row_only(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let report = fixture
        .import_file("Name,Balance\nTotal,10\nShell,5\nTOTAL:,15\n")
        .await;

    assert_eq!(summarize_errors(&report), json!([[4, null, "totalRow"]]));
}

#[sqlx::test(migrations = false)]
async fn rejects_code_shortened_to_exponent(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture
        .import_file("Code,Name,Price\n7.03123E+12,Juice,1\n12E4,Water,2\n")
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Code", "truncatedNumber"]])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_formula_error_in_text_column(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let report = fixture.import_file("Name,Address\nKiosk,#N/A\n").await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Address", "formulaError"]])
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_quote_that_is_never_closed(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let error = fixture
        .post_file("Name,Address\nKiosk,1 Main St\n\"Deli,2 Main St", json!({}))
        .await;

    assert_fields(
        &error,
        json!({"code": "unclosedQuote", "details": {"rowNumber": "3"}}),
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_quote_that_only_a_later_row_closes(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let error = fixture
        .post_file(
            "Name,Address\nKiosk,\"1 Main St\nDeli,\"2 Main St\"\n",
            json!({}),
        )
        .await;

    assert_fields(
        &error,
        json!({"code": "unclosedQuote", "details": {"rowNumber": "2"}}),
    );
}

#[sqlx::test(migrations = false)]
async fn skips_rows_of_punctuation(pool: PgPool) {
    assert_equals_clean_file(pool, CLEAN_FILE.replace('\n', "\n----,----,=====\n")).await;
}
