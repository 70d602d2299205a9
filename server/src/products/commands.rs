use rust_decimal::Decimal;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ProductFields;
use super::record::find_product;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum ProductCommand {
    Create(CreateProduct),
    Update(UpdateProduct),
    Archive { id: Uuid },
    Restore { id: Uuid },
}

#[derive(Deserialize, ToSchema)]
pub struct CreateProduct {
    id: Uuid,
    #[serde(flatten)]
    fields: ProductFields,
}

/// An omitted field is unchanged; null clears `code` or `unit`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateProduct {
    id: Uuid,
    name: Option<String>,
    #[serde(default, with = "double_option")]
    code: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    unit: Option<Option<String>>,
    price: Option<Decimal>,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ProductCommand,
) -> ApiResult<()> {
    actor.require_manager_or_admin()?;
    match command {
        ProductCommand::Create(command) => create_product(transaction, command).await,
        ProductCommand::Update(command) => update_product(transaction, command).await,
        ProductCommand::Archive { id } => set_archived(transaction, id, true).await,
        ProductCommand::Restore { id } => set_archived(transaction, id, false).await,
    }
}

async fn create_product(
    transaction: &mut CompanyTransaction,
    command: CreateProduct,
) -> ApiResult<()> {
    let fields = command.fields.validate()?;
    sqlx::query!(
        "INSERT INTO products (id, company_id, name, code, unit, price, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        command.id,
        transaction.company_id(),
        fields.name,
        fields.code,
        fields.unit,
        fields.price,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("products_unique_code", reject_duplicate_code)?;
    Ok(())
}

async fn update_product(
    transaction: &mut CompanyTransaction,
    command: UpdateProduct,
) -> ApiResult<()> {
    let product = find_product(transaction, command.id).await?;
    let fields = ProductFields {
        name: command.name.unwrap_or(product.name),
        code: command.code.unwrap_or(product.code),
        unit: command.unit.unwrap_or(product.unit),
        price: command.price.unwrap_or(product.price),
    }
    .validate()?;

    // The trigger products_price_changed keeps a replaced price in previous_prices.
    sqlx::query!(
        "UPDATE products SET name = $2, code = $3, unit = $4, price = $5, version = $6, updated_at = $7
         WHERE id = $1",
        product.id,
        fields.name,
        fields.code,
        fields.unit,
        fields.price,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("products_unique_code", reject_duplicate_code)?;
    Ok(())
}

async fn set_archived(
    transaction: &mut CompanyTransaction,
    id: Uuid,
    archived: bool,
) -> ApiResult<()> {
    let product = find_product(transaction, id).await?;
    sqlx::query!(
        "UPDATE products SET archived = $2, version = $3, updated_at = $4 WHERE id = $1",
        product.id,
        archived,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

fn reject_duplicate_code() -> ApiError {
    ApiError::rejected("productCodeInUse", "code must be unique within the company")
        .with_field("code")
}
