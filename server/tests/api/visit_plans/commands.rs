use super::*;

async fn reject_plan(fixture: &PlanFixture, user: &TestUser, overrides: Value) -> Value {
    let defaults = create_visit_plan_payload(&fixture.team.employee, WEDNESDAY, &[]);
    let payload = merge_json(defaults, overrides);
    fixture.app.reject_command(user, "visitPlan", payload).await
}

#[sqlx::test(migrations = false)]
async fn employee_receives_the_plan_in_its_order(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;

    fixture.set_plan(WEDNESDAY, &[second_id, first_id]).await;

    assert_fields(
        &fixture.get_plan(WEDNESDAY).await,
        json!({"clientIds": [second_id, first_id], "effectiveFrom": "2027-03-10"}),
    );
}

#[sqlx::test(migrations = false)]
async fn empty_list_clears_the_weekday(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    fixture.set_plan(WEDNESDAY, &fixture.client_ids).await;

    fixture.set_plan(WEDNESDAY, &[]).await;

    assert_eq!(fixture.get_plan(WEDNESDAY).await["clientIds"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn feed_hides_the_plan_from_a_peer(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    fixture.set_plan(WEDNESDAY, &fixture.client_ids).await;

    let plans = fixture
        .app
        .list_records(&fixture.team.peer, "visitPlan")
        .await;

    assert_eq!(collect_field(&plans, "id"), json!([]));
}

#[sqlx::test(migrations = false)]
async fn employee_cannot_set_their_own_plan(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;

    let error = reject_plan(&fixture, &fixture.team.employee, json!({})).await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn another_manager_cannot_set_the_plan(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;

    let error = reject_plan(&fixture, &fixture.team.other_manager, json!({})).await;

    assert_fields(&error, json!({"code": "notFound", "field": "userId"}));
}

#[sqlx::test(migrations = false)]
async fn set_rejects_the_id_of_another_users_plan(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let id = derive_visit_plan_id(fixture.team.other_employee.id, WEDNESDAY);

    let error = reject_plan(&fixture, &fixture.team.manager, json!({"id": id})).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "id"}));
}

#[sqlx::test(migrations = false)]
async fn set_rejects_weekday_zero(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;

    let error = reject_plan(&fixture, &fixture.team.manager, json!({"weekday": 0})).await;

    assert_fields(&error, json!({"code": "invalidValue", "field": "weekday"}));
}

#[sqlx::test(migrations = false)]
async fn set_rejects_a_repeated_client(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let client_ids = [fixture.client_ids[0]; 2];

    let error = reject_plan(
        &fixture,
        &fixture.team.manager,
        json!({"clientIds": client_ids}),
    )
    .await;

    assert_fields(
        &error,
        json!({"code": "invalidValue", "field": "clientIds"}),
    );
}

#[sqlx::test(migrations = false)]
async fn set_rejects_201_clients(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let client_ids: Vec<_> = (0..201).map(|_| Uuid::now_v7()).collect();

    let error = reject_plan(
        &fixture,
        &fixture.team.manager,
        json!({"clientIds": client_ids}),
    )
    .await;

    assert_fields(
        &error,
        json!({"code": "limitExceeded", "field": "clientIds"}),
    );
}

#[sqlx::test(migrations = false)]
async fn set_rejects_another_companys_client(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let foreign_admin = fixture.app.create_team().await.admin;
    let client_id = fixture.app.create_client(&foreign_admin, json!({})).await;

    let error = reject_plan(
        &fixture,
        &fixture.team.manager,
        json!({"clientIds": [client_id]}),
    )
    .await;

    assert_fields(&error, json!({"code": "notFound", "field": "clientIds"}));
}
