use rust_decimal::Decimal;
use uuid::Uuid;

use super::{Order, OrderItem, OrderType};
use crate::error::{ApiError, ApiResult};
use crate::money::{calculate_total, validate_amount};

/// The fields of an order that its author chooses.
pub struct OrderContent {
    pub client_id: Uuid,
    pub order_type: OrderType,
    pub items: Vec<OrderItem>,
    pub note: Option<String>,
}

impl OrderContent {
    pub fn calculate_total(&self) -> ApiResult<Decimal> {
        let lines = self.items.iter().map(|item| (item.qty, item.unit_price));
        validate_amount("total", calculate_total(lines))
    }

    pub fn has_discount(&self) -> bool {
        self.items.iter().any(OrderItem::is_below_catalogue_price)
    }

    /// Only a draft may be incomplete.
    pub fn require_complete(&self) -> ApiResult<()> {
        if self.items.is_empty() {
            return Err(ApiError::invalid(
                "items",
                "items.length must be >= 1, got 0",
            ));
        }
        if self.order_type == OrderType::Breakage && self.note.is_none() {
            let message = "note must not be blank when type is breakage";
            return Err(ApiError::rejected("breakageNoteRequired", message).with_field("note"));
        }
        Ok(())
    }
}

impl From<Order> for OrderContent {
    fn from(order: Order) -> Self {
        Self {
            client_id: order.client_id,
            order_type: order.order_type,
            items: order.items.0,
            note: order.note,
        }
    }
}
