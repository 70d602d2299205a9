use super::*;

async fn get_balance(app: &TestApp, user: &TestUser, client_id: Uuid) -> Value {
    let body = app
        .get_json(user, &format!("/client-balances?clientId={client_id}"))
        .await;
    body["balances"][0]["balance"].clone()
}

async fn set_opening_balance(app: &TestApp, team: &Team, client_id: Uuid, date: &str) {
    let payload = json!({"action": "update", "id": client_id, "openingBalance": 500, "openingBalanceDate": date});
    app.apply_command(&team.admin, "client", payload).await;
}

fn get_statement_path(client_id: Uuid, month: &str) -> String {
    format!("/clients/{client_id}/statement?month={month}")
}

#[sqlx::test(migrations = false)]
async fn balance_is_opening_balance_plus_net_sales_minus_payments(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    set_opening_balance(&app, &team, client_id, "2027-03-01").await;
    app.create_order(&team.employee, client_id, json!({})).await;
    let allocation_id = assign_order(&app, &team, client_id).await;
    app.apply_command(
        &team.employee,
        "order",
        create_submit_payload(allocation_id, json!({})),
    )
    .await;
    app.apply_command(
        &team.manager,
        "order",
        create_acknowledge_payload(allocation_id),
    )
    .await;
    let items = [create_order_item("Juice", 1, 10.0)];
    app.create_order(
        &team.employee,
        client_id,
        json!({"type": "breakage", "note": "Leak", "items": items}),
    )
    .await;
    app.create_payment(&team.employee, client_id, json!({}))
        .await;

    // 500 + 17.50 + 17.50 - 10 - 100
    assert_eq!(get_balance(&app, &team.employee, client_id).await, 425.0);
}

