use super::*;

#[sqlx::test(migrations = false)]
async fn only_owner_and_supervisors_list_order(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let foreign = app.create_team().await;
    let id = app.create_order(&team.employee, client_id, json!({})).await;

    for (actor, expected) in [
        (&team.employee, json!([id])),
        (&team.manager, json!([id])),
        (&team.admin, json!([id])),
        (&team.peer, json!([])),
        (&team.other_manager, json!([])),
        (&foreign.admin, json!([])),
    ] {
        let page = app.get_json(actor, "/orders").await;

        assert_eq!(collect_item_field(&page, "id"), expected);
    }
}

#[sqlx::test(migrations = false)]
async fn order_is_found_for_manager_but_not_for_peer(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app.create_order(&team.employee, client_id, json!({})).await;

    for (actor, expected) in [
        (&team.manager, StatusCode::OK),
        (&team.peer, StatusCode::NOT_FOUND),
    ] {
        app.get(actor, &format!("/orders/{id}"))
            .await
            .assert_status(expected);
    }
}

#[sqlx::test(migrations = false)]
async fn list_applies_each_filter(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let other_client_id = app.create_client(&team.admin, json!({})).await;
    assign_order(&app, &team, other_client_id).await;
    let overrides = json!({"type": "closing", "createdAt": parse_time("03-09 10:00")});
    let id = app.create_order(&team.peer, client_id, overrides).await;

    for filter in [
        "type=closing",
        "status=submitted",
        "to=2027-03-09",
        &format!("userId={}", team.peer.id),
        &format!("clientId={client_id}"),
    ] {
        let page = app
            .get_json(&team.manager, &format!("/orders?{filter}"))
            .await;

        assert_eq!(collect_item_field(&page, "id"), json!([id]), "{filter}");
    }
}

#[sqlx::test(migrations = false)]
async fn list_sorts_by_submission_time(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let allocation_id = assign_order(&app, &team, client_id).await;
    let overrides = json!({"createdAt": parse_time("03-10 09:30")});
    let adhoc_id = app.create_order(&team.employee, client_id, overrides).await;
    app.apply_command(
        &team.employee,
        "order",
        create_submit_payload(allocation_id, json!({})),
    )
    .await;

    let page = app.get_json(&team.manager, "/orders").await;

    assert_eq!(
        collect_item_field(&page, "id"),
        json!([allocation_id, adhoc_id])
    );
}

#[sqlx::test(migrations = false)]
async fn cursor_continues_among_orders_of_equal_time(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let first_id = app.create_order(&team.employee, client_id, json!({})).await;
    let items: [Value; 50] =
        std::array::from_fn(|_| create_item("order", create_order_payload(client_id, json!({}))));
    app.sync_items(&team.employee, &items).await;

    let first_page = app.get_json(&team.manager, "/orders").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = app
        .get_json(&team.manager, &format!("/orders?cursor={cursor}"))
        .await;

    assert_eq!(collect_item_field(&last_page, "id"), json!([first_id]));
}

#[sqlx::test(migrations = false)]
async fn feed_carries_only_allocations_to_supervisors(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    app.create_order(&team.employee, client_id, json!({})).await;
    let allocation_id = assign_order(&app, &team, client_id).await;

    for (actor, expected) in [
        (&team.manager, json!([allocation_id])),
        (&team.other_manager, json!([])),
    ] {
        assert_eq!(
            collect_field(&app.list_records(actor, "order").await, "id"),
            expected
        );
    }
}

#[sqlx::test(migrations = false)]
async fn download_omits_team_allocation_closed_over_two_days_ago(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let open_id = assign_order(&app, &team, client_id).await;
    let cancelled_id = assign_order(&app, &team, client_id).await;
    app.cancel_order(&team.manager, cancelled_id).await;

    app.set_time("03-12 09:01");

    assert_eq!(
        collect_field(&app.list_records(&team.manager, "order").await, "id"),
        json!([open_id])
    );
}
