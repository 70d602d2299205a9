use crate::support::*;

#[sqlx::test(migrations = false)]
async fn late_end_deletes_later_points(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let employee = app.create_team().await.employee;
    let id = app.start_work_day(&employee, "03-10 09:00").await;
    app.add_point(&employee, id, POINT_B, "03-10 15:00").await;
    app.add_point(&employee, id, POINT_C, "03-10 15:02").await;

    app.end_work_day(&employee, id, "03-10 15:00").await;

    assert_eq!(
        app.get_record(&employee, "workDay", id).await["status"],
        "ended"
    );
    assert_eq!(
        app.list_stored_points(id).await,
        ["09:00 event", "15:00 interval"]
    );
}
