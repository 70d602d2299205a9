use super::*;

async fn list_events(fixture: &DispatchFixture, date: &str) -> Vec<Value> {
    let path = format!("/users/{}/timeline?date={date}", fixture.team.employee.id);
    let timeline = fixture.app.get_json(&fixture.team.manager, &path).await;
    parse_json(&timeline["events"])
}

#[sqlx::test(migrations = false)]
async fn marked_stop_appears_on_a_date_without_a_work_day(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(2, "03-10 10:00"))
        .await;

    let events = list_events(&fixture, "2027-03-10").await;

    assert_eq!(collect_field(&events, "type"), json!(["dispatch"]));
    assert_eq!(events[0]["record"]["stops"][1]["state"], "delivered");
}

#[sqlx::test(migrations = false)]
async fn dispatch_appears_once_at_its_first_mark(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_arrival(1, "03-10 10:00"))
        .await;
    fixture
        .apply_command(create_delivery(1, "03-10 10:10"))
        .await;

    let events = list_events(&fixture, "2027-03-10").await;

    assert_eq!(
        collect_field(&events, "occurredAt"),
        json!(["2027-03-10T10:00:00Z"])
    );
}

#[sqlx::test(migrations = false)]
async fn dispatch_appears_on_each_date_with_a_mark(pool: PgPool) {
    let fixture = DispatchFixture::create(pool).await;
    fixture
        .apply_command(create_delivery(1, "03-10 16:00"))
        .await;
    fixture.apply_command(create_skip(2, "03-11 08:00")).await;

    let events = list_events(&fixture, "2027-03-11").await;

    assert_eq!(
        collect_field(&events, "occurredAt"),
        json!(["2027-03-11T08:00:00Z"])
    );
}
