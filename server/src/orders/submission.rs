use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::OrderContent;
use super::items::{OrderItemInput, reduce_items, replace_lines, resolve_items};
use super::queries::find_visible_order;
use super::{Order, OrderStatus, OrderType};
use crate::auth::Actor;
use crate::clients::find_client;
use crate::company_calendar::get_company_date;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::visibility::require_permission;

/// An omitted field is unchanged. `items` replaces every line, and null clears `note`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderChanges {
    client_id: Option<Uuid>,
    #[serde(rename = "type")]
    order_type: Option<OrderType>,
    items: Option<Vec<OrderItemInput>>,
    #[serde(default, with = "double_option")]
    note: Option<Option<String>>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateOrder {
    id: Uuid,
    #[serde(flatten)]
    changes: OrderChanges,
}

/// Carries the last changes too, so that an order is never submitted without them.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitOrder {
    id: Uuid,
    submitted_at: DateTime<Utc>,
    submission_note: Option<String>,
    #[serde(flatten)]
    changes: OrderChanges,
}

pub async fn update_draft(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: UpdateOrder,
) -> ApiResult<()> {
    let (order, access) = find_visible_order(transaction.connection(), actor, command.id).await?;
    require_permission(access.is_owner && order.order_type != OrderType::Allocation)?;
    if order.status != OrderStatus::Draft {
        return Err(order.reject_action("update"));
    }
    let priced_at = transaction.now();
    let content = edit_draft(transaction, actor, order, command.changes, priced_at).await?;
    save_content(transaction, actor, command.id, &content).await
}

pub async fn submit_order(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: SubmitOrder,
) -> ApiResult<()> {
    let submitted_at = validate_event_time("submittedAt", command.submitted_at, transaction.now())?;
    let note = command.submission_note.as_deref();
    let submission_note = validate_optional_text("submissionNote", note, MAX_NOTE_LENGTH)?;
    let (order, access) = find_visible_order(transaction.connection(), actor, command.id).await?;
    access.require_owner()?;
    if !is_submittable(&order) {
        return Err(order.reject_action("submit"));
    }

    let content = match order.order_type {
        OrderType::Allocation => edit_allocation(order, command.changes)?,
        _ => edit_draft(transaction, actor, order, command.changes, submitted_at).await?,
    };
    content.require_complete()?;
    save_content(transaction, actor, command.id, &content).await?;

    let date = get_company_date(transaction.connection(), actor.company_id, submitted_at).await?;
    sqlx::query!(
        "UPDATE orders
         SET status = 'submitted', submitted_at = $2, date = $3, submission_note = $4,
             posted_version = version, submitted_after_cancellation = (status = 'cancelled'),
             cancelled_at = NULL, cancelled_by_id = NULL, cancel_reason = NULL, has_discount = $5
         WHERE id = $1",
        command.id,
        submitted_at,
        date,
        submission_note,
        content.has_discount(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// A phone that was offline can submit an allocation without knowing of its cancellation.
fn is_submittable(order: &Order) -> bool {
    match order.order_type {
        OrderType::Allocation => order.submitted_at.is_none(),
        _ => order.status == OrderStatus::Draft,
    }
}

async fn edit_draft(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    draft: Order,
    changes: OrderChanges,
    priced_at: DateTime<Utc>,
) -> ApiResult<OrderContent> {
    let mut content = OrderContent::from(draft);
    if let Some(order_type) = changes.order_type {
        require_permission(order_type != OrderType::Allocation)?;
        content.order_type = order_type;
    }
    if let Some(client_id) = changes.client_id {
        find_client(transaction.connection(), actor, client_id, "clientId").await?;
        content.client_id = client_id;
    }
    if let Some(inputs) = changes.items {
        content.items = resolve_items(transaction, &inputs, priced_at).await?;
    }
    if let Some(note) = changes.note {
        content.note = validate_optional_text("note", note.as_deref(), MAX_NOTE_LENGTH)?;
    }
    Ok(content)
}

/// The owner of an allocation may only lower its quantities and remove its lines.
fn edit_allocation(allocation: Order, changes: OrderChanges) -> ApiResult<OrderContent> {
    require_permission(
        changes.client_id.is_none() && changes.order_type.is_none() && changes.note.is_none(),
    )?;
    let mut content = OrderContent::from(allocation);
    if let Some(inputs) = changes.items {
        content.items = reduce_items(&content.items, &inputs)?;
    }
    Ok(content)
}

async fn save_content(
    transaction: &mut CompanyTransaction,
    owner: &Actor,
    id: Uuid,
    content: &OrderContent,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE orders SET client_id = $2, type = $3, total = $4, note = $5, version = $6, updated_at = $7
         WHERE id = $1",
        id,
        content.client_id,
        content.order_type as OrderType,
        content.calculate_total()?,
        content.note,
        transaction.allocate_version(Audience::Owner(owner.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(replace_lines(transaction, id, &content.items).await?)
}
