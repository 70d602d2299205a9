//! Live updates. An event travels from [`EventBus::publish`] through PostgreSQL's NOTIFY to every
//! instance, and there through a broadcast channel to the sockets of the users who may see it.

mod bus;
mod event;
mod protocol;
mod relay;
mod socket;
mod subscription;

pub use bus::{EventBus, Topic};
pub use event::{Audience, Event};
pub use protocol::{ClientMessage, ServerMessage, SocketCredentials};
pub use relay::start_relay;
pub use socket::create_router;
