use fieldstride_server::timeline::get_period_start;

use super::*;

/// Returns each event as `HH:mm <type>`.
async fn list_events(app: &TestApp, user: &TestUser, date: &str) -> Vec<String> {
    let timeline = get_own_timeline(app, user, date).await;
    let describe_event = |event: &Value| {
        let time = &event["occurredAt"].as_str().unwrap()[11..16];
        format!("{time} {}", event["type"].as_str().unwrap())
    };
    timeline["events"]
        .as_array()
        .unwrap()
        .iter()
        .map(describe_event)
        .collect()
}

/// Returns an app on 03-12, a team with `schedule`, and a client's id.
async fn start_app_with_schedule(pool: PgPool, schedule: TestSchedule) -> (TestApp, Team, Uuid) {
    let app = TestApp::start(pool).await;
    let team = app.create_team_with(schedule).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.set_time("03-12 12:00");
    (app, team, client_id)
}

async fn add_payment(app: &TestApp, user: &TestUser, client_id: Uuid, time: &str) -> Uuid {
    app.create_payment(user, client_id, json!({"recordedAt": parse_time(time)}))
        .await
}

async fn add_done_task(app: &TestApp, user: &TestUser, start_time: &str, end_time: &str) {
    let id = Uuid::now_v7();
    let started_at = parse_time(start_time);
    for payload in [
        json!({"action": "create", "id": id, "title": "Count stock", "createdAt": started_at}),
        json!({"action": "start", "id": id, "startedAt": started_at}),
        json!({"action": "end", "id": id, "endedAt": parse_time(end_time), "note": "Counted"}),
    ] {
        app.apply_command(user, "task", payload).await;
    }
}

#[sqlx::test(migrations = false)]
async fn events_are_in_order_of_event_time(pool: PgPool) {
    let (app, Team { employee, .. }, client_id) =
        start_app_with_schedule(pool, TestSchedule::default()).await;
    let work_day_id = app.start_work_day(&employee, "03-10 09:00").await;
    add_payment(&app, &employee, client_id, "03-10 10:10").await;
    app.create_order(
        &employee,
        client_id,
        json!({"createdAt": parse_time("03-10 10:05")}),
    )
    .await;
    add_done_task(&app, &employee, "03-10 11:00", "03-10 11:30").await;
    app.check_in(&employee, work_day_id, client_id, "03-10 10:00")
        .await;
    app.end_work_day(&employee, work_day_id, "03-10 17:00")
        .await;

    assert_eq!(
        list_events(&app, &employee, "03-10").await,
        [
            "09:00 start",
            "10:00 visit",
            "10:05 order",
            "10:10 payment",
            "11:00 task",
            "17:00 end"
        ]
    );
}

#[sqlx::test(migrations = false)]
async fn date_without_work_day_lists_whole_records(pool: PgPool) {
    let (app, Team { employee, .. }, client_id) =
        start_app_with_schedule(pool, TestSchedule::default()).await;
    let payment_id = add_payment(&app, &employee, client_id, "03-10 19:00").await;

    let timeline = get_own_timeline(&app, &employee, "03-10").await;

    let payment = app.get_record(&employee, "payment", payment_id).await;
    let event = json!({"type": "payment", "occurredAt": "2027-03-10T19:00:00Z", "record": payment});
    assert_fields(
        &timeline,
        json!({"workDay": null, "points": [], "events": [event]}),
    );
}

#[sqlx::test(migrations = false)]
async fn records_of_other_users_are_not_events(pool: PgPool) {
    let (app, team, client_id) = start_app_with_schedule(pool, TestSchedule::default()).await;
    add_payment(&app, &team.peer, client_id, "03-10 10:00").await;
    add_done_task(&app, &team.peer, "03-10 11:00", "03-10 11:30").await;
    app.create_order(&team.peer, client_id, json!({})).await;

    assert!(list_events(&app, &team.employee, "03-10").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn draft_order_is_not_an_event(pool: PgPool) {
    let (app, team, client_id) = start_app_with_schedule(pool, TestSchedule::default()).await;
    app.create_order(&team.employee, client_id, json!({"status": "draft"}))
        .await;

    assert!(list_events(&app, &team.employee, "03-10").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn task_appears_on_the_dates_of_its_start_and_its_end(pool: PgPool) {
    let (app, Team { employee, .. }, _) =
        start_app_with_schedule(pool, TestSchedule::default()).await;
    add_done_task(&app, &employee, "03-10 16:00", "03-11 09:30").await;

    assert_eq!(list_events(&app, &employee, "03-10").await, ["16:00 task"]);
    assert_eq!(list_events(&app, &employee, "03-11").await, ["09:30 task"]);
}

#[sqlx::test(migrations = false)]
async fn overnight_shift_keeps_its_events_after_midnight(pool: PgPool) {
    let schedule = TestSchedule {
        work_start: "22:00",
        work_end: "06:00",
        ..TestSchedule::default()
    };
    let (app, Team { employee, .. }, client_id) = start_app_with_schedule(pool, schedule).await;
    let work_day_id = app.start_work_day(&employee, "03-10 22:05").await;
    add_payment(&app, &employee, client_id, "03-11 02:00").await;
    app.end_work_day(&employee, work_day_id, "03-11 06:10")
        .await;
    add_payment(&app, &employee, client_id, "03-11 08:00").await;

    assert_eq!(
        list_events(&app, &employee, "03-10").await,
        ["22:05 start", "02:00 payment", "06:10 end"]
    );
    assert_eq!(
        list_events(&app, &employee, "03-11").await,
        ["08:00 payment"]
    );
}

#[sqlx::test(migrations = false)]
async fn period_is_the_company_date_across_a_daylight_saving_change(pool: PgPool) {
    let schedule = TestSchedule {
        time_zone: "Europe/Berlin",
        ..TestSchedule::default()
    };
    let (app, team, _) = start_app_with_schedule(pool, schedule).await;

    let timeline = get_own_timeline(&app, &team.employee, "03-28").await;

    assert_eq!(
        timeline["period"],
        json!({"startAt": "2027-03-27T23:00:00Z", "endAt": "2027-03-28T22:00:00Z"})
    );
}

#[test]
fn period_starts_match_vectors() {
    for case in read_vectors("timelinePeriod").as_array().unwrap() {
        let period_start = get_period_start(
            parse_json(&case["midnight"]),
            parse_json(&case["previousDutyEnd"]),
            parse_json(&case["dutyStart"]),
        );

        assert_eq!(json!(period_start), case["periodStart"], "{}", case["name"]);
    }
}

#[sqlx::test(migrations = false)]
async fn change_of_time_zone_leaves_a_payment_on_its_date(pool: PgPool) {
    let (app, team, client_id) = start_app_with_schedule(pool, TestSchedule::default()).await;
    add_payment(&app, &team.employee, client_id, "03-10 16:00").await;
    let schedule = TestSchedule {
        time_zone: "Pacific/Auckland",
        ..TestSchedule::default()
    };

    app.insert_schedule(team.company_id, schedule).await;

    assert_eq!(
        list_events(&app, &team.employee, "03-10").await,
        ["16:00 payment"]
    );
}
