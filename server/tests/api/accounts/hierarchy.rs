use futures_util::future::join_all;

use crate::support::*;

fn list_error_codes(results: &[Value]) -> Vec<&str> {
    results
        .iter()
        .filter_map(|result| result["error"]["code"].as_str())
        .collect()
}

#[sqlx::test(migrations = false)]
async fn manager_must_belong_to_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;

    let error = app
        .reject_user_update(
            &team.admin,
            team.employee.id,
            json!({"managerId": foreign.manager.id}),
        )
        .await;

    assert_fields(&error, json!({"code": "notFound", "field": "managerId"}));
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_be_manager(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_update(
            &team.admin,
            team.employee.id,
            json!({"managerId": team.peer.id}),
        )
        .await;

    assert_eq!(error["code"], "invalidManager");
}

#[sqlx::test(migrations = false)]
async fn deactivated_user_cannot_become_manager(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.apply_user_action(&team.admin, "deactivate", team.other_manager.id)
        .await;

    let error = app
        .reject_user_update(
            &team.admin,
            team.employee.id,
            json!({"managerId": team.other_manager.id}),
        )
        .await;

    assert_eq!(error["code"], "invalidManager");
}

#[sqlx::test(migrations = false)]
async fn user_cannot_report_to_self(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_update(
            &team.admin,
            team.manager.id,
            json!({"managerId": team.manager.id}),
        )
        .await;

    assert_eq!(error["code"], "managerCycle");
}

#[sqlx::test(migrations = false)]
async fn user_cannot_report_to_indirect_report(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.update_user(
        &team.admin,
        team.manager.id,
        json!({"managerId": team.admin.id}),
    )
    .await;
    app.update_user(
        &team.admin,
        team.other_manager.id,
        json!({"managerId": team.manager.id}),
    )
    .await;

    let error = app
        .reject_user_update(
            &team.admin,
            team.admin.id,
            json!({"managerId": team.other_manager.id}),
        )
        .await;

    assert_eq!(error["code"], "managerCycle");
}

#[sqlx::test(migrations = false)]
async fn concurrent_updates_cannot_form_cycle(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let assign_manager = async |user: &TestUser, manager: &TestUser| {
        let payload = create_update_payload(user.id, json!({"managerId": manager.id}));
        app.sync_items(&team.admin, &[create_item("user", payload)])
            .await
    };

    let results = join_all([
        assign_manager(&team.manager, &team.other_manager),
        assign_manager(&team.other_manager, &team.manager),
    ])
    .await;

    assert_eq!(list_error_codes(&results.concat()), ["managerCycle"]);
}

#[sqlx::test(migrations = false)]
async fn reports_of_demoted_manager_move_to_next_manager(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.update_user(
        &team.admin,
        team.manager.id,
        json!({"role": "employee", "managerId": team.other_manager.id}),
    )
    .await;

    assert_eq!(
        app.get_record(&team.admin, "user", team.employee.id).await["managerId"],
        json!(team.other_manager.id)
    );
}

#[sqlx::test(migrations = false)]
async fn last_admin_cannot_be_demoted(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_update(&team.admin, team.admin.id, json!({"role": "manager"}))
        .await;

    assert_eq!(error["code"], "lastAdmin");
}

#[sqlx::test(migrations = false)]
async fn invited_admin_does_not_replace_last_admin(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.invite_user(&team.admin, json!({"role": "admin"})).await;

    let error = app
        .reject_user_update(&team.admin, team.admin.id, json!({"role": "manager"}))
        .await;

    assert_eq!(error["code"], "lastAdmin");
}

#[sqlx::test(migrations = false)]
async fn concurrent_self_demotions_leave_one_admin(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.update_user(&team.admin, team.manager.id, json!({"role": "admin"}))
        .await;
    let demote_self = async |admin: &TestUser| {
        let payload = create_update_payload(admin.id, json!({"role": "manager"}));
        app.sync_items(admin, &[create_item("user", payload)]).await
    };

    let results = join_all([demote_self(&team.admin), demote_self(&team.manager)]).await;

    assert_eq!(list_error_codes(&results.concat()), ["lastAdmin"]);
}

#[sqlx::test(migrations = false)]
async fn history_follows_current_manager(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    let visit_id = app
        .check_in(&team.employee, work_day_id, client_id, "03-10 10:00")
        .await;

    app.update_user(
        &team.admin,
        team.employee.id,
        json!({"managerId": team.other_manager.id}),
    )
    .await;

    assert_eq!(
        app.get_json(&team.other_manager, "/visits").await["items"][0]["id"],
        json!(visit_id)
    );
    assert_eq!(
        app.get_json(&team.manager, "/visits").await["items"],
        json!([])
    );
}
