//! Orders of four types. An order starts as a draft, as an assigned allocation or already
//! submitted; a supervisor then acknowledges it. It can be cancelled in any of these statuses.

mod commands;
mod content;
mod creation;
mod items;
mod queries;
mod record;
mod review;
mod routes;
mod submission;

pub use commands::{OrderCommand, apply_command};
pub use items::OrderItem;
pub use queries::{list_changes, load_orders};
pub use record::{Order, OrderStatus, OrderType};
pub use routes::create_router;
