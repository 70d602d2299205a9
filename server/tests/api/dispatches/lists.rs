use super::*;

async fn list_ids(fixture: &DispatchFixture, user: &TestUser, query: &str) -> Value {
    let path = format!("/dispatches?{query}");
    fixture.app.list_page_ids(user, &path).await
}

#[sqlx::test(migrations = false)]
async fn list_orders_by_latest_planned_date(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let later_id = fixture.add_dispatch(json!({"date": "2027-03-12"})).await;
    let earlier_id = fixture.add_dispatch(json!({"date": "2027-03-09"})).await;

    let ids = list_ids(&fixture, &fixture.team.manager, "").await;

    assert_eq!(ids, json!([later_id, fixture.id, earlier_id]));
}

#[sqlx::test(migrations = false)]
async fn list_filters_by_assignee(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let peer_id = fixture.team.peer.id;
    let id = fixture.add_dispatch(json!({"assigneeId": peer_id})).await;

    let ids = list_ids(
        &fixture,
        &fixture.team.manager,
        &format!("userId={peer_id}"),
    )
    .await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_filters_by_the_client_of_any_stop(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture
        .add_dispatch(json!({"stops": [{"clientId": first_id}]}))
        .await;

    let ids = list_ids(
        &fixture,
        &fixture.team.manager,
        &format!("clientId={second_id}"),
    )
    .await;

    assert_eq!(ids, json!([fixture.id]));
}

#[sqlx::test(migrations = false)]
async fn list_filters_by_inclusive_dates(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let id = fixture.add_dispatch(json!({"date": "2027-03-11"})).await;

    let ids = list_ids(
        &fixture,
        &fixture.team.manager,
        "from=2027-03-11&to=2027-03-11",
    )
    .await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_continues_within_one_date_from_its_cursor(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    for _ in 0..50 {
        fixture.add_dispatch(json!({})).await;
    }
    let first_page = fixture
        .app
        .get_json(&fixture.team.employee, "/dispatches")
        .await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let ids = list_ids(
        &fixture,
        &fixture.team.employee,
        &format!("cursor={cursor}"),
    )
    .await;

    assert_eq!(ids, json!([fixture.id]));
}

#[sqlx::test(migrations = false)]
async fn list_hides_the_dispatch_from_another_manager(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let ids = list_ids(&fixture, &fixture.team.other_manager, "").await;

    assert_eq!(ids, json!([]));
}

#[sqlx::test(migrations = false)]
async fn supervisor_gets_one_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let path = format!("/dispatches/{}", fixture.id);

    let dispatch = fixture.app.get_json(&fixture.team.admin, &path).await;

    assert_eq!(dispatch["date"], "2027-03-10");
}

#[sqlx::test(migrations = false)]
async fn peer_cannot_get_the_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let path = format!("/dispatches/{}", fixture.id);

    let response = fixture.app.get(&fixture.team.peer, &path).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn another_company_cannot_get_the_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let foreign_admin = fixture.app.create_team().await.admin;
    let path = format!("/dispatches/{}", fixture.id);

    let response = fixture.app.get(&foreign_admin, &path).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn feed_hides_the_dispatch_from_a_peer(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let dispatches = fixture
        .app
        .list_records(&fixture.team.peer, "dispatch")
        .await;

    assert_eq!(collect_field(&dispatches, "id"), json!([]));
}

#[sqlx::test(migrations = false)]
async fn supervisors_download_omits_a_dispatch_cancelled_three_days_ago(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let open_id = fixture.add_dispatch(json!({})).await;
    fixture
        .apply_command_as(&fixture.team.manager, create_cancellation())
        .await;
    fixture.app.set_time("03-13 09:00");

    let dispatches = fixture
        .app
        .list_records(&fixture.team.manager, "dispatch")
        .await;

    assert_eq!(collect_field(&dispatches, "id"), json!([open_id]));
}
