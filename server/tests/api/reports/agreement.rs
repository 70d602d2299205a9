//! Every view of the sample company gives the manager the same figures as the report.

use super::*;

async fn list_page_items(company: &SampleCompany, path: &str) -> Vec<Value> {
    let page = company
        .app
        .get_json(&company.team.manager, &format!("{path}?{PERIOD}"))
        .await;
    parse_json(&page["items"])
}

/// Sums `key` over the records that have all of `fields`.
fn sum_matching(records: &[Value], key: &str, fields: Value) -> f64 {
    let fields = fields.as_object().unwrap();
    records
        .iter()
        .filter(|record| fields.iter().all(|(name, value)| record[name] == *value))
        .map(|record| parse_json::<f64>(&record[key]))
        .sum()
}

async fn export_rows(company: &SampleCompany, dataset: &str) -> Vec<Value> {
    let SampleCompany { app, team, .. } = company;
    app.export_csv(&team.manager, dataset, PERIOD).await
}

fn sum_column(rows: &[Value], header: &str) -> f64 {
    let cells = rows.iter().map(|row| row[header].as_str().unwrap());
    cells
        .filter(|cell| !cell.is_empty())
        .map(|cell| cell.parse::<f64>().unwrap())
        .sum()
}

#[sqlx::test(migrations = false)]
async fn dashboard_agrees_with_report_of_today(pool: PgPool) {
    let SampleCompany { app, team, .. } = SampleCompany::create(pool).await;

    let dashboard = app.get_json(&team.manager, "/dashboard").await;
    let report = app
        .get_json(
            &team.manager,
            "/reports/summary?from=2027-03-29&to=2027-03-29",
        )
        .await;

    let expected = json!({"visitCount": 1, "netSales": 30.0, "collectedAmount": 15.0});
    assert_fields(&dashboard, expected.clone());
    assert_fields(&report["totals"], expected);
}

#[sqlx::test(migrations = false)]
async fn period_has_same_totals_as_current_and_as_previous(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let path = format!("/reports/summary?{PERIOD}&previousFrom=2027-03-26&previousTo=2027-03-29");

    let report = company.app.get_json(&company.team.manager, &path).await;

    let expected =
        json!({"netSales": 140.0, "collectedAmount": 92.5, "visitCount": 4, "distanceM": 2224});
    assert_eq!(report["previousTotals"], expected);
    assert_fields(&report["totals"], expected);
}

#[sqlx::test(migrations = false)]
async fn order_list_adds_up_to_net_sales(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let orders = list_page_items(&company, "/orders").await;

    let sum_orders = |order_type, status| {
        sum_matching(
            &orders,
            "total",
            json!({"type": order_type, "status": status}),
        )
    };
    let net_sales = sum_orders("adhoc", "submitted")
        + sum_orders("adhoc", "acknowledged")
        + sum_orders("allocation", "submitted")
        - sum_orders("breakage", "submitted");
    assert_eq!(net_sales, 140.0);
}

#[sqlx::test(migrations = false)]
async fn payment_list_adds_up_to_collections(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let payments = list_page_items(&company, "/payments").await;

    assert_eq!(
        sum_matching(&payments, "amount", json!({"status": "recorded"})),
        92.5
    );
}

#[sqlx::test(migrations = false)]
async fn visit_list_has_reported_count(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let visits = list_page_items(&company, "/visits").await;

    assert_eq!(visits.len(), 4);
}

#[sqlx::test(migrations = false)]
async fn timeline_has_reported_distance(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let path = format!(
        "/users/{}/timeline?date=2027-03-27",
        company.team.employee.id
    );

    let timeline = company.app.get_json(&company.team.manager, &path).await;

    assert_eq!(
        parse_json::<f64>(&timeline["summary"]["distanceM"]).round(),
        2224.0
    );
}

#[sqlx::test(migrations = false)]
async fn export_columns_add_up_to_report(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    for (dataset, header, expected) in [
        ("orders", "Net sales", 140.0),
        ("payments", "Amount", 92.5),
        ("distance", "Estimated distance (km)", 2.224),
        ("attendance", "Days present", 4.0),
        ("attendance", "Late starts", 1.0),
        ("attendance", "Days absent", 1.0),
        ("attendance", "Leave days", 1.0),
        ("attendance", "Confirmed hours", 15.0),
        ("attendance", "Auto-ended hours", 8.0),
    ] {
        let rows = export_rows(&company, dataset).await;

        assert_eq!(sum_column(&rows, header), expected, "{header}");
    }
}

#[sqlx::test(migrations = false)]
async fn visit_export_has_reported_count(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let rows = export_rows(&company, "visits").await;

    assert_eq!(rows.len(), 4);
}
