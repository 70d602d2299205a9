use super::*;

#[sqlx::test(migrations = false)]
async fn pending_leave_has_dates_and_reason(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .request_leave(&team.employee, "2027-03-22", "2027-03-23")
        .await;

    let item = get_team_item(&app, &team, "pendingLeave").await;

    let expected = json!({
        "recordId": id,
        "explanation": "Family visit",
        "details": {"date": "2027-03-22", "toDate": "2027-03-23"},
    });
    assert_fields(&item, expected);
}

#[sqlx::test(migrations = false)]
async fn decided_leave_is_not_listed(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app
        .request_leave(&team.employee, "2027-03-22", "2027-03-23")
        .await;

    app.approve_leave(&team.manager, id).await;

    assert_eq!(
        find_item(&app, &team.manager, "pendingLeave").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn deletion_request_is_listed_for_admins_only(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let id = app.request_deletion(&team.employee).await;

    assert_eq!(
        find_item(&app, &team.admin, "deletionRequest").await["recordId"],
        json!(id)
    );
    assert_eq!(
        find_item(&app, &team.manager, "deletionRequest").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn managers_own_flag_goes_to_their_supervisors(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.start_work_day(&team.manager, "03-10 09:30").await;

    assert_eq!(
        find_item(&app, &team.admin, "lateStart").await["userId"],
        json!(team.manager.id)
    );
    assert_eq!(
        find_item(&app, &team.manager, "lateStart").await,
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn flag_is_listed_until_end_of_14th_day(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.start_work_day(&team.employee, "03-10 09:30").await;
    app.set_time("03-24 23:59");

    let item = find_item(&app, &team.manager, "lateStart").await;

    assert_eq!(item["occurredAt"], "2027-03-10T09:30:00Z");
}

#[sqlx::test(migrations = false)]
async fn flag_expires_after_14_days(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.start_work_day(&team.employee, "03-10 09:30").await;
    app.set_time("03-25 00:00");

    let item = find_item(&app, &team.manager, "lateStart").await;

    assert_eq!(item, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn groups_are_in_order_of_urgency(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.start_work_day(&team.employee, "03-10 09:30").await;
    app.set_time("03-10 10:00");

    let list = app.get_json(&team.manager, "/attention").await;

    assert_eq!(
        collect_field(list["groups"].as_array().unwrap(), "kind"),
        json!(["noLocation", "notStarted", "lateStart"])
    );
}

#[sqlx::test(migrations = false)]
async fn group_keeps_latest_25_items(pool: PgPool) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    for minute in 10..37 {
        let id = app
            .create_payment(&team.employee, client_id, json!({}))
            .await;
        app.void_payment(&team.employee, id, &format!("03-10 09:{minute}"))
            .await;
    }

    let group = find_group(&app, &team.manager, "voidedPayment").await;

    assert_eq!(group["items"][24]["occurredAt"], "2027-03-10T09:12:00Z");
    assert_eq!(group["omittedCount"], 2);
}

#[sqlx::test(migrations = false)]
async fn employee_has_no_attention_list(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.get(&team.employee, "/attention")
        .await
        .assert_status_forbidden();
}
