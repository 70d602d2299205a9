use calamine::{Data, DataType};

use super::start_app_after_shift;
use crate::support::*;

async fn get_range_error(pool: PgPool, query: &str) -> Value {
    let (app, employee) = start_app_with_employee(pool).await;
    app.get(&employee, &format!("/exports/visits?{query}"))
        .await
        .json()
}

/// Returns the XLSX row of a payment with `overrides`.
async fn export_payment_row(pool: PgPool, overrides: Value) -> Vec<Data> {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    app.create_payment(&team.employee, client_id, overrides)
        .await;
    let path = format!("/exports/payments?{MARCH_RANGE}");
    read_xlsx_rows(&app.get(&team.manager, &path).await, 0)[1].clone()
}

fn format_date_cell(cell: &Data) -> String {
    let date_time = cell.get_datetime().unwrap().as_datetime();
    date_time.unwrap().to_string()
}

#[sqlx::test(migrations = false)]
async fn xlsx_stores_dates_and_instants_in_date_cells(pool: PgPool) {
    let row = export_payment_row(pool, json!({})).await;

    assert_eq!(format_date_cell(&row[0]), "2027-03-10 00:00:00");
    assert_eq!(format_date_cell(&row[2]), "2027-03-10 09:00:00");
}

#[sqlx::test(migrations = false)]
async fn xlsx_stores_an_amount_as_a_number(pool: PgPool) {
    let row = export_payment_row(pool, json!({"amount": 19.99})).await;

    assert_eq!(row[9], Data::Float(19.99));
}

#[sqlx::test(migrations = false)]
async fn xlsx_stores_text_that_starts_like_a_formula_as_text(pool: PgPool) {
    let row = export_payment_row(pool, json!({"reference": "=1+1"})).await;

    assert_eq!(row[7], Data::String("=1+1".into()));
}

#[sqlx::test(migrations = false)]
async fn csv_escapes_text_that_starts_like_a_formula(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    app.create_payment(&team.employee, client_id, json!({"reference": "=1+1"}))
        .await;

    let rows = app.export_csv(&team.manager, "payments", MARCH_RANGE).await;

    assert_eq!(rows[0]["Reference"], "'=1+1");
}

#[sqlx::test(migrations = false)]
async fn csv_without_records_has_byte_order_mark_and_header(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let path = format!("/exports/distance?format=csv&{MARCH_RANGE}");

    let response = app.get(&employee, &path).await;

    response.assert_text("\u{feff}Date,Employee,Email,Estimated distance (km),Tracked (%),Simulated locations,Auto-ended\r\n");
}

#[sqlx::test(migrations = false)]
async fn attachment_is_named_after_its_dataset(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let path = format!("/exports/distance?format=csv&{MARCH_RANGE}");

    let response = app.get(&employee, &path).await;

    response.assert_header(
        "content-disposition",
        "attachment; filename=\"distance.csv\"",
    );
}

#[sqlx::test(migrations = false)]
async fn times_follow_company_zone_across_daylight_saving_change(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let team = app
        .create_team_with(TestSchedule {
            time_zone: "Europe/Berlin",
            ..TestSchedule::default()
        })
        .await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.set_time("03-29 12:00");
    for time in ["03-26 22:59", "03-26 23:00", "03-28 21:59", "03-28 22:00"] {
        app.create_payment(
            &team.employee,
            client_id,
            json!({"recordedAt": parse_time(time)}),
        )
        .await;
    }

    let rows = app
        .export_csv(&team.manager, "payments", "from=2027-03-27&to=2027-03-28")
        .await;

    assert_eq!(
        collect_field(&rows, "Recorded at"),
        json!(["2027-03-27 00:00:00", "2027-03-28 23:59:00"])
    );
}

#[sqlx::test(migrations = false)]
async fn language_translates_headers_and_statuses(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    app.create_payment(&team.employee, client_id, json!({}))
        .await;

    let rows = app
        .export_csv(
            &team.manager,
            "payments",
            &format!("{MARCH_RANGE}&language=es"),
        )
        .await;

    assert_eq!(rows[0]["Método"], "Efectivo");
}

#[sqlx::test(migrations = false)]
async fn rejects_missing_range(pool: PgPool) {
    assert_fields(
        &get_range_error(pool, "to=2027-03-01").await,
        json!({"code": "invalidValue", "field": "from"}),
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_reversed_range(pool: PgPool) {
    assert_fields(
        &get_range_error(pool, "from=2027-03-02&to=2027-03-01").await,
        json!({"code": "invalidValue", "field": "to"}),
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_range_of_367_days(pool: PgPool) {
    assert_fields(
        &get_range_error(pool, "from=2026-01-01&to=2027-01-02").await,
        json!({"code": "limitExceeded", "field": "to"}),
    );
}
