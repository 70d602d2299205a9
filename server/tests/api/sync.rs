use crate::support::*;

fn create_start_item(user: &TestUser, start_at: &str) -> Value {
    create_item("workDay", create_start_payload(user, start_at))
}

/// Sends `item_json` unparsed, followed by a valid item, and returns both results.
async fn sync_raw_item(pool: PgPool, item_json: &str) -> Value {
    let (app, employee) = start_app_with_employee(pool).await;
    let valid_item = create_start_item(&employee, "03-10 09:00");
    let body =
        format!(r#"{{"sentAt": "2027-03-10T09:00:00Z", "items": [{item_json}, {valid_item}]}}"#);
    let request = app
        .post(&employee, "/sync")
        .text(body)
        .content_type("application/json");
    request.await.assert_status_ok().json::<Value>()["results"].take()
}

#[track_caller]
fn assert_malformed_alone(results: &Value) {
    assert_eq!(results[0]["error"]["code"], "malformed");
    assert_eq!(results[1]["status"], "applied");
}

fn format_item(entity: &str, payload_json: &str) -> String {
    let id = Uuid::now_v7();
    format!(r#"{{"id": "{id}", "entity": "{entity}", "payload": {payload_json}}}"#)
}

#[sqlx::test(migrations = false)]
async fn response_has_results_and_server_time(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let items = [create_start_item(&employee, "03-10 09:00")];

    let response = app.post_items(&employee, &items).await;

    response.assert_json(&json!({
        "results": [{"id": items[0]["id"], "status": "applied"}],
        "serverTime": "2027-03-10T09:00:00Z",
    }));
}

#[sqlx::test(migrations = false)]
async fn offline_day_is_applied_in_order(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let id = get_work_day_id(&employee, "03-09");
    let items = [
        create_start_item(&employee, "03-09 09:00"),
        create_item(
            "locationPoint",
            create_point_payload(id, POINT_B, "03-09 09:02"),
        ),
        create_item("workDay", create_end_payload(id, "03-09 17:00")),
    ];

    app.sync_items(&employee, &items).await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["status"],
        "ended"
    );
    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "09:02 interval"]
    );
}

#[sqlx::test(migrations = false)]
async fn rejected_item_does_not_affect_its_neighbours(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let items = ["03-08 09:00", "03-09 03:00", "03-10 09:00"]
        .map(|start_at| create_start_item(&employee, start_at));

    let results = app.sync_items(&employee, &items).await;

    assert_eq!(
        collect_field(&results, "status"),
        json!(["applied", "rejected", "applied"])
    );
}

#[sqlx::test(migrations = false)]
async fn concurrent_repeats_take_effect_once(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let items = [create_start_item(&employee, "03-10 09:00")];

    let (first_results, second_results) = tokio::join!(
        app.sync_items(&employee, &items),
        app.sync_items(&employee, &items)
    );

    assert_eq!(first_results, second_results);
    let work_day_id = get_work_day_id(&employee, "03-10");
    assert_eq!(app.list_stored_points(work_day_id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn repeat_gets_first_rejection_after_its_cause_has_passed(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let items = [create_start_item(&employee, "03-12 09:00")];
    app.sync_items(&employee, &items).await;
    app.set_time("03-12 09:00");

    let results = app.sync_items(&employee, &items).await;

    assert_eq!(results[0]["error"]["code"], "eventInFuture");
}

#[sqlx::test(migrations = false)]
async fn item_ids_are_scoped_to_their_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let item = create_start_item(&team.employee, "03-10 09:00");
    let peer_item = merge_json(
        create_start_item(&team.peer, "03-10 09:00"),
        json!({"id": item["id"]}),
    );
    app.sync_items(&team.employee, &[item]).await;

    app.sync_items(&team.peer, &[peer_item]).await;

    assert_eq!(app.list_records(&team.peer, "workDay").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn constraint_violation_rolls_back_items_earlier_writes(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let refuse_points = sqlx::query("ALTER TABLE location_points ADD CHECK (false)");
    refuse_points.execute(&app.pool).await.unwrap();
    let payload = create_start_payload(&employee, "03-10 09:00");

    app.reject_command(&employee, "workDay", payload).await;

    assert!(app.list_records(&employee, "workDay").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn server_error_leaves_item_retryable(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let items = [create_start_item(&employee, "03-10 09:00")];
    app.execute_sql("ALTER TABLE location_points RENAME TO unavailable")
        .await;
    let response = app.post_items(&employee, &items).await;
    app.execute_sql("ALTER TABLE unavailable RENAME TO location_points")
        .await;

    let results = app.sync_items(&employee, &items).await;

    response.assert_json(&json!({"code": "internal", "message": "internal server error"}));
    assert_eq!(results[0]["status"], "applied");
}

#[sqlx::test(migrations = false)]
async fn command_racing_with_deactivation_answers_401(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let transaction = app.begin_deactivation(&employee).await;

    let request = app.post_items(&employee, &[create_start_item(&employee, "03-10 09:00")]);
    let response = app.race_with_commit(transaction, request).await;

    response.assert_status_unauthorized();
}

#[sqlx::test(migrations = false)]
async fn nul_in_text_is_rejected_with_its_field(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let payload = merge_json(
        create_start_payload(&employee, "03-10 09:00"),
        json!({"trackingDeviceId": "a\0b"}),
    );

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_fields(
        &error,
        json!({"code": "invalidValue", "field": "trackingDeviceId"}),
    );
}

#[sqlx::test(migrations = false)]
async fn item_that_is_not_an_object_is_rejected_alone(pool: PgPool) {
    assert_malformed_alone(&sync_raw_item(pool, "42").await);
}

#[sqlx::test(migrations = false)]
async fn unknown_entity_is_rejected_alone(pool: PgPool) {
    let item = format_item("invoice", r#"{"action": "create"}"#);

    assert_malformed_alone(&sync_raw_item(pool, &item).await);
}

#[sqlx::test(migrations = false)]
async fn unpaired_surrogate_is_rejected_alone(pool: PgPool) {
    let item = format_item(
        "workDay",
        r#"{"action": "start", "trackingDeviceId": "\ud83d"}"#,
    );

    assert_malformed_alone(&sync_raw_item(pool, &item).await);
}

#[sqlx::test(migrations = false)]
async fn deeply_nested_payload_is_rejected_alone(pool: PgPool) {
    let nested_arrays = "[".repeat(100_000) + &"]".repeat(100_000);
    let item = format_item(
        "workDay",
        &format!(r#"{{"action": "end", "id": {nested_arrays}}}"#),
    );

    assert_malformed_alone(&sync_raw_item(pool, &item).await);
}

#[sqlx::test(migrations = false)]
async fn batch_of_501_items_is_refused(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let items = vec![create_start_item(&employee, "03-10 09:00"); 501];

    let response = app.post_items(&employee, &items).await;

    response.assert_json(&json!({
        "code": "limitExceeded",
        "message": "items.length must be <= 500, got 501",
        "field": "items",
    }));
}
