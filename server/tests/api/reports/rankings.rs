use super::*;

#[sqlx::test(migrations = false)]
async fn clients_rank_by_net_sales(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let ranking = company.get_report(&company.team.manager, "clients").await;

    let expected = json!([
        {"clientId": company.harbor_id, "orderCount": 2, "netSales": 90.0},
        {"clientId": company.mill_id, "orderCount": 2, "netSales": 50.0},
    ]);
    assert_eq!(ranking["items"], expected);
}

#[sqlx::test(migrations = false)]
async fn products_rank_by_net_sales_with_free_text_lines(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    let ranking = company.get_report(&company.team.manager, "products").await;

    let expected = json!([
        {"productId": company.tea_id, "name": "Iced tea", "qty": 48, "netSales": 120.0},
        {"productId": null, "name": "Crate", "qty": 2, "netSales": 20.0},
    ]);
    assert_eq!(ranking["items"], expected);
}

#[sqlx::test(migrations = false)]
async fn renamed_product_has_its_current_name(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let update = json!({"action": "update", "id": company.tea_id, "name": "Peach tea"});
    company
        .app
        .apply_command(&company.team.admin, "product", update)
        .await;

    let ranking = company.get_report(&company.team.manager, "products").await;

    assert_eq!(
        collect_item_field(&ranking, "name"),
        json!(["Peach tea", "Crate"])
    );
}

#[sqlx::test(migrations = false)]
async fn ranking_keeps_first_200_and_counts_all(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let items: Value = (1..=201)
        .map(|qty| create_order_item(&format!("Product {qty}"), qty, 1.0))
        .collect();
    app.create_order(&team.employee, client_id, json!({"items": items}))
        .await;

    let ranking = app
        .get_json(
            &team.manager,
            "/reports/products?from=2027-03-10&to=2027-03-10",
        )
        .await;

    assert_eq!(ranking["totalCount"], 201);
    assert_eq!(
        ranking["items"].as_array().unwrap().last().unwrap()["qty"],
        2
    );
}
