use super::*;

#[sqlx::test(migrations = false)]
async fn payment_is_listed_for_manager_but_not_for_others(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;

    for (actor, expected) in [
        (&team.manager, json!([id])),
        (&team.peer, json!([])),
        (&team.other_manager, json!([])),
    ] {
        let page = app.get_json(actor, "/payments").await;

        assert_eq!(collect_item_field(&page, "id"), expected);
    }
}

#[sqlx::test(migrations = false)]
async fn payment_is_found_for_manager_but_not_for_peer(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;

    for (actor, expected) in [
        (&team.manager, StatusCode::OK),
        (&team.peer, StatusCode::NOT_FOUND),
    ] {
        app.get(actor, &format!("/payments/{id}"))
            .await
            .assert_status(expected);
    }
}

#[sqlx::test(migrations = false)]
async fn feed_omits_team_payments(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    app.create_payment(&team.employee, client_id, json!({}))
        .await;

    assert!(app.list_records(&team.manager, "payment").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn totals_sum_each_method(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    for (method, amount) in [("cash", 0.1), ("cash", 0.2), ("transfer", 50.0)] {
        app.create_payment(
            &team.employee,
            client_id,
            json!({"method": method, "amount": amount}),
        )
        .await;
    }

    let body = app.get_json(&team.manager, "/payment-totals").await;

    assert_eq!(
        body["totals"],
        json!([{"method": "cash", "total": 0.3}, {"method": "transfer", "total": 50.0}])
    );
}

#[sqlx::test(migrations = false)]
async fn totals_omit_voided_hidden_and_earlier_payments(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let voided_id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;
    app.void_payment(&team.employee, voided_id, "03-10 10:00")
        .await;
    app.create_payment(&team.other_employee, client_id, json!({}))
        .await;
    app.create_payment(
        &team.employee,
        client_id,
        json!({"recordedAt": parse_time("03-09 23:59")}),
    )
    .await;

    let body = app
        .get_json(&team.manager, "/payment-totals?from=2027-03-10")
        .await;

    assert_eq!(body["totals"], json!([]));
}
