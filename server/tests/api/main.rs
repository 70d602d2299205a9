//! API tests against the real router and PostgreSQL, in one binary so that they link once.

mod accounts;
mod attendance;
mod attention;
mod clients;
mod dispatches;
mod feed;
mod holidays;
mod http;
mod leave_requests;
mod live;
mod location_points;
mod openapi;
mod photos;
mod process;
mod reports;
mod sales;
mod support;
mod sync;
mod tasks;
mod team_positions;
mod timeline;
mod vectors;
mod visit_plans;
mod visits;
mod work_days;
