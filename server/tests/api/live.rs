use crate::support::*;

const TERMINATE_LISTENER_SQL: &str = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                                      WHERE datname = current_database() AND query LIKE 'LISTEN%'";

async fn open_second_phone_socket(app: &TestApp, user: &TestUser) -> TestSocket {
    let second_phone = TestUser {
        token: app.create_token(user).await,
        ..user.clone()
    };
    app.open_socket(&second_phone).await
}

#[sqlx::test(migrations = false)]
async fn manager_receives_newest_point_of_batch(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.manager).await;
    let payloads = [
        create_point_payload(id, POINT_C, "03-10 10:04"),
        create_point_payload(id, POINT_B, "03-10 10:02"),
    ];

    app.sync_items(
        &team.employee,
        &payloads.map(|payload| create_item("locationPoint", payload)),
    )
    .await;

    let expected = json!({
        "type": "position",
        "userId": team.employee.id,
        "workDayId": id,
        "lat": 48.02,
        "lng": 11.0,
        "accuracyM": 10.0,
        "mocked": false,
        "recordedAt": "2027-03-10T10:04:00Z",
        "receivedAt": "2027-03-10T10:05:00Z",
    });
    assert_eq!(socket.take_messages().await, [expected]);
}

#[sqlx::test(migrations = false)]
async fn dropped_point_is_not_published(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.manager).await;

    app.add_point(&team.employee, id, POINT_B, "03-10 18:00")
        .await;

    assert!(socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn start_notifies_owners_other_phones(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut socket = open_second_phone_socket(&app, &team.peer).await;

    app.start_work_day(&team.peer, "03-10 09:00").await;

    assert_eq!(socket.take_messages().await, [json!({"type": "changes"})]);
}

#[sqlx::test(migrations = false)]
async fn dropped_point_is_not_published_under_a_reused_id(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.manager).await;
    let mut items = ["03-10 08:30", "03-10 10:02"].map(|time| create_point_item(id, time));
    items[1]["payload"]["id"] = items[0]["payload"]["id"].clone();

    app.sync_items(&team.employee, &items).await;

    assert!(socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn start_sends_change_and_position_to_supervisors(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.admin).await;

    app.start_work_day(&team.peer, "03-10 09:00").await;

    assert_eq!(
        collect_field(&socket.take_messages().await, "type"),
        json!(["changes", "position"])
    );
}

#[sqlx::test(migrations = false)]
async fn command_does_not_notify_its_own_session(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.peer).await;

    app.start_work_day(&team.peer, "03-10 09:00").await;

    assert!(socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn start_does_not_notify_users_without_visibility(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut foreign_socket = app.open_socket(&app.create_team().await.admin).await;
    let mut employee_socket = app.open_socket(&team.employee).await;
    let mut other_manager_socket = app.open_socket(&team.other_manager).await;

    app.start_work_day(&team.peer, "03-10 09:00").await;

    assert!(foreign_socket.take_messages().await.is_empty());
    assert!(employee_socket.take_messages().await.is_empty());
    assert!(other_manager_socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn positions_follow_manager_change(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let mut old_socket = app.open_socket(&team.manager).await;
    let mut new_socket = app.open_socket(&team.other_manager).await;
    let changes = json!({"managerId": team.other_manager.id});

    app.update_user(&team.admin, team.employee.id, changes)
        .await;
    app.add_point(&team.employee, id, POINT_B, "03-10 09:02")
        .await;

    assert!(!old_socket.take_messages().await.iter().any(is_position));
    assert!(new_socket.take_messages().await.iter().any(is_position));
}

#[sqlx::test(migrations = false)]
async fn keep_alive_leaves_socket_open(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let mut socket = app.open_socket(&employee).await;

    socket.send_message(json!({})).await;

    assert!(socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn invalid_token_closes_with_4401(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let mut socket = app.connect_socket(json!({"token": "invalid"})).await;

    assert_eq!(socket.receive_close_code().await, Some(4401));
}

#[sqlx::test(migrations = false)]
async fn first_message_without_token_closes_with_4401(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let mut socket = app.connect_socket(json!({"type": "ping"})).await;

    assert_eq!(socket.receive_close_code().await, Some(4401));
}

#[sqlx::test(migrations = false)]
async fn sign_out_closes_only_that_sessions_socket(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut first_socket = app.open_socket(&team.manager).await;
    let mut second_socket = open_second_phone_socket(&app, &team.manager).await;

    app.delete(&team.manager, "/auth/session").await;

    assert_eq!(first_socket.receive_close_code().await, Some(4401));
    assert!(second_socket.take_messages().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn shutdown_closes_with_1001(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.manager).await;

    app.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, Some(1001));
}

#[sqlx::test(migrations = false)]
async fn write_reaches_socket_on_another_instance(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool.clone()).await;
    app.start_relay().await;
    let other_instance = TestApp::start(pool).await;
    let mut socket = other_instance.open_socket(&team.manager).await;

    app.add_point(&team.employee, id, POINT_B, "03-10 09:02")
        .await;

    assert_eq!(socket.receive_message().await["lat"], 48.01);
}

#[sqlx::test(migrations = false)]
async fn lost_listen_connection_prompts_pull(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.manager).await;

    app.execute_sql(TERMINATE_LISTENER_SQL).await;

    assert_eq!(socket.receive_message().await, json!({"type": "changes"}));
}

#[sqlx::test(migrations = false)]
async fn events_resume_after_lost_listen_connection(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let mut socket = app.open_socket(&team.manager).await;
    app.execute_sql(TERMINATE_LISTENER_SQL).await;
    socket.receive_message().await;

    app.add_point(&team.employee, id, POINT_B, "03-10 09:02")
        .await;

    assert_eq!(socket.receive_message().await["lat"], 48.01);
}

fn is_position(message: &Value) -> bool {
    message["type"] == "position"
}
