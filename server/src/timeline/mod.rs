//! One user's date: their track, its analysis, and their records in order of time.

mod events;
mod period;
mod routes;
mod summaries;
mod track;
mod views;

pub use period::get_period_start;
pub use routes::create_router;
pub use summaries::refresh_track_summaries;
