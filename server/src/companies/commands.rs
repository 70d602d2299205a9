use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{Company, find_company, validate_currency};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NAME_LENGTH, validate_text};

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum CompanyCommand {
    Update(UpdateCompany),
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
pub struct UpdateCompany {
    id: Uuid,
    name: Option<String>,
    currency: Option<String>,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    CompanyCommand::Update(command): CompanyCommand,
) -> ApiResult<()> {
    actor.require_admin()?;
    if command.id != actor.company_id {
        return Err(ApiError::NotFound("id"));
    }
    let mut company = find_company(transaction.connection(), command.id).await?;
    if let Some(name) = command.name {
        company.name = validate_text("name", &name, MAX_NAME_LENGTH)?;
    }
    if let Some(currency) = command.currency {
        validate_currency(&currency)?;
        if company.currency_locked && currency != company.currency {
            let message = "currency cannot change after the first order or payment";
            return Err(ApiError::rejected("currencyLocked", message).with_field("currency"));
        }
        company.currency = currency;
    }
    save_company(transaction, &company).await
}

/// Every command that stores an order or a payment calls this, since amounts carry no currency.
pub async fn lock_currency(transaction: &mut CompanyTransaction) -> ApiResult<()> {
    let company_id = transaction.company_id();
    let mut company = find_company(transaction.connection(), company_id).await?;
    if company.currency_locked {
        return Ok(());
    }
    company.currency_locked = true;
    save_company(transaction, &company).await
}

async fn save_company(transaction: &mut CompanyTransaction, company: &Company) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE companies
         SET name = $2, currency = $3, currency_locked = $4, version = $5, updated_at = $6
         WHERE id = $1",
        company.id,
        company.name,
        company.currency,
        company.currency_locked,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
