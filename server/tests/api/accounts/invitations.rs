use axum_test::TestRequest;
use futures_util::future::join_all;

use crate::support::*;

fn accept_invitation(app: &TestApp, token: &str, id: Uuid) -> TestRequest {
    app.server
        .post(&format!("/invitations/{id}/accept"))
        .authorization_bearer(token)
}

/// Invites `EMAIL` to a new company and returns the invitation's id.
async fn invite_to_new_company(app: &TestApp) -> Uuid {
    app.invite_user(&app.create_team().await.admin, json!({}))
        .await
}

#[sqlx::test(migrations = false)]
async fn invited_user_has_not_joined(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let id = app
        .invite_user(
            &team.admin,
            json!({"email": " Maya@Example.com", "managerId": team.manager.id}),
        )
        .await;

    assert_fields(
        &app.get_record(&team.manager, "user", id).await,
        json!({"email": EMAIL, "active": true, "joinedOn": null, "attendanceRequired": true}),
    );
}

#[sqlx::test(migrations = false)]
async fn invited_admin_needs_no_attendance(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let id = app.invite_user(&team.admin, json!({"role": "admin"})).await;

    assert_eq!(
        app.get_record(&team.admin, "user", id).await["attendanceRequired"],
        false
    );
}

#[sqlx::test(migrations = false)]
async fn invite_rejects_address_of_existing_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let payload = create_invite_payload(json!({"email": team.employee.email.to_uppercase()}));

    let error = app.reject_command(&team.admin, "user", payload).await;

    assert_fields(&error, json!({"code": "duplicateEmail", "field": "email"}));
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_invite(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(&team.manager, "user", create_invite_payload(json!({})))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn single_invitation_is_accepted_at_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let id = invite_to_new_company(&app).await;

    let sign_in = app.sign_in(EMAIL).await;

    assert_fields(
        &sign_in["user"],
        json!({"id": id, "joinedOn": "2027-03-10"}),
    );
}

#[sqlx::test(migrations = false)]
async fn join_date_is_in_company_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let schedule = TestSchedule {
        time_zone: "Australia/Brisbane",
        ..TestSchedule::default()
    };
    let team = app.create_team_with(schedule).await;
    app.invite_user(&team.admin, json!({})).await;

    app.set_time("03-10 22:00");

    assert_eq!(app.sign_in(EMAIL).await["user"]["joinedOn"], "2027-03-11");
}

#[sqlx::test(migrations = false)]
async fn several_invitations_are_listed_at_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let ids = [
        invite_to_new_company(&app).await,
        invite_to_new_company(&app).await,
    ];

    let sign_in = app.sign_in(EMAIL).await;

    let invitations = ids.map(
        |id| json!({"id": id, "companyName": "Acme", "inviterName": "Admin", "role": "employee"}),
    );
    assert_fields(&sign_in, json!({"user": null, "invitations": invitations}));
}

#[sqlx::test(migrations = false)]
async fn accepting_invitation_signs_in_as_that_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    invite_to_new_company(&app).await;
    let id = invite_to_new_company(&app).await;
    let token = app.receive_token(EMAIL).await;

    accept_invitation(&app, &token, id).await.assert_status_ok();

    assert_eq!(
        app.get_account(&token).await.json::<Value>()["user"]["id"],
        json!(id)
    );
}

#[sqlx::test(migrations = false)]
async fn repeated_acceptance_keeps_join_date(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let id = invite_to_new_company(&app).await;
    let token = app.receive_token(EMAIL).await;

    app.set_time("03-11 09:00");
    let response: Value = accept_invitation(&app, &token, id).await.json();

    assert_eq!(response["user"]["joinedOn"], "2027-03-10");
}

#[sqlx::test(migrations = false)]
async fn concurrent_acceptances_join_one_company(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let ids = [
        invite_to_new_company(&app).await,
        invite_to_new_company(&app).await,
    ];
    let token = app.receive_token(EMAIL).await;

    let responses = join_all(ids.map(|id| accept_invitation(&app, &token, id).into_future())).await;

    assert_eq!(count_status(&responses, StatusCode::OK), 1);
    assert_eq!(count_status(&responses, StatusCode::CONFLICT), 1);
}

#[sqlx::test(migrations = false)]
async fn invitation_for_another_address_cannot_be_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let id = invite_to_new_company(&app).await;
    let token = app.receive_token("omar@example.com").await;

    assert_error(&accept_invitation(&app, &token, id).await, 404, "notFound");
}

#[sqlx::test(migrations = false)]
async fn withdrawn_invitation_cannot_be_accepted(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.invite_user(&team.admin, json!({})).await;
    app.apply_user_action(&team.admin, "deactivate", id).await;
    let token = app.receive_token(EMAIL).await;

    assert_error(&accept_invitation(&app, &token, id).await, 404, "notFound");
}

#[sqlx::test(migrations = false)]
async fn account_lists_invitation_that_arrived_after_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.receive_token(EMAIL).await;

    let id = invite_to_new_company(&app).await;

    assert_eq!(
        app.get_account(&token).await.json::<Value>()["invitations"][0]["id"],
        json!(id)
    );
}

#[sqlx::test(migrations = false)]
async fn member_stays_in_their_company_when_another_invites_them(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    app.invite_user(&foreign.admin, json!({"email": team.employee.email}))
        .await;

    assert_eq!(
        app.sign_in(&team.employee.email).await["user"]["id"],
        json!(team.employee.id)
    );
}

#[sqlx::test(migrations = false)]
async fn corrected_invitation_no_longer_admits_old_address(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.invite_user(&team.admin, json!({})).await;

    app.update_user(&team.admin, id, json!({"email": "maya.o@example.com"}))
        .await;

    assert_fields(
        &app.sign_in(EMAIL).await,
        json!({"user": null, "invitations": []}),
    );
}
