use super::ImportFixture;
use crate::support::*;

const UNKNOWN_HEADERS_FILE: &str = "Tételek\nMegnevezés,Ár\nJuice,3\nWater,1\nJuice,4\n";

async fn suggest_mapping(pool: PgPool, entity: &'static str, header: &str) -> Value {
    let fixture = ImportFixture::create(pool, entity).await;
    fixture.preview_file(format!("{header}\n1\n")).await["mapping"].take()
}

#[sqlx::test(migrations = false)]
async fn suggestion_ignores_case_accents_and_subject(pool: PgPool) {
    let mapping =
        suggest_mapping(pool, "clients", "NOMBRE DEL CLIENTE,dirección,Customer_ID").await;

    assert_eq!(
        mapping,
        json!({"name": "NOMBRE DEL CLIENTE", "addressLine": "dirección", "code": "Customer_ID"})
    );
}

#[sqlx::test(migrations = false)]
async fn suggestion_finds_keywords_in_compound_headers(pool: PgPool) {
    let mapping = suggest_mapping(
        pool,
        "clients",
        "Shop,Lieferadresse,GPS latitude,GPS longitude",
    )
    .await;

    assert_eq!(
        mapping,
        json!({"name": "Shop", "addressLine": "Lieferadresse", "lat": "GPS latitude", "lng": "GPS longitude"})
    );
}

#[sqlx::test(migrations = false)]
async fn suggestion_does_not_take_postal_code_or_row_number_as_code(pool: PgPool) {
    let mapping = suggest_mapping(pool, "clients", "#,No.,Name,Postal code").await;

    assert_eq!(mapping, json!({"name": "Name"}));
}

#[sqlx::test(migrations = false)]
async fn suggestion_prefers_exact_header_to_earlier_similar_one(pool: PgPool) {
    let mapping = suggest_mapping(
        pool,
        "products",
        "Description,Item,Cost price,Unit price (EUR)",
    )
    .await;

    assert_eq!(
        mapping,
        json!({"name": "Item", "price": "Unit price (EUR)"})
    );
}

#[sqlx::test(migrations = false)]
async fn dry_run_without_required_column_returns_columns_and_samples(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture.preview_file(UNKNOWN_HEADERS_FILE).await;

    assert_fields(
        &report,
        json!({
            "headerRowNumber": 2,
            "columnNames": ["Megnevezés", "Ár"],
            "sampleValues": [["Juice", "Water"], ["3", "1", "4"]],
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn dry_run_without_required_column_names_the_field(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let report = fixture.preview_file(UNKNOWN_HEADERS_FILE).await;

    assert_fields(
        &report["errors"][0],
        json!({"code": "unmappedField", "field": "name"}),
    );
}

#[sqlx::test(migrations = false)]
async fn import_without_required_column_is_refused(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;

    let error = fixture.post_file("Name,Ár\nJuice,3\n", json!({})).await;

    assert_fields(&error, json!({"code": "unmappedField", "field": "price"}));
}

#[sqlx::test(migrations = false)]
async fn mapping_names_columns_in_any_case(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "products").await;
    let mapping = json!({"name": "MEGNEVEZÉS", "price": "ár", "unit": null});

    fixture
        .post_file(UNKNOWN_HEADERS_FILE, json!({"mapping": mapping}))
        .await;

    assert_eq!(fixture.list_values("price").await, json!([3.0, 1.0, 4.0]));
}

#[sqlx::test(migrations = false)]
async fn blank_and_repeated_headers_get_their_column_letter(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let report = fixture
        .preview_file("Name,,Name,Code\nKiosk,1,Ana,2\n")
        .await;

    assert_eq!(
        report["columnNames"],
        json!(["Name", "(B)", "Name (C)", "Code"])
    );
}

#[sqlx::test(migrations = false)]
async fn mapping_with_unknown_column_is_refused(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let error = fixture
        .post_file("Name\nKiosk\n", json!({"mapping": {"name": "Shop"}}))
        .await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "mapping"}));
}

#[sqlx::test(migrations = false)]
async fn mapping_with_unknown_field_is_refused(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let error = fixture
        .post_file("Name\nKiosk\n", json!({"mapping": {"title": "Name"}}))
        .await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "mapping"}));
}

#[sqlx::test(migrations = false)]
async fn row_whose_values_resemble_headers_is_data(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    fixture
        .import_file("Type,Name,Channel\nStore,Aurora,Retailer\nKiosk,Parkside,Direct\n")
        .await;

    assert_eq!(
        fixture.list_values("name").await,
        json!(["Aurora", "Parkside"])
    );
}

#[sqlx::test(migrations = false)]
async fn suggestion_prefers_address_of_premises_to_earlier_postal_one(pool: PgPool) {
    let mapping = suggest_mapping(pool, "clients", "Name,Postadresse,Lieferadresse").await;

    assert_eq!(mapping["addressLine"], "Lieferadresse");
}
