use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::PaymentMethod;
use crate::auth::Actor;
use crate::clients::find_client;
use crate::companies::lock_currency;
use crate::company_calendar::get_company_date;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::money::validate_positive_amount;
use crate::photos::{PhotoKind, register_photo};
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_event_time, validate_optional_text};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatePayment {
    id: Uuid,
    client_id: Uuid,
    amount: Decimal,
    method: PaymentMethod,
    reference: Option<String>,
    /// A new photo id, whose file is then sent to `POST /photos`.
    receipt_photo_id: Option<Uuid>,
    recorded_at: DateTime<Utc>,
}

pub async fn create_payment(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CreatePayment,
) -> ApiResult<()> {
    let amount = validate_positive_amount("amount", command.amount)?;
    let reference =
        validate_optional_text("reference", command.reference.as_deref(), MAX_NAME_LENGTH)?;
    let recorded_at = validate_event_time("recordedAt", command.recorded_at, transaction.now())?;

    let connection = transaction.connection();
    let client = find_client(connection, actor, command.client_id, "clientId").await?;
    let date = get_company_date(connection, actor.company_id, recorded_at).await?;
    if let Some(id) = command.receipt_photo_id {
        register_photo(connection, actor, id, PhotoKind::Receipt, "receiptPhotoId").await?;
    }

    sqlx::query!(
        "INSERT INTO payments (id, company_id, user_id, client_id, amount, method, reference,
                               receipt_photo_id, recorded_at, date, posted_version, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $11, $12)",
        command.id,
        actor.company_id,
        actor.user_id,
        client.id,
        amount,
        command.method as PaymentMethod,
        reference,
        command.receipt_photo_id,
        recorded_at,
        date,
        transaction.allocate_version(Audience::Owner(actor.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    lock_currency(transaction).await
}
