use super::*;

/// Returns an item of 10 units of a new product whose catalogue price is 2.50.
async fn create_item_at_price(app: &TestApp, team: &Team, unit_price: f64) -> Value {
    let product_id = app.create_product(&team.manager, json!({})).await;
    json!({"productId": product_id, "product": "Tea", "qty": 10, "unitPrice": unit_price})
}

async fn order_at_price(app: &TestApp, team: &Team, unit_price: f64) -> Uuid {
    let client_id = app.create_client(&team.manager, json!({})).await;
    let item = create_item_at_price(app, team, unit_price).await;
    let order = json!({"items": [item], "note": "Matched a rival"});
    app.create_order(&team.employee, client_id, order).await
}

/// `actor` voids a payment of 100 that `team.employee` recorded.
async fn add_voided_payment(app: &TestApp, team: &Team, actor: &TestUser) -> Uuid {
    let client_id = app.create_client(&team.manager, json!({})).await;
    let id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;
    app.void_payment(actor, id, "03-10 09:00").await;
    id
}

#[sqlx::test(migrations = false)]
async fn voided_payment_has_amount_and_reason(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = add_voided_payment(&app, &team, &team.employee).await;

    let item = get_team_item(&app, &team, "voidedPayment").await;

    let expected =
        json!({"recordId": id, "explanation": "Entered twice", "details": {"amount": 100.0}});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn supervisors_own_void_is_not_flagged_to_them(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    add_voided_payment(&app, &team, &team.manager).await;

    assert_eq!(
        find_item(&app, &team.manager, "voidedPayment").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn price_below_catalogue_has_difference_and_note(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = order_at_price(&app, &team, 2.25).await;

    let item = get_team_item(&app, &team, "lowPrice").await;

    let expected =
        json!({"recordId": id, "explanation": "Matched a rival", "details": {"amount": 2.5}});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn price_lowered_at_submission_is_flagged(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    let draft = json!({"status": "draft"});
    let id = app.create_order(&team.employee, client_id, draft).await;
    let item = create_item_at_price(&app, &team, 2.25).await;

    let submitted_at = parse_time("03-10 09:00");
    let payload =
        json!({"action": "submit", "id": id, "submittedAt": submitted_at, "items": [item]});
    app.apply_command(&team.employee, "order", payload).await;

    assert_fields(
        &get_team_item(&app, &team, "lowPrice").await,
        json!({"recordId": id}),
    );
}

#[sqlx::test(migrations = false)]
async fn order_with_null_has_discount_is_flagged_by_its_lines(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = order_at_price(&app, &team, 2.25).await;
    order_at_price(&app, &team, 2.5).await;

    app.execute_sql("UPDATE orders SET has_discount = NULL")
        .await;

    let group = find_group(&app, &team.manager, "lowPrice").await;
    assert_eq!(collect_item_field(&group, "recordId"), json!([id]));
}

#[sqlx::test(migrations = false)]
async fn catalogue_price_is_not_flagged(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    order_at_price(&app, &team, 2.5).await;

    assert_eq!(
        find_item(&app, &team.manager, "lowPrice").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn cancelled_order_loses_its_price_flag(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = order_at_price(&app, &team, 2.25).await;

    app.cancel_order(&team.manager, id).await;

    assert_eq!(
        find_item(&app, &team.manager, "lowPrice").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn teams_unacknowledged_orders_are_one_item(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    for user in [&team.employee, &team.peer, &team.other_employee] {
        app.create_order(user, client_id, json!({})).await;
    }

    let item = find_item(&app, &team.manager, "unacknowledgedOrders").await;

    let expected = json!({"isDismissible": false, "details": {"orderCount": 2}});
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn allocation_submitted_after_cancellation_is_flagged(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let assignment = json!({"action": "assign", "userId": team.employee.id});
    let id = app.create_order(&team.manager, client_id, assignment).await;
    app.cancel_order(&team.manager, id).await;
    let submission =
        json!({"action": "submit", "id": id, "submittedAt": parse_time("03-10 12:30")});
    app.apply_command(&team.employee, "order", submission).await;

    let item = get_team_item(&app, &team, "orderAfterCancellation").await;

    let expected = json!({"recordId": id});
    assert_fields(&item, expected);
}
