use super::*;

#[sqlx::test(migrations = false)]
async fn payment_is_stored_exactly(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let fields = json!({"amount": 19.99, "method": "cheque", "reference": "000123"});

    let id = app
        .create_payment(&team.employee, client_id, fields.clone())
        .await;

    assert_fields(&app.get_record(&team.employee, "payment", id).await, fields);
}

#[sqlx::test(migrations = false)]
async fn invalid_amount_is_rejected_with_its_field(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    for amount in [0.0, -5.0, 19.999, 1e13] {
        let payload = create_payment_payload(client_id, json!({"amount": amount}));
        let error = app.reject_command(&team.employee, "payment", payload).await;

        assert_eq!(error["field"], "amount", "{amount}");
    }
}

#[sqlx::test(migrations = false)]
async fn request_cannot_set_owner_or_status(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let overrides = json!({"userId": team.peer.id, "status": "voided"});

    let id = app
        .create_payment(&team.employee, client_id, overrides)
        .await;

    let payment = app.get_record(&team.employee, "payment", id).await;
    assert_fields(
        &payment,
        json!({"userId": team.employee.id, "status": "recorded"}),
    );
}

#[sqlx::test(migrations = false)]
async fn create_rejects_client_of_another_company(pool: PgPool) {
    let (app, team, _) = start_app_with_client(pool).await;
    let foreign = app.create_team().await;
    let foreign_client_id = app.create_client(&foreign.admin, json!({})).await;

    let error = app
        .reject_command(
            &team.employee,
            "payment",
            create_payment_payload(foreign_client_id, json!({})),
        )
        .await;

    assert_fields(&error, json!({"code": "notFound", "field": "clientId"}));
}

#[sqlx::test(migrations = false)]
async fn resent_payment_is_stored_once(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let items = [create_item(
        "payment",
        create_payment_payload(client_id, json!({})),
    )];
    app.sync_items(&team.employee, &items).await;

    tokio::join!(
        app.sync_items(&team.employee, &items),
        app.sync_items(&team.employee, &items)
    );
    let results = app.sync_items(&team.employee, &items).await;

    assert_eq!(results[0]["status"], "applied");
    assert_eq!(app.list_records(&team.employee, "payment").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn rejected_order_does_not_block_payments_in_its_batch(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let items = [
        create_item(
            "payment",
            create_payment_payload(client_id, json!({"amount": 10})),
        ),
        create_item(
            "order",
            create_order_payload(client_id, json!({"type": "breakage"})),
        ),
        create_item(
            "payment",
            create_payment_payload(client_id, json!({"amount": 20})),
        ),
    ];

    let results = app.sync_items(&team.employee, &items).await;

    assert_eq!(
        collect_field(&results, "status"),
        json!(["applied", "rejected", "applied"])
    );
    let payments = app.list_records(&team.employee, "payment").await;
    assert_eq!(collect_field(&payments, "amount"), json!([10.0, 20.0]));
}

#[sqlx::test(migrations = false)]
async fn manager_sees_uploaded_receipt(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let photo_id = Uuid::now_v7();
    app.create_payment(
        &team.employee,
        client_id,
        json!({"receiptPhotoId": photo_id}),
    )
    .await;

    app.upload_photo(&team.employee, photo_id, "receipt", create_jpeg(40, 30))
        .await;

    app.get(&team.manager, &format!("/photos/{photo_id}"))
        .await
        .assert_status_ok();
}

#[sqlx::test(migrations = false)]
async fn first_payment_locks_currency(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    app.create_payment(&team.employee, client_id, json!({}))
        .await;

    let company = app
        .get_record(&team.admin, "company", team.company_id)
        .await;
    assert_eq!(company["currencyLocked"], true);
}
