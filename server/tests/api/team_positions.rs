use crate::support::*;

async fn list_positions(app: &TestApp, user: &TestUser) -> Vec<Value> {
    let body = app.get_json(user, "/team/positions").await;
    body["positions"].as_array().unwrap().clone()
}

#[sqlx::test(migrations = false)]
async fn late_point_does_not_replace_latest_position(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;

    app.add_point(&team.employee, id, POINT_A, "03-10 10:00")
        .await;
    app.add_point(&team.employee, id, POINT_C, "03-10 10:04")
        .await;
    app.add_point(&team.employee, id, POINT_B, "03-10 10:02")
        .await;

    assert_fields(
        &list_positions(&app, &team.manager).await[0],
        json!({"lat": 48.02, "lng": 11.0, "recordedAt": "2027-03-10T10:04:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn future_dated_point_does_not_outrank_later_arrivals(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    app.add_point(&team.employee, id, POINT_B, "03-10 16:00")
        .await;
    app.set_time("03-10 10:07");

    app.add_point(&team.employee, id, POINT_C, "03-10 10:07")
        .await;

    assert_eq!(list_positions(&app, &team.manager).await[0]["lat"], 48.02);
}

#[sqlx::test(migrations = false)]
async fn mocked_and_inaccurate_point_is_kept_with_its_flags(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let flags = json!({"mocked": true, "accuracyM": 1500.0});
    let payload = merge_json(
        create_point_payload(id, POINT_B, "03-10 10:04"),
        flags.clone(),
    );

    app.apply_command(&team.employee, "locationPoint", payload)
        .await;

    assert_fields(&list_positions(&app, &team.manager).await[0], flags);
}

#[sqlx::test(migrations = false)]
async fn position_has_visit_count_and_open_visit(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    let visit_id = app
        .check_in(&team.employee, id, client_id, "03-10 09:10")
        .await;
    app.check_out(&team.employee, visit_id, "03-10 09:30").await;

    app.check_in(&team.employee, id, client_id, "03-10 10:00")
        .await;

    assert_fields(
        &list_positions(&app, &team.manager).await[0],
        json!({"visitCount": 2, "openVisitClientId": client_id}),
    );
}

#[sqlx::test(migrations = false)]
async fn manager_sees_only_their_reports(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    app.start_work_day(&team.other_employee, "03-10 09:00")
        .await;

    let positions = list_positions(&app, &team.manager).await;

    assert_eq!(
        collect_field(&positions, "userId"),
        json!([team.employee.id])
    );
}

#[sqlx::test(migrations = false)]
async fn manager_sees_indirect_reports(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let changes = json!({"managerId": team.other_manager.id});
    app.update_user(&team.admin, team.manager.id, changes).await;

    let positions = list_positions(&app, &team.other_manager).await;

    assert_eq!(
        collect_field(&positions, "userId"),
        json!([team.employee.id])
    );
}

#[sqlx::test(migrations = false)]
async fn admin_sees_only_their_company(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let foreign_employee = app.create_team().await.employee;
    app.start_work_day(&foreign_employee, "03-10 09:00").await;

    let positions = list_positions(&app, &team.admin).await;

    assert_eq!(
        collect_field(&positions, "userId"),
        json!([team.employee.id])
    );
}

#[sqlx::test(migrations = false)]
async fn employee_is_forbidden(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    let response = app.get(&team.employee, "/team/positions").await;

    response.assert_status_forbidden();
}

#[sqlx::test(migrations = false)]
async fn ended_day_has_no_position(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;

    app.end_work_day(&team.employee, id, "03-10 10:05").await;

    assert!(list_positions(&app, &team.manager).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn overdue_day_has_no_position_before_job_runs(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    app.set_time("03-10 17:30");

    assert!(list_positions(&app, &team.manager).await.is_empty());
}
