use super::*;

async fn create_draft(app: &TestApp, team: &Team, client_id: Uuid) -> Uuid {
    app.create_order(&team.employee, client_id, json!({"status": "draft"}))
        .await
}

#[sqlx::test(migrations = false)]
async fn draft_may_be_incomplete(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let overrides = json!({"status": "draft", "type": "breakage", "items": []});

    let id = app.create_order(&team.employee, client_id, overrides).await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"status": "draft", "items": [], "total": 0.0, "submittedAt": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn update_replaces_lines_and_total(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;

    let items = [create_order_item("Water", 2, 8.4)];
    app.apply_command(
        &team.employee,
        "order",
        json!({"action": "update", "id": id, "items": items}),
    )
    .await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_eq!(collect_item_field(&order, "product"), json!(["Water"]));
    assert_eq!(order["total"], 16.8);
}

#[sqlx::test(migrations = false)]
async fn update_cannot_make_allocation(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;

    let payload = json!({"action": "update", "id": id, "type": "allocation"});
    let error = app.reject_command(&team.employee, "order", payload).await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn only_owner_updates_or_submits_draft(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;

    for payload in [
        json!({"action": "update", "id": id}),
        create_submit_payload(id, json!({})),
    ] {
        let error = app.reject_command(&team.manager, "order", payload).await;

        assert_eq!(error["code"], "forbidden");
    }
}

#[sqlx::test(migrations = false)]
async fn submitted_order_cannot_be_updated_or_submitted(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app.create_order(&team.employee, client_id, json!({})).await;

    for payload in [
        json!({"action": "update", "id": id}),
        create_submit_payload(id, json!({})),
    ] {
        let error = app.reject_command(&team.employee, "order", payload).await;

        assert_eq!(error["code"], "orderAlreadySubmitted");
    }
}

#[sqlx::test(migrations = false)]
async fn order_counts_on_date_of_submission(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;

    let changes = json!({"submittedAt": parse_time("03-11 08:00")});
    app.apply_command(&team.employee, "order", create_submit_payload(id, changes))
        .await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"status": "submitted", "date": "2027-03-11", "total": 17.5}),
    );
}

#[sqlx::test(migrations = false)]
async fn submit_applies_last_changes(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;
    let other_client_id = app.create_client(&team.admin, json!({})).await;
    let changes = json!({"clientId": other_client_id, "type": "breakage", "note": "Dropped crate"});

    app.apply_command(
        &team.employee,
        "order",
        create_submit_payload(id, changes.clone()),
    )
    .await;

    assert_fields(&app.get_record(&team.employee, "order", id).await, changes);
}

#[sqlx::test(migrations = false)]
async fn submit_rejects_breakage_without_note(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;

    let payload = create_submit_payload(id, json!({"type": "breakage"}));
    let error = app.reject_command(&team.employee, "order", payload).await;

    assert_eq!(error["code"], "breakageNoteRequired");
}

#[sqlx::test(migrations = false)]
async fn draft_discarded_without_reason_cannot_be_submitted(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = create_draft(&app, &team, client_id).await;
    let payload = merge_json(create_order_cancel_payload(id), json!({"reason": null}));
    app.apply_command(&team.employee, "order", payload).await;

    let error = app
        .reject_command(
            &team.employee,
            "order",
            create_submit_payload(id, json!({})),
        )
        .await;

    assert_eq!(error["code"], "orderCancelled");
}
