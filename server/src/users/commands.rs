use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::activation::{deactivate_user, reactivate_user};
use super::invite::{InviteUser, ResendInvitation, invite_user, resend_invitation};
use super::update::{UpdateUser, update_user};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::transaction::CompanyTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "camelCase")]
pub enum UserCommand {
    Invite(InviteUser),
    ResendInvitation(ResendInvitation),
    Update(UpdateUser),
    Deactivate { id: Uuid },
    Reactivate { id: Uuid },
}

pub async fn apply_command(
    transaction: &mut CompanyTransaction,
    actor: &Actor,
    command: UserCommand,
) -> ApiResult<()> {
    actor.require_admin()?;
    match command {
        UserCommand::Invite(command) => invite_user(transaction, actor, command).await,
        UserCommand::ResendInvitation(command) => resend_invitation(transaction, command).await,
        UserCommand::Update(command) => update_user(transaction, command).await,
        UserCommand::Deactivate { id } => deactivate_user(transaction, id).await,
        UserCommand::Reactivate { id } => reactivate_user(transaction, id).await,
    }
}
