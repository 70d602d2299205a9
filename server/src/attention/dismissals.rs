use std::collections::HashSet;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::item::AttentionItem;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::validation::validate_event_time;
use crate::visibility::require_visible;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum AttentionItemCommand {
    Dismiss(DismissAttentionItem),
    Restore(RestoreAttentionItem),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DismissAttentionItem {
    id: Uuid,
    /// The item's `userId`. With any other, the dismissal hides nothing.
    user_id: Uuid,
    dismissed_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestoreAttentionItem {
    id: Uuid,
    user_id: Uuid,
}

/// Neither command requires the item to exist: it may have been resolved while the phone was offline.
pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: AttentionItemCommand,
) -> ApiResult<()> {
    let user_id = match &command {
        AttentionItemCommand::Dismiss(command) => command.user_id,
        AttentionItemCommand::Restore(command) => command.user_id,
    };
    require_visible(transaction.connection(), actor, user_id, "userId")
        .await?
        .require_supervisor()?;
    transaction.publish_changes(Audience::Owner(user_id));

    match command {
        AttentionItemCommand::Dismiss(command) => dismiss_item(transaction, actor, command).await,
        AttentionItemCommand::Restore(command) => restore_item(transaction, command).await,
    }
}

async fn dismiss_item(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: DismissAttentionItem,
) -> ApiResult<()> {
    let dismissed_at = validate_event_time("dismissedAt", command.dismissed_at, transaction.now())?;
    sqlx::query!(
        "INSERT INTO attention_dismissals (company_id, user_id, item_id, dismissed_by_id, dismissed_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING",
        actor.company_id,
        command.user_id,
        command.id,
        actor.user_id,
        dismissed_at,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn restore_item(
    transaction: &mut CompanyTransaction,
    command: RestoreAttentionItem,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM attention_dismissals WHERE item_id = $1 AND user_id = $2",
        command.id,
        command.user_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn remove_dismissed_items(
    connection: &mut PgConnection,
    items: &mut Vec<AttentionItem>,
) -> sqlx::Result<()> {
    let dismissible_items = items.iter().filter(|item| item.is_dismissible);
    let item_ids: Vec<Uuid> = dismissible_items.map(|item| item.id).collect();
    let rows = sqlx::query!(
        "SELECT item_id, user_id FROM attention_dismissals WHERE item_id = ANY($1)",
        &item_ids,
    )
    .map(|row| (row.item_id, Some(row.user_id)))
    .fetch_all(connection)
    .await?;

    let dismissals: HashSet<_> = rows.into_iter().collect();
    items.retain(|item| !dismissals.contains(&(item.id, item.event.user_id)));
    Ok(())
}
