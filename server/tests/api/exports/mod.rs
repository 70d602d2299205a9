mod attendance;
mod clients;
mod files;
mod records;
mod visibility;

use crate::support::*;

/// Returns an app on 03-10 at 17:00, a team and the id of a client.
async fn start_company(pool: PgPool) -> (TestApp, Team, Uuid) {
    let app = TestApp::start(pool).await;
    let team = app.create_team().await;
    let client_id = app.create_client(&team.manager, json!({})).await;
    app.set_time("03-10 17:00");
    (app, team, client_id)
}
