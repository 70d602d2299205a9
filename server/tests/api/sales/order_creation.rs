use super::*;

fn create_catalogue_items(product_id: Uuid) -> Value {
    json!([{"productId": product_id, "product": "Iced tea", "qty": 1, "unitPrice": 2.25}])
}

#[sqlx::test(migrations = false)]
async fn submitted_order_has_total_and_submission_time(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    let id = app.create_order(&team.employee, client_id, json!({})).await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"total": 17.5, "status": "submitted", "submittedAt": "2027-03-10T09:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn lines_keep_their_order_and_exact_prices(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let items = [
        create_order_item("Yacht", 1, 9_999_999_999.999_9),
        create_order_item("Bag", 1, 0.001),
    ];

    let id = app
        .create_order(&team.employee, client_id, json!({"items": items}))
        .await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_eq!(
        collect_item_field(&order, "unitPrice"),
        json!([9_999_999_999.999_9, 0.001])
    );
}

#[sqlx::test(migrations = false)]
async fn request_cannot_set_total_or_owner(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let overrides = json!({"total": 1, "userId": team.peer.id, "createdById": team.manager.id});

    let id = app.create_order(&team.employee, client_id, overrides).await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"total": 17.5, "userId": team.employee.id, "createdById": team.employee.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn request_cannot_set_other_statuses(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    for status in ["assigned", "acknowledged", "cancelled"] {
        let payload = create_order_payload(client_id, json!({"status": status}));
        let error = app.reject_command(&team.employee, "order", payload).await;

        assert_eq!(error["field"], "status", "{status}");
    }
}

#[sqlx::test(migrations = false)]
async fn create_rejects_allocation(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let payload = create_order_payload(client_id, json!({"type": "allocation"}));

    let error = app.reject_command(&team.employee, "order", payload).await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn create_rejects_breakage_without_note(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let payload = create_order_payload(client_id, json!({"type": "breakage", "note": " "}));

    let error = app.reject_command(&team.employee, "order", payload).await;

    assert_fields(
        &error,
        json!({"code": "breakageNoteRequired", "field": "note"}),
    );
}

#[sqlx::test(migrations = false)]
async fn invalid_line_is_rejected_with_its_field(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    for (field, value, code) in [
        ("qty", json!(0), "invalidValue"),
        ("qty", json!(-2), "invalidValue"),
        ("qty", json!(1.5), "invalidValue"),
        ("qty", json!(1_000_001), "limitExceeded"),
        ("unitPrice", json!(-0.01), "invalidValue"),
        ("unitPrice", json!(1.00001), "invalidValue"),
        ("unitPrice", json!(1e20), "limitExceeded"),
        ("product", json!(" "), "invalidValue"),
        ("product", json!("a".repeat(201)), "limitExceeded"),
    ] {
        let mut payload = create_order_payload(client_id, json!({}));
        payload["items"][1][field] = value;
        let error = app.reject_command(&team.employee, "order", payload).await;

        assert_fields(
            &error,
            json!({"code": code, "field": format!("items[1].{field}")}),
        );
    }
}

#[sqlx::test(migrations = false)]
async fn create_accepts_500_lines(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let items = vec![create_order_item("Juice", 1, 0.01); 500];

    let id = app
        .create_order(&team.employee, client_id, json!({"items": items}))
        .await;

    assert_eq!(
        app.get_record(&team.employee, "order", id).await["total"],
        5.0
    );
}

#[sqlx::test(migrations = false)]
async fn create_rejects_line_count_out_of_range(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    for (line_count, code) in [(0, "invalidValue"), (501, "limitExceeded")] {
        let items = vec![create_order_item("Juice", 1, 1.0); line_count];
        let payload = create_order_payload(client_id, json!({"items": items}));
        let error = app.reject_command(&team.employee, "order", payload).await;

        assert_fields(&error, json!({"code": code, "field": "items"}));
    }
}

#[sqlx::test(migrations = false)]
async fn create_rejects_total_over_limit(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let items = vec![create_order_item("Yacht", 1_000_000, 1e10); 500];
    let payload = create_order_payload(client_id, json!({"items": items}));

    let error = app.reject_command(&team.employee, "order", payload).await;

    assert_fields(&error, json!({"code": "limitExceeded", "field": "total"}));
}

#[sqlx::test(migrations = false)]
async fn date_follows_company_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let schedule = TestSchedule {
        time_zone: "Australia/Brisbane",
        ..Default::default()
    };
    let admin = app.create_team_with(schedule).await.admin;
    let client_id = app.create_client(&admin, json!({})).await;

    let overrides = json!({"createdAt": parse_time("03-09 22:00")});
    let id = app.create_order(&admin, client_id, overrides).await;

    assert_eq!(
        app.get_record(&admin, "order", id).await["date"],
        "2027-03-10"
    );
}

#[sqlx::test(migrations = false)]
async fn same_order_in_two_items_is_stored_once(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let payload = create_order_payload(client_id, json!({}));
    app.apply_command(&team.employee, "order", payload.clone())
        .await;

    app.reject_command(&team.employee, "order", payload).await;

    assert_eq!(app.list_records(&team.employee, "order").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn create_accepts_archived_client_and_product(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let product_id = app.create_product(&team.manager, json!({})).await;
    app.archive_client(&team.manager, client_id).await;
    app.apply_command(
        &team.manager,
        "product",
        json!({"action": "archive", "id": product_id}),
    )
    .await;

    let overrides = json!({"items": create_catalogue_items(product_id)});
    let id = app.create_order(&team.employee, client_id, overrides).await;

    assert_eq!(
        app.get_record(&team.employee, "order", id).await["total"],
        2.25
    );
}

#[sqlx::test(migrations = false)]
async fn create_rejects_ids_of_another_company(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let foreign = app.create_team().await;
    let foreign_client_id = app.create_client(&foreign.admin, json!({})).await;
    let foreign_product_id = app.create_product(&foreign.admin, json!({})).await;

    for (field, overrides) in [
        ("clientId", json!({"clientId": foreign_client_id})),
        (
            "productId",
            json!({"items": create_catalogue_items(foreign_product_id)}),
        ),
    ] {
        let error = app
            .reject_command(
                &team.employee,
                "order",
                create_order_payload(client_id, overrides),
            )
            .await;

        assert_fields(&error, json!({"code": "notFound", "field": field}));
    }
}

#[sqlx::test(migrations = false)]
async fn line_stores_catalogue_price_at_order_time(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let product_id = app
        .create_product(&team.manager, json!({"price": 2.5}))
        .await;
    for (time, price) in [("03-10 11:00", 3), ("03-10 13:00", 4)] {
        app.set_time(time);
        let payload = json!({"action": "update", "id": product_id, "price": price});
        app.apply_command(&team.manager, "product", payload).await;
    }

    for (time, expected) in [
        ("03-10 10:00", 2.5),
        ("03-10 12:00", 3.0),
        ("03-10 13:00", 4.0),
    ] {
        let overrides =
            json!({"items": create_catalogue_items(product_id), "createdAt": parse_time(time)});
        let id = app.create_order(&team.employee, client_id, overrides).await;

        let order = app.get_record(&team.employee, "order", id).await;
        assert_eq!(order["items"][0]["cataloguePrice"], expected, "{time}");
    }
}

#[sqlx::test(migrations = false)]
async fn first_order_locks_currency(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    app.create_order(&team.employee, client_id, json!({})).await;

    let payload = json!({"action": "update", "id": team.company_id, "currency": "EUR"});
    let error = app.reject_command(&team.admin, "company", payload).await;

    assert_eq!(error["code"], "currencyLocked");
}
