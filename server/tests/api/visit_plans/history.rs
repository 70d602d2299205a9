use super::*;

#[sqlx::test(migrations = false)]
async fn edit_leaves_a_past_date_unchanged(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture.set_plan(WEDNESDAY, &[first_id]).await;
    fixture.app.set_time("03-17 09:00");

    fixture.set_plan(WEDNESDAY, &[second_id]).await;

    assert_eq!(fixture.list_planned_ids("03-10").await, json!([first_id]));
    assert_eq!(fixture.list_planned_ids("03-17").await, json!([second_id]));
}

#[sqlx::test(migrations = false)]
async fn first_plan_does_not_apply_to_earlier_dates(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;

    fixture.set_plan(WEDNESDAY, &fixture.client_ids).await;

    assert_eq!(fixture.list_planned_ids("03-03").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn edit_during_duty_applies_today(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture.set_plan(WEDNESDAY, &[first_id]).await;
    fixture.start_duty().await;

    fixture.set_plan(WEDNESDAY, &[second_id]).await;

    assert_eq!(fixture.list_planned_ids("03-10").await, json!([second_id]));
}

#[sqlx::test(migrations = false)]
async fn edit_after_the_end_of_duty_leaves_today_unchanged(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture.set_plan(WEDNESDAY, &[first_id]).await;
    let work_day_id = fixture.start_duty().await;
    fixture.app.set_time("03-10 15:00");
    fixture
        .app
        .end_work_day(&fixture.team.employee, work_day_id, "03-10 15:00")
        .await;

    fixture.set_plan(WEDNESDAY, &[second_id]).await;

    assert_eq!(fixture.list_planned_ids("03-10").await, json!([first_id]));
}

#[sqlx::test(migrations = false)]
async fn edit_after_work_hours_keeps_todays_plan_in_the_record(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture.set_plan(WEDNESDAY, &[first_id]).await;
    fixture.app.set_time("03-10 17:16");

    fixture.set_plan(WEDNESDAY, &[second_id]).await;

    assert_fields(
        &fixture.get_plan(WEDNESDAY).await,
        json!({"effectiveFrom": "2027-03-11", "previousClientIds": [first_id]}),
    );
}

#[sqlx::test(migrations = false)]
async fn archiving_removes_the_client_from_today_on(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture.set_plan(WEDNESDAY, &[first_id, second_id]).await;
    fixture.app.set_time("03-17 09:00");

    fixture.archive_client(first_id).await;

    assert_eq!(
        fixture.list_planned_ids("03-10").await,
        json!([first_id, second_id])
    );
    assert_eq!(fixture.list_planned_ids("03-17").await, json!([second_id]));
}

#[sqlx::test(migrations = false)]
async fn plan_made_offline_is_accepted_without_a_client_archived_meanwhile(pool: PgPool) {
    let fixture = PlanFixture::create(pool).await;
    let [first_id, second_id] = fixture.client_ids;
    fixture.archive_client(first_id).await;

    fixture.set_plan(WEDNESDAY, &[first_id, second_id]).await;

    assert_eq!(
        fixture.get_plan(WEDNESDAY).await["clientIds"],
        json!([second_id])
    );
}
