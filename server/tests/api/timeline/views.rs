use futures_util::future::join_all;

use super::*;

/// Fetches `user`'s timeline of 03-10 at each of `times`.
async fn fetch_timeline_at(app: &TestApp, viewer: &TestUser, user: &TestUser, times: &[&str]) {
    for time in times {
        app.set_time(time);
        app.get(viewer, &create_timeline_path(user, "03-10")).await;
    }
}

async fn list_views(app: &TestApp, user: &TestUser) -> Vec<Value> {
    parse_json(&app.get_json(user, "/me/timeline-views").await["views"])
}

#[sqlx::test(migrations = false)]
async fn refetches_continue_one_view(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let times = ["03-11 10:00", "03-11 10:20", "03-11 10:40"];

    fetch_timeline_at(&app, &team.manager, &team.employee, &times).await;

    let views = list_views(&app, &team.employee).await;
    let expected_view = json!({
        "viewerId": team.manager.id,
        "viewerName": "Manager",
        "date": "2027-03-10",
        "openedAt": "2027-03-11T10:00:00Z",
        "lastFetchedAt": "2027-03-11T10:40:00Z",
    });
    assert_eq!(views, [expected_view]);
}

#[sqlx::test(migrations = false)]
async fn fetch_after_idle_timeout_is_a_new_view(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    fetch_timeline_at(
        &app,
        &team.manager,
        &team.employee,
        &["03-10 11:00", "03-10 11:31"],
    )
    .await;

    assert_eq!(
        collect_field(&list_views(&app, &team.employee).await, "openedAt"),
        json!(["2027-03-10T11:31:00Z", "2027-03-10T11:00:00Z"])
    );
}

#[sqlx::test(migrations = false)]
async fn each_viewer_has_their_own_view(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    fetch_timeline_at(&app, &team.manager, &team.employee, &["03-10 11:00"]).await;
    fetch_timeline_at(&app, &team.admin, &team.employee, &["03-10 11:01"]).await;

    assert_eq!(
        collect_field(&list_views(&app, &team.employee).await, "viewerId"),
        json!([team.admin.id, team.manager.id])
    );
}

#[sqlx::test(migrations = false)]
async fn concurrent_fetches_are_one_view(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;
    let path = create_timeline_path(&team.employee, "03-10");

    join_all((0..4).map(|_| app.get_json(&team.manager, &path))).await;

    assert_eq!(list_views(&app, &team.employee).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn own_fetch_is_not_a_view(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    fetch_timeline_at(&app, &team.admin, &team.admin, &["03-10 11:00"]).await;

    assert!(list_views(&app, &team.admin).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn rejected_fetch_is_not_a_view(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    fetch_timeline_at(&app, &team.peer, &team.employee, &["03-10 11:00"]).await;

    assert!(list_views(&app, &team.employee).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn views_of_another_users_timeline_are_not_listed(pool: PgPool) {
    let (app, team, _) = start_team_on_duty(pool).await;

    fetch_timeline_at(&app, &team.admin, &team.employee, &["03-10 11:00"]).await;

    assert!(list_views(&app, &team.manager).await.is_empty());
}
