use super::VisitFixture;
use crate::support::*;

fn create_detailed_check_out(visit_id: Uuid, check_out_at: &str) -> Value {
    let details = json!({
        "checkOutLat": 48.01,
        "checkOutLng": 11,
        "accuracyM": 10,
        "outcomeNote": "Restocked",
    });
    merge_json(create_check_out_payload(visit_id, check_out_at), details)
}

#[sqlx::test(migrations = false)]
async fn check_out_closes_visit_with_outcome(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    let visit = fixture
        .apply_command(create_detailed_check_out(visit_id, "03-10 10:20"))
        .await;

    assert_fields(
        &visit,
        json!({
            "status": "closed",
            "autoClosed": false,
            "checkOutAt": "2027-03-10T10:20:00Z",
            "checkOutLat": 48.01,
            "outcomeNote": "Restocked",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn check_in_and_check_out_add_event_points(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture
        .apply_command(create_detailed_check_out(visit_id, "03-10 10:20"))
        .await;

    assert_eq!(
        fixture.app.list_stored_points(fixture.work_day_id).await,
        ["09:00 event", "10:00 event", "10:20 event"]
    );
}

#[sqlx::test(migrations = false)]
async fn check_out_before_check_in_is_clamped(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.check_out(visit_id, "03-10 09:30").await;

    let visit = fixture.get_visit(visit_id).await;
    assert_eq!(visit["checkOutAt"], "2027-03-10T10:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn second_check_out_is_rejected(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;
    fixture.check_out(visit_id, "03-10 10:20").await;

    let error = fixture
        .reject_command(create_check_out_payload(visit_id, "03-10 10:10"))
        .await;

    assert_eq!(error["code"], "visitAlreadyClosed");
}

#[sqlx::test(migrations = false)]
async fn only_owner_checks_out(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    for (user, expected_code) in [
        (&fixture.team.manager, "forbidden"),
        (&fixture.team.peer, "notFound"),
    ] {
        let payload = create_check_out_payload(visit_id, "03-10 10:20");
        let error = fixture.app.reject_command(user, "visit", payload).await;

        assert_eq!(error["code"], expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn check_out_after_day_end_adds_only_outcome(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;
    fixture.end_work_day("03-10 11:00").await;

    let visit = fixture
        .apply_command(create_detailed_check_out(visit_id, "03-10 11:30"))
        .await;

    assert_fields(
        &visit,
        json!({
            "autoClosed": true,
            "checkOutAt": "2027-03-10T11:00:00Z",
            "checkOutLat": null,
            "outcomeNote": "Restocked",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn future_dated_check_out_stops_at_auto_end(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    fixture.check_out(visit_id, "03-10 20:00").await;

    assert_fields(
        &fixture.get_visit(visit_id).await,
        json!({"autoClosed": true, "checkOutAt": "2027-03-10T17:30:00Z"}),
    );
}
