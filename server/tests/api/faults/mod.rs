//! The server under a crash, a failing dependency, a stalled client and overload.

mod crashes;
mod mail;
mod overload;
mod photo_directory;
mod smtp_server;
mod stalled_clients;

use crate::support::*;

/// Returns an app, a team, and the id of a receipt that `team.employee` can upload.
async fn start_app_with_receipt(pool: PgPool) -> (TestApp, Team, Uuid) {
    let (app, team, client_id) = start_app_with_client(pool).await;
    let receipt_id = Uuid::now_v7();
    app.create_payment(
        &team.employee,
        client_id,
        json!({"receiptPhotoId": receipt_id}),
    )
    .await;
    (app, team, receipt_id)
}
