use fieldstride_server::live::Audience;

use crate::support::*;

async fn get_version(app: &TestApp, user: &TestUser) -> i64 {
    parse_json(&app.get_json(user, "/balance-changes").await["version"])
}

async fn list_amounts_since(app: &TestApp, user: &TestUser, version: i64) -> Value {
    let path = format!("/balance-changes?since={version}");
    app.get_json(user, &path).await["amounts"].take()
}

#[sqlx::test(migrations = false)]
async fn amounts_are_in_order_of_client_creation(pool: PgPool) {
    let (app, team, first_id) = start_app_with_client(pool).await;
    app.create_client(&team.admin, json!({})).await;
    app.create_client(&team.admin, json!({"openingBalance": 500}))
        .await;
    app.create_order(&team.peer, first_id, json!({})).await;

    let body = app.get_json(&team.employee, "/balance-changes").await;

    assert_eq!(body["amounts"], json!([17.5, 0.0, 500.0]));
}

#[sqlx::test(migrations = false)]
async fn unchanged_amount_is_null(pool: PgPool) {
    let (app, team, first_id) = start_app_with_client(pool).await;
    app.create_client(&team.admin, json!({"openingBalance": 500}))
        .await;
    let version = get_version(&app, &team.employee).await;

    app.create_order(&team.peer, first_id, json!({})).await;

    let amounts = list_amounts_since(&app, &team.employee, version).await;
    assert_eq!(amounts, json!([17.5, null]));
}

#[sqlx::test(migrations = false)]
async fn voided_payment_returns_amount_to_zero(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app.create_payment(&team.peer, client_id, json!({})).await;
    let version = get_version(&app, &team.employee).await;

    app.void_payment(&team.peer, id, "03-10 10:00").await;

    let amounts = list_amounts_since(&app, &team.employee, version).await;
    assert_eq!(amounts, json!([0.0]));
}

#[sqlx::test(migrations = false)]
async fn cancelled_order_returns_amount_to_zero(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app.create_order(&team.peer, client_id, json!({})).await;
    let version = get_version(&app, &team.employee).await;

    app.cancel_order(&team.peer, id).await;

    let amounts = list_amounts_since(&app, &team.employee, version).await;
    assert_eq!(amounts, json!([0.0]));
}

#[sqlx::test(migrations = false)]
async fn corrected_payment_changes_amount(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let id = app.create_payment(&team.peer, client_id, json!({})).await;
    let version = get_version(&app, &team.employee).await;
    let correction = json!({
        "action": "correct", "id": id, "replacementId": Uuid::now_v7(), "amount": 10,
        "reason": "Typo", "correctedAt": parse_time("03-10 10:00"),
    });

    app.apply_command(&team.manager, "payment", correction)
        .await;

    let amounts = list_amounts_since(&app, &team.employee, version).await;
    assert_eq!(amounts, json!([-10.0]));
}

#[sqlx::test(migrations = false)]
async fn imported_opening_balance_changes_amount(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.create_client(&team.admin, json!({"code": "A"})).await;
    let version = get_version(&app, &team.employee).await;

    let file = "Code,Name,Balance,Balance date\nA,Kiosk,25,2027-03-01";
    app.import_file(&team.admin, "clients", file).await;

    let amounts = list_amounts_since(&app, &team.employee, version).await;
    assert_eq!(amounts, json!([25.0]));
}

#[sqlx::test(migrations = false)]
async fn change_committed_after_download_arrives_with_next_download(pool: PgPool) {
    let (app, team, _) = start_app_with_client(pool).await;
    let mut transaction = app.begin_transaction(team.admin.company_id).await;
    sqlx::query("UPDATE clients SET opening_balance = 25, version = $1")
        .bind(transaction.allocate_version(Audience::Company))
        .execute(transaction.connection())
        .await
        .unwrap();
    let version = get_version(&app, &team.employee).await;

    transaction.commit().await.unwrap();

    let amounts = list_amounts_since(&app, &team.employee, version).await;
    assert_eq!(amounts, json!([25.0]));
}

#[sqlx::test(migrations = false)]
async fn version_ahead_of_server_returns_every_amount(pool: PgPool) {
    let (app, team, _) = start_app_with_client(pool).await;
    let version = get_version(&app, &team.employee).await;

    let amounts = list_amounts_since(&app, &team.employee, version + 1).await;

    assert_eq!(amounts, json!([0.0]));
}

#[sqlx::test(migrations = false)]
async fn import_gives_consecutive_ordinals_only_to_new_clients(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.create_client(&team.admin, json!({"code": "B"})).await;

    let file = "Code,Name\nA,Bakery\nB,Kiosk\nC,Deli";
    app.import_file(&team.admin, "clients", file).await;

    let clients = app.list_records(&team.admin, "client").await;
    assert_eq!(collect_field(&clients, "ordinal"), json!([1, 0, 2]));
}

#[sqlx::test(migrations = false)]
async fn each_company_starts_at_ordinal_zero(pool: PgPool) {
    let (app, _, _) = start_app_with_client(pool).await;
    let admin = app.create_team().await.admin;

    let id = app.create_client(&admin, json!({})).await;

    assert_eq!(app.get_record(&admin, "client", id).await["ordinal"], 0);
}

#[sqlx::test(migrations = false)]
async fn other_company_gets_no_amount(pool: PgPool) {
    let (app, _, _) = start_app_with_client(pool).await;
    let admin = app.create_team().await.admin;

    let body = app.get_json(&admin, "/balance-changes").await;

    assert_eq!(body["amounts"], json!([]));
}
