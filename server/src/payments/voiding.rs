use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::find_visible_payment;
use super::{Payment, PaymentMethod, PaymentStatus};
use crate::auth::Actor;
use crate::clients::find_client;
use crate::company_calendar::get_company_date;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::money::validate_positive_amount;
use crate::transaction::CompanyTransaction;
use crate::validation::{
    MAX_NAME_LENGTH, MAX_NOTE_LENGTH, validate_event_time, validate_optional_text, validate_text,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoidPayment {
    id: Uuid,
    voided_at: DateTime<Utc>,
    reason: String,
}

/// Voids payment `id` and adds a copy with the given fields changed; null clears `reference`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CorrectPayment {
    id: Uuid,
    replacement_id: Uuid,
    corrected_at: DateTime<Utc>,
    reason: String,
    client_id: Option<Uuid>,
    amount: Option<Decimal>,
    method: Option<PaymentMethod>,
    #[serde(default, with = "double_option")]
    reference: Option<Option<String>>,
}

struct VoidFields {
    voided_at: DateTime<Utc>,
    reason: String,
    replacement_id: Option<Uuid>,
}

pub async fn void_payment(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: VoidPayment,
) -> ApiResult<()> {
    let fields = VoidFields {
        voided_at: validate_event_time("voidedAt", command.voided_at, transaction.now())?,
        reason: validate_text("reason", &command.reason, MAX_NOTE_LENGTH)?,
        replacement_id: None,
    };
    let connection = transaction.connection();
    let (payment, access) = find_visible_payment(connection, actor, command.id).await?;
    // A second void changes nothing, but after a correction the replacement would still count.
    if payment.status == PaymentStatus::Voided && payment.replacement_id.is_none() {
        return Ok(());
    }
    require_recorded(&payment)?;

    let date = get_company_date(connection, actor.company_id, fields.voided_at).await?;
    if !access.is_supervisor && date != payment.date {
        let message = format!(
            "the owner's voidedAt must be on {}, got {date}",
            payment.date
        );
        return Err(ApiError::rejected("voidPeriodEnded", message).with_field("voidedAt"));
    }
    mark_voided(transaction, actor, &payment, fields).await
}

pub async fn correct_payment(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CorrectPayment,
) -> ApiResult<()> {
    let fields = VoidFields {
        voided_at: validate_event_time("correctedAt", command.corrected_at, transaction.now())?,
        reason: validate_text("reason", &command.reason, MAX_NOTE_LENGTH)?,
        replacement_id: Some(command.replacement_id),
    };
    let (payment, access) =
        find_visible_payment(transaction.connection(), actor, command.id).await?;
    access.require_supervisor()?;
    require_recorded(&payment)?;

    insert_replacement(transaction, actor, &payment, command).await?;
    mark_voided(transaction, actor, &payment, fields).await
}

fn require_recorded(payment: &Payment) -> ApiResult<()> {
    match payment.status {
        PaymentStatus::Recorded => Ok(()),
        PaymentStatus::Voided => Err(ApiError::rejected(
            "paymentAlreadyVoided",
            "the payment is already voided or corrected",
        )),
    }
}

async fn insert_replacement(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    original: &Payment,
    command: CorrectPayment,
) -> ApiResult<()> {
    let client_id = command.client_id.unwrap_or(original.client_id);
    let client = find_client(transaction.connection(), actor, client_id, "clientId").await?;
    let reference = command.reference.as_ref().unwrap_or(&original.reference);

    sqlx::query!(
        "INSERT INTO payments (id, client_id, amount, method, reference, posted_version, version, updated_at,
                               original_id, company_id, user_id, receipt_photo_id, recorded_at, date)
         SELECT $2, $3, $4, $5, $6, $7, $7, $8, id, company_id, user_id, receipt_photo_id, recorded_at, date
         FROM payments WHERE id = $1",
        original.id,
        command.replacement_id,
        client.id,
        validate_positive_amount("amount", command.amount.unwrap_or(original.amount))?,
        command.method.unwrap_or(original.method) as PaymentMethod,
        validate_optional_text("reference", reference.as_deref(), MAX_NAME_LENGTH)?,
        transaction.allocate_version(Audience::Owner(original.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn mark_voided(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    payment: &Payment,
    fields: VoidFields,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payments
         SET status = 'voided', voided_at = $2, voided_by_id = $3, void_reason = $4, replacement_id = $5,
             version = $6, updated_at = $7
         WHERE id = $1",
        payment.id,
        fields.voided_at,
        actor.user_id,
        fields.reason,
        fields.replacement_id,
        transaction.allocate_version(Audience::Owner(payment.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
