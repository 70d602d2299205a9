use super::{ImportFixture, summarize_errors};
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn employee_cannot_import_products(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    app.post_import(&employee, "products", "Name,Price\nJuice,3\n", json!({}))
        .await
        .assert_status_forbidden();
}

#[sqlx::test(migrations = false)]
async fn dry_run_counts_created_updated_and_unchanged_rows(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    fixture.import_file("Name,Price\nJuice,3\nWater,1\n").await;

    let report = fixture
        .preview_file("Name,Price\nJuice,3.5\nWater,1\nTea,2\n")
        .await;

    assert_fields(
        &report,
        json!({"createdCount": 1, "updatedCount": 1, "unchangedCount": 1}),
    );
}

#[sqlx::test(migrations = false)]
async fn dry_run_reports_old_and_new_values(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    fixture.import_file("Name,Unit,Price\nJuice,box,3\n").await;

    let report = fixture
        .preview_file("Name,Unit,Price\nJuice,box,3.5\n")
        .await;

    let change = json!({"field": "price", "oldValue": 3.0, "newValue": 3.5});
    assert_eq!(
        report["updatedRows"],
        json!([{"rowNumber": 2, "name": "Juice", "changes": [change]}])
    );
}

#[sqlx::test(migrations = false)]
async fn dry_run_writes_nothing(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    fixture.import_file("Name,Price\nJuice,3\n").await;

    fixture.preview_file("Name,Price\nJuice,3.5\nTea,2\n").await;

    assert_eq!(fixture.list_values("price").await, json!([3.0]));
}

#[sqlx::test(migrations = false)]
async fn price_list_of_codes_and_prices_updates_prices(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    fixture
        .import_file("Code,Name,Unit,Price\nJ1,Juice,box,3\n")
        .await;

    fixture.import_file("Code,Price\nJ1,4\n").await;

    assert_fields(
        &fixture.list_records().await[0],
        json!({"name": "Juice", "unit": "box", "price": 4.0}),
    );
}

#[sqlx::test(migrations = false)]
async fn empty_price_is_an_error_for_new_product_only(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    fixture.import_file("Name,Price\nJuice,3\n").await;

    let report = fixture.import_file("Name,Price\nJuice,\nWater,\n").await;

    assert_eq!(
        summarize_errors(&report),
        json!([[3, "Price", "missingValue"]])
    );
    assert_eq!(fixture.list_values("price").await, json!([3.0]));
}

#[sqlx::test(migrations = false)]
async fn imports_valid_rows_and_reports_each_other_row(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture
        .import_file("Name,Price\nJuice,-1\nWater,1\nTea,0.12345\n,2\n")
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([
            [2, "Price", "invalidValue"],
            [4, "Price", "invalidValue"],
            [5, "Name", "missingValue"]
        ])
    );
    assert_eq!(fixture.list_values("name").await, json!(["Water"]));
}

#[sqlx::test(migrations = false)]
async fn repeated_code_names_the_earlier_row(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture
        .import_file("Code,Name,Price\nJ1,Juice,3\nJ1,Water,1\n")
        .await;

    assert_fields(
        &report["errors"][0],
        json!({"rowNumber": 3, "code": "duplicateRow", "name": "Water", "details": {"rowNumber": "2"}}),
    );
}

#[sqlx::test(migrations = false)]
async fn ambiguous_price_names_both_readings(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture.import_file("Name,Price\nWine,39.819\n").await;

    assert_fields(
        &report["errors"][0],
        json!({
            "code": "ambiguousNumber",
            "value": "39.819",
            "message": "price \"39.819\" is ambiguous: 39.819 or 39819; write a number such as 1250 or 1.25",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn other_value_of_column_decides_ambiguous_price(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    fixture
        .import_file("Name;Price\nWine;1.250\nWater;0,9\n")
        .await;

    assert_eq!(fixture.list_values("price").await, json!([1250.0, 0.9]));
}

#[sqlx::test(migrations = false)]
async fn decimal_mark_option_decides_ambiguous_price(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    fixture
        .post_file("Name,Price\nWine,1.250\n", json!({"decimalMark": "comma"}))
        .await;

    assert_eq!(fixture.list_values("price").await, json!([1250.0]));
}
