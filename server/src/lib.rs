//! The Fieldstride API server. Each resource has one module with its types, rules, queries and
//! routes; `work_days` is a complete example.

pub mod auth;
pub mod clock;
pub mod companies;
pub mod company_calendar;
pub mod config;
pub mod database;
pub mod error;
pub mod extract;
pub mod feed;
pub mod geo;
pub mod health;
pub mod invitations;
pub mod jobs;
pub mod live;
pub mod location_points;
pub mod logging;
pub mod mail;
pub mod openapi;
pub mod paging;
pub mod router;
pub mod server;
pub mod state;
pub mod sync;
pub mod team_positions;
pub mod track_analysis;
pub mod transaction;
pub mod users;
pub mod validation;
pub mod visibility;
pub mod work_days;
pub mod work_schedules;
pub mod work_window;
