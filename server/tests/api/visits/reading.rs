use super::VisitFixture;
use crate::support::*;

impl VisitFixture {
    async fn list_visit_ids(&self, user: &TestUser, query: &str) -> Value {
        let path = format!("/visits?{query}");
        self.app.list_page_ids(user, &path).await
    }
}

#[sqlx::test(migrations = false)]
async fn owner_and_supervisors_list_latest_visit_first(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let later_id = fixture.check_in("03-10 11:00").await;
    let earlier_id = fixture.check_in("03-10 10:00").await;

    for user in [
        &fixture.team.employee,
        &fixture.team.manager,
        &fixture.team.admin,
    ] {
        assert_eq!(
            fixture.list_visit_ids(user, "").await,
            json!([later_id, earlier_id])
        );
    }
}

#[sqlx::test(migrations = false)]
async fn visit_is_hidden_from_everyone_else(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let foreign = fixture.app.create_team().await;
    let path = format!("/visits/{}", fixture.check_in("03-10 10:00").await);

    for user in [
        &fixture.team.peer,
        &fixture.team.other_manager,
        &foreign.admin,
    ] {
        assert_eq!(fixture.list_visit_ids(user, "").await, json!([]));
        fixture.app.get(user, &path).await.assert_status_not_found();
    }
}

#[sqlx::test(migrations = false)]
async fn list_applies_each_filter(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    for (query, expected_ids) in [
        (format!("clientId={}", fixture.client_id), json!([visit_id])),
        (format!("clientId={}", Uuid::now_v7()), json!([])),
        (format!("userId={}", fixture.team.peer.id), json!([])),
        ("from=2027-03-10&to=2027-03-10".into(), json!([visit_id])),
        ("from=2027-03-11".into(), json!([])),
    ] {
        let visit_ids = fixture.list_visit_ids(&fixture.team.manager, &query).await;

        assert_eq!(visit_ids, expected_ids, "{query}");
    }
}

#[sqlx::test(migrations = false)]
async fn next_page_continues_among_equal_check_in_times(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.end_work_day("03-10 11:00").await;
    let oldest_id = fixture.check_in("03-10 10:00").await;
    let create_check_in =
        || create_item("visit", fixture.create_check_in("03-10 10:00", json!({})));
    let full_page: Vec<_> = std::iter::repeat_with(create_check_in).take(50).collect();
    fixture
        .app
        .sync_items(&fixture.team.employee, &full_page)
        .await;

    let first_page = fixture.app.get_json(&fixture.team.manager, "/visits").await;
    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(
        fixture.list_visit_ids(&fixture.team.manager, &query).await,
        json!([oldest_id])
    );
}

#[sqlx::test(migrations = false)]
async fn user_filter_does_not_widen_visibility(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.check_in("03-10 10:00").await;

    let query = format!("userId={}", fixture.team.employee.id);

    assert_eq!(
        fixture.list_visit_ids(&fixture.team.peer, &query).await,
        json!([])
    );
}

#[sqlx::test(migrations = false)]
async fn list_names_invalid_parameter(pool: PgPool) {
    let VisitFixture { app, team, .. } = VisitFixture::create(pool).await;

    for (path, expected_field) in [
        ("/visits?cursor=abc", "cursor"),
        ("/visits?from=2027-03-10&to=2027-03-09", "to"),
    ] {
        let error: Value = app.get(&team.manager, path).await.json();

        assert_eq!(error["field"], expected_field);
    }
}

#[sqlx::test(migrations = false)]
async fn feed_omits_reports_visits(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    fixture.check_in("03-10 10:00").await;

    let visits = fixture
        .app
        .list_records(&fixture.team.manager, "visit")
        .await;
    assert!(visits.is_empty());
}

#[sqlx::test(migrations = false)]
async fn date_filter_includes_end_of_overnight_shift_in_western_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let schedule = TestSchedule {
        work_start: "23:00",
        work_end: "22:00",
        time_zone: "Pacific/Pago_Pago",
    };
    let team = app.create_team_with(schedule).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.set_time("03-12 09:00");
    let work_day_id = get_work_day_id(&team.employee, "03-10");
    let start = create_start_payload(&team.employee, "03-11 10:00");
    let start = merge_json(start, json!({"id": work_day_id, "date": "2027-03-10"}));
    app.apply_command(&team.employee, "workDay", start).await;
    let visit_id = app
        .check_in(&team.employee, work_day_id, client_id, "03-12 09:00")
        .await;

    let page = app.get_json(&team.manager, "/visits?to=2027-03-10").await;

    assert_eq!(page["items"][0]["id"], json!(visit_id));
}
