mod agreement;
mod dashboard;
mod rankings;
mod sample_company;
mod summary;
mod unvisited_clients;
mod visibility;

use fieldstride_server::visit_plans::derive_visit_plan_id;
use sample_company::{PERIOD, SampleCompany};

use crate::support::*;

/// Returns the array of `key` over the objects of the array `items`.
fn collect_values(items: &Value, key: &str) -> Value {
    collect_field(items.as_array().unwrap(), key)
}

/// Returns the figures of 03-10, the date of a new `TestApp`.
async fn get_first_day_totals(app: &TestApp, user: &TestUser) -> Value {
    let path = "/reports/summary?from=2027-03-10&to=2027-03-10";
    app.get_json(user, path).await["totals"].take()
}

impl TestApp {
    async fn set_visit_plan(
        &self,
        supervisor: &TestUser,
        user: &TestUser,
        weekday: i16,
        client_ids: &[Uuid],
    ) {
        let payload = json!({
            "action": "set",
            "id": derive_visit_plan_id(user.id, weekday),
            "userId": user.id,
            "weekday": weekday,
            "clientIds": client_ids,
        });
        self.apply(supervisor, "visitPlan", payload).await;
    }
}
