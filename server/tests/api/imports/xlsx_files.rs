use chrono::NaiveDate;
use rust_xlsxwriter::{Format, Worksheet};

use super::{ImportFixture, summarize_errors};
use crate::support::*;

fn create_client_sheet(client_name: &str) -> Worksheet {
    create_worksheet(json!([
        ["Name", "Code", "Opening balance date"],
        [client_name]
    ]))
}

#[sqlx::test(migrations = false)]
async fn number_cell_is_never_ambiguous(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    let sheet = create_worksheet(json!([["Name", "Price"], ["Juice", 39.819]]));

    fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(fixture.list_values("price").await, json!([39.819]));
}

#[sqlx::test(migrations = false)]
async fn number_cell_does_not_decide_ambiguous_text_cell(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    let sheet = create_worksheet(json!([
        ["Name", "Price"],
        ["Juice", 2.5],
        ["Wine", "1.250"]
    ]));

    let report = fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(
        summarize_errors(&report),
        json!([[3, "Price", "ambiguousNumber"]])
    );
}

#[sqlx::test(migrations = false)]
async fn reads_number_in_text_cell(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    let sheet = create_worksheet(json!([["Name", "Price"], ["Juice", " 12,50 "]]));

    fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(fixture.list_values("price").await, json!([12.5]));
}

#[sqlx::test(migrations = false)]
async fn removes_rounding_error_of_formula_result(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    let sheet = create_worksheet(json!([["Name", "Price"], ["Juice", 1234.56 - 1234.5]]));

    fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(fixture.list_values("price").await, json!([0.06]));
}

#[sqlx::test(migrations = false)]
async fn keeps_leading_zeros_of_number_format(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let mut sheet = create_client_sheet("Kiosk");
    sheet
        .write_with_format(1, 1, 42, &Format::new().set_num_format("0000"))
        .unwrap();

    fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(fixture.list_values("code").await, json!(["0042"]));
}

#[sqlx::test(migrations = false)]
async fn keeps_every_digit_of_long_numeric_code(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let sheet = create_worksheet(json!([["Name", "Code"], ["Kiosk", 7_031_234_567_890_u64]]));

    fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(fixture.list_values("code").await, json!(["7031234567890"]));
}

#[sqlx::test(migrations = false)]
async fn reads_date_cell(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let mut sheet = create_client_sheet("Kiosk");
    let date = NaiveDate::from_ymd_opt(2027, 2, 1).unwrap();
    sheet
        .write_with_format(1, 2, &date, &Format::new().set_num_format("dd/mm/yyyy"))
        .unwrap();

    fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(
        fixture.list_values("openingBalanceDate").await,
        json!(["2027-02-01"])
    );
}

#[sqlx::test(migrations = false)]
async fn skips_hidden_and_empty_sheets(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let mut sheets = [
        create_client_sheet("Hidden"),
        Worksheet::new(),
        create_client_sheet("Kiosk"),
    ];
    sheets[0].set_hidden(true);
    sheets[1].set_active(true);

    let report = fixture.import_file(create_xlsx(sheets)).await;

    assert_fields(
        &report,
        json!({"sheetName": "Sheet3", "sheetNames": ["Sheet2", "Sheet3"]}),
    );
}

#[sqlx::test(migrations = false)]
async fn reads_requested_sheet(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let file = create_xlsx([create_client_sheet("Kiosk"), create_client_sheet("Deli")]);

    fixture
        .post_file(file, json!({"sheetName": "Sheet2"}))
        .await;

    assert_eq!(fixture.list_values("name").await, json!(["Deli"]));
}

#[sqlx::test(migrations = false)]
async fn reads_sheet_with_stray_cell_in_last_column(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let mut sheet = create_client_sheet("Kiosk");
    sheet.write(999_999, 16_383, "x").unwrap();

    let report = fixture.import_file(create_xlsx([sheet])).await;

    assert_eq!(report["createdCount"], 1);
    assert_eq!(
        summarize_errors(&report),
        json!([[1_000_000, "Name", "missingValue"]])
    );
}

#[sqlx::test(migrations = false)]
async fn reads_sheet_whose_headers_fit_the_entity(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    let file = create_xlsx([
        create_worksheet(json!([["Exported in March"], ["See the next sheets"]])),
        create_client_sheet("Kiosk"),
        create_worksheet(json!([["Name", "Price"], ["Juice", 3]])),
    ]);

    fixture.import_file(file).await;

    assert_eq!(fixture.list_values("name").await, json!(["Juice"]));
}
