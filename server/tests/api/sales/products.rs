use super::*;

#[sqlx::test(migrations = false)]
async fn created_product_reaches_every_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let fields = json!({"name": "Straws", "code": "0042", "unit": "piece", "price": 0.0125});

    let id = app.create_product(&team.manager, fields.clone()).await;

    assert_fields(
        &app.get_record(&team.other_employee, "product", id).await,
        fields,
    );
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_create_product(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(&team.employee, "product", create_product_payload(json!({})))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn feed_omits_products_of_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    app.create_product(&team.manager, json!({})).await;

    assert!(app.list_records(&foreign.admin, "product").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn other_company_cannot_change_product(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;
    let id = app.create_product(&team.manager, json!({})).await;

    for action in ["update", "archive", "restore"] {
        let error = app
            .reject_command(
                &foreign.admin,
                "product",
                json!({"action": action, "id": id}),
            )
            .await;

        assert_eq!(error["code"], "notFound", "{action}");
    }
}

#[sqlx::test(migrations = false)]
async fn update_changes_only_given_fields(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .create_product(&team.manager, json!({"code": "T1", "unit": "case"}))
        .await;

    let payload = json!({"action": "update", "id": id, "price": 2.75, "unit": null});
    app.apply_command(&team.manager, "product", payload).await;

    let product = app.get_record(&team.employee, "product", id).await;
    assert_fields(
        &product,
        json!({"name": "Iced tea", "code": "T1", "unit": null, "price": 2.75}),
    );
}

#[sqlx::test(migrations = false)]
async fn create_rejects_code_in_use(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.create_product(&team.manager, json!({"code": "T1"}))
        .await;

    let error = app
        .reject_command(
            &team.manager,
            "product",
            create_product_payload(json!({"code": " T1 "})),
        )
        .await;

    assert_fields(&error, json!({"code": "productCodeInUse", "field": "code"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_negative_price(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(
            &team.manager,
            "product",
            create_product_payload(json!({"price": -1})),
        )
        .await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "price"}));
}

#[sqlx::test(migrations = false)]
async fn archived_product_stays_in_feed(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.create_product(&team.manager, json!({})).await;
    let archival = json!({"action": "archive", "id": id});

    app.apply_command(&team.manager, "product", archival).await;

    let product = app.get_record(&team.employee, "product", id).await;
    assert_eq!(product["archived"], true);
}

#[sqlx::test(migrations = false)]
async fn restore_reverts_archive(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.create_product(&team.manager, json!({})).await;
    let archival = json!({"action": "archive", "id": id});
    let restoration = json!({"action": "restore", "id": id});
    app.apply_command(&team.manager, "product", archival).await;

    app.apply_command(&team.manager, "product", restoration)
        .await;

    let product = app.get_record(&team.employee, "product", id).await;
    assert_eq!(product["archived"], false);
}
