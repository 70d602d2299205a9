mod app;
mod fakes;
mod sync;
mod team;
mod values;
mod work_days;

pub use app::*;
pub use axum::http::StatusCode;
pub use serde_json::{Value, json};
pub use sqlx::PgPool;
pub use sync::*;
pub use team::*;
pub use uuid::Uuid;
pub use values::*;
pub use work_days::*;
