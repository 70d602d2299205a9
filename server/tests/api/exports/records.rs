use super::start_app_after_shift;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn order_has_one_row_per_line_and_its_total_once(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    app.create_order(
        &team.employee,
        client_id,
        json!({"id": "01900000-0000-7000-8000-00007f3a92c1"}),
    )
    .await;

    let rows = app.export_csv(&team.manager, "orders", MARCH_RANGE).await;

    assert_eq!(
        collect_field(&rows, "Order"),
        json!(["7F3A-92C1", "7F3A-92C1"])
    );
    assert_eq!(
        collect_field(&rows, "Line amount"),
        json!(["7.50", "10.00"])
    );
    assert_eq!(collect_field(&rows, "Order total"), json!(["17.50", ""]));
}

#[sqlx::test(migrations = false)]
async fn unit_price_keeps_four_decimals(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    app.create_order(
        &team.employee,
        client_id,
        json!({"items": [create_order_item("Straw", 10, 0.0125)]}),
    )
    .await;

    let rows = app.export_csv(&team.manager, "orders", MARCH_RANGE).await;

    assert_fields(
        &rows[0],
        json!({"Unit price": "0.0125", "Line amount": "0.125", "Order total": "0.13"}),
    );
}

#[sqlx::test(migrations = false)]
async fn net_sales_subtract_breakage_and_ignore_closing_and_cancelled_orders(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    let create_order = async |order_type| {
        let overrides = json!({"type": order_type, "note": "Checked", "items": [create_order_item("Juice", 1, 10.0)]});
        app.create_order(&team.employee, client_id, overrides).await
    };
    create_order("adhoc").await;
    create_order("breakage").await;
    create_order("closing").await;
    app.cancel_order(&team.manager, create_order("adhoc").await)
        .await;

    let rows = app.export_csv(&team.manager, "orders", MARCH_RANGE).await;

    assert_eq!(
        collect_field(&rows, "Net sales"),
        json!(["10.00", "-10.00", "0.00", "0.00"])
    );
}

#[sqlx::test(migrations = false)]
async fn orders_omit_drafts(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    app.create_order(&team.employee, client_id, json!({"status": "draft"}))
        .await;

    assert_eq!(
        app.export_csv(&team.employee, "orders", MARCH_RANGE)
            .await
            .len(),
        0
    );
}

#[sqlx::test(migrations = false)]
async fn voided_amount_is_outside_amount_column(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    let id = app
        .create_payment(&team.employee, client_id, json!({}))
        .await;
    app.void_payment(&team.manager, id, "03-10 12:00").await;

    let rows = app.export_csv(&team.manager, "payments", MARCH_RANGE).await;

    assert_fields(
        &rows[0],
        json!({"Status": "Voided", "Amount": "", "Voided amount": "100.00", "Void reason": "Entered twice"}),
    );
}

#[sqlx::test(migrations = false)]
async fn auto_closed_visit_has_no_duration(pool: PgPool) {
    let (app, team, client_id) = start_app_after_shift(pool).await;
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:00").await;
    let visit_id = app
        .check_in(&team.employee, work_day_id, client_id, "03-10 10:00")
        .await;
    app.check_out(&team.employee, visit_id, "03-10 10:24").await;
    app.check_in(&team.employee, work_day_id, client_id, "03-10 11:00")
        .await;
    app.end_work_day(&team.employee, work_day_id, "03-10 17:00")
        .await;

    let rows = app.export_csv(&team.manager, "visits", MARCH_RANGE).await;

    assert_eq!(collect_field(&rows, "Minutes"), json!(["24", ""]));
}

#[sqlx::test(migrations = false)]
async fn distance_is_in_kilometres(pool: PgPool) {
    let (app, team, _) = start_app_after_shift(pool).await;
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:00").await;
    app.add_point(&team.employee, work_day_id, POINT_B, "03-10 09:02")
        .await;
    app.add_point(&team.employee, work_day_id, POINT_C, "03-10 09:04")
        .await;
    app.end_work_day(&team.employee, work_day_id, "03-10 09:04")
        .await;
    app.run_jobs().await;

    let rows = app.export_csv(&team.manager, "distance", MARCH_RANGE).await;

    assert_fields(
        &rows[0],
        json!({"Date": "2027-03-10", "Estimated distance (km)": "2.224", "Tracked (%)": "100"}),
    );
}
