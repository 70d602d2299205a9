use crate::support::*;

async fn sync_items_at(app: &TestApp, user: &TestUser, sent_at: &str, items: &[Value]) {
    let body = json!({"sentAt": parse_time(sent_at), "items": items});
    app.post(user, "/sync").json(&body).await.assert_status_ok();
}

async fn list_skew_flags(app: &TestApp, user: &TestUser) -> Value {
    collect_field(&app.list_records(user, "workDay").await, "hasClockSkew")
}

#[sqlx::test(migrations = false)]
async fn skew_of_5_minutes_is_not_flagged(pool: PgPool) {
    let (app, employee, _) = start_app_on_duty(pool).await;

    sync_items_at(&app, &employee, "03-10 09:05", &[]).await;

    assert_eq!(list_skew_flags(&app, &employee).await, json!([false]));
}

#[sqlx::test(migrations = false)]
async fn fast_clock_flags_only_open_day(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    app.start_work_day(&employee, "03-09 09:00").await;
    app.start_work_day(&employee, "03-10 09:00").await;

    sync_items_at(&app, &employee, "03-10 09:05:01", &[]).await;

    assert_eq!(list_skew_flags(&app, &employee).await, json!([false, true]));
}

#[sqlx::test(migrations = false)]
async fn slow_clock_flags_backdated_day_in_batch(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    let start = create_item("workDay", create_start_payload(&employee, "03-09 09:00"));

    sync_items_at(&app, &employee, "03-09 09:00", &[start]).await;

    assert_eq!(list_skew_flags(&app, &employee).await, json!([true]));
}
