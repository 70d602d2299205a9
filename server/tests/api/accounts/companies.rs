use axum_test::TestRequest;
use fieldstride_server::companies::lock_currency;

use crate::support::*;

fn create_company(app: &TestApp, token: &str, overrides: Value) -> TestRequest {
    let defaults = json!({
        "name": "Bluewater Beverages",
        "adminName": "Maya Okafor",
        "workStart": "08:30",
        "workEnd": "17:00",
        "timeZone": "Europe/Berlin",
        "currency": "EUR",
        "workingDays": [1, 2, 3, 4, 5],
    });
    app.server
        .post("/companies")
        .authorization_bearer(token)
        .json(&merge_json(defaults, overrides))
}

#[sqlx::test(migrations = false)]
async fn creator_becomes_admin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.receive_token(EMAIL).await;

    let response: Value = create_company(&app, &token, json!({})).await.json();

    assert_fields(
        &response["user"],
        json!({"email": EMAIL, "role": "admin", "joinedOn": "2027-03-10", "attendanceRequired": false}),
    );
}

#[sqlx::test(migrations = false)]
async fn feed_of_new_company_has_company_schedule_and_admin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.receive_token(EMAIL).await;

    create_company(&app, &token, json!({})).await;

    let page: Value = app
        .server
        .get("/changes")
        .authorization_bearer(token)
        .await
        .json();
    assert_eq!(
        collect_field(page["changes"].as_array().unwrap(), "entity"),
        json!(["company", "workSchedule", "user"])
    );
}

#[sqlx::test(migrations = false)]
async fn concurrent_requests_create_one_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.receive_token(EMAIL).await;

    send_concurrently(3, || create_company(&app, &token, json!({}))).await;

    let company_count: i64 = sqlx::query_scalar("SELECT count(*) FROM companies")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(company_count, 1);
}

#[sqlx::test(migrations = false)]
async fn member_cannot_create_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    assert_error(
        &create_company(&app, &team.employee.token, json!({})).await,
        409,
        "alreadyMember",
    );
}

#[sqlx::test(migrations = false)]
async fn creation_names_invalid_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.receive_token(EMAIL).await;

    for (field, value) in [
        ("name", json!(" ")),
        ("adminName", json!("a".repeat(201))),
        ("currency", json!("euro")),
        ("timeZone", json!("Europe/Atlantis")),
        ("workEnd", json!("08:00")),
        ("workingDays", json!([])),
        ("workingDays", json!([0, 1])),
    ] {
        let response = create_company(&app, &token, json!({field: value})).await;
        response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
        assert_eq!(response.json::<Value>()["field"], field);
    }
}

#[sqlx::test(migrations = false)]
async fn update_reaches_every_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let changes = json!({"name": "Acme Foods", "currency": "MXN"});

    app.apply_command(
        &team.admin,
        "company",
        create_update_payload(team.company_id, changes.clone()),
    )
    .await;

    assert_fields(
        &app.get_record(&team.employee, "company", team.company_id)
            .await,
        changes,
    );
}

#[sqlx::test(migrations = false)]
async fn update_rejects_new_currency_once_locked(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let mut transaction = app.begin_transaction(team.company_id).await;
    lock_currency(&mut transaction).await.unwrap();
    transaction.commit().await.unwrap();

    let error = app
        .reject_command(
            &team.admin,
            "company",
            create_update_payload(team.company_id, json!({"currency": "MXN"})),
        )
        .await;

    assert_fields(
        &error,
        json!({"code": "currencyLocked", "field": "currency"}),
    );
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_update_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(
            &team.manager,
            "company",
            create_update_payload(team.company_id, json!({"name": "Acme Foods"})),
        )
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn admin_cannot_update_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    let error = app
        .reject_command(
            &foreign.admin,
            "company",
            create_update_payload(team.company_id, json!({"name": "Acme Foods"})),
        )
        .await;

    assert_eq!(error["code"], "notFound");
}

#[sqlx::test(migrations = false)]
async fn invitation_only_server_refuses_new_company(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| config.invitation_only = true).await;
    let token = app.receive_token(EMAIL).await;

    let response = create_company(&app, &token, json!({})).await;

    assert_error(&response, 403, "invitationOnly");
}
