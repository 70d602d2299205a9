use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ClientFields, find_client, get_next_ordinal};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult, ConstraintResultExt};
use crate::geo::Coordinate;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::visit_plans::remove_archived_client;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum ClientCommand {
    Create(CreateClient),
    Update(UpdateClient),
    Archive { id: Uuid },
    Restore { id: Uuid },
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateClient {
    id: Uuid,
    name: String,
    code: Option<String>,
    contact: Option<String>,
    address_line: Option<String>,
    lat: f64,
    lng: f64,
    opening_balance: Option<Decimal>,
    opening_balance_date: Option<NaiveDate>,
}

/// An omitted field is unchanged and null clears it. The pin can be moved but not cleared.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateClient {
    id: Uuid,
    name: Option<String>,
    #[serde(default, with = "double_option")]
    code: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    contact: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    address_line: Option<Option<String>>,
    lat: Option<f64>,
    lng: Option<f64>,
    #[serde(default, with = "double_option")]
    opening_balance: Option<Option<Decimal>>,
    #[serde(default, with = "double_option")]
    opening_balance_date: Option<Option<NaiveDate>>,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: ClientCommand,
) -> ApiResult<()> {
    actor.require_manager_or_admin()?;
    match command {
        ClientCommand::Create(command) => create_client(transaction, command).await,
        ClientCommand::Update(command) => update_client(transaction, actor, command).await,
        ClientCommand::Archive { id } => {
            set_archived(transaction, actor, id, true).await?;
            remove_archived_client(transaction, id).await
        }
        ClientCommand::Restore { id } => set_archived(transaction, actor, id, false).await,
    }
}

async fn create_client(
    transaction: &mut CompanyTransaction,
    command: CreateClient,
) -> ApiResult<()> {
    let fields = ClientFields {
        name: command.name,
        code: command.code,
        contact: command.contact,
        address_line: command.address_line,
        pin: Some(Coordinate::validate("lat", command.lat, command.lng)?),
        opening_balance: command.opening_balance,
        opening_balance_date: command.opening_balance_date,
    }
    .validate()?;

    let ordinal = get_next_ordinal(transaction).await?;
    sqlx::query!(
        "INSERT INTO clients (id, company_id, ordinal, name, code, contact, address_line, lat, lng,
                              opening_balance, opening_balance_date, version, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)",
        command.id,
        transaction.company_id(),
        ordinal,
        fields.name,
        fields.code,
        fields.contact,
        fields.address_line,
        fields.pin.map(|pin| pin.lat),
        fields.pin.map(|pin| pin.lng),
        fields.opening_balance,
        fields.opening_balance_date,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("clients_unique_code", reject_duplicate_code)?;
    Ok(())
}

async fn update_client(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: UpdateClient,
) -> ApiResult<()> {
    let client = find_client(transaction.connection(), actor, command.id, "id").await?;
    let fields = ClientFields {
        pin: Coordinate::validate_optional("lat", command.lat, command.lng)?.or(client.get_pin()),
        name: command.name.unwrap_or(client.name),
        code: command.code.unwrap_or(client.code),
        contact: command.contact.unwrap_or(client.contact),
        address_line: command.address_line.unwrap_or(client.address_line),
        opening_balance: command.opening_balance.unwrap_or(client.opening_balance),
        opening_balance_date: command
            .opening_balance_date
            .unwrap_or(client.opening_balance_date),
    }
    .validate()?;

    sqlx::query!(
        "UPDATE clients
         SET name = $2, code = $3, contact = $4, address_line = $5, lat = $6, lng = $7,
             opening_balance = $8, opening_balance_date = $9, version = $10, updated_at = $11
         WHERE id = $1",
        client.id,
        fields.name,
        fields.code,
        fields.contact,
        fields.address_line,
        fields.pin.map(|pin| pin.lat),
        fields.pin.map(|pin| pin.lng),
        fields.opening_balance,
        fields.opening_balance_date,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await
    .on_constraint("clients_unique_code", reject_duplicate_code)?;
    Ok(())
}

async fn set_archived(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    id: Uuid,
    archived: bool,
) -> ApiResult<()> {
    let client = find_client(transaction.connection(), actor, id, "id").await?;
    sqlx::query!(
        "UPDATE clients SET archived = $2, version = $3, updated_at = $4 WHERE id = $1",
        client.id,
        archived,
        transaction.allocate_version(Audience::Company),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

fn reject_duplicate_code() -> ApiError {
    ApiError::rejected("clientCodeInUse", "code must be unique within the company")
        .with_field("code")
}
