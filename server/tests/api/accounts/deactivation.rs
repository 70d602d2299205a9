use chrono::{DateTime, Utc};

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn deactivation_records_last_day(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.deactivate_employee(&team).await;

    assert_fields(
        &app.get_record(&team.admin, "user", team.employee.id).await,
        json!({"active": false, "leftOn": "2027-03-10"}),
    );
}

#[sqlx::test(migrations = false)]
async fn deactivation_keeps_earlier_last_day(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.update_user(
        &team.admin,
        team.employee.id,
        json!({"leftOn": "2027-02-26"}),
    )
    .await;

    app.deactivate_employee(&team).await;

    assert_eq!(
        app.get_record(&team.admin, "user", team.employee.id).await["leftOn"],
        "2027-02-26"
    );
}

#[sqlx::test(migrations = false)]
async fn token_of_deactivated_user_is_refused(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.deactivate_employee(&team).await;

    assert_error(
        &app.get(&team.employee, "/changes").await,
        401,
        "accountDeactivated",
    );
}

#[sqlx::test(migrations = false)]
async fn deactivation_closes_socket(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let mut socket = app.open_socket(&team.employee).await;

    app.deactivate_employee(&team).await;

    assert_eq!(socket.receive_close_code().await, Some(4401));
}

#[sqlx::test(migrations = false)]
async fn deactivation_ends_open_day_at_server_time(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:00").await;

    app.set_time("03-10 12:00");
    app.deactivate_employee(&team).await;

    let end_at: DateTime<Utc> = sqlx::query_scalar("SELECT end_at FROM work_days WHERE id = $1")
        .bind(work_day_id)
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(end_at, parse_time("03-10 12:00"));
}

#[sqlx::test(migrations = false)]
async fn sign_in_reports_deactivation(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.deactivate_employee(&team).await;

    let code = app.receive_code(&team.employee.email).await;

    assert_error(
        &app.verify_code(&team.employee.email, &code).await,
        401,
        "accountDeactivated",
    );
}

#[sqlx::test(migrations = false)]
async fn last_admin_cannot_be_deactivated_while_others_remain(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_user_action(&team.admin, "deactivate", team.admin.id)
        .await;

    assert_eq!(error["code"], "lastAdmin");
}

#[sqlx::test(migrations = false)]
async fn last_user_can_deactivate_self(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    for user in [
        &team.employee,
        &team.peer,
        &team.manager,
        &team.other_employee,
        &team.other_manager,
    ] {
        app.apply_user_action(&team.admin, "deactivate", user.id)
            .await;
    }

    app.apply_user_action(&team.admin, "deactivate", team.admin.id)
        .await;

    assert_error(
        &app.get_account(&team.admin.token).await,
        401,
        "accountDeactivated",
    );
}

#[sqlx::test(migrations = false)]
async fn admins_deactivating_each_other_leave_one_admin(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.update_user(&team.admin, team.manager.id, json!({"role": "admin"}))
        .await;
    let deactivate = |actor: &TestUser, user: &TestUser| {
        let payload = json!({"action": "deactivate", "id": user.id});
        app.post_items(actor, &[create_item("user", payload)])
    };

    let (first, second) = tokio::join!(
        deactivate(&team.admin, &team.manager),
        deactivate(&team.manager, &team.admin)
    );

    assert_eq!(count_status(&[first, second], StatusCode::UNAUTHORIZED), 1);
}

#[sqlx::test(migrations = false)]
async fn reactivated_user_signs_in_again(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.deactivate_employee(&team).await;

    app.apply_user_action(&team.admin, "reactivate", team.employee.id)
        .await;

    assert_fields(
        &app.sign_in(&team.employee.email).await["user"],
        json!({"id": team.employee.id, "joinedOn": "2027-01-01", "leftOn": null}),
    );
}

#[sqlx::test(migrations = false)]
async fn reactivation_leaves_old_sessions_revoked(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.deactivate_employee(&team).await;

    app.apply_user_action(&team.admin, "reactivate", team.employee.id)
        .await;

    assert_error(
        &app.get_account(&team.employee.token).await,
        401,
        "unauthorized",
    );
}

#[sqlx::test(migrations = false)]
async fn reactivation_rejects_user_who_joined_another_company(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let foreign = app.create_team().await;
    app.deactivate_employee(&team).await;
    app.invite_user(&foreign.admin, json!({"email": team.employee.email}))
        .await;
    app.sign_in(&team.employee.email).await;

    let error = app
        .reject_user_action(&team.admin, "reactivate", team.employee.id)
        .await;

    assert_eq!(error["code"], "alreadyMember");
}
