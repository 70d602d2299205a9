use super::*;

#[sqlx::test(migrations = false)]
async fn assigned_allocation_reaches_employee(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    let id = assign_order(&app, &team, client_id).await;

    let order = app.get_record(&team.employee, "order", id).await;
    assert_fields(
        &order,
        json!({"type": "allocation", "status": "assigned", "createdById": team.manager.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn assign_requires_supervisor_of_assignee(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    for (actor, assignee, expected) in [
        (&team.employee, &team.employee, "forbidden"),
        (&team.employee, &team.peer, "forbidden"),
        (&team.manager, &team.manager, "forbidden"),
        (&team.other_manager, &team.employee, "notFound"),
    ] {
        let error = app
            .reject_command(actor, "order", create_assign_payload(client_id, assignee))
            .await;

        assert_eq!(error["code"], expected);
    }
}

#[sqlx::test(migrations = false)]
async fn assign_rejects_deactivated_assignee(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    app.deactivate_employee(&team).await;

    let error = app
        .reject_command(
            &team.manager,
            "order",
            create_assign_payload(client_id, &team.employee),
        )
        .await;

    assert_eq!(error["code"], "assigneeInactive");
}

#[sqlx::test(migrations = false)]
async fn manager_sees_assigned_and_reduced_lines(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;

    let changes =
        json!({"items": [create_order_item("Iced tea", 2, 2.5)], "submissionNote": "No room"});
    app.apply_command(&team.employee, "order", create_submit_payload(id, changes))
        .await;

    let order = app.get_record(&team.manager, "order", id).await;
    assert_fields(
        &order,
        json!({"status": "submitted", "total": 5.0, "submissionNote": "No room"}),
    );
    assert_eq!(collect_item_field(&order, "qty"), json!([2]));
    assert_eq!(
        collect_field(order["assignedItems"].as_array().unwrap(), "qty"),
        json!([3, 1])
    );
}

#[sqlx::test(migrations = false)]
async fn submit_rejects_raised_repriced_added_or_repeated_line(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;

    for second_item in [
        create_order_item("Juice", 2, 10.0),
        create_order_item("Juice", 1, 9.0),
        create_order_item("Water", 1, 10.0),
        create_order_item("Iced tea", 3, 2.5),
    ] {
        let changes = json!({"items": [create_order_item("Iced tea", 3, 2.5), second_item]});
        let error = app
            .reject_command(&team.employee, "order", create_submit_payload(id, changes))
            .await;

        assert_fields(
            &error,
            json!({"code": "allocationExceeded", "field": "items[1]"}),
        );
    }
}

#[sqlx::test(migrations = false)]
async fn submit_rejects_removal_of_every_line(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;

    let error = app
        .reject_command(
            &team.employee,
            "order",
            create_submit_payload(id, json!({"items": []})),
        )
        .await;

    assert_eq!(error["field"], "items");
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_change_anything_but_lines(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;

    for payload in [
        create_submit_payload(id, json!({"type": "adhoc"})),
        create_submit_payload(id, json!({"clientId": Uuid::now_v7()})),
        create_submit_payload(id, json!({"note": null})),
        json!({"action": "update", "id": id}),
        create_order_cancel_payload(id),
    ] {
        let error = app.reject_command(&team.employee, "order", payload).await;

        assert_eq!(error["code"], "forbidden");
    }
}

#[sqlx::test(migrations = false)]
async fn submission_clears_cancellation_and_is_flagged(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;
    app.cancel_order(&team.manager, id).await;

    app.apply_command(
        &team.employee,
        "order",
        create_submit_payload(id, json!({})),
    )
    .await;

    let order = app.get_record(&team.manager, "order", id).await;
    assert_fields(
        &order,
        json!({"status": "submitted", "cancelledAt": null, "submittedAfterCancellation": true}),
    );
}

#[sqlx::test(migrations = false)]
async fn cancellation_after_submission_is_final(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = assign_order(&app, &team, client_id).await;
    app.apply_command(
        &team.employee,
        "order",
        create_submit_payload(id, json!({})),
    )
    .await;
    app.cancel_order(&team.manager, id).await;

    let error = app
        .reject_command(
            &team.employee,
            "order",
            create_submit_payload(id, json!({})),
        )
        .await;

    assert_eq!(error["code"], "orderCancelled");
}
