use crate::support::*;

const IMPORTED_FIELDS: [&str; 8] = [
    "name",
    "code",
    "contact",
    "addressLine",
    "lat",
    "lng",
    "openingBalance",
    "openingBalanceDate",
];

/// Creates clients whose values need escaping or full precision, and returns their export.
async fn export_clients(app: &TestApp, admin: &TestUser, query: &str) -> Vec<u8> {
    for overrides in [
        json!({"name": "=1+1", "code": "007", "contact": "+34 600 111 222"}),
        json!({"name": "'@Home", "addressLine": "Dock 2; \"B\",\nMálaga"}),
        json!({"name": "Deli", "openingBalance": -1250.5, "openingBalanceDate": "2027-02-01"}),
        json!({"name": "Kiosk  裤", "lat": 48.123_456_789_012_344, "lng": -0.000_01}),
        json!({"name": "Total", "lat": 39.819, "openingBalance": 1250}),
    ] {
        app.create_client(admin, overrides).await;
    }
    app.get(admin, &format!("/exports/clients?{query}"))
        .await
        .into_bytes()
        .into()
}

async fn list_imported_fields(app: &TestApp, admin: &TestUser) -> [Value; 8] {
    let mut clients = app.list_records(admin, "client").await;
    clients.sort_by_key(|client| client["name"].to_string());
    IMPORTED_FIELDS.map(|field| collect_field(&clients, field))
}

async fn assert_round_trip(pool: PgPool, query: &str) {
    let app = TestApp::start(pool).await;
    let (admin, foreign_admin) = (app.create_team().await.admin, app.create_team().await.admin);
    let file = export_clients(&app, &admin, query).await;

    let report = app.import_file(&admin, "clients", file.clone()).await;
    app.import_file(&foreign_admin, "clients", file).await;

    assert_fields(
        &report,
        json!({"rowCount": 5, "unchangedCount": 5, "errors": []}),
    );
    assert_eq!(
        list_imported_fields(&app, &foreign_admin).await,
        list_imported_fields(&app, &admin).await
    );
}

#[sqlx::test(migrations = false)]
async fn csv_imports_back_unchanged(pool: PgPool) {
    assert_round_trip(pool, "format=csv").await;
}

#[sqlx::test(migrations = false)]
async fn xlsx_imports_back_unchanged(pool: PgPool) {
    assert_round_trip(pool, "format=xlsx").await;
}

#[sqlx::test(migrations = false)]
async fn spanish_export_imports_back_unchanged(pool: PgPool) {
    assert_round_trip(pool, "language=es").await;
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_export_clients(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    app.get(&employee, "/exports/clients")
        .await
        .assert_status_forbidden();
}
