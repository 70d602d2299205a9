//! The states from which most tests start.

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{Team, TestApp, TestUser};

pub async fn start_app_with_team(pool: PgPool) -> (TestApp, Team) {
    let app = TestApp::start(pool).await;
    let team = app.create_team().await;
    (app, team)
}

pub async fn start_app_with_employee(pool: PgPool) -> (TestApp, TestUser) {
    let (app, team) = start_app_with_team(pool).await;
    (app, team.employee)
}

/// Returns an app, a team, and the id of a client at `POINT_A`.
pub async fn start_app_with_client(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team) = start_app_with_team(pool).await;
    let client_id = app.create_client(&team.admin, json!({})).await;
    (app, team, client_id)
}

/// Returns an app, an employee, and the id of the day that they started on 03-10 at 09:00.
pub async fn start_app_on_duty(pool: PgPool) -> (TestApp, TestUser, Uuid) {
    let (app, employee) = start_app_with_employee(pool).await;
    let work_day_id = app.start_work_day(&employee, "03-10 09:00").await;
    (app, employee, work_day_id)
}

/// Returns an app at 10:05, a team, and the id of the day that `team.employee` started at 09:00.
pub async fn start_team_on_duty(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team) = start_app_with_team(pool).await;
    let work_day_id = app.start_work_day(&team.employee, "03-10 09:00").await;
    app.set_time("03-10 10:05");
    (app, team, work_day_id)
}
