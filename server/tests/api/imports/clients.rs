use super::{ImportFixture, summarize_errors};
use crate::support::*;

const HEADER: &str = "Code,Name,Contact,Address,Lat,Lng,Opening balance";
const CHAIN_FILE: &str =
    "Name,Address,Lat,Lng\nSpar,Main St,48.1,11\nSpar,Main St,48.2,11\nSpar,Dock Rd,,\n";

#[sqlx::test(migrations = false)]
async fn employee_cannot_import_clients(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    app.post_import(&employee, "clients", CHAIN_FILE, json!({}))
        .await
        .assert_status_forbidden();
}

#[sqlx::test(migrations = false)]
async fn managers_import_reaches_employees_feed(pool: PgPool) {
    let ImportFixture { app, team, .. } = ImportFixture::create(pool, "clients").await;
    let file = format!("{HEADER}\n007,Kiosk,555-0101,1 Main St,48.125,-11.5,(75.25)\n");

    app.post_import(
        &team.manager,
        "clients",
        file,
        json!({"openingBalanceDate": "2027-03-01"}),
    )
    .await;

    assert_fields(
        &app.list_records(&team.employee, "client").await[0],
        json!({
            "code": "007",
            "name": "Kiosk",
            "contact": "555-0101",
            "addressLine": "1 Main St",
            "lat": 48.125,
            "lng": -11.5,
            "openingBalance": -75.25,
            "openingBalanceDate": "2027-03-01",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn import_longer_than_a_feed_page_is_downloaded_completely(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let rows: Vec<_> = (0..600).map(|index| format!("Kiosk {index}")).collect();

    fixture
        .import_file(format!("Name\n{}", rows.join("\n")))
        .await;

    assert_eq!(fixture.list_records().await.len(), 600);
}

#[sqlx::test(migrations = false)]
async fn second_import_changes_nothing(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    fixture.import_file(CHAIN_FILE).await;
    let clients = fixture.list_records().await;

    let report = fixture.import_file(CHAIN_FILE).await;

    assert_fields(&report, json!({"unchangedCount": 3, "errors": []}));
    assert_eq!(fixture.list_records().await, clients);
}

#[sqlx::test(migrations = false)]
async fn concurrent_imports_create_each_client_once(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    tokio::join!(
        fixture.import_file(CHAIN_FILE),
        fixture.import_file(CHAIN_FILE)
    );

    assert_eq!(fixture.list_records().await.len(), 3);
}

#[sqlx::test(migrations = false)]
async fn code_of_another_company_does_not_match(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let foreign_admin = fixture.app.create_team().await.admin;
    fixture
        .app
        .create_client(&foreign_admin, json!({"code": "007"}))
        .await;

    let report = fixture.import_file("Code,Name\n007,Kiosk\n").await;

    assert_fields(&report, json!({"createdCount": 1, "updatedCount": 0}));
}

#[sqlx::test(migrations = false)]
async fn client_pinned_since_the_import_is_not_duplicated(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    fixture.import_file(CHAIN_FILE).await;
    let id = &fixture.list_values("id").await[2];
    let payload = json!({"action": "update", "id": id, "lat": 48.3, "lng": 11});
    fixture
        .app
        .apply_command(&fixture.team.manager, "client", payload)
        .await;

    fixture.import_file(CHAIN_FILE).await;

    assert_eq!(fixture.list_values("lat").await, json!([48.1, 48.2, 48.3]));
}

#[sqlx::test(migrations = false)]
async fn archived_client_stays_archived(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let id = fixture
        .app
        .create_client(&fixture.team.admin, json!({"code": "007"}))
        .await;
    fixture.app.archive_client(&fixture.team.admin, id).await;

    fixture.import_file("Code,Name\n007,Kiosk\n").await;

    assert_eq!(fixture.list_values("archived").await, json!([true]));
}

#[sqlx::test(migrations = false)]
async fn empty_cells_keep_stored_values(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    fixture
        .import_file(format!("{HEADER}\n007,Kiosk,555-0101,1 Main St,48,11,20\n"))
        .await;

    fixture
        .import_file(format!("{HEADER}\n007,Corner Kiosk,,,,,\n"))
        .await;

    assert_fields(
        &fixture.list_records().await[0],
        json!({
            "name": "Corner Kiosk",
            "contact": "555-0101",
            "addressLine": "1 Main St",
            "lat": 48.0,
            "openingBalance": 20.0,
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn opening_balance_date_applies_to_changed_balances_only(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    fixture
        .post_file(
            "Name,Balance\nKiosk,20\nDeli,30\n",
            json!({"openingBalanceDate": "2027-03-01"}),
        )
        .await;

    fixture
        .post_file(
            "Name,Balance\nKiosk,20\nDeli,45\n",
            json!({"openingBalanceDate": "2027-03-10"}),
        )
        .await;

    assert_eq!(
        fixture.list_values("openingBalanceDate").await,
        json!(["2027-03-01", "2027-03-10"])
    );
}

#[sqlx::test(migrations = false)]
async fn each_imported_client_owes_its_opening_balance(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;
    let options = json!({"openingBalanceDate": "2027-03-01"});
    fixture
        .post_file("Name,Balance\nKiosk,20\n", options.clone())
        .await;

    fixture
        .post_file("Name,Balance\nKiosk,45\nDeli,30\nBar,-5\n", options)
        .await;

    let body = fixture
        .app
        .get_json(&fixture.team.admin, "/client-balances")
        .await;
    assert_eq!(
        collect_field(body["balances"].as_array().unwrap(), "balance"),
        json!([45.0, 30.0, -5.0])
    );
}

#[sqlx::test(migrations = false)]
async fn accounting_dash_is_an_empty_balance(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    fixture.import_file("Name,Balance\nKiosk, $ -   \n").await;

    assert_eq!(fixture.list_values("openingBalance").await, json!([null]));
}

#[sqlx::test(migrations = false)]
async fn rejects_incomplete_and_impossible_pins(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let report = fixture
        .import_file("Name,Lat,Lng\nKiosk,48,\nDeli,91,11\nBar,48,181\nPub,0,0\n")
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([
            [2, "Lng", "missingValue"],
            [3, "Lat", "invalidValue"],
            [4, "Lng", "invalidValue"],
            [5, "Lat", "invalidValue"]
        ])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_name_over_200_characters(pool: PgPool) {
    let fixture = ImportFixture::create(pool, "clients").await;

    let report = fixture
        .import_file(format!("Name\n{}\n", "a".repeat(201)))
        .await;

    assert_eq!(
        summarize_errors(&report),
        json!([[2, "Name", "limitExceeded"]])
    );
}
