use fieldstride_server::live::Audience;
use itertools::Itertools;

use crate::support::*;

async fn copy_schedule(app: &TestApp, user: &TestUser, copy_count: usize) {
    let mut transaction = app.begin_transaction(user.company_id).await;
    sqlx::query(
        "INSERT INTO work_schedules (id, company_id, work_start, work_end, time_zone, working_days,
                                     effective_from, version, updated_at)
         SELECT gen_random_uuid(), company_id, work_start, work_end, time_zone, working_days,
                effective_from, generate_series($2, $2 + $3 - 1), updated_at
         FROM work_schedules WHERE id = $1",
    )
    .bind(user.work_schedule_id)
    .bind(transaction.allocate_versions(Audience::Company, copy_count))
    .bind(copy_count as i64)
    .execute(transaction.connection())
    .await
    .unwrap();
    transaction.commit().await.unwrap();
}

#[sqlx::test(migrations = false)]
async fn page_holds_at_most_500_changes(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    copy_schedule(&app, &employee, 500).await;

    let page = app.get_json(&employee, "/changes").await;

    assert_eq!(page["changes"].as_array().unwrap().len(), 500);
    assert_eq!(page["hasMore"], true);
}

#[sqlx::test(migrations = false)]
async fn pages_deliver_every_record_once(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;
    copy_schedule(&app, &employee, 1200).await;

    let records = app.list_records(&employee, "workSchedule").await;

    assert_eq!(records.len(), 1201);
    assert!(records.iter().map(|record| &record["id"]).all_unique());
}

#[sqlx::test(migrations = false)]
async fn page_ends_with_record_that_exceeds_its_size(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    // About 140 KB per order.
    let overrides = json!({"items": vec![create_order_item(&"x".repeat(200), 1, 1.0); 500]});
    for _ in 0..5 {
        app.create_order(&team.employee, client_id, overrides.clone())
            .await;
    }

    let first_page = app.get_json(&team.employee, "/changes").await;
    let second_page = app.get_next_page(&team.employee, &first_page).await;

    assert_eq!(filter_records(&first_page, "order").len(), 4);
    assert_eq!(filter_records(&second_page, "order").len(), 1);
}

#[sqlx::test(migrations = false)]
async fn record_larger_than_page_size_gets_own_page(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| config.feed_page_bytes = 1).await;
    let employee = app.create_team().await.employee;

    let page = app.get_json(&employee, "/changes").await;

    assert_eq!(page["changes"].as_array().unwrap().len(), 1);
    assert_eq!(page["hasMore"], true);
}

#[sqlx::test(migrations = false)]
async fn pages_ended_by_size_skip_no_record_before_another_entity(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| config.feed_page_bytes = 20_000).await;
    let team = app.create_team().await;
    copy_schedule(&app, &team.employee, 300).await;
    app.create_client(&team.manager, json!({})).await;

    let records = app.list_records(&team.employee, "workSchedule").await;

    assert_eq!(records.len(), 301);
}

#[sqlx::test(migrations = false)]
async fn pages_deliver_interleaved_entities_once(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| config.feed_page_bytes = 1000).await;
    let team = app.create_team().await;
    let mut payment_ids = Vec::new();
    for _ in 0..10 {
        let client_id = app.create_client(&team.manager, json!({})).await;
        payment_ids.push(
            app.create_payment(&team.employee, client_id, json!({}))
                .await,
        );
    }

    let payments = app.list_records(&team.employee, "payment").await;

    assert_eq!(collect_field(&payments, "id"), json!(payment_ids));
}
