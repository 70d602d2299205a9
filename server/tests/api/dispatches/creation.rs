use super::*;

async fn reject_creation(fixture: &DispatchFixture, overrides: Value) -> Value {
    let payload = fixture.create_dispatch_payload(overrides);
    fixture
        .reject_command_as(&fixture.team.manager, payload)
        .await
}

#[sqlx::test(migrations = false)]
async fn new_dispatch_is_planned(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let dispatch = fixture.get_dispatch().await;

    assert_fields(
        &dispatch,
        json!({"status": "planned", "date": "2027-03-10", "createdById": fixture.team.manager.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn stops_are_numbered_in_the_given_order(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let dispatch = fixture.get_dispatch().await;

    assert_fields(
        &dispatch["stops"][1],
        json!({"seq": 2, "clientId": fixture.client_ids[1], "state": "pending"}),
    );
}

#[sqlx::test(migrations = false)]
async fn stops_keep_their_requested_seq(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    let stops = json!([{"clientId": second_id, "seq": 2}, {"clientId": first_id, "seq": 1}]);

    let id = fixture.add_dispatch(json!({"stops": stops})).await;

    let dispatch = fixture
        .app
        .get_record(&fixture.team.manager, "dispatch", id)
        .await;
    assert_fields(
        &dispatch["stops"][0],
        json!({"seq": 1, "clientId": first_id}),
    );
}

#[sqlx::test(migrations = false)]
async fn create_rejects_stops_numbered_from_zero(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let stop = json!({"clientId": fixture.client_ids[0], "seq": 0});

    let error = reject_creation(&fixture, json!({"stops": [stop]})).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "stops"}));
}

#[sqlx::test(migrations = false)]
async fn created_at_defaults_to_server_time(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let id = fixture.add_dispatch(json!({"createdAt": null})).await;

    let dispatch = fixture
        .app
        .get_record(&fixture.team.manager, "dispatch", id)
        .await;
    assert_eq!(dispatch["createdAt"], "2027-03-10T09:00:00Z");
}

#[sqlx::test(migrations = false)]
async fn create_ignores_a_requested_stop_state(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let stop = json!({"clientId": fixture.client_ids[0], "state": "delivered"});

    let id = fixture.add_dispatch(json!({"stops": [stop]})).await;

    let dispatch = fixture
        .app
        .get_record(&fixture.team.manager, "dispatch", id)
        .await;
    assert_eq!(dispatch["stops"][0]["state"], "pending");
}

#[sqlx::test(migrations = false)]
async fn create_accepts_200_stops(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let stops = vec![json!({"clientId": fixture.client_ids[0]}); 200];

    let id = fixture.add_dispatch(json!({"stops": stops})).await;

    let dispatch = fixture
        .app
        .get_record(&fixture.team.manager, "dispatch", id)
        .await;
    assert_eq!(dispatch["stops"][199]["seq"], 200);
}

#[sqlx::test(migrations = false)]
async fn create_rejects_201_stops(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let stops = vec![json!({"clientId": fixture.client_ids[0]}); 201];

    let error = reject_creation(&fixture, json!({"stops": stops})).await;

    assert_fields(&error, json!({"code": "limitExceeded", "field": "stops"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_an_empty_stop_list(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let error = reject_creation(&fixture, json!({"stops": []})).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "stops"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_another_companys_client(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let foreign_admin = fixture.app.create_team().await.admin;
    let client_id = fixture.app.create_client(&foreign_admin, json!({})).await;

    let error = reject_creation(&fixture, json!({"stops": [{"clientId": client_id}]})).await;

    assert_fields(&error, json!({"code": "notFound", "field": "stops"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_another_teams_assignee(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let assignee_id = fixture.team.other_employee.id;

    let error = reject_creation(&fixture, json!({"assigneeId": assignee_id})).await;

    assert_fields(&error, json!({"code": "notFound", "field": "assigneeId"}));
}

#[sqlx::test(migrations = false)]
async fn create_rejects_a_deactivated_assignee(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture.app.deactivate_employee(&fixture.team).await;

    let error = reject_creation(&fixture, json!({})).await;

    assert_eq!(error["code"], "assigneeInactive");
}

#[sqlx::test(migrations = false)]
async fn second_create_cannot_change_the_assignee(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    let overrides = json!({"id": fixture.id, "assigneeId": fixture.team.peer.id});

    let error = reject_creation(&fixture, overrides).await;

    assert_eq!(error["code"], "alreadyExists");
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_create_a_dispatch(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;

    let error = fixture
        .reject_command(fixture.create_dispatch_payload(json!({})))
        .await;

    assert_eq!(error["code"], "forbidden");
}
