use super::VisitFixture;
use crate::support::*;

impl VisitFixture {
    async fn run_jobs_at(&self, time: &str) {
        self.app.set_time(time);
        self.app.run_jobs().await;
    }

    async fn assert_auto_closed(&self, visit_id: Uuid, check_out_at: &str) {
        assert_fields(
            &self.get_visit(visit_id).await,
            json!({"status": "closed", "autoClosed": true, "checkOutAt": parse_time(check_out_at)}),
        );
    }
}

#[sqlx::test(migrations = false)]
async fn ending_day_closes_open_visit(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.end_work_day("03-10 11:00").await;

    fixture.assert_auto_closed(visit_id, "03-10 11:00").await;
}

#[sqlx::test(migrations = false)]
async fn auto_close_reaches_owners_feed(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.check_in("03-10 10:00").await;
    let first_page = fixture
        .app
        .get_json(&fixture.team.employee, "/changes")
        .await;

    fixture.run_jobs_at("03-10 17:30").await;

    let page = fixture
        .app
        .get_next_page(&fixture.team.employee, &first_page)
        .await;
    assert_eq!(
        collect_field(&filter_records(&page, "visit"), "status"),
        json!(["closed"])
    );
}

#[sqlx::test(migrations = false)]
async fn visit_closes_at_auto_end_after_server_downtime(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.run_jobs_at("03-12 08:00").await;

    fixture.assert_auto_closed(visit_id, "03-10 17:30").await;
}

#[sqlx::test(migrations = false)]
async fn deactivation_closes_open_visit(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.app.deactivate_employee(&fixture.team).await;

    fixture.assert_auto_closed(visit_id, "03-10 12:00").await;
}

#[sqlx::test(migrations = false)]
async fn late_end_moves_auto_close_back(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;
    fixture.run_jobs_at("03-10 19:00").await;

    fixture.end_work_day("03-10 15:00").await;

    fixture.assert_auto_closed(visit_id, "03-10 15:00").await;
}

#[sqlx::test(migrations = false)]
async fn late_check_out_replaces_auto_close(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;
    fixture.run_jobs_at("03-10 19:00").await;

    fixture.check_out(visit_id, "03-10 10:20").await;

    assert_fields(
        &fixture.get_visit(visit_id).await,
        json!({"autoClosed": false, "checkOutAt": "2027-03-10T10:20:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn check_in_inside_ended_day_is_stored_closed(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.end_work_day("03-10 11:00").await;

    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.assert_auto_closed(visit_id, "03-10 11:00").await;
}

#[sqlx::test(migrations = false)]
async fn check_in_before_open_visit_is_stored_closed(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.check_in("03-10 11:00").await;

    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.assert_auto_closed(visit_id, "03-10 11:00").await;
}

#[sqlx::test(migrations = false)]
async fn day_never_ends_before_check_in(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.check_in("03-10 10:00").await;

    let work_day = fixture.end_work_day("03-10 09:30").await;

    assert_eq!(work_day["endAt"], "2027-03-10T10:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn day_never_ends_before_manual_check_out(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;
    fixture.check_out(visit_id, "03-10 10:20").await;

    let work_day = fixture.end_work_day("03-10 10:10").await;

    assert_eq!(work_day["endAt"], "2027-03-10T10:20:00Z");
}

#[sqlx::test(migrations = false)]
async fn visit_left_open_offline_does_not_block_next_day(pool: PgPool) {
    let VisitFixture {
        app,
        team,
        client_id,
        ..
    } = VisitFixture::create(pool).await;
    let create_day_items = |date| {
        let work_day_id = get_work_day_id(&team.peer, date);
        let start = create_start_payload(&team.peer, &format!("{date} 09:00"));
        let check_in = create_check_in_payload(work_day_id, client_id, &format!("{date} 10:00"));
        [
            create_item("workDay", start),
            create_item("visit", check_in),
        ]
    };
    app.set_time("03-11 10:05");

    app.sync_items(
        &team.peer,
        &["03-10", "03-11"].map(create_day_items).concat(),
    )
    .await;

    let visits = app.list_records(&team.peer, "visit").await;
    assert_eq!(
        collect_field(&visits, "checkOutAt"),
        json!(["2027-03-10T17:30:00Z", null])
    );
}
