//! Items that share a request have the same results as when they are sent one by one.

use crate::support::*;

fn create_client_item(name: &str) -> Value {
    create_item("client", create_client_payload(json!({"name": name})))
}

fn create_transfer_item(work_day_id: Uuid, device_id: &str, time: &str) -> Value {
    let payload = json!({
        "action": "transferTracking",
        "id": work_day_id,
        "trackingDeviceId": device_id,
        "transferredAt": parse_time(time),
    });
    create_item("workDay", payload)
}

fn create_role_item(user: &TestUser, role: &str) -> Value {
    create_item(
        "user",
        json!({"action": "update", "id": user.id, "role": role}),
    )
}

#[sqlx::test(migrations = false)]
async fn rejection_keeps_records_of_neighbouring_commands(pool: PgPool) {
    let (app, Team { admin, .. }) = start_app_with_team(pool).await;

    app.sync_items(&admin, &["Alba", "", "Cruz"].map(create_client_item))
        .await;

    let clients = app.list_records(&admin, "client").await;
    assert_eq!(collect_field(&clients, "name"), json!(["Alba", "Cruz"]));
}

#[sqlx::test(migrations = false)]
async fn all_of_25_commands_are_applied(pool: PgPool) {
    let (app, Team { admin, .. }) = start_app_with_team(pool).await;
    let items: Vec<_> = (0..25)
        .map(|index| create_client_item(&format!("Shop {index}")))
        .collect();

    app.sync_items(&admin, &items).await;

    assert_eq!(app.list_records(&admin, "client").await.len(), 25);
}

#[sqlx::test(migrations = false)]
async fn item_repeated_within_request_gets_its_first_result(pool: PgPool) {
    let (app, Team { admin, .. }) = start_app_with_team(pool).await;
    let item = create_client_item("Alba");

    let results = app.sync_items(&admin, &[item.clone(), item]).await;

    assert_eq!(
        collect_field(&results, "status"),
        json!(["applied", "applied"])
    );
}

#[sqlx::test(migrations = false)]
async fn results_of_interleaved_points_and_commands_keep_request_order(pool: PgPool) {
    let (app, employee, work_day_id) = start_app_on_duty(pool).await;
    let items = [
        create_client_item("Not an employee's to create"),
        create_point_item(work_day_id, "03-10 09:02"),
        create_point_item(Uuid::now_v7(), "03-10 09:04"),
        create_point_item(work_day_id, "03-10 09:06"),
    ];

    let results = app.sync_items(&employee, &items).await;

    assert_eq!(
        collect_field(&results, "status"),
        json!(["rejected", "applied", "rejected", "applied"])
    );
}

#[sqlx::test(migrations = false)]
async fn point_queued_between_two_transfers_is_dropped(pool: PgPool) {
    let (app, employee, work_day_id) = start_app_on_duty(pool).await;
    app.set_time("03-10 13:00");
    let items = [
        create_transfer_item(work_day_id, "second-phone", "03-10 10:00"),
        create_point_item(work_day_id, "03-10 11:00"),
        create_transfer_item(work_day_id, DEVICE_ID, "03-10 12:00"),
    ];

    app.sync_items(&employee, &items).await;

    assert_eq!(app.list_stored_points(work_day_id).await, ["09:00 event"]);
}

#[sqlx::test(migrations = false)]
async fn command_after_own_demotion_is_forbidden(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let items = [
        create_role_item(&team.manager, "admin"),
        create_role_item(&team.admin, "employee"),
        create_client_item("Alba"),
    ];

    let results = app.sync_items(&team.admin, &items).await;

    assert_eq!(results[2]["error"]["code"], "forbidden");
}
