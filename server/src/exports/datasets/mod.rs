//! The query and the columns of each export.

mod attendance;
mod clients;
mod distance;
mod orders;
mod payments;
mod visits;

pub use attendance::write_attendance;
pub use clients::write_clients;
pub use distance::write_distance;
pub use orders::write_orders;
pub use payments::write_payments;
use uuid::Uuid;
pub use visits::write_visits;

/// Returns the number that the app shows for an order or a payment, such as `7F3A-92C1`.
fn format_reference_number(id: Uuid) -> String {
    let digits = format!("{:X}", id.simple());
    format!("{}-{}", &digits[24..28], &digits[28..])
}
