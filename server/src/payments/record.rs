use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_method", rename_all = "camelCase")]
pub enum PaymentMethod {
    Cash,
    Cheque,
    Transfer,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_status", rename_all = "camelCase")]
pub enum PaymentStatus {
    Recorded,
    Voided,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub client_id: Uuid,
    pub amount: Decimal,
    pub method: PaymentMethod,
    pub reference: Option<String>,
    /// Null after the owner's erasure too.
    pub receipt_photo_id: Option<Uuid>,
    pub recorded_at: DateTime<Utc>,
    /// The company date of `recordedAt`.
    pub date: NaiveDate,
    pub status: PaymentStatus,
    pub voided_at: Option<DateTime<Utc>>,
    pub voided_by_id: Option<Uuid>,
    pub void_reason: Option<String>,
    /// The payment that corrects this one.
    pub replacement_id: Option<Uuid>,
    /// The payment that this one corrects.
    pub original_id: Option<Uuid>,
    /// The first `version`. Client balances read at a lower version lack this payment.
    pub posted_version: i64,
    pub version: i64,
    pub updated_at: DateTime<Utc>,
}
