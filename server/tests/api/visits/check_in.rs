use super::VisitFixture;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn check_in_opens_visit(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let overrides = json!({"note": " Monthly order ", "mocked": true});
    let visit = fixture
        .apply_command(fixture.create_check_in("03-10 10:00", overrides))
        .await;

    assert_fields(
        &visit,
        json!({
            "userId": fixture.team.employee.id,
            "date": "2027-03-10",
            "checkInAt": "2027-03-10T10:00:00Z",
            "note": "Monthly order",
            "mocked": true,
            "status": "open",
        }),
    );
}

#[sqlx::test(migrations = false)]
async fn check_in_at_200_m_is_not_flagged(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let payload = fixture.create_check_in("03-10 10:00", json!({"checkInLat": 48.001799}));
    let visit = fixture.apply_command(payload).await;

    assert_fields(&visit, json!({"distanceM": 200, "awayFromClient": false}));
}

#[sqlx::test(migrations = false)]
async fn check_in_above_200_m_is_flagged(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let payload = fixture.create_check_in("03-10 10:00", json!({"checkInLat": 48.001808}));
    let visit = fixture.apply_command(payload).await;

    assert_fields(&visit, json!({"distanceM": 201, "awayFromClient": true}));
}

#[sqlx::test(migrations = false)]
async fn check_in_ignores_distance_in_payload(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let overrides = json!({"checkInLat": POINT_B.lat, "distanceM": 0});
    let visit = fixture
        .apply_command(fixture.create_check_in("03-10 10:00", overrides))
        .await;

    assert_eq!(visit["distanceM"], 1112);
}

#[sqlx::test(migrations = false)]
async fn check_in_at_client_without_pin_has_no_distance(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let remove_pin = "UPDATE clients SET lat = NULL, lng = NULL";
    fixture.app.execute_sql(remove_pin).await;

    let visit_id = fixture.check_in("03-10 10:00").await;

    let visit = fixture.get_visit(visit_id).await;
    assert_fields(&visit, json!({"distanceM": null, "awayFromClient": false}));
}

#[sqlx::test(migrations = false)]
async fn moving_pin_keeps_distance(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;

    let payload = json!({"action": "update", "id": fixture.client_id, "lat": 49, "lng": 11});
    fixture
        .app
        .apply_command(&fixture.team.manager, "client", payload)
        .await;

    assert_eq!(fixture.get_visit(visit_id).await["distanceM"], 0);
}

#[sqlx::test(migrations = false)]
async fn check_in_accepts_archived_client(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture
        .app
        .archive_client(&fixture.team.manager, fixture.client_id)
        .await;

    let visit_id = fixture.check_in("03-10 10:00").await;

    assert_eq!(fixture.get_visit(visit_id).await["status"], "open");
}

#[sqlx::test(migrations = false)]
async fn check_in_rejects_second_open_visit(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.check_in("03-10 10:00").await;

    let error = fixture
        .reject_command(fixture.create_check_in("03-10 10:30", json!({})))
        .await;

    assert_eq!(error["code"], "visitAlreadyOpen");
}

#[sqlx::test(migrations = false)]
async fn check_in_rejects_time_outside_work_day(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    fixture.end_work_day("03-10 11:00").await;

    for check_in_at in ["03-10 08:59", "03-10 11:01"] {
        let error = fixture
            .reject_command(fixture.create_check_in(check_in_at, json!({})))
            .await;

        assert_eq!(error["code"], "checkInOffDuty", "{check_in_at}");
    }
}

#[sqlx::test(migrations = false)]
async fn check_in_requires_selfie(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let payload = fixture.create_check_in("03-10 10:00", json!({"checkInSelfieId": null}));

    assert_eq!(fixture.reject_command(payload).await["code"], "malformed");
}

#[sqlx::test(migrations = false)]
async fn check_in_rejects_reused_selfie(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let visit_id = fixture.check_in("03-10 10:00").await;
    fixture.check_out(visit_id, "03-10 10:20").await;
    let selfie_id = &fixture.get_visit(visit_id).await["checkInSelfieId"];

    let payload = fixture.create_check_in("03-10 11:00", json!({"checkInSelfieId": selfie_id}));

    assert_eq!(
        fixture.reject_command(payload).await["code"],
        "photoAlreadyUsed"
    );
}

#[sqlx::test(migrations = false)]
async fn check_in_rejects_zero_coordinate(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let payload = fixture.create_check_in("03-10 10:00", json!({"checkInLat": 0, "checkInLng": 0}));

    assert_eq!(fixture.reject_command(payload).await["field"], "checkInLat");
}

#[sqlx::test(migrations = false)]
async fn check_in_rejects_other_companys_client(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;
    let foreign = fixture.app.create_team().await;
    let client_id = fixture.app.create_client(&foreign.admin, json!({})).await;

    let payload = fixture.create_check_in("03-10 10:00", json!({"clientId": client_id}));
    let error = fixture.reject_command(payload).await;

    assert_fields(&error, json!({"code": "notFound", "field": "clientId"}));
}

#[sqlx::test(migrations = false)]
async fn check_in_rejects_peers_work_day(pool: PgPool) {
    let fixture = VisitFixture::create(pool).await;

    let payload = fixture.create_check_in("03-10 10:00", json!({}));
    let error = fixture
        .app
        .reject_command(&fixture.team.peer, "visit", payload)
        .await;

    assert_fields(&error, json!({"code": "notFound", "field": "workDayId"}));
}
