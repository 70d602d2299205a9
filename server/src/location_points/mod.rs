//! The track of a work day. A point outside `[startAt, endAt ?? autoEndAt]` is never stored.

mod commands;
mod event_points;
mod record;

pub use commands::{LocationPointCommand, NewPoint, PointBatch};
pub use event_points::add_event_point;
pub use record::{PointSource, Position};
