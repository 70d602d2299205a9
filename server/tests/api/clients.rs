use crate::support::*;

#[sqlx::test(migrations = false)]
async fn created_client_reaches_every_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let fields = json!({
        "name": "Café Aurora",
        "code": "0042",
        "contact": "Rosa, +34 612 345 678",
        "addressLine": "2 Station Square",
        "lat": 48.01,
        "lng": 11.5,
        "openingBalance": -19.99,
        "openingBalanceDate": "2027-03-01",
    });

    let id = app.create_client(&team.manager, fields.clone()).await;

    assert_fields(
        &app.get_record(&team.other_employee, "client", id).await,
        fields,
    );
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_create_client(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(&team.employee, "client", create_client_payload(json!({})))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn feed_omits_clients_of_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    app.create_client(&team.manager, json!({})).await;

    assert!(app.list_records(&foreign.admin, "client").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn other_company_cannot_change_client(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;
    let id = app.create_client(&team.manager, json!({})).await;

    for action in ["update", "archive", "restore"] {
        let error = app
            .reject_command(
                &foreign.admin,
                "client",
                json!({"action": action, "id": id}),
            )
            .await;

        assert_eq!(error["code"], "notFound", "{action}");
    }
}

#[sqlx::test(migrations = false)]
async fn create_requires_pin(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_client_payload(json!({"lat": null, "lng": null}));

    let error = app.reject_command(&team.manager, "client", payload).await;

    assert_eq!(error["code"], "malformed");
}

#[sqlx::test(migrations = false)]
async fn create_names_invalid_field(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    for (field, value) in [
        ("name", json!("  ")),
        ("addressLine", json!("x".repeat(201))),
        ("contact", json!("Rosa\0")),
        ("lat", json!(91)),
        ("openingBalance", json!(19.999)),
        ("openingBalance", json!(1e13)),
        ("openingBalanceDate", json!("0001-01-01")),
    ] {
        let payload = create_client_payload(json!({field: value}));

        assert_eq!(
            app.reject_command(&team.manager, "client", payload).await["field"],
            field
        );
    }
}

#[sqlx::test(migrations = false)]
async fn code_is_unique_within_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.create_client(&team.manager, json!({"code": "0042"}))
        .await;

    let payload = create_client_payload(json!({"code": " 0042 "}));
    let error = app.reject_command(&team.manager, "client", payload).await;

    assert_fields(&error, json!({"code": "clientCodeInUse", "field": "code"}));
}

#[sqlx::test(migrations = false)]
async fn update_keeps_omitted_fields(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .create_client(&team.manager, json!({"contact": "Rosa"}))
        .await;

    let payload = json!({"action": "update", "id": id, "name": "Harbor Deli"});
    app.apply_command(&team.admin, "client", payload).await;

    assert_fields(
        &app.get_record(&team.employee, "client", id).await,
        json!({"name": "Harbor Deli", "contact": "Rosa", "lat": 48.0}),
    );
}

#[sqlx::test(migrations = false)]
async fn update_clears_null_field(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .create_client(&team.manager, json!({"contact": "Rosa"}))
        .await;

    let payload = json!({"action": "update", "id": id, "contact": null});
    app.apply_command(&team.manager, "client", payload).await;

    let client = app.get_record(&team.employee, "client", id).await;
    assert_eq!(client["contact"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn archived_client_stays_in_feed(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.create_client(&team.manager, json!({})).await;

    app.archive_client(&team.manager, id).await;

    let client = app.get_record(&team.employee, "client", id).await;
    assert_eq!(client["archived"], true);
}

#[sqlx::test(migrations = false)]
async fn restore_reverts_archive(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.create_client(&team.manager, json!({})).await;
    app.archive_client(&team.manager, id).await;

    app.apply_command(
        &team.manager,
        "client",
        json!({"action": "restore", "id": id}),
    )
    .await;

    let client = app.get_record(&team.employee, "client", id).await;
    assert_eq!(client["archived"], false);
}
