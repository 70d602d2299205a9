//! `POST /sync`: applies a phone's queued items in order, each exactly once.

mod batch;
mod command;
mod dispatch;
mod item;
mod routes;
mod stored_outcomes;

pub use routes::create_router;
