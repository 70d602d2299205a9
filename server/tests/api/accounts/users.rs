use crate::support::*;

#[sqlx::test(migrations = false)]
async fn employee_receives_only_self_and_manager(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let users = app.list_records(&team.employee, "user").await;

    assert_eq!(
        collect_field(&users, "name"),
        json!(["Manager", "Employee"])
    );
}

#[sqlx::test(migrations = false)]
async fn manager_receives_indirect_reports(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.update_user(
        &team.admin,
        team.other_manager.id,
        json!({"managerId": team.manager.id}),
    )
    .await;

    let user = app
        .get_record(&team.manager, "user", team.other_employee.id)
        .await;
    assert_eq!(user["name"], "Other Employee");
}

#[sqlx::test(migrations = false)]
async fn update_keeps_omitted_fields(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.update_user(
        &team.admin,
        team.employee.id,
        json!({"name": " Maya Okafor "}),
    )
    .await;

    assert_fields(
        &app.get_record(&team.admin, "user", team.employee.id).await,
        json!({"name": "Maya Okafor", "role": "employee", "managerId": team.manager.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn null_clears_manager(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.update_user(&team.admin, team.employee.id, json!({"managerId": null}))
        .await;

    assert_eq!(
        app.get_record(&team.admin, "user", team.employee.id).await["managerId"],
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn update_sets_attendance_fields(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let changes =
        json!({"joinedOn": "2026-05-01", "leftOn": "2027-04-30", "attendanceRequired": false});

    app.update_user(&team.admin, team.employee.id, changes.clone())
        .await;

    assert_fields(
        &app.get_record(&team.admin, "user", team.employee.id).await,
        changes,
    );
}

#[sqlx::test(migrations = false)]
async fn update_rejects_leaving_before_joining(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_update(
            &team.admin,
            team.employee.id,
            json!({"leftOn": "2026-12-31"}),
        )
        .await;

    assert_eq!(error["code"], "leftBeforeJoining");
}

#[sqlx::test(migrations = false)]
async fn admin_cannot_accept_invitation_by_setting_join_date(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.invite_user(&team.admin, json!({})).await;

    let error = app
        .reject_user_update(&team.admin, id, json!({"joinedOn": "2027-03-01"}))
        .await;

    assert_eq!(error["code"], "userNotJoined");
}

#[sqlx::test(migrations = false)]
async fn update_rejects_new_email_for_member(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_update(&team.admin, team.employee.id, json!({"email": EMAIL}))
        .await;

    assert_eq!(error["code"], "invitationClosed");
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_promote_self(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_update(&team.manager, team.manager.id, json!({"role": "admin"}))
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn update_rejects_user_of_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    let error = app
        .reject_user_update(&foreign.admin, team.employee.id, json!({"name": "Maya"}))
        .await;

    assert_eq!(error["code"], "notFound");
}
