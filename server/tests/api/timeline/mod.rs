mod events;
mod explanations;
mod summaries;
mod track;
mod views;

use fieldstride_server::geo::Coordinate;

use crate::support::*;

/// `date` is `MM-DD` in 2027.
fn create_timeline_path(user: &TestUser, date: &str) -> String {
    format!("/users/{}/timeline?date=2027-{date}", user.id)
}

async fn get_own_timeline(app: &TestApp, user: &TestUser, date: &str) -> Value {
    app.get_json(user, &create_timeline_path(user, date)).await
}

/// Adds a point every 2 minutes from 03-10 10:00 to 10:20.
async fn add_stop(app: &TestApp, user: &TestUser, work_day_id: Uuid, coordinate: Coordinate) {
    let items: Vec<_> = (0..=20)
        .step_by(2)
        .map(|minute| {
            create_point_payload(work_day_id, coordinate, &format!("03-10 10:{minute:02}"))
        })
        .map(|payload| create_item("locationPoint", payload))
        .collect();
    app.sync_items(user, &items).await;
}
