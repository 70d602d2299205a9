use super::*;

#[sqlx::test(migrations = false)]
async fn summary_counts_only_visible_users(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let team = &company.team;
    let foreign_admin = company.app.create_team().await.admin;
    let keys = [
        "netSales",
        "collectedAmount",
        "visitCount",
        "visitWithOrderCount",
        "plannedVisitCount",
        "distanceM",
    ];

    for (user, expected_user_count, expected_totals) in [
        (&team.admin, 6, json!([1140.0, 592.5, 5, 3, 3, 2224])),
        (&team.manager, 3, json!([140.0, 92.5, 4, 2, 3, 2224])),
        (&team.other_manager, 2, json!([1000.0, 500.0, 1, 1, 0, 0])),
        (&team.peer, 1, json!([30.0, 17.5, 1, 0, 0, 0])),
        (&foreign_admin, 6, json!([0.0, 0.0, 0, 0, 0, 0])),
    ] {
        let report = company.get_report(user, "summary").await;

        assert_eq!(
            json!(keys.map(|key| &report["totals"][key])),
            expected_totals
        );
        assert_eq!(
            report["totalsByUserId"].as_object().unwrap().len(),
            expected_user_count
        );
    }
}

#[sqlx::test(migrations = false)]
async fn previous_totals_count_only_visible_users(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let path = format!("/reports/summary?{PERIOD}&previousFrom=2027-03-22&previousTo=2027-03-29");

    let report = company.app.get_json(&company.team.peer, &path).await;

    assert_eq!(
        report["previousTotals"],
        json!({"netSales": 30.0, "collectedAmount": 17.5, "visitCount": 1, "distanceM": 0})
    );
}

#[sqlx::test(migrations = false)]
async fn rankings_count_only_visible_users(pool: PgPool) {
    let company = SampleCompany::create(pool).await;

    for name in ["clients", "products"] {
        let ranking = company.get_report(&company.team.peer, name).await;

        assert_eq!(collect_item_field(&ranking, "netSales"), json!([30.0]));
    }
}

#[sqlx::test(migrations = false)]
async fn user_id_narrows_report_to_one_user(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let path = format!(
        "/reports/summary?{PERIOD}&userId={}",
        company.team.employee.id
    );

    let report = company.app.get_json(&company.team.manager, &path).await;

    assert_eq!(report["totals"]["netSales"], 110.0);
}

#[sqlx::test(migrations = false)]
async fn user_id_of_hidden_user_is_not_found(pool: PgPool) {
    let (app, team) = start_app_with_team(pool).await;

    for name in ["summary", "clients", "products", "unvisited-clients"] {
        let path = format!("/reports/{name}?{PERIOD}&userId={}", team.employee.id);

        app.get(&team.peer, &path).await.assert_status_not_found();
        app.get(&team.other_manager, &path)
            .await
            .assert_status_not_found();
    }
}

#[sqlx::test(migrations = false)]
async fn history_follows_current_manager(pool: PgPool) {
    let company = SampleCompany::create(pool).await;
    let team = &company.team;
    let changes = json!({"managerId": team.other_manager.id});
    company
        .app
        .update_user(&team.admin, team.employee.id, changes)
        .await;

    let report = company.get_report(&team.manager, "summary").await;

    assert_eq!(report["totals"]["netSales"], 30.0);
}

#[sqlx::test(migrations = false)]
async fn employee_has_no_dashboard(pool: PgPool) {
    let (app, employee) = start_app_with_employee(pool).await;

    app.get(&employee, "/dashboard")
        .await
        .assert_status_forbidden();
}
