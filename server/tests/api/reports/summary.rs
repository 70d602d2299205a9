use super::*;

const HOUR_MS: i64 = 3_600_000;

#[sqlx::test(migrations = false)]
async fn net_sales_subtract_breakage_and_omit_closing_cancelled_and_draft(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    assert_eq!(report["totals"]["netSales"], 140.0);
}

#[sqlx::test(migrations = false)]
async fn each_order_type_is_totalled_separately(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    let expected = json!([
        {"type": "adhoc", "orderCount": 2, "total": 120.0},
        {"type": "allocation", "orderCount": 1, "total": 30.0},
        {"type": "breakage", "orderCount": 1, "total": 10.0},
        {"type": "closing", "orderCount": 1, "total": 250.0},
    ]);
    assert_eq!(report["salesByType"], expected);
}

#[sqlx::test(migrations = false)]
async fn each_payment_method_is_totalled_separately(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    let expected = json!([
        {"method": "cash", "paymentCount": 1, "total": 60.0},
        {"method": "cheque", "paymentCount": 1, "total": 15.0},
        {"method": "transfer", "paymentCount": 1, "total": 17.5},
        {"method": "other", "paymentCount": 0, "total": 0.0},
    ]);
    assert_eq!(report["collectionsByMethod"], expected);
}

#[sqlx::test(migrations = false)]
async fn collected_amount_omits_voids_and_includes_replacements(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    assert_eq!(report["totals"]["collectedAmount"], 92.5);
}

#[sqlx::test(migrations = false)]
async fn days_are_company_dates_across_midnight_and_daylight_saving(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    let expected = json!([
        {"date": "2027-03-26", "netSales": 100.0, "visitCount": 3},
        {"date": "2027-03-27", "netSales": 10.0, "visitCount": 0},
        {"date": "2027-03-28", "netSales": 0.0, "visitCount": 0},
        {"date": "2027-03-29", "netSales": 30.0, "visitCount": 1},
    ]);
    assert_eq!(report["days"], expected);
}

#[sqlx::test(migrations = false)]
async fn visit_has_order_only_with_sale_in_its_work_day(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    assert_fields(
        &report["totals"],
        json!({"visitCount": 4, "visitWithOrderCount": 2}),
    );
}

#[sqlx::test(migrations = false)]
async fn visit_has_no_order_when_only_peer_sold(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.check_in(&team.employee, day_id, client_id, "03-10 10:00")
        .await;
    app.create_order(&team.peer, client_id, json!({})).await;

    let totals = get_first_day_totals(&app, &team.manager).await;

    assert_eq!(totals["visitWithOrderCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn visit_with_two_orders_counts_once(pool: PgPool) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.check_in(&team.employee, day_id, client_id, "03-10 10:00")
        .await;
    app.create_order(&team.employee, client_id, json!({})).await;
    app.create_order(&team.employee, client_id, json!({})).await;

    let totals = get_first_day_totals(&app, &team.manager).await;

    assert_eq!(totals["visitWithOrderCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn adherence_ignores_unplanned_visits(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    assert_fields(
        &report["totals"],
        json!({"plannedVisitCount": 3, "completedPlannedVisitCount": 2}),
    );
}

#[sqlx::test(migrations = false)]
async fn future_planned_visits_are_not_due(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let path = "/reports/summary?from=2027-03-30&to=2027-04-30";

    let report = company.app.get_json(&company.team.manager, path).await;

    assert_eq!(report["totals"]["plannedVisitCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn attendance_counts_elapsed_hours_and_keeps_auto_ended_apart(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    let expected = json!({
        "presentCount": 4,
        "lateCount": 1,
        "leaveCount": 1,
        "pendingLeaveCount": 0,
        "absentCount": 1,
        "confirmedDurationMs": 15 * HOUR_MS,
        "autoEndedDurationMs": 8 * HOUR_MS,
    });
    assert_eq!(report["totals"]["attendance"], expected);
}

#[sqlx::test(migrations = false)]
async fn each_user_has_own_figures(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let report = company.get_report(&company.team.manager, "summary").await;

    let figures = &report["totalsByUserId"];
    assert_fields(
        &figures[company.team.employee.id.to_string()],
        json!({"netSales": 110.0, "collectedAmount": 75.0, "visitCount": 3, "distanceM": 2224}),
    );
    assert_fields(
        &figures[company.team.peer.id.to_string()],
        json!({"netSales": 30.0, "collectedAmount": 17.5, "visitCount": 1, "distanceM": 0}),
    );
}

#[sqlx::test(migrations = false)]
async fn previous_totals_cover_named_period(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let path = format!("/reports/summary?{PERIOD}&previousFrom=2027-03-22&previousTo=2027-03-25");

    let report = company.app.get_json(&company.team.manager, &path).await;

    assert_eq!(
        report["previousTotals"],
        json!({"netSales": 40.0, "collectedAmount": 25.0, "visitCount": 0, "distanceM": 0})
    );
}

#[sqlx::test(migrations = false)]
async fn summary_rejects_invalid_ranges(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    for (query, expected) in [
        ("from=2027-03-10", "malformed"),
        ("from=2027-03-10&to=2027-03-09", "invalidValue"),
        ("from=2026-03-09&to=2027-03-10", "limitExceeded"),
        (
            "from=2027-03-10&to=2027-03-10&previousFrom=2027-03-09",
            "invalidValue",
        ),
    ] {
        let response = app
            .get(&employee, &format!("/reports/summary?{query}"))
            .await;

        assert_eq!(response.json::<Value>()["code"], expected, "{query}");
    }
}

#[sqlx::test(migrations = false)]
async fn summary_accepts_366_days(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let report = app
        .get_json(&employee, "/reports/summary?from=2026-03-10&to=2027-03-10")
        .await;

    assert_eq!(report["days"][365]["date"], "2027-03-10");
}

#[sqlx::test(migrations = false)]
async fn reversed_previous_period_names_its_own_parameter(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let path = format!("/reports/summary?{PERIOD}&previousFrom=2027-03-09&previousTo=2027-03-08");

    let error: Value = app.get(&employee, &path).await.json();

    assert_eq!(error["field"], "previousTo");
}
