use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

/// In order of urgency.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum AttentionKind {
    NoLocation,
    MockedLocation,
    NotStarted,
    AwayFromClient,
    PendingLeave,
    DeletionRequest,
    UnacknowledgedOrders,
    SkippedDelivery,
    VoidedPayment,
    LowPrice,
    OrderAfterCancellation,
    TaskAfterCancellation,
    DispatchAfterCancellation,
    ClockSkew,
    LongStop,
    LateStart,
    OverdueTask,
}

/// One reason for a supervisor to open a record.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttentionEvent {
    pub kind: AttentionKind,
    /// Null for `unacknowledgedOrders`, which covers the whole team.
    pub user_id: Option<Uuid>,
    /// The work day, visit, order or other record that `kind` refers to. Null when `userId` is.
    pub record_id: Option<Uuid>,
    pub client_id: Option<Uuid>,
    pub occurred_at: DateTime<Utc>,
    /// The explanation, reason or note written on the record.
    pub explanation: Option<String>,
    #[schema(value_type = AttentionDetails)]
    pub details: Json<AttentionDetails>,
}

/// Each kind has only the fields that describe it.
#[serde_with::skip_serializing_none]
#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct AttentionDetails {
    /// The work day's date, the task's due date or the first date of leave.
    pub date: Option<NaiveDate>,
    /// The last date of leave.
    pub to_date: Option<NaiveDate>,
    pub distance_m: Option<i32>,
    pub duration_s: Option<i64>,
    /// The voided amount, or by how much the order is below its catalogue value.
    pub amount: Option<Decimal>,
    pub order_count: Option<i64>,
    pub task_title: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttentionItem {
    /// The same in every response. A later event on the same record has another id.
    pub id: Uuid,
    /// False for a request, which leaves the list when it is decided.
    pub is_dismissible: bool,
    #[serde(flatten)]
    pub event: AttentionEvent,
}

impl From<AttentionEvent> for AttentionItem {
    fn from(event: AttentionEvent) -> Self {
        use AttentionKind::{DeletionRequest, PendingLeave, UnacknowledgedOrders};
        let name = serde_json::json!([event.kind, event.client_id, event.occurred_at]).to_string();
        Self {
            id: Uuid::new_v5(&event.record_id.unwrap_or_default(), name.as_bytes()),
            is_dismissible: !matches!(
                event.kind,
                PendingLeave | DeletionRequest | UnacknowledgedOrders
            ),
            event,
        }
    }
}
