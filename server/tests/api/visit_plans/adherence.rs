use super::*;

async fn create_planned_fixture(pool: PgPool) -> PlanFixture {
    let fixture = PlanFixture::create(pool).await;
    fixture.set_plan(WEDNESDAY, &fixture.client_ids).await;
    fixture
}

async fn list_visited_flags(fixture: &PlanFixture, date: &str) -> Value {
    collect_field(&fixture.list_planned_visits(date).await, "isVisited")
}

#[sqlx::test(migrations = false)]
async fn check_in_marks_only_its_client_as_visited(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;
    let PlanFixture {
        app,
        team,
        client_ids,
    } = &fixture;
    let work_day_id = fixture.start_duty().await;

    app.check_in(&team.employee, work_day_id, client_ids[1], "03-10 10:00")
        .await;

    assert_eq!(
        list_visited_flags(&fixture, "03-10").await,
        json!([false, true])
    );
}

#[sqlx::test(migrations = false)]
async fn peers_visit_does_not_count(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;
    let PlanFixture {
        app,
        team,
        client_ids,
    } = &fixture;
    let work_day_id = app.start_work_day(&team.peer, "03-10 09:00").await;

    app.check_in(&team.peer, work_day_id, client_ids[1], "03-10 10:00")
        .await;

    assert_eq!(
        list_visited_flags(&fixture, "03-10").await,
        json!([false, false])
    );
}

#[sqlx::test(migrations = false)]
async fn plan_applies_only_to_its_weekday(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;

    assert_eq!(fixture.list_planned_ids("03-11").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn nothing_is_planned_on_a_holiday(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;

    fixture
        .app
        .add_holiday(&fixture.team.admin, "2027-03-17")
        .await;

    assert_eq!(fixture.list_planned_ids("03-17").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn plan_applies_on_a_holiday_that_is_worked(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;
    fixture
        .app
        .add_holiday(&fixture.team.admin, "2027-03-10")
        .await;

    fixture.start_duty().await;

    assert_eq!(
        fixture.list_planned_ids("03-10").await,
        json!(fixture.client_ids)
    );
}

#[sqlx::test(migrations = false)]
async fn nothing_is_planned_during_approved_leave(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;
    let PlanFixture { app, team, .. } = &fixture;
    let id = app
        .request_leave(&team.employee, "2027-03-16", "2027-03-17")
        .await;

    app.approve_leave(&team.manager, id).await;

    assert_eq!(fixture.list_planned_ids("03-17").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn nothing_is_planned_after_the_user_left(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;

    fixture.app.deactivate_employee(&fixture.team).await;

    assert_eq!(fixture.list_planned_ids("03-17").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn nothing_is_planned_in_an_inactive_period(pool: PgPool) {
    let fixture = create_planned_fixture(pool).await;
    let PlanFixture { app, team, .. } = &fixture;

    app.deactivate_employee_between(team, "03-10 18:00", "03-22 08:00")
        .await;

    assert_eq!(fixture.list_planned_ids("03-17").await, json!([]));
}
