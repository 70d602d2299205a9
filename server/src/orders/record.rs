use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::OrderItem;
use crate::error::ApiError;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "order_type", rename_all = "camelCase")]
pub enum OrderType {
    Adhoc,
    Allocation,
    Breakage,
    Closing,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "order_status", rename_all = "camelCase")]
pub enum OrderStatus {
    Draft,
    Assigned,
    Submitted,
    Acknowledged,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: Uuid,
    pub user_id: Uuid,
    /// The supervisor who assigned an allocation; otherwise `userId`.
    pub created_by_id: Uuid,
    pub client_id: Uuid,
    #[serde(rename = "type")]
    pub order_type: OrderType,
    pub status: OrderStatus,
    #[schema(value_type = Vec<OrderItem>)]
    pub items: Json<Vec<OrderItem>>,
    pub total: Decimal,
    pub note: Option<String>,
    /// An allocation's lines before its owner lowered or removed any.
    #[schema(value_type = Option<Vec<OrderItem>>)]
    pub assigned_items: Option<Json<Vec<OrderItem>>>,
    /// The owner's note on an allocation, whose `note` is the supervisor's.
    pub submission_note: Option<String>,
    /// The company date of `submittedAt`, or of `createdAt` before the submission.
    pub date: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub submitted_at: Option<DateTime<Utc>>,
    /// The owner submitted this allocation without knowing that it had been cancelled.
    pub submitted_after_cancellation: bool,
    pub acknowledged_at: Option<DateTime<Utc>>,
    pub acknowledged_by_id: Option<Uuid>,
    pub cancelled_at: Option<DateTime<Utc>>,
    pub cancelled_by_id: Option<Uuid>,
    pub cancel_reason: Option<String>,
    /// The `version` of the submission. Client balances read at a lower version lack this order.
    pub posted_version: Option<i64>,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}

impl Order {
    pub fn get_ordered_at(&self) -> DateTime<Utc> {
        self.submitted_at.unwrap_or(self.created_at)
    }

    /// Returns the error for an `action` that the order's status does not allow.
    pub(super) fn reject_action(&self, action: &str) -> ApiError {
        let code = match self.status {
            OrderStatus::Draft | OrderStatus::Assigned => "orderNotSubmitted",
            OrderStatus::Submitted => "orderAlreadySubmitted",
            OrderStatus::Acknowledged => "orderAcknowledged",
            OrderStatus::Cancelled => "orderCancelled",
        };
        ApiError::rejected(
            code,
            format!(
                "cannot {action} an order with status {}",
                json!(self.status)
            ),
        )
    }
}
