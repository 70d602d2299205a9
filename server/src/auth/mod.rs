//! Sign-in by emailed code, sessions, and the extractors that authenticate a request.

mod actor;
mod client_address;
mod codes;
mod expiry;
mod rate_limit;
mod routes;
mod session;
mod session_query;
mod sign_in;
mod token;

pub use actor::{Actor, require_active_account};
pub use expiry::delete_expired_credentials;
pub use routes::create_router;
pub use session::{Session, authenticate, create_session};
pub(crate) use session_query::SessionQuery;
pub use sign_in::{SignIn, attach_sessions, sign_in};
