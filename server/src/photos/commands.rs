use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::find_photo;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::live::Audience;
use crate::transaction::CompanyTransaction;
use crate::visibility::require_visible;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum PhotoCommand {
    Discard(DiscardPhoto),
}

/// Reports that the owner's phone will never upload the file. An uploaded file stays available.
#[derive(Deserialize, ToSchema)]
pub struct DiscardPhoto {
    id: Uuid,
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    PhotoCommand::Discard(command): PhotoCommand,
) -> ApiResult<()> {
    let photo = find_photo(transaction.connection(), actor, command.id).await?;
    require_visible(transaction.connection(), actor, photo.owner_id, "id")
        .await?
        .require_owner()?;

    sqlx::query!("UPDATE photos SET discarded = true WHERE id = $1", photo.id)
        .execute(transaction.connection())
        .await?;
    transaction.publish_changes(Audience::Owner(photo.owner_id));
    Ok(())
}
