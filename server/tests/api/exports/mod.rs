mod attendance;
mod clients;
mod files;
mod records;
mod visibility;

use crate::support::*;

/// Returns an app on 03-10 at 17:00, a team and the id of a client.
async fn start_app_after_shift(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    app.set_time("03-10 17:00");
    (app, team, client_id)
}
