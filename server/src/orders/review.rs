//! Two supervisors can make the same decision offline, so repeating one changes nothing.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::OrderStatus;
use super::queries::find_visible_order;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::{MAX_NOTE_LENGTH, validate_event_time, validate_optional_text};
use crate::visibility::require_permission;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcknowledgeOrder {
    id: Uuid,
    acknowledged_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelOrder {
    id: Uuid,
    cancelled_at: DateTime<Utc>,
    /// Required, except when the owner discards a draft.
    reason: Option<String>,
}

pub async fn acknowledge_order(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: AcknowledgeOrder,
) -> ApiResult<()> {
    let acknowledged_at =
        validate_event_time("acknowledgedAt", command.acknowledged_at, transaction.now())?;
    let (order, access) = find_visible_order(transaction.connection(), actor, command.id).await?;
    access.require_supervisor()?;
    match order.status {
        OrderStatus::Submitted => {}
        OrderStatus::Acknowledged => return Ok(()),
        _ => return Err(order.reject_action("acknowledge")),
    }

    sqlx::query!(
        "UPDATE orders
         SET status = 'acknowledged', acknowledged_at = $2, acknowledged_by_id = $3,
             version = $4, updated_at = $5
         WHERE id = $1",
        order.id,
        acknowledged_at,
        actor.user_id,
        transaction.allocate_version(Audience::Owner(order.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn cancel_order(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: CancelOrder,
) -> ApiResult<()> {
    let cancelled_at = validate_event_time("cancelledAt", command.cancelled_at, transaction.now())?;
    let reason = validate_optional_text("reason", command.reason.as_deref(), MAX_NOTE_LENGTH)?;
    let (order, access) = find_visible_order(transaction.connection(), actor, command.id).await?;
    require_permission(access.is_supervisor || order.created_by_id == actor.user_id)?;
    if order.status == OrderStatus::Cancelled {
        return Ok(());
    }
    if order.status == OrderStatus::Acknowledged && !access.is_supervisor {
        return Err(order.reject_action("cancel"));
    }
    let is_own_draft = access.is_owner && order.status == OrderStatus::Draft;
    if reason.is_none() && !is_own_draft {
        return Err(ApiError::invalid("reason", "reason must not be blank"));
    }

    sqlx::query!(
        "UPDATE orders
         SET status = 'cancelled', cancelled_at = $2, cancelled_by_id = $3, cancel_reason = $4,
             version = $5, updated_at = $6
         WHERE id = $1",
        order.id,
        cancelled_at,
        actor.user_id,
        reason,
        transaction.allocate_version(Audience::Owner(order.user_id)),
        transaction.now(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
