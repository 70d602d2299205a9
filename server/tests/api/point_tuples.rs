use crate::support::*;

fn create_tuple(work_day_id: Uuid, lat: Value) -> Value {
    let recorded_at = parse_time("03-10 10:02");
    json!([
        Uuid::now_v7(),
        work_day_id,
        "phone",
        lat,
        11.5,
        12,
        recorded_at
    ])
}

#[sqlx::test(migrations = false)]
async fn tuple_creates_point(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;

    app.sync_items(&team.employee, &[create_tuple(id, json!(48.5))])
        .await;

    let body = app.get_json(&team.manager, "/team/positions").await;
    assert_fields(
        &body["positions"][0],
        json!({"lat": 48.5, "lng": 11.5, "accuracyM": 12.0, "recordedAt": "2027-03-10T10:02:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn tuple_result_has_id_of_point(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let tuples = [create_tuple(id, json!(48.5))];

    let results = app.sync_items(&team.employee, &tuples).await;

    assert_eq!(results, [json!({"id": tuples[0][0], "status": "applied"})]);
}

#[sqlx::test(migrations = false)]
async fn malformed_tuple_is_rejected_under_its_id(pool: PgPool) {
    let (app, team, id) = start_team_on_duty(pool).await;
    let tuples = [create_tuple(id, json!("north"))];

    let results = app.sync_items(&team.employee, &tuples).await;

    assert_eq!(results[0]["id"], tuples[0][0]);
    assert_eq!(results[0]["error"]["code"], "malformed");
}