#[sqlx::test(migrations = false)]
async fn balance_omits_closing_unsubmitted_cancelled_and_voided_records(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    app.create_order(&team.employee, client_id, json!({"type": "closing"}))
        .await;
    app.create_order(&team.employee, client_id, json!({"status": "draft"}))
        .await;
    assign_order(&app, &team, client_id).await;
    let order_id = app.create_order(&team.employee, client_id, json!({})).await;
    app.apply_command(
        &team.employee,
        "order",
        create_order_cancel_payload(order_id),
    )
    .await;
    let payment_id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;
    app.apply_command(
        &team.employee,
        "payment",
        create_payment_void_payload(payment_id, "03-10 10:00"),
    )
    .await;

    let body = app.get_json(&team.employee, "/client-balances").await;

    assert_eq!(body["balances"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn balance_omits_records_before_opening_balance_date(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    set_opening_balance(&app, &team, client_id, "2027-03-10").await;
    let earlier_time = parse_time("03-09 23:59");
    app.create_order(
        &team.employee,
        client_id,
        json!({"createdAt": earlier_time}),
    )
    .await;
    app.create_payment(
        &team.employee,
        client_id,
        json!({"recordedAt": earlier_time}),
    )
    .await;
    app.create_payment(&team.employee, client_id, json!({}))
        .await;

    assert_eq!(get_balance(&app, &team.employee, client_id).await, 400.0);
}

#[sqlx::test(migrations = false)]
async fn later_opening_balance_date_removes_earlier_records_from_balance(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    set_opening_balance(&app, &team, client_id, "2027-03-01").await;
    let overrides = json!({"recordedAt": parse_time("03-09 12:00")});
    app.create_payment(&team.employee, client_id, overrides)
        .await;

    set_opening_balance(&app, &team, client_id, "2027-03-10").await;

    assert_eq!(get_balance(&app, &team.employee, client_id).await, 500.0);
}

#[sqlx::test(migrations = false)]
async fn draft_submitted_for_another_client_counts_only_for_that_client(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let other_client_id = app.create_client(&team.manager, json!({})).await;
    let draft_id = app
        .create_order(&team.employee, client_id, json!({"status": "draft"}))
        .await;

    let payload = create_submit_payload(draft_id, json!({"clientId": other_client_id}));
    app.apply_command(&team.employee, "order", payload).await;

    let body = app.get_json(&team.employee, "/client-balances").await;
    assert_eq!(
        body["balances"],
        json!([{"clientId": other_client_id, "balance": 17.5}])
    );
}

#[sqlx::test(migrations = false)]
async fn records_that_share_an_id_each_count_once(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    set_opening_balance(&app, &team, client_id, "2027-03-01").await;

    app.create_order(&team.employee, client_id, json!({"id": client_id}))
        .await;
    app.create_payment(&team.employee, client_id, json!({"id": client_id}))
        .await;

    // 500 + 17.50 - 100
    assert_eq!(get_balance(&app, &team.employee, client_id).await, 417.5);
}

#[sqlx::test(migrations = false)]
async fn balance_includes_records_that_caller_cannot_see(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    app.create_order(&team.other_employee, client_id, json!({}))
        .await;

    assert_eq!(get_balance(&app, &team.employee, client_id).await, 17.5);
}

#[sqlx::test(migrations = false)]
async fn other_company_gets_no_balance(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let foreign = app.create_team().await;

    app.create_order(&team.employee, client_id, json!({})).await;

    assert_eq!(
        get_balance(&app, &foreign.admin, client_id).await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn version_separates_included_from_later_records(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let allocation_id = assign_order(&app, &team, client_id).await;
    let payment_id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;

    let body = app.get_json(&team.employee, "/client-balances").await;
    app.apply_command(
        &team.employee,
        "order",
        create_submit_payload(allocation_id, json!({})),
    )
    .await;

    let payment = app.get_record(&team.employee, "payment", payment_id).await;
    let order = app.get_record(&team.employee, "order", allocation_id).await;
    assert_eq!(payment["postedVersion"], body["version"]);
    assert!(order["postedVersion"].as_i64() > body["version"].as_i64());
}

#[sqlx::test(migrations = false)]
async fn statement_starts_from_previous_months_balance(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    set_opening_balance(&app, &team, client_id, "2027-02-01").await;
    app.create_payment(
        &team.employee,
        client_id,
        json!({"recordedAt": parse_time("02-28 10:00")}),
    )
    .await;
    app.create_order(
        &team.employee,
        client_id,
        json!({"createdAt": parse_time("03-01 00:00")}),
    )
    .await;

    let statement = app
        .get_json(&team.manager, &get_statement_path(client_id, "2027-03"))
        .await;

    assert_fields(
        &statement,
        json!({"startBalance": 400.0, "endBalance": 417.5}),
    );
}

#[sqlx::test(migrations = false)]
async fn statement_lists_entries_earliest_first(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    set_opening_balance(&app, &team, client_id, "2027-03-10").await;
    app.create_payment(
        &team.employee,
        client_id,
        json!({"recordedAt": parse_time("03-10 10:00")}),
    )
    .await;
    app.create_order(&team.employee, client_id, json!({})).await;

    let statement = app
        .get_json(&team.manager, &get_statement_path(client_id, "2027-03"))
        .await;

    let entries = statement["entries"].as_array().unwrap();
    assert_eq!(
        collect_field(entries, "kind"),
        json!(["openingBalance", "sale", "payment"])
    );
    assert_eq!(
        collect_field(entries, "amount"),
        json!([500.0, 17.5, -100.0])
    );
}

#[sqlx::test(migrations = false)]
async fn statement_shows_only_sum_of_other_teams_entries(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    app.create_order(&team.other_employee, client_id, json!({}))
        .await;
    app.create_payment(&team.other_employee, client_id, json!({"amount": 10}))
        .await;

    let statement = app
        .get_json(&team.manager, &get_statement_path(client_id, "2027-03"))
        .await;

    assert_fields(
        &statement,
        json!({"entries": [], "hiddenAmount": 7.5, "endBalance": 7.5}),
    );
}

#[sqlx::test(migrations = false)]
async fn statement_requires_supervisor_of_clients_company(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let foreign = app.create_team().await;

    for (actor, expected) in [
        (&team.employee, StatusCode::FORBIDDEN),
        (&foreign.admin, StatusCode::NOT_FOUND),
    ] {
        app.get(actor, &get_statement_path(client_id, "2027-03"))
            .await
            .assert_status(expected);
    }
}

#[sqlx::test(migrations = false)]
async fn statement_rejects_invalid_month(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    for month in ["2027-13", "2027-03-01", "9999-12", "March"] {
        let response = app
            .get(&team.manager, &get_statement_path(client_id, month))
            .await;

        assert_eq!(response.json::<Value>()["field"], "month", "{month}");
    }
}
