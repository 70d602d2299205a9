mod agreement;
mod dashboard;
mod rankings;
mod sample_company;
mod summary;
mod unvisited_clients;
mod visibility;

use sample_company::{PERIOD, SampleCompany};

use crate::support::*;

/// Returns the figures of 03-10, the date of a new `TestApp`.
async fn get_first_day_totals(app: &TestApp, user: &TestUser) -> Value {
    let path = "/reports/summary?from=2027-03-10&to=2027-03-10";
    app.get_json(user, path).await["totals"].take()
}
