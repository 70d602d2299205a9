use crate::support::*;

async fn get_status(app: &TestApp, team: &Team, date: &str) -> Value {
    let path = format!("/attendance?date={date}&userId={}", team.employee.id);
    app.get_json(&team.admin, &path).await["days"][0]["status"].clone()
}

async fn list_inactive_periods(app: &TestApp, team: &Team) -> Value {
    app.get_record(&team.admin, "user", team.employee.id).await["inactivePeriods"].clone()
}

#[sqlx::test(migrations = false)]
async fn working_day_while_deactivated_is_not_absent(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.deactivate_employee_between(&team, "03-10 18:00", "03-15 18:00")
        .await;

    assert_eq!(get_status(&app, &team, "2027-03-11").await, "none");
}

#[sqlx::test(migrations = false)]
async fn each_reactivation_adds_an_inactive_period(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.deactivate_employee_between(&team, "03-10 18:00", "03-15 18:00")
        .await;
    app.deactivate_employee_between(&team, "03-17 18:00", "03-18 08:00")
        .await;

    assert_eq!(
        list_inactive_periods(&app, &team).await,
        json!([
            {"fromDate": "2027-03-11", "toDate": "2027-03-15"},
            {"fromDate": "2027-03-18", "toDate": "2027-03-18"},
        ])
    );
}

#[sqlx::test(migrations = false)]
async fn reactivation_on_the_same_date_adds_no_inactive_period(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    app.deactivate_employee_between(&team, "03-10 10:00", "03-10 10:05")
        .await;

    assert_eq!(list_inactive_periods(&app, &team).await, json!([]));
}
