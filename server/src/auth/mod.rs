mod actor;
mod session;
mod token;

pub use actor::{Actor, require_active_account};
pub use session::{Session, authenticate, create_session};
