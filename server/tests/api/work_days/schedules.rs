use crate::support::*;

const LATE_SHIFT: TestSchedule = TestSchedule {
    work_start: "09:00",
    work_end: "20:00",
    time_zone: "UTC",
};

#[sqlx::test(migrations = false)]
async fn day_is_dated_in_company_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let schedule = TestSchedule {
        work_start: "08:00",
        work_end: "17:00",
        time_zone: "Australia/Brisbane",
    };
    let employee = app.create_team_with(schedule).await.employee;
    let id = get_work_day_id(&employee, "03-10");
    let payload = merge_json(
        create_start_payload(&employee, "03-09 22:00"),
        json!({"id": id, "date": "2027-03-10"}),
    );

    app.apply_command(&employee, "workDay", payload).await;

    assert_fields(
        &app.get_record(&employee, "workDay", id).await,
        json!({"date": "2027-03-10", "autoEndAt": "2027-03-10T07:30:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn auto_end_follows_daylight_saving(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let schedule = TestSchedule {
        time_zone: "Europe/Berlin",
        ..TestSchedule::default()
    };
    let employee = app.create_team_with(schedule).await.employee;
    app.set_time("03-30 09:00");

    app.start_work_day(&employee, "03-26 09:00").await;
    app.start_work_day(&employee, "03-29 09:00").await;

    assert_eq!(
        collect_field(&app.list_records(&employee, "workDay").await, "endAt"),
        json!(["2027-03-26T16:30:00Z", "2027-03-29T15:30:00Z"]),
    );
}

#[sqlx::test(migrations = false)]
async fn overnight_shifts_are_dated_by_their_start(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let schedule = TestSchedule {
        work_start: "22:00",
        work_end: "06:00",
        time_zone: "UTC",
    };
    let employee = app.create_team_with(schedule).await.employee;
    app.set_time("03-11 22:00");

    let id = app.start_work_day(&employee, "03-10 22:05").await;
    app.end_work_day(&employee, id, "03-11 06:10").await;
    app.start_work_day(&employee, "03-11 22:00").await;

    let work_days = app.list_records(&employee, "workDay").await;
    assert_fields(
        &work_days[0],
        json!({"date": "2027-03-10", "endAt": "2027-03-11T06:10:00Z"}),
    );
    assert_fields(&work_days[1], json!({"date": "2027-03-11", "endAt": null}));
}

#[sqlx::test(migrations = false)]
async fn new_schedule_applies_at_once(pool: PgPool) {
    let (app, mut employee) = start_app_with_employee(pool).await;
    employee.work_schedule_id = app.insert_schedule(employee.company_id, LATE_SHIFT).await;

    let id = app.start_work_day(&employee, "03-10 09:00").await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["autoEndAt"], "2027-03-10T20:30:00Z");
}

#[sqlx::test(migrations = false)]
async fn open_day_keeps_its_auto_end_after_schedule_change(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.insert_schedule(employee.company_id, LATE_SHIFT).await;
    app.set_time("03-10 18:00");

    app.run_jobs().await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["endAt"], "2027-03-10T17:30:00Z");
}

#[sqlx::test(migrations = false)]
async fn schedule_replaced_7_days_before_start_is_accepted(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    app.insert_schedule(employee.company_id, LATE_SHIFT).await;
    app.set_time("03-17 09:00");

    let id = app.start_work_day(&employee, "03-17 09:00").await;

    let work_day = app.get_record(&employee, "workDay", id).await;
    assert_eq!(work_day["autoEndAt"], "2027-03-17T17:30:00Z");
}

#[sqlx::test(migrations = false)]
async fn schedule_replaced_over_7_days_before_start_is_rejected(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    app.insert_schedule(employee.company_id, LATE_SHIFT).await;
    app.set_time("03-17 09:01");
    let payload = create_start_payload(&employee, "03-17 09:01");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_eq!(error["code"], "scheduleOutdated");
}

#[sqlx::test(migrations = false)]
async fn schedule_created_after_start_is_rejected(pool: PgPool) {
    let (app, mut employee) = start_app_with_employee(pool).await;
    employee.work_schedule_id = app.insert_schedule(employee.company_id, LATE_SHIFT).await;
    let payload = create_start_payload(&employee, "03-09 09:00");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_eq!(error["code"], "scheduleOutdated");
}

#[sqlx::test(migrations = false)]
async fn first_schedule_covers_earlier_dates(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    let id = app.start_work_day(&employee, "02-01 09:00").await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["date"],
        "2027-02-01"
    );
}

#[sqlx::test(migrations = false)]
async fn schedule_of_another_company_is_not_found(pool: PgPool) {
    let (app, mut employee) = start_app_with_employee(pool).await;
    employee.work_schedule_id = app.create_team().await.work_schedule_id;
    let payload = create_start_payload(&employee, "03-10 09:00");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_fields(
        &error,
        json!({"code": "notFound", "field": "workScheduleId"}),
    );
}
