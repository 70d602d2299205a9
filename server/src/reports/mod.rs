//! The figures of a range of company dates. This module only adds up what other modules define:
//! `orders.net_amount`, attendance totals, track summaries and planned visits.

mod figures;
mod filter;
mod rankings;
mod routes;
mod summary;
mod summary_rows;
mod totals;
mod unvisited_clients;

pub use routes::create_router;
pub use totals::load_totals;
