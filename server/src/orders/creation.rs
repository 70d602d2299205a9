use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::json;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::OrderContent;
use super::items::{OrderItemInput, insert_lines, resolve_items};
use super::{OrderStatus, OrderType};
use crate::auth::Actor;
use crate::clients::find_client;
use crate::companies::lock_currency;
use crate::company_calendar::get_company_date;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::visibility::{require_assignable, require_permission};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewOrderFields {
    id: Uuid,
    client_id: Uuid,
    items: Vec<OrderItemInput>,
    note: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateOrder {
    /// Any type but `allocation`.
    #[serde(rename = "type")]
    order_type: OrderType,
    /// `draft` or `submitted`.
    status: OrderStatus,
    #[serde(flatten)]
    fields: NewOrderFields,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignOrder {
    /// The user who is to submit the allocation.
    user_id: Uuid,
    #[serde(flatten)]
    fields: NewOrderFields,
}

pub async fn create_order(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CreateOrder,
) -> ApiResult<()> {
    require_permission(command.order_type != OrderType::Allocation)?;
    if !matches!(command.status, OrderStatus::Draft | OrderStatus::Submitted) {
        let message = format!(
            "status must be draft or submitted, got {}",
            json!(command.status)
        );
        return Err(ApiError::invalid("status", message));
    }
    insert_order(transaction, actor, actor.user_id, command).await
}

pub async fn assign_order(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: AssignOrder,
) -> ApiResult<()> {
    actor.require_manager_or_admin()?;
    require_assignable(transaction.connection(), actor, command.user_id, "userId")
        .await?
        .require_supervisor()?;

    let allocation = CreateOrder {
        order_type: OrderType::Allocation,
        status: OrderStatus::Assigned,
        fields: command.fields,
    };
    insert_order(transaction, actor, command.user_id, allocation).await
}

async fn insert_order(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    owner_id: Uuid,
    command: CreateOrder,
) -> ApiResult<()> {
    let CreateOrder {
        order_type,
        status,
        fields,
    } = command;
    let created_at = validate_event_time("createdAt", fields.created_at, transaction.now())?;
    let client = find_client(
        transaction.connection(),
        actor,
        fields.client_id,
        "clientId",
    )
    .await?;
    let content = OrderContent {
        client_id: client.id,
        order_type,
        items: resolve_items(transaction, &fields.items, created_at).await?,
        note: validate_optional_text("note", fields.note.as_deref(), MAX_NOTE_LENGTH)?,
    };
    if status != OrderStatus::Draft {
        content.require_complete()?;
    }

    let date = get_company_date(transaction.connection(), actor.company_id, created_at).await?;
    let version = transaction.allocate_version(Audience::Owner(owner_id));
    let is_submitted = status == OrderStatus::Submitted;
    let assigned_items = (status == OrderStatus::Assigned).then_some(Json(&content.items));
    sqlx::query!(
        "INSERT INTO orders (id, company_id, user_id, created_by_id, client_id, type, status, total,
                             note, assigned_items, date, created_at, submitted_at, posted_version,
                             version, updated_at, has_discount)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)",
        fields.id,
        actor.company_id,
        owner_id,
        actor.user_id,
        content.client_id,
        order_type as OrderType,
        status as OrderStatus,
        content.calculate_total()?,
        content.note,
        assigned_items as _,
        date,
        created_at,
        is_submitted.then_some(created_at),
        is_submitted.then_some(version),
        version,
        transaction.now(),
        is_submitted.then_some(content.has_discount()),
    )
    .execute(transaction.connection())
    .await?;

    insert_lines(transaction, fields.id, &content.items).await?;
    lock_currency(transaction).await
}
