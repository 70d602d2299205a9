//! `GET /changes`: the records that a user works with offline, in version order.

mod changes;
mod cursor;
mod deletions;
mod entities;
mod page;
mod routes;

pub use deletions::record_deletion;
pub use entities::Entity;
pub use page::{ChangePage, FeedQuery, read_page};
pub use routes::create_router;
