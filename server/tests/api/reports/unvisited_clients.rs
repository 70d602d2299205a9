use super::*;

/// `team.employee` visits the client on 03-10.
async fn start_app_with_visit(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team, day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.check_in(&team.employee, day_id, client_id, "03-10 10:00")
        .await;
    (app, team, client_id)
}

async fn list_unvisited_clients(app: &TestApp, user: &TestUser) -> Value {
    app.get_json(user, "/reports/unvisited-clients").await["items"].take()
}

#[sqlx::test(migrations = false)]
async fn client_is_listed_30_days_after_last_visit(pool: PgPool) {
    let (app, team, client_id) = start_app_with_visit(pool).await;

    app.set_time("04-09 08:00");

    assert_eq!(
        list_unvisited_clients(&app, &team.manager).await,
        json!([{"clientId": client_id, "lastVisitDate": "2027-03-10"}])
    );
}

#[sqlx::test(migrations = false)]
async fn client_is_not_listed_29_days_after_last_visit(pool: PgPool) {
    let (app, team, _) = start_app_with_visit(pool).await;

    app.set_time("04-08 23:59");

    assert_eq!(list_unvisited_clients(&app, &team.manager).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn another_teams_client_is_not_listed(pool: PgPool) {
    let (app, team, _) = start_app_with_visit(pool).await;

    app.set_time("04-09 08:00");

    assert_eq!(
        list_unvisited_clients(&app, &team.other_manager).await,
        json!([])
    );
}

#[sqlx::test(migrations = false)]
async fn admin_sees_client_that_nobody_visited(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let client_id = app.create_client(&team.manager, json!({})).await;

    assert_eq!(
        list_unvisited_clients(&app, &team.admin).await,
        json!([{"clientId": client_id, "lastVisitDate": null}])
    );
}

#[sqlx::test(migrations = false)]
async fn planned_client_is_listed_without_hidden_users_visit(pool: PgPool) {
    let (app, team, client_id) = start_app_with_visit(pool).await;

    app.set_visit_plan(&team.manager, &team.peer, 1, &[client_id])
        .await;

    assert_eq!(
        list_unvisited_clients(&app, &team.peer).await,
        json!([{"clientId": client_id, "lastVisitDate": null}])
    );
}

#[sqlx::test(migrations = false)]
async fn archived_client_is_not_listed(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;

    app.archive_client(&team.admin, client_id).await;

    assert_eq!(list_unvisited_clients(&app, &team.admin).await, json!([]));
}
