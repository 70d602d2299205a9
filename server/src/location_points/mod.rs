//! The track of a work day. A point outside `[startAt, endAt ?? autoEndAt]` is never stored.

mod batch;
mod commands;
mod event_points;
mod insert;
mod record;

pub use batch::{NewPoint, PointBatch};
pub use commands::{LocationPointCommand, PointTuple};
pub use event_points::add_event_point;
pub(crate) use insert::PointInsert;
pub use record::{PointSource, Position};
