use itertools::Itertools;

use super::start_app_after_shift;
use crate::support::*;

const DATASETS: [&str; 5] = ["attendance", "visits", "orders", "payments", "distance"];

/// Gives everyone but the admin a work day, a visit, an order and a payment, in two companies.
async fn start_app_with_records(pool: PgPool) -> (TestApp, Team) {
    let (app, team, _) = start_app_after_shift(pool).await;
    for team in [&team, &app.create_team().await] {
        let client_id = app.create_client(&team.admin, json!({})).await;
        for user in [
            &team.employee,
            &team.manager,
            &team.other_employee,
            &team.other_manager,
            &team.peer,
        ] {
            let work_day_id = app.start_work_day(user, "03-10 09:00").await;
            app.check_in(user, work_day_id, client_id, "03-10 10:00")
                .await;
            app.create_order(user, client_id, json!({})).await;
            app.create_payment(user, client_id, json!({})).await;
        }
    }
    (app, team)
}

async fn assert_exported_names(app: &TestApp, user: &TestUser, expected_names: &[&str]) {
    for dataset in DATASETS {
        let rows = app.export_csv(user, dataset, MARCH_RANGE).await;
        let names = rows
            .iter()
            .map(|row| row["Employee"].as_str().unwrap())
            .dedup()
            .collect_vec();
        assert_eq!(names, expected_names, "{dataset}");
    }
}

#[sqlx::test(migrations = false)]
async fn employee_exports_own_records(pool: PgPool) {
    let (app, team) = start_app_with_records(pool).await;

    assert_exported_names(&app, &team.employee, &["Employee"]).await;
}

#[sqlx::test(migrations = false)]
async fn manager_exports_own_and_reports_records(pool: PgPool) {
    let (app, team) = start_app_with_records(pool).await;

    assert_exported_names(&app, &team.manager, &["Employee", "Manager", "Peer"]).await;
}

#[sqlx::test(migrations = false)]
async fn admin_exports_records_of_own_company(pool: PgPool) {
    let (app, team) = start_app_with_records(pool).await;

    assert_exported_names(
        &app,
        &team.admin,
        &[
            "Employee",
            "Manager",
            "Other Employee",
            "Other Manager",
            "Peer",
        ],
    )
    .await;
}
