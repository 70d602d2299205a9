use crate::support::*;

#[sqlx::test(migrations = false)]
async fn holiday_reaches_every_user(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let id = app.add_holiday(&team.admin, "2027-03-15").await;

    let holiday = app.get_record(&team.employee, "holiday", id).await;
    assert_fields(
        &holiday,
        json!({"date": "2027-03-15", "name": "Founders' Day"}),
    );
}

#[sqlx::test(migrations = false)]
async fn manager_cannot_create_a_holiday(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    let error = app
        .reject_command(
            &team.manager,
            "holiday",
            create_holiday_payload("2027-03-15"),
        )
        .await;

    assert_eq!(error["code"], "forbidden");
}

#[sqlx::test(migrations = false)]
async fn create_rejects_a_second_holiday_on_one_date(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    app.add_holiday(&team.admin, "2027-03-15").await;

    let error = app
        .reject_command(&team.admin, "holiday", create_holiday_payload("2027-03-15"))
        .await;

    assert_fields(&error, json!({"code": "duplicateHoliday", "field": "date"}));
}

#[sqlx::test(migrations = false)]
async fn deletion_reaches_a_phone_that_has_the_holiday(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.add_holiday(&team.admin, "2027-03-15").await;
    let first_page = app.get_json(&team.employee, "/changes").await;

    app.apply_command(
        &team.admin,
        "holiday",
        json!({"action": "delete", "id": id}),
    )
    .await;

    let page = app.get_next_page(&team.employee, &first_page).await;
    assert_eq!(
        page["changes"],
        json!([{"entity": "holiday", "id": id, "record": null}])
    );
}

#[sqlx::test(migrations = false)]
async fn another_company_cannot_delete_the_holiday(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;
    let id = app.add_holiday(&team.admin, "2027-03-15").await;
    let foreign_admin = app.create_team().await.admin;
    let payload = json!({"action": "delete", "id": id});

    let error = app.reject_command(&foreign_admin, "holiday", payload).await;

    assert_eq!(error["code"], "notFound");
}
