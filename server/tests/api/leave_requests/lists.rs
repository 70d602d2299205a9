use super::*;

async fn list_ids(app: &TestApp, user: &TestUser, query: &str) -> Value {
    let path = format!("/leave-requests?{query}");
    app.list_page_ids(user, &path).await
}

#[sqlx::test(migrations = false)]
async fn list_orders_by_latest_from_date(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let earlier_id = app
        .request_leave(&team.peer, "2027-03-01", "2027-03-31")
        .await;

    let ids = list_ids(&app, &team.manager, "").await;

    assert_eq!(ids, json!([id, earlier_id]));
}

#[sqlx::test(migrations = false)]
async fn list_matches_requests_that_cover_any_filtered_date(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    app.request_leave(&team.peer, "2027-03-18", "2027-03-19")
        .await;

    let ids = list_ids(&app, &team.manager, "from=2027-03-16&to=2027-03-17").await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_continues_from_its_cursor(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    for year in 2028..2078 {
        let date = format!("{year}-01-01");
        app.request_leave(&team.employee, &date, &date).await;
    }
    let first_page = app.get_json(&team.employee, "/leave-requests").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let ids = list_ids(&app, &team.employee, &format!("cursor={cursor}")).await;

    assert_eq!(ids, json!([id]));
}

#[sqlx::test(migrations = false)]
async fn list_hides_the_request_from_another_manager(pool: PgPool) {
    let (app, team, _) = start_app_with_request(pool).await;

    let ids = list_ids(&app, &team.other_manager, "").await;

    assert_eq!(ids, json!([]));
}

#[sqlx::test(migrations = false)]
async fn supervisor_gets_one_request(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;

    let request = app
        .get_json(&team.manager, &format!("/leave-requests/{id}"))
        .await;

    assert_eq!(request["reason"], "Family visit");
}

#[sqlx::test(migrations = false)]
async fn peer_cannot_get_the_request(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;

    let response = app.get(&team.peer, &format!("/leave-requests/{id}")).await;

    response.assert_status(StatusCode::NOT_FOUND);
}

#[sqlx::test(migrations = false)]
async fn feed_hides_the_request_from_a_peer(pool: PgPool) {
    let (app, team, _) = start_app_with_request(pool).await;

    let requests = app.list_records(&team.peer, ENTITY).await;

    assert_eq!(collect_field(&requests, "id"), json!([]));
}

#[sqlx::test(migrations = false)]
async fn supervisors_download_has_approved_leave_until_it_is_over(pool: PgPool) {
    let (app, team, id) = start_app_with_request(pool).await;
    let past_id = app
        .request_leave(&team.peer, "2027-03-11", "2027-03-12")
        .await;
    app.approve_leave(&team.manager, id).await;
    app.approve_leave(&team.manager, past_id).await;
    app.set_time("03-16 23:00");

    let requests = app.list_records(&team.manager, ENTITY).await;

    assert_eq!(collect_field(&requests, "id"), json!([id]));
}

#[sqlx::test(migrations = false)]
async fn owners_download_has_leave_of_any_age(pool: PgPool) {
    let (app, mut team, id) = start_app_with_request(pool).await;
    app.approve_leave(&team.manager, id).await;
    app.set_time("12-01 09:00");
    team.employee.token = app.create_token(&team.employee).await;

    let requests = app.list_records(&team.employee, ENTITY).await;

    assert_eq!(collect_field(&requests, "id"), json!([id]));
}
