use super::*;

fn create_explain_payload(id: Uuid, explanation: &str, explained_at: &str) -> Value {
    json!({
        "action": "explain",
        "id": id,
        "explanation": explanation,
        "explainedAt": parse_time(explained_at),
    })
}

#[sqlx::test(migrations = false)]
async fn day_explanation_reaches_the_managers_timeline(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    let payload = create_explain_payload(work_day_id, " Flat tyre ", "03-10 10:00");

    app.apply_command(&team.employee, "workDay", payload).await;

    let timeline = app
        .get_json(
            &team.manager,
            &create_timeline_path(&team.employee, "03-10"),
        )
        .await;
    assert_fields(
        &timeline["workDay"],
        json!({"explanation": "Flat tyre", "explainedAt": "2027-03-10T10:00:00Z"}),
    );
}

#[sqlx::test(migrations = false)]
async fn latest_explanation_stands_whatever_the_order_of_arrival(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    let visit_id = app
        .check_in(&team.employee, work_day_id, client_id, "03-10 09:30")
        .await;

    for (entity, id) in [("workDay", work_day_id), ("visit", visit_id)] {
        app.apply_command(
            &team.employee,
            entity,
            create_explain_payload(id, "Later", "03-10 10:00"),
        )
        .await;
        app.apply_command(
            &team.employee,
            entity,
            create_explain_payload(id, "Earlier", "03-10 09:45"),
        )
        .await;

        assert_eq!(
            app.get_record(&team.employee, entity, id).await["explanation"],
            "Later"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_explain_a_reports_record(pool: PgPool) {
    let (app, team, work_day_id) = start_team_on_duty(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    let visit_id = app
        .check_in(&team.employee, work_day_id, client_id, "03-10 09:30")
        .await;

    for (entity, id) in [("workDay", work_day_id), ("visit", visit_id)] {
        let payload = create_explain_payload(id, "Overslept", "03-10 10:00");

        assert_eq!(
            app.reject_command(&team.manager, entity, payload).await["code"],
            "forbidden"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn blank_explanation_removes_the_previous_one(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    app.apply_command(
        &employee,
        "workDay",
        create_explain_payload(id, "Flat tyre", "03-10 09:00"),
    )
    .await;

    app.apply_command(
        &employee,
        "workDay",
        create_explain_payload(id, " ", "03-10 09:00"),
    )
    .await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["explanation"],
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn explanation_over_2000_characters_is_rejected(pool: PgPool) {
    let (app, employee, id) = start_app_on_duty(pool).await;
    let payload = create_explain_payload(id, &"a".repeat(2001), "03-10 09:00");

    let error = app.reject_command(&employee, "workDay", payload).await;

    assert_fields(
        &error,
        json!({"code": "limitExceeded", "field": "explanation"}),
    );
}
